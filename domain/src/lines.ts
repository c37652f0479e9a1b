import { toMajor } from './money';
import type { Currency } from './vocabulary';

/** One row of a list that adds up. What is taken off is negative. */
export interface Line<Kind extends string> {
  kind: Kind;
  amountMinor: number;
}

export function amountOf<Kind extends string>(lines: readonly Line<Kind>[], kind: Kind): number {
  return lines.find((line) => line.kind === kind)?.amountMinor ?? 0;
}

/** The amounts that are not zero, in the order given. */
export function linesOf<Kind extends string>(amountsMinor: Partial<Record<Kind, number>>): Line<Kind>[] {
  return (Object.entries(amountsMinor) as [Kind, number][])
    .map(([kind, amountMinor]) => ({ kind, amountMinor }))
    .filter(({ amountMinor }) => amountMinor !== 0);
}

export function inMajorUnits<Given extends Line<string>>(
  lines: readonly Given[],
  currency: Currency,
): (Omit<Given, 'amountMinor'> & { amount: number })[] {
  return lines.map(({ amountMinor, ...line }) => ({ amount: toMajor(amountMinor, currency), ...line }));
}
