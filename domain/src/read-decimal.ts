type DecimalReading =
  | { value: number }
  | { problem: 'required' | 'notNumber' | 'manyMarks' }
  | { problem: 'ambiguous'; whole: number; fraction: number };

const DECIMAL = /^[+-]?(?=[.,]?\d)(\d*|\d{1,3}(\s\d{3})+)([.,]\d*)?$/;
const COULD_BE_THOUSANDS = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * A number with a decimal comma or point, and spaces between thousands. "1,500" is refused, since its two readings
 * differ a thousandfold, unless the field holds no thousands, as with a latitude.
 */
export function readDecimal(typed: string, { neverThousands = false } = {}): DecimalReading {
  const text = typed.trim().replace('−', '-');
  if (text === '') return { problem: 'required' };
  if (!DECIMAL.test(text))
    return { problem: /^[^\p{L}]*[.,].*[.,][^\p{L}]*$/u.test(text) ? 'manyMarks' : 'notNumber' };
  const value = Number(text.replace(/\s/g, '').replace(',', '.'));
  if (neverThousands || !COULD_BE_THOUSANDS.test(text)) return { value };
  return { problem: 'ambiguous', whole: Number(text.replace(/[.,]/, '')), fraction: value };
}
