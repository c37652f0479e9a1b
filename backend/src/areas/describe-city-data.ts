import type { CityData, CityImport as ImportView } from '@ride-hailing/domain/api/city-data';
import { datasetKey, readOrigin, type CityImport, type ImportKind } from './city-data-folder';
import type { AreasContext } from './context';
import { importCommands } from './import-commands';
import type { CityRow } from './tables';

const KINDS: Record<ImportKind, ImportView['kind']> = { osm: 'EXTRACT', csv: 'LIST', trips: 'TRIPS' };

function extractFirst(a: CityImport, b: CityImport): number {
  return Number(b.kind === 'osm') - Number(a.kind === 'osm') || datasetKey(a).localeCompare(datasetKey(b));
}

async function importView({ kind, name, folder }: CityImport): Promise<ImportView> {
  const { file = null, importedAt = null } = (await readOrigin(folder)) ?? {};
  return { kind: KINDS[kind], name: name ?? null, file, importedAt };
}

export async function describeCityData({ atlas, settings }: AreasContext, city: CityRow): Promise<CityData> {
  const imports = atlas.importsOf(city).toSorted(extractFirst);
  return {
    ...(await atlas.coverage(city)),
    hasRoads: atlas.hasRoads(city),
    imports: await Promise.all(imports.map(importView)),
    commands: settings.commandLine ? importCommands(settings.commandLine, city) : null,
  };
}
