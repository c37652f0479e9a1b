import { readTypedAmount } from './typed-amount';

test.each([
  ['12,50', 'EUR', 12.5],
  ['12.5', 'EUR', 12.5],
  ['12,', 'EUR', 12],
  ['0', 'EUR', 0],
  ['1.200', 'EUR', null],
  ['-5', 'EUR', null],
  ['1e3', 'EUR', null],
  ['', 'EUR', null],
  ['2 400', 'XOF', 2400],
  ['2.400', 'XOF', 2400],
  ['2,400', 'AOA', 2400],
  ['24,5', 'XOF', null],
  ['250.50', 'DZD', null],
  ['999999999', 'XOF', null],
] as const)('"%s" in %s reads as %s', (typed, currency, amount) => {
  expect(readTypedAmount(typed, currency)).toBe(amount);
});
