import { countsOf } from '../places/place';
import { savePlaces } from '../places/places-file';
import { readList } from '../places/read-list';
import { ImportError } from './import-error';
import type { ImportJob } from './import-job';
import { inStep } from './progress';

/** Fills a folder with a list's places and addresses. */
export async function importList({ city, file, report }: ImportJob, folder: string): Promise<void> {
  const { places, skipped } = await inStep(report, 'Reading the list', (advance) =>
    readList(file, city, advance),
  );
  for (const line of skipped.summary()) report(line);
  if (places.length === 0) throw new ImportError(`The file has no usable place in ${city.id}.`);
  const title = `Indexing ${countsOf(places)} (rows skipped: ${skipped.count})`;
  await inStep(report, title, (advance) => savePlaces(folder, places, advance));
}
