import { CURRENCY_RULES, roundDownTo } from './money';
import type { Currency } from './vocabulary';

export const MAX_SPLIT = 4;
/** Change that a driver could not give becomes credit up to this many minimum fares… */
const CREDIT_MINIMUM_FARES = 2;
/** …unless the driver already owes more than this many. */
const DRIVER_DEBT_MINIMUM_FARES = 30;
/** A rider can carry a further debt while they owe at most this many. */
const CARRIED_MINIMUM_FARES = 2;

/** amount + carriedDebt − credit − rounding = total, exactly. */
export interface Bill {
  carriedDebtMinor: number;
  creditMinor: number;
  roundingMinor: number;
  totalMinor: number;
}

export interface CreditAndDebt {
  creditMinor: number;
  carriedDebtMinor: number;
}

/** What is left to pay once the rider's credit and debt are counted. A card's `stepMinor` is 1. */
export function billFor(amountMinor: number, counted: CreditAndDebt, stepMinor: number): Bill {
  const grossMinor = amountMinor + counted.carriedDebtMinor;
  const creditMinor = Math.min(counted.creditMinor, grossMinor);
  const owedMinor = grossMinor - creditMinor;
  const totalMinor = roundDownTo(owedMinor, stepMinor);
  return {
    carriedDebtMinor: counted.carriedDebtMinor,
    creditMinor,
    roundingMinor: owedMinor - totalMinor,
    totalMinor,
  };
}

export function sharePerPerson(fareMinor: number, splitCount: number, currency: Currency): number {
  const { unitMinor } = CURRENCY_RULES[currency];
  return Math.ceil(fareMinor / unitMinor / splitCount) * unitMinor;
}

/** Parts that coins can pay and that add up to `cashDueMinor`, largest first. The booker's own debt is not split. */
export function coinParts(
  cashDueMinor: number,
  splitCount: number,
  stepMinor: number,
  ownDebtMinor = 0,
): number[] {
  const sharedSteps = Math.floor(Math.max(0, cashDueMinor - ownDebtMinor) / stepMinor);
  const parts = Array.from(
    { length: splitCount },
    (_, index) => Math.floor((sharedSteps + splitCount - 1 - index) / splitCount) * stepMinor,
  );
  parts[0]! += cashDueMinor - sharedSteps * stepMinor;
  return parts;
}

/** The most that a rider can owe and still carry a further debt, in the unit of `minimumFare`. */
export function carryLimit(minimumFare: number): number {
  return CARRIED_MINIMUM_FARES * minimumFare;
}

/** The most that any driver may keep as the rider's credit for lack of change. */
export function mostCredit(minimumFareMinor: number): number {
  return CREDIT_MINIMUM_FARES * minimumFareMinor;
}

/** The same for a driver with this balance. */
export function creditAllowance(minimumFareMinor: number, driverBalanceMinor: number): number {
  const owesTooMuch = -driverBalanceMinor > DRIVER_DEBT_MINIMUM_FARES * minimumFareMinor;
  return owesTooMuch ? 0 : mostCredit(minimumFareMinor);
}

const BANKNOTES: Record<Currency, number[]> = {
  EUR: [5, 10, 20, 50, 100],
  XOF: [500, 1000, 2000, 5000, 10_000],
  DZD: [200, 500, 1000, 2000],
  AOA: [200, 500, 1000, 2000, 5000],
};

/** What a rider is likely to hand over for `cashDue`, ascending, in major units. */
export function likelyHandovers(cashDue: number, currency: Currency): number[] {
  const amounts = BANKNOTES[currency].map((note) => Math.ceil(cashDue / note) * note);
  return [...new Set(amounts)].filter((amount) => amount > cashDue).sort((a, b) => a - b);
}
