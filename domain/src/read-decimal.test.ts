import { expect, test } from 'vitest';
import { readDecimal } from './read-decimal';

test.each([
  ['1,5', 1.5],
  [' 1.50 ', 1.5],
  [',5', 0.5],
  ['0,125', 0.125],
  ['1 500', 1500],
  ['12\u202f500,25', 12_500.25],
  ['1500,000', 1500],
  ['−3', -3],
])('%s is read as %d', (typed, value) => expect(readDecimal(typed)).toEqual({ value }));

test.each([
  [' ', 'required'],
  ['1,500', 'ambiguous'],
  ['12.345', 'ambiguous'],
  ['1,234.50', 'manyMarks'],
  ['1.000.000', 'manyMarks'],
  ['1 5', 'notNumber'],
  ['1e3', 'notNumber'],
  ['5 €', 'notNumber'],
  ['-', 'notNumber'],
  [',', 'notNumber'],
])('"%s" is refused as %s', (typed, problem) => expect(readDecimal(typed)).toMatchObject({ problem }));

test('a coordinate may have three decimals', () => {
  expect(readDecimal('14,694', { neverThousands: true })).toEqual({ value: 14.694 });
});
