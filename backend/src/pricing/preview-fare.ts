import type { FarePreview, FarePreviewRequest } from '@ride-hailing/domain/api/pricing';
import { sharePerPerson } from '@ride-hailing/domain/cash';
import { driverNet, estimateRange, fareFor } from '@ride-hailing/domain/fare';
import { roundDownTo, toMajor } from '@ride-hailing/domain/money';
import { breakdownOf } from '@ride-hailing/domain/receipt';
import { found } from '@ride-hailing/domain/refusal';
import { ratesOf } from '@ride-hailing/domain/tariff';
import type { z } from 'zod';
import type { PricingContext } from './context';
import { readFareRule } from './save-fare-rule';
import { tariffOf } from './tariff-book';

/** The money of a trip that goes as quoted. */
export function previewFare(ctx: PricingContext, trip: z.output<typeof FarePreviewRequest>): FarePreview {
  const city = ctx.cities.get(trip.cityId);
  const stored = ctx.tariffs.ruleOf(city.id, trip.kind);
  const rule = trip.draft
    ? readFareRule(city, { ...trip.draft, cityId: city.id, kind: trip.kind }, stored)
    : found(stored);
  const tariff = tariffOf(city, rule, trip.at ? Date.parse(trip.at) : ctx.clock.now());
  const { lowMinor, highMinor } = estimateRange(tariff, trip);
  const fare = fareFor(tariff, trip, highMinor);
  const { fareMinor } = fare;
  const netMinor = driverNet(tariff, fareMinor);
  const major = (amountMinor: number): number => toMajor(amountMinor, city.currency);
  return {
    estimateLow: major(lowMinor),
    estimateHigh: major(highMinor),
    fare: major(fareMinor),
    driverNet: major(netMinor),
    commission: major(fareMinor - netMinor),
    sharePerPerson: major(sharePerPerson(fareMinor, trip.splitCount, city.currency)),
    cashDue: major(roundDownTo(fareMinor, city.cashStepMinor)),
    rates: ratesOf(tariff),
    lines: breakdownOf(fare, city.currency),
  };
}
