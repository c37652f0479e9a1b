import type { FareBreakdown } from './api/pricing';
import type { Receipt } from './api/rides';
import type { Bill } from './cash';
import type { Fare } from './fare';
import type { AdjustmentKind, FareLineKind } from './line-kinds';
import { amountOf, inMajorUnits, linesOf } from './lines';
import { toMajor } from './money';
import type { Currency } from './vocabulary';

const NO_FARE: Fare = { lines: [], fareMinor: 0 };

export function breakdownOf({ lines, fareMinor, vatMinor }: Fare, currency: Currency): FareBreakdown {
  const sizeOf = (...kinds: FareLineKind[]): number =>
    toMajor(
      kinds.reduce((sum, kind) => sum + amountOf(lines, kind), 0),
      currency,
    );
  return {
    items: inMajorUnits(lines, currency),
    vat: vatMinor === undefined ? undefined : toMajor(vatMinor, currency),
    base: sizeOf('BASE', 'TIME_BAND', 'BOOKING_FEE', 'FLAT_FARE'),
    distance: sizeOf('DISTANCE', 'INCLUDED_DISTANCE'),
    time: sizeOf('TIME', 'INCLUDED_TIME'),
    minimumTopUp: sizeOf('MINIMUM_TOP_UP'),
    capSaving: Math.abs(sizeOf('CAP_SAVING')),
    fare: toMajor(fareMinor, currency),
  };
}

/** A bill in major units. A cancelled ride has a fee and no `fare`. */
export function receiptOf(fare: Fare | null, feeMinor: number, bill: Bill, currency: Currency): Receipt {
  const adjustments = linesOf<AdjustmentKind>({
    CANCELLATION_FEE: feeMinor,
    CARRIED_DEBT: bill.carriedDebtMinor,
    CREDIT: -bill.creditMinor,
    ROUNDING: -bill.roundingMinor,
  });
  return {
    adjustments: inMajorUnits(adjustments, currency),
    cancellationFee: toMajor(feeMinor, currency),
    carriedDebt: toMajor(bill.carriedDebtMinor, currency),
    credit: toMajor(bill.creditMinor, currency),
    rounding: toMajor(bill.roundingMinor, currency),
    total: toMajor(bill.totalMinor, currency),
    ...breakdownOf(fare ?? NO_FARE, currency),
  };
}
