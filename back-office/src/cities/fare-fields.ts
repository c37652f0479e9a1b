import { Amount, Latitude, Longitude } from '@ride-hailing/domain/api/common';
import { FareRule, FlatFare, TimeBand } from '@ride-hailing/domain/api/pricing';
import { t } from 'i18next';
import { z } from 'zod';
import { decimal, percentage } from '../forms/decimal';
import { typedNumber } from '../i18n/format';

const SMALL = { neverThousands: true };
const { includedKm, includedMin, capacity } = FareRule.shape;

/** An extra that is left blank is off. */
function extra(range: z.ZodType<number, number>, options?: typeof SMALL): z.ZodType<number, string> {
  return z
    .string()
    .transform((typed) => typed.trim() || '0')
    .pipe(decimal(range, options));
}

const Time = z.string().min(1);
const Band = z.object({
  days: z
    .array(z.string())
    .refine((days) => days.length > 0, { error: () => t('tariffs.bands.needsDay') })
    .transform((days) => days.map(Number)),
  from: Time,
  to: Time,
  factor: decimal(TimeBand.shape.factor, SMALL),
});

const Zone = z
  .object({
    centre: z.object({ lat: decimal(Latitude, SMALL), lng: decimal(Longitude, SMALL) }),
    radiusKm: decimal(z.number().min(0.05).max(100), SMALL),
  })
  .transform(({ centre, radiusKm }) => ({ centre, radiusM: Math.round(radiusKm * 1000) }));

export const FareFields = z.object({
  baseFare: decimal(Amount),
  perKm: decimal(Amount),
  perMin: decimal(Amount),
  minimumFare: decimal(Amount),
  commissionRate: percentage(),
  capacity: decimal(capacity.unwrap()),
  includedKm: extra(includedKm.unwrap(), SMALL),
  includedMin: extra(includedMin.unwrap(), SMALL),
  bookingFee: extra(Amount),
  timeBands: z.array(Band),
  flatFares: z.array(
    z.object({ name: FlatFare.shape.name, fare: decimal(FlatFare.shape.fare), between: z.array(Zone) }),
  ),
});
export type TypedFare = z.input<typeof FareFields>;

export function typedFare(rule?: FareRule): TypedFare {
  const number = (value?: number): string => (value === undefined ? '' : typedNumber(value));
  return {
    baseFare: number(rule?.baseFare),
    perKm: number(rule?.perKm),
    perMin: number(rule?.perMin),
    minimumFare: number(rule?.minimumFare),
    commissionRate: number(rule && rule.commissionRate * 100),
    capacity: String(capacity.parse(rule?.capacity)),
    includedKm: number(rule?.includedKm || undefined),
    includedMin: number(rule?.includedMin || undefined),
    bookingFee: number(rule?.bookingFee || undefined),
    timeBands: (rule?.timeBands ?? []).map(({ days, from, to, factor }) => ({
      days: days.map(String),
      from,
      // A time field has no 24:00, and a band that ends at 00:00 means the same.
      to: to.replace('24:', '00:'),
      factor: number(factor),
    })),
    flatFares: (rule?.flatFares ?? []).map(({ name, fare, between }) => ({
      name,
      fare: number(fare),
      between: between.map(({ centre, radiusM }) => ({
        centre: { lat: number(centre.lat), lng: number(centre.lng) },
        radiusKm: number(radiusM / 1000),
      })),
    })),
  };
}
