import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { CsvError, parse as parser } from 'csv-parse';
import { parse } from 'csv-parse/sync';
import { ImportError } from './import-error';
import type { Advance } from './progress';
import { SkippedRows, type RowFault } from './skipped-rows';

export interface TableReader<Columns> {
  /** As in "the columns name, lat and lng". */
  needs: string;
  /** Where a row has its columns if it is the header, or else the columns that it lacks. */
  columnsIn(headings: string[], line: number): { columns: Columns } | { lacks: string[] };
  /** Uses a row, or says what is wrong with it. */
  take(cells: string[], columns: Columns): RowFault | undefined;
}

interface Header<Columns> {
  line: number;
  delimiter: string;
  width: number;
  columns: Columns;
}

const DELIMITERS = [',', ';', '\t', '|'];
const MOST_LINES_ABOVE_HEADER = 30;
/** Room for a portal's outline of a town. It bounds what an unclosed quotation mark can swallow. */
const LONGEST_ROW = 8e6;
const LENIENT = { relax_column_count: true, relax_quotes: true, ltrim: true } as const;
const NOT_TEXT = 'The file is not plain UTF-8 text. In the spreadsheet, save it as "CSV UTF-8".';

/** The file's text a piece at a time, with every line ended by "\n". */
async function* textOf(file: string, advance?: Advance): AsyncGenerator<string> {
  const { size } = await stat(file);
  const bytes = createReadStream(file);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let endedInReturn = false;
  const unzipped = /\.gz$/i.test(file) ? createGunzip({ chunkSize: 1 << 16 }) : undefined;
  // A fault in either stream ends the loop below with that fault.
  if (unzipped) pipeline(bytes, unzipped).catch(() => undefined);
  for await (const chunk of unzipped ?? bytes) {
    const text = decoder.decode(chunk as Buffer, { stream: true });
    if (text.includes('\0')) throw new ImportError(NOT_TEXT);
    yield (endedInReturn ? text.replace(/^\n/, '') : text).replace(/\r\n?/g, '\n');
    endedInReturn = text.endsWith('\r');
    advance?.(bytes.bytesRead / size);
  }
  yield decoder.decode();
}

async function headerOf<Columns>(file: string, reader: TableReader<Columns>): Promise<Header<Columns>> {
  let head = '';
  for await (const text of textOf(file)) {
    head += text;
    if (head.length > LONGEST_ROW || head.split('\n').length > MOST_LINES_ABOVE_HEADER) break;
  }
  if (head.trim() === '') throw new ImportError('The file is empty.');
  let nearestMiss = '';
  for (const [above, row] of head.split('\n', MOST_LINES_ABOVE_HEADER).entries()) {
    for (const delimiter of DELIMITERS) {
      const [cells = []] = parse(row, { ...LENIENT, delimiter, skip_records_with_error: true });
      const found = reader.columnsIn(cells, above + 1);
      if ('columns' in found) return { line: above + 1, delimiter, width: cells.length, ...found };
      if (found.lacks.length === 1) nearestMiss ||= ` Line ${above + 1} lacks ${found.lacks[0]}.`;
    }
  }
  throw new ImportError(`The file needs a header row with ${reader.needs}.${nearestMiss}`);
}

async function* below(lines: number, pieces: AsyncIterable<string>): AsyncGenerator<string> {
  let toSkip = lines;
  for await (let text of pieces) {
    for (; toSkip > 0 && text.includes('\n'); toSkip--) text = text.slice(text.indexOf('\n') + 1);
    if (toSkip === 0) yield text;
  }
}

function explained(error: unknown, line: number): unknown {
  if (error instanceof CsvError)
    return new ImportError(`Line ${line} has a quotation mark that is not closed.`);
  const { code } = error as NodeJS.ErrnoException;
  if (code === 'ERR_ENCODING_INVALID_ENCODED_DATA') return new ImportError(NOT_TEXT);
  if (code?.startsWith('Z_'))
    return new ImportError('The .gz file is truncated or damaged. Download it again.');
  return error;
}

/** Streams a table as spreadsheets and portals save it, gzipped or not. It keeps no row, so the file can be of any size. */
export async function readTable<Columns>(
  file: string,
  reader: TableReader<Columns>,
  advance?: Advance,
): Promise<SkippedRows> {
  const skipped = new SkippedRows();
  let nextLine = 1;
  try {
    const { line: headerLine, delimiter, width, columns } = await headerOf(file, reader);
    const tooWide = {
      reason: 'with too many cells',
      problem: `more cells than the header; put quotes around a value that holds "${delimiter}"`,
    };
    const isBlank = (cell: string): boolean => cell.trim() === '';
    nextLine = headerLine + 1;
    const takeRow = (cells: string[], { lines }: { lines: number }): null => {
      if (!cells.every(isBlank)) {
        const fault = cells.slice(width).every(isBlank) ? reader.take(cells, columns) : tooWide;
        if (fault) skipped.add(nextLine, fault);
      }
      nextLine = headerLine + lines + 1;
      return null;
    };
    const rows = parser({ ...LENIENT, delimiter, max_record_size: LONGEST_ROW, on_record: takeRow });
    await pipeline(below(headerLine, textOf(file, advance)), rows.resume());
  } catch (error) {
    throw explained(error, nextLine);
  }
  return skipped;
}

/** Degrees never reach 1,000, so a comma can only be a decimal comma. */
export function degreesIn(cell: string, most: number): number | undefined {
  const written = cell.normalize('NFKC').replace(',', '.').replace('−', '-').replace(/\s*°$/, '').trim();
  const isValid = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i.test(written) && Math.abs(Number(written)) <= most;
  return isValid ? Number(written) : undefined;
}
