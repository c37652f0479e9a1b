import type { Fix } from '@ride-hailing/domain/api/common';
import type { Receipt, Ride } from '@ride-hailing/domain/api/rides';
import { billFor, coinParts } from '@ride-hailing/domain/cash';
import { fareFor } from '@ride-hailing/domain/fare';
import { distanceWithoutRoads } from '@ride-hailing/domain/meter/without-roads';
import { toMajor, toMinor } from '@ride-hailing/domain/money';
import { receiptOf } from '@ride-hailing/domain/receipt';
import { tariffFrom } from '@ride-hailing/domain/tariff';
import { SECOND_MS } from '@ride-hailing/domain/timings';

/** The ride as the server is expected to bill it, by the same rules, for a trip whose End has not reached it. */
export function billProvisionally(
  ride: Ride,
  fixes: readonly Fix[],
  endedAt: number,
): Ride & { receipt: Receipt } {
  const { currency, rates, payment, splitCount } = ride;
  const minor = (amount: number): number => toMinor(amount, currency);

  const startedAt = ride.startedAt ? Date.parse(ride.startedAt) : endedAt;
  const distanceM = distanceWithoutRoads(ride, fixes, { startedAt, endedAt });
  const durationS = Math.max(0, Math.round((endedAt - startedAt) / SECOND_MS));
  const tariff = tariffFrom(rates, currency);
  const capMinor = ride.destinationChanged ? null : minor(ride.estimateHigh);
  const fare = fareFor(tariff, { distanceM, durationS }, capMinor);
  const bill = billFor(
    fare.fareMinor,
    { creditMinor: minor(payment.credit), carriedDebtMinor: minor(payment.carriedDebt) },
    minor(ride.cashStep),
  );
  const partsMinor =
    splitCount > 1 && bill.totalMinor > 0
      ? coinParts(bill.totalMinor, splitCount, minor(ride.cashStep), bill.carriedDebtMinor)
      : null;

  return {
    ...ride,
    payment: { ...payment, parts: partsMinor?.map((part) => toMajor(part, currency)) ?? null },
    status: 'COMPLETED',
    actualDistanceM: distanceM,
    actualDurationS: durationS,
    receipt: receiptOf(fare, 0, bill, currency),
  };
}
