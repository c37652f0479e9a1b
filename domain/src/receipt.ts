import type { FareBreakdown } from './api/pricing';
import type { Receipt } from './api/rides';
import type { Bill } from './cash';
import type { FareLines } from './fare';
import { toMajor } from './money';
import type { Currency } from './vocabulary';

const NO_FARE: FareLines = {
  baseMinor: 0,
  distanceMinor: 0,
  timeMinor: 0,
  minimumTopUpMinor: 0,
  capSavingMinor: 0,
  fareMinor: 0,
};

export function breakdownOf(lines: FareLines, currency: Currency): FareBreakdown {
  return {
    base: toMajor(lines.baseMinor, currency),
    distance: toMajor(lines.distanceMinor, currency),
    time: toMajor(lines.timeMinor, currency),
    minimumTopUp: toMajor(lines.minimumTopUpMinor, currency),
    capSaving: toMajor(lines.capSavingMinor, currency),
    fare: toMajor(lines.fareMinor, currency),
  };
}

/** A bill in major units. A cancelled ride has a fee and no `lines`. */
export function receiptOf(
  lines: FareLines | null,
  feeMinor: number,
  bill: Bill,
  currency: Currency,
): Receipt {
  return {
    ...breakdownOf(lines ?? NO_FARE, currency),
    cancellationFee: toMajor(feeMinor, currency),
    carriedDebt: toMajor(bill.carriedDebtMinor, currency),
    credit: toMajor(bill.creditMinor, currency),
    rounding: toMajor(bill.roundingMinor, currency),
    total: toMajor(bill.totalMinor, currency),
  };
}
