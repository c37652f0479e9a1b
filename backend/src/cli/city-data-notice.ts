import type { CityData } from '@ride-hailing/domain/api/city-data';
import type { AreasContext } from '../areas/context';
import { describeCityData } from '../areas/describe-city-data';
import { hasRouter, NO_ROUTER_NOTICE } from '../areas/roads/valhalla';

const EXAMPLE_CITY = 'paris';

function summaryOf({ hasRoads, streets, houses, imports }: CityData): string {
  const files = imports.flatMap(({ file }) => file ?? []).join(', ');
  const counts = `${streets} streets, ${houses} house numbers, ${hasRoads ? 'routes by road' : 'no roads'}`;
  return files ? `${counts} (from ${files})` : counts;
}

/** What each open city has, and the command that gives streets to one that has none. */
export async function cityDataNotice(ctx: AreasContext): Promise<string> {
  const all = await Promise.all(
    ctx.cities.active().map(async (city) => ({ id: city.id, ...(await describeCityData(ctx, city)) })),
  );
  const lines = all
    .filter(({ imports }) => imports.length > 0)
    .map((city) => `${city.id}: ${summaryOf(city)}`);
  const bare = all.filter(({ imports }) => !imports.some(({ kind }) => kind === 'EXTRACT'));
  const example = bare.find(({ id }) => id === EXAMPLE_CITY) ?? bare[0];
  if (example) {
    lines.push(
      `No roads imported, so prices use approximate routes in: ${bare.map(({ id }) => id).join(', ')}`,
      example.commands
        ? `To give ${example.id} its streets, with no restart (each city's command is on its back-office page):\n  ${example.commands.extract}`
        : 'The in-memory demo ignores imports.',
    );
  }
  if (!hasRouter()) lines.push(NO_ROUTER_NOTICE);
  return lines.join('\n');
}
