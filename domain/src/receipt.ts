import type { FareBreakdown } from './api/pricing';
import type { Receipt } from './api/rides';
import type { Bill } from './cash';
import type { Fare } from './fare';
import type { AdjustmentKind, FareLineKind } from './line-kinds';
import { amountOf, inMajorUnits, linesOf } from './lines';
import { toMajor } from './money';
import type { Currency } from './vocabulary';

const NO_FARE: Fare = { lines: [], fareMinor: 0 };

export function breakdownOf({ lines, fareMinor }: Fare, currency: Currency): FareBreakdown {
  const sizeOf = (kind: FareLineKind): number => toMajor(Math.abs(amountOf(lines, kind)), currency);
  return {
    items: inMajorUnits(lines, currency),
    base: sizeOf('BASE'),
    distance: sizeOf('DISTANCE'),
    time: sizeOf('TIME'),
    minimumTopUp: sizeOf('MINIMUM_TOP_UP'),
    capSaving: sizeOf('CAP_SAVING'),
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
    ...breakdownOf(fare ?? NO_FARE, currency),
    adjustments: inMajorUnits(adjustments, currency),
    cancellationFee: toMajor(feeMinor, currency),
    carriedDebt: toMajor(bill.carriedDebtMinor, currency),
    credit: toMajor(bill.creditMinor, currency),
    rounding: toMajor(bill.roundingMinor, currency),
    total: toMajor(bill.totalMinor, currency),
  };
}
