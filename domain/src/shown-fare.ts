import { driverNet, fareFor, type Fare, type TripSize } from './fare';
import { CURRENCY_RULES, roundDownTo } from './money';
import type { Tariff } from './tariff';

/** A shown fare under this share of the meter's is for operations to look at. */
const LARGE_DIFFERENCE_SHARE = 0.9;
/** However little was shown, commission is due on this share of the meter's fare. */
const LEAST_COMMISSIONED_SHARE = 2 / 3;

export interface SettledFare {
  fare: Fare;
  driverNetMinor: number;
  isFarUnderMeter: boolean;
}

/** The shortest trip's fare, on the ride's terms or on those that a change of destination replaced. */
function leastFareMinor(tariff: Tariff, capMinor: number | null, replacedCapMinor: number | null): number {
  const shortest = { distanceM: 0, durationS: 0 };
  const { fareMinor } = fareFor(tariff, shortest, capMinor);
  if (replacedCapMinor === null) return fareMinor;
  return Math.min(fareMinor, fareFor({ ...tariff, flat: undefined }, shortest, replacedCapMinor).fareMinor);
}

/**
 * The fare of a trip whose rider may already have been shown one, and pays no more. Only the driver's phone vouches
 * for that figure, so it cannot go under the shortest trip's, and understating it further saves no commission.
 */
export function settleFare(
  tariff: Tariff,
  trip: TripSize,
  capMinor: number | null,
  shownMinor = Infinity,
  replacedCapMinor: number | null = null,
): SettledFare {
  const { unitMinor } = CURRENCY_RULES[tariff.currency];
  const meteredMinor = fareFor(tariff, trip, capMinor).fareMinor;
  const leastMinor = leastFareMinor(tariff, capMinor, replacedCapMinor);
  const fareMinor = Math.max(leastMinor, roundDownTo(Math.min(meteredMinor, shownMinor), unitMinor));
  const commissionedMinor = Math.max(
    fareMinor,
    roundDownTo(Math.floor(meteredMinor * LEAST_COMMISSIONED_SHARE), unitMinor),
  );
  const commissionMinor = commissionedMinor - driverNet(tariff, commissionedMinor);
  return {
    fare: fareFor(tariff, trip, fareMinor),
    driverNetMinor: Math.max(0, fareMinor - commissionMinor),
    isFarUnderMeter: fareMinor < meteredMinor * LARGE_DIFFERENCE_SHARE,
  };
}
