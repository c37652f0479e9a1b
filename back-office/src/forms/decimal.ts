import { readDecimal } from '@ride-hailing/domain/read-decimal';
import { t } from 'i18next';
import { z } from 'zod';
import { typedNumber } from '../i18n/format';

/** A typed number, held to the domain's own schema for it. */
export function decimal(
  range: z.ZodType<number, number>,
  options?: { neverThousands: boolean },
): z.ZodType<number, string> {
  return z
    .string()
    .transform((typed, context) => {
      const reading = readDecimal(typed, options);
      if ('value' in reading) return reading.value;
      const message =
        reading.problem === 'ambiguous'
          ? t('problems.ambiguous', { whole: reading.whole, fraction: typedNumber(reading.fraction) })
          : t(`problems.${reading.problem}`);
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    })
    .pipe(range);
}

/** Typed from 0 to 100, and read as a share from 0 to 1. */
export function percentage(): z.ZodType<number, string> {
  return decimal(z.number().min(0).max(100), { neverThousands: true }).transform((percent) =>
    Number((percent / 100).toPrecision(12)),
  );
}
