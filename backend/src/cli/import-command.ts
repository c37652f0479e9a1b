import { importCity } from '../areas/import/import-city';
import type { ImportRequest } from '../areas/import/import-job';

/** `ride-hailing import CITY FILE`. A fault in the file is thrown as an `ImportError`. */
export function importCommand(request: Omit<ImportRequest, 'report'>): Promise<void> {
  return importCity({ ...request, report: (line) => process.stdout.write(`${line}\n`) });
}
