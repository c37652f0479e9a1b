import { isUtf8 } from 'node:buffer';
import { MAX_LABEL_LENGTH } from '@ride-hailing/domain/text-limits';
import { cityHolds, type Circle } from '@ride-hailing/domain/service-area';
import { PLACE_KINDS, type PlaceKind } from '@ride-hailing/domain/vocabulary';
import { CsvError, parse } from 'csv-parse/sync';
import { ImportError } from '../import/import-error';
import { IMPORTANCE_OF_KIND, tidyName, type KnownPlace } from './place';
import { nameKey, synonymsOf } from './words';

export interface SkippedRow {
  line: number;
  problem: string;
}

const HEADINGS = {
  name: ['name', 'nom', 'naam', 'nome', 'label', 'place', 'place name', 'lieu'],
  lat: ['lat', 'latitude'],
  lng: ['lng', 'lon', 'long', 'longitude'],
  kind: ['kind', 'type', 'category', 'categorie'],
  aliases: ['aliases', 'alias'],
};
type Column = keyof typeof HEADINGS;

interface Header {
  line: number;
  delimiter: string;
  width: number;
  columns: Record<Column, number>;
}

const DELIMITERS = [',', ';', '\t', '|'];
const MOST_LINES_ABOVE_HEADER = 30;
const MOST_ALIASES = 20;
const LENIENT = { relax_column_count: true, relax_quotes: true, ltrim: true } as const;

function headerOf(text: string): Header {
  let nearestMiss = '';
  for (const [above, row] of text.split('\n', MOST_LINES_ABOVE_HEADER).entries()) {
    for (const delimiter of DELIMITERS) {
      const [cells = []] = parse(row, { ...LENIENT, delimiter, skip_records_with_error: true });
      const keys = cells.map(nameKey);
      const find = (column: Column): number =>
        HEADINGS[column].map((heading) => keys.indexOf(heading)).find((at) => at >= 0) ?? -1;
      const [name, lat, lng] = [find('name'), find('lat'), find('lng')];
      const missing = (['name', 'lat', 'lng'] as const).filter((column) => find(column) < 0);
      if (missing.length === 1) nearestMiss ||= `Line ${above + 1} lacks ${missing[0]}.`;
      if (missing.length > 0) continue;
      const twice = [name, lat, lng].find((at) => keys.lastIndexOf(keys[at]!) !== at);
      if (twice !== undefined) {
        throw new ImportError(`Line ${above + 1} has two columns named "${cells[twice]}". Remove one.`);
      }
      const columns = { name, lat, lng, kind: find('kind'), aliases: find('aliases') };
      return { line: above + 1, delimiter, width: cells.length, columns };
    }
  }
  if (text.trim() === '') throw new ImportError('The file is empty.');
  throw new ImportError(
    `The file needs a header row with the columns name, lat and lng. ${nearestMiss}`.trim(),
  );
}

/** Degrees never reach 1,000, so a comma can only be a decimal comma. */
function degreesIn(cell: string, most: number): number | undefined {
  const written = cell.normalize('NFKC').replace(',', '.').replace('−', '-').replace(/\s*°$/, '');
  const isValid = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i.test(written) && Math.abs(Number(written)) <= most;
  return isValid ? Number(written) : undefined;
}

function kindIn(cell: string): PlaceKind {
  const word = nameKey(cell);
  const meanings = [word, ...synonymsOf(word)];
  return PLACE_KINDS.find((kind) => meanings.includes(kind)) ?? 'landmark';
}

/** The row's place, or what is wrong with it. */
function placeIn(cells: string[], header: Header, city: Circle): KnownPlace | string {
  const cell = (column: Column): string => tidyName(cells[header.columns[column]] ?? '');
  if (cells.slice(header.width).some((extra) => extra.trim() !== '')) {
    return `more cells than the header; put quotes around a value that holds "${header.delimiter}"`;
  }
  const [name, lat, lng] = [cell('name'), degreesIn(cell('lat'), 90), degreesIn(cell('lng'), 180)];
  if (name === '') return 'no name';
  if (name.length > MAX_LABEL_LENGTH) return `the name is longer than ${MAX_LABEL_LENGTH} characters`;
  if (lat === undefined) return `${name}: "${cell('lat').slice(0, 40)}" is not a latitude in decimal degrees`;
  if (lng === undefined)
    return `${name}: "${cell('lng').slice(0, 40)}" is not a longitude in decimal degrees`;
  if (!cityHolds(city, { lat, lng })) {
    const hint = cityHolds(city, { lat: lng, lng: lat }) ? '; lat and lng look swapped' : '';
    return `${name}: ${lat}, ${lng} is outside ${city.id}${hint}`;
  }
  const kind = kindIn(cell('kind'));
  const aliases = cell('aliases')
    .split(/[|;,]/, MOST_ALIASES)
    .map((alias) => alias.trim().slice(0, MAX_LABEL_LENGTH))
    .filter((alias) => alias !== '');
  return { name, kind, lat, lng, aliases, importance: IMPORTANCE_OF_KIND[kind] };
}

/** Reads a list of places as spreadsheets save it. Rows that cannot be used are returned with their line. */
export function readPlacesCsv(
  bytes: Uint8Array,
  city: Circle,
): { places: KnownPlace[]; skipped: SkippedRow[] } {
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new ImportError('The file is not plain UTF-8 text. In the spreadsheet, save it as "CSV UTF-8".');
  }
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  const header = headerOf(text);
  const places: KnownPlace[] = [];
  const skipped: SkippedRow[] = [];
  let lastLine = header.line;
  const readRow = (cells: string[], { lines }: { lines: number }): null => {
    const line = lastLine + 1;
    lastLine = header.line + lines;
    if (cells.every((cell) => cell.trim() === '')) return null;
    const place = placeIn(cells, header, city);
    if (typeof place === 'string') skipped.push({ line, problem: place });
    else places.push(place);
    return null;
  };
  try {
    const rows = text.replace(new RegExp(`^(?:[^\n]*\n?){${header.line}}`), '');
    parse(rows, { ...LENIENT, delimiter: header.delimiter, on_record: readRow });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ImportError(`Line ${lastLine + 1} has a quotation mark that is not closed.`);
  }
  return { places, skipped };
}
