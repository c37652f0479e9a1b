import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { corner } from '../../../test/grid-town';
import { createLog } from '../../platform/log';
import { packagePath } from '../../platform/paths';
import { SEED_CITIES } from '../seed-cities';
import { describePoint } from './describe-point';
import { withTrueKind } from './first-places-format';
import { loadPlaces, PLACES_FILE } from './places-file';
import { searchPlaces } from './search-places';

const city = SEED_CITIES.find(({ id }) => id === 'lyon')!;
const scratch = mkdtempSync(join(tmpdir(), 'places-'));
afterAll(() => rmSync(scratch, { recursive: true }));

/** Release 1.0.0 wrote these: from the grid town, with an Arabic name on one street, and from a list of five rows. */
function importedByFirstRelease(kind: 'extract' | 'list') {
  const folder = mkdtempSync(join(scratch, kind));
  const saved = readFileSync(packagePath(`backend/test/stored-data/1.0.0-${kind}-places.bin.gz`));
  writeFileSync(join(folder, 'places.bin'), gunzipSync(saved));
  return folder;
}

test('a city imported by 1.0.0 keeps all it had and gains the new search, converted once', async () => {
  const folders = [importedByFirstRelease('extract'), importedByFirstRelease('list')];
  for (const pass of ['converted', 'saved']) {
    const source = {
      city,
      indexes: await Promise.all(folders.map((folder) => loadPlaces(folder, createLog('error')))),
    };
    for (const [query, label, approximate] of [
      ['lucy halt', 'Halte Sainte-Lucie', false],
      ['zeb', 'Chez Zébulon', false],
      ['villa 14 cite des pins', 'Villa 14 Cité des Pins', false],
      ['7b rue des cedres lyon', '7 bis Rue des Cèdres', false],
      ['12 شارع الزهور', '12 Rue des Bleuets', false],
      ['3 t imp du puis bat C', '3 ter Impasse du Puits', false],
      ['40 rue des dahlias', '40 Rue des Dahlias', true],
    ] as const) {
      expect(searchPlaces(query, [source])[0], `${query}, ${pass}`).toMatchObject({ label, approximate });
    }
    expect(searchPlaces('impasse du puits', [source])).toHaveLength(1);
    expect(describePoint(source, corner(city.centre, 3.5, 5.05), 'en').label).toBe('Rue des Figuiers');
    for (const folder of folders) {
      expect(existsSync(join(folder, PLACES_FILE))).toBe(true);
      rmSync(join(folder, 'places.bin'), { force: true });
    }
  }
});

test.each([
  ['Antwerpen-Centraal', ['zwe'], 'station'],
  ['Luchthaven Antwerpen', ['anr'], 'airport'],
  ['Terminal 2', [], 'airport'],
])("1.0.0's airport %s (%s) is a %s", (name, aliases, kind) => {
  expect(withTrueKind({ ...city.centre, name, aliases, kind: 'airport', importance: 1 }).kind).toBe(kind);
});
