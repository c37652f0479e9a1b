import { importCity } from '../areas/import/import-city';

/** `ride-hailing import CITY FILE`. A fault in the file is thrown as an `ImportError`. */
export function importCommand(dataDir: string, cityId: string, file: string): Promise<void> {
  return importCity({ dataDir, cityId, file, report: (line) => process.stdout.write(`${line}\n`) });
}
