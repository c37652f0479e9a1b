import { billFor } from '@ride-hailing/domain/cash';
import { fareFor, type TripSize } from '@ride-hailing/domain/fare';
import { toMajor, toMinor } from '@ride-hailing/domain/money';
import { METHOD_RULES } from '@ride-hailing/domain/payment/methods';
import { settleFare, type SettledFare } from '@ride-hailing/domain/shown-fare';
import type { RideFlag } from '@ride-hailing/domain/vocabulary';
import type { RidesContext } from '../context';
import { changePayment, type Order } from '../money/change-payment';
import type { RideRow } from '../tables';

export type EndedTrip = TripSize & {
  /** Those that the trip's end adds to the ride's. */
  flags: RideFlag[];
  /** In major units: what the driver's phone showed the rider. */
  shownFare?: number;
  /** For an End that came late without that: the distance in its trace, which is all that the phone was sure of. */
  tracedM?: number;
};

/** A trip's fare, with all the ride's flags. One that nobody ended is capped even after a change of destination. */
export function priceTrip(
  ride: RideRow,
  trip: EndedTrip,
): Omit<SettledFare, 'isFarUnderMeter'> & { flags: RideFlag[] } {
  const flags = [...ride.flags, ...trip.flags];
  const capMinor = ride.destinationChanged && !flags.includes('NEVER_ENDED') ? null : ride.estimateHighMinor;
  const shownFare = METHOD_RULES[ride.payment.method.type].isHandedOver ? trip.shownFare : undefined;
  const shownMinor = shownFare === undefined ? undefined : toMinor(shownFare, ride.tariff.currency);
  const { isFarUnderMeter, ...settled } = settleFare(
    ride.tariff,
    trip,
    capMinor,
    shownMinor,
    ride.replacedCapMinor,
  );
  return { ...settled, flags: isFarUnderMeter ? [...flags, 'SHOWN_FARE_LOWER'] : flags };
}

export function leastShownMinor(ride: RideRow, { tracedM, durationS }: EndedTrip): number | null {
  if (tracedM === undefined) return null;
  const { tariff, replacedCapMinor, estimateHighMinor } = ride;
  const heard = replacedCapMinor === null ? tariff : { ...tariff, flat: undefined };
  const capMinor = replacedCapMinor ?? estimateHighMinor;
  return fareFor(heard, { distanceM: tracedM, durationS }, capMinor).fareMinor;
}

function lowering(ride: RideRow, shownFare: number): Order | undefined {
  if (ride.payment.state !== 'AWAITING_CASH') return undefined;
  const trip = { distanceM: ride.actualDistanceM!, durationS: ride.actualDurationS!, flags: [], shownFare };
  const changes = priceTrip(ride, trip);
  return changes.fare.fareMinor < ride.fare!.fareMinor
    ? { command: { type: 'LOWER_FARE', before: ride }, changes }
    : undefined;
}

/** Where End did not name the fare that the phone showed, cash that the phone can have asked for stands for it. */
export function loweringToCash(ride: RideRow, receivedMinor: number): Order | undefined {
  const { leastShownMinor: leastMinor, payment, cashStepMinor, tariff } = ride;
  if (leastMinor === null || receivedMinor >= payment.totalMinor) return undefined;
  if (receivedMinor < billFor(leastMinor, payment, cashStepMinor).totalMinor) return undefined;
  const paidForMinor = receivedMinor + payment.creditMinor - payment.carriedDebtMinor;
  return lowering(ride, toMajor(Math.max(leastMinor, paidForMinor), tariff.currency));
}

/** For a trip that was billed before its driver's phone showed a fare, as when End's reply is lost. */
export async function lowerToShownFare(
  ctx: RidesContext,
  ride: RideRow,
  shownFare: number | undefined,
): Promise<RideRow> {
  if (shownFare === undefined || !lowering(ride, shownFare)) return ride;
  const changed = await ctx.db.transaction((tx) =>
    changePayment(ctx, tx, ride.id, (locked) => lowering(locked, shownFare) ?? locked),
  );
  return changed.ride;
}
