import fc from 'fast-check';
import { NIL } from 'uuid';

const HUGE = 'x'.repeat(41_000);

const ODD_VALUES: unknown[] = [
  undefined,
  null,
  true,
  [],
  {},
  -1,
  1e308,
  '',
  'a\u0000b',
  '\ud800',
  `<img src=x onerror="alert('😀')">`,
  HUGE,
];

const oneOf = (...values: unknown[]) => fc.constantFrom(...values);
const hostileText = fc.string({
  unit: fc.oneof(
    fc.constantFrom(
      '\u0000',
      '\ud800',
      '\udfff',
      '\u202e',
      '\u0085',
      '\n',
      '😀',
      '<b>',
      "'",
      '"',
      '\\',
      '%',
      '$1',
      '.',
    ),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  ),
  maxLength: 8,
});
const EDGE_NUMBERS = [
  ...[0, 0.5, 0.001, 5e-324, 90, 180, -180, 360, 9999],
  ...[1e8, -1e8, 2 ** 31, 2 ** 53, 8.64e15, 1e21, -1e308],
];
const EDGE_TIMES = ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2025-02-30T00:00:00Z'];
const EDGE_TEXTS = [
  ...[NIL, 'AAAAAAAA-AAAA-AAAA-AAAA-AAAAAAAAAAAA', '+', '+33', '+80012345678', 'ZZ', 'UTC+99', '+99:99'],
  ...['constructor', '__proto__', 'toString', '1e999', '-0', 'NaN', ' ', "' or 1=1 --", '%', '\\'],
  ...['../package.json', 'index.html/', 'a.js', '/', '.'],
];
const edgeNumber = fc.oneof(
  oneOf(...EDGE_NUMBERS),
  fc.double({ noNaN: true, noDefaultInfinity: true }),
  fc.integer(),
);
const lookalike = fc.oneof(fc.uuid(), oneOf(...EDGE_TEXTS));

/** What a field gets before any random value. A thorough run adds every edge of its type. */
export function fixedValuesFor(valid: unknown, isThorough: boolean) {
  const isTime = typeof valid === 'string' && /^\d{4}-\d\d-\d\dT/.test(valid);
  const edges = typeof valid === 'number' ? EDGE_NUMBERS : EDGE_TEXTS;
  return [...ODD_VALUES, ...(isTime ? EDGE_TIMES : []), ...(isThorough ? edges : [])];
}

/** The valid value, spoiled a little, so that it gets past more of the checks. */
function nearly(valid: unknown): fc.Arbitrary<unknown> {
  if (Buffer.isBuffer(valid))
    return fc
      .tuple(fc.nat(valid.length), fc.uint8Array())
      .map(([kept, rest]) => Buffer.concat([valid.subarray(0, kept), rest]));
  if (typeof valid === 'number')
    return fc.oneof(edgeNumber, oneOf(-valid, valid + 0.001, valid * 1000, `${valid}`));
  if (typeof valid !== 'string') return oneOf([valid], [valid, valid], { valid }, Array(300).fill(valid));
  const spliced = fc
    .tuple(fc.nat(valid.length), hostileText)
    .map(([at, text]) => valid.slice(0, at) + text + valid.slice(at));
  return fc.oneof(
    spliced,
    lookalike,
    oneOf(valid.toUpperCase(), valid.slice(0, -1), valid + valid, [valid, valid]),
  );
}

export function oddValueFor(valid: unknown) {
  const anything = fc.oneof(fc.jsonValue({ maxDepth: 2 }), hostileText, edgeNumber, lookalike);
  return fc.oneof({ arbitrary: nearly(valid), weight: 3 }, anything);
}

const kindOf = (value: unknown) => (Array.isArray(value) ? 'array' : typeof value);

/** Whether a JSON field cannot be right, judged without the server's schemas. Leaving one out may be. */
export function isSurelyBad(valid: unknown, odd: unknown) {
  if (valid === undefined || odd === undefined || odd === null) return false;
  return kindOf(odd) !== kindOf(valid) || odd === HUGE;
}

export type Path = string[];

/** The path of a value and of everything inside it. Of a list, only the first item is visited. */
export function pathsIn(value: unknown, path: Path): Path[] {
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return [path];
  const entries = Object.entries(Array.isArray(value) ? value.slice(0, 1) : value);
  return [path, ...entries.flatMap(([key, inner]) => pathsIn(inner, [...path, key]))];
}

export function valueAt(whole: unknown, path: Path) {
  return path.reduce((value, key) => (value as Record<string, unknown> | undefined)?.[key], whole);
}

export function withValueAt<Whole>(whole: Whole, [key, ...rest]: Path, value: unknown): Whole {
  if (key === undefined) return value as Whole;
  const copy = Array.isArray(whole) ? [...whole] : { ...whole };
  return Object.assign(copy, { [key]: withValueAt(valueAt(whole, [key]), rest, value) }) as Whole;
}
