import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anyAmount } from '../test/any-money';
import { toMajor } from './money';
import { readAmount, readRate } from './read-money';
import { formatMoney, formatMoneyRange } from './money-format';
import { CURRENCIES } from './vocabulary';

const spaced = (text: string) => text.replaceAll('\u00a0', ' ');

describe('reading amounts', () => {
  it.each(CURRENCIES)('loses nothing through JSON in %s', (currency) => {
    fc.assert(
      fc.property(anyAmount(currency, 1e9), (amountMinor) => {
        const sent = JSON.parse(JSON.stringify(toMajor(amountMinor, currency)));
        expect(readAmount('amount', sent, currency)).toBe(amountMinor);
      }),
    );
  });

  it('never gives francs cents', () => {
    expect(readAmount('amount', 1500, 'XOF')).toBe(1500);
    expect(() => readRate('perKm', 150.5, 'XOF')).toThrow('perKm');
  });

  it('allows centimes in a dinar rate but not in a payment', () => {
    expect(readRate('perMin', 4.5, 'DZD')).toBe(450);
    expect(() => readAmount('received', 4.5, 'DZD')).toThrow('received');
    expect(() => readAmount('received', 4.505, 'EUR')).toThrow('received');
  });
});

describe('writing amounts', () => {
  it.each([
    [9, 'EUR', 'en', '€9.00'],
    [1234.5, 'EUR', 'en', '€1,234.50'],
    [1234.5, 'EUR', 'fr', '1 234,50 €'],
    [-3.45, 'EUR', 'en', '−€3.45'],
    [1500, 'XOF', 'fr', '1 500 F CFA'],
    [1_250_000, 'AOA', 'en', '1,250,000 Kz'],
    [4.5, 'DZD', 'fr', '4,50 DA'],
    [-0, 'DZD', 'en', '0 DA'],
  ] as const)('%d %s in %s is %s', (amount, currency, language, text) => {
    expect(spaced(formatMoney(amount, currency, language))).toBe(text);
  });

  it('writes ranges', () => {
    expect(formatMoneyRange(9, 11.5, 'EUR', 'en')).toBe('€9.00–€11.50');
    expect(spaced(formatMoneyRange(9, 11.5, 'EUR', 'fr'))).toBe('9,00 €–11,50 €');
    expect(spaced(formatMoneyRange(900, 1150, 'XOF', 'fr'))).toBe('900–1 150 F CFA');
    expect(formatMoneyRange(1, 1, 'EUR', 'en')).toBe('€1.00');
  });

  it('never lets an amount break across lines', () => {
    expect(formatMoney(12_500, 'XOF', 'fr')).not.toContain(' ');
  });
});
