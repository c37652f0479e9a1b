import type { FareBreakdown } from '@ride-hailing/domain/api/pricing';
import type { Receipt, Ride } from '@ride-hailing/domain/api/rides';
import type { TFunction } from 'i18next';
import type { Formatters } from '../../i18n/format';

export interface AmountRow {
  label: string;
  /** Negative for what is taken off. */
  amount: number;
  /** The sum of the last such row and those since. */
  isSum?: boolean;
}

type Trip = { distanceM: number; durationS: number };

/** The server's lines in its order. A kind that has no text in `summary.lines` fails to compile. */
function rowsOf(
  lines: Receipt['items' | 'adjustments'],
  trip: Trip,
  t: TFunction,
  format: Formatters,
): AmountRow[] {
  const measures = { distance: format.distance(trip.distanceM), duration: format.duration(trip.durationS) };
  return lines.map(({ kind, amount }) => ({ label: t(`summary.lines.${kind}`, measures), amount }));
}

/** The lines that add up to a fare, without the fare itself. */
export function fareRows(
  { items }: FareBreakdown,
  trip: Trip,
  t: TFunction,
  format: Formatters,
): AmountRow[] {
  return rowsOf(items, trip, t, format);
}

export function receiptRows(ride: Ride, receipt: Receipt, t: TFunction, format: Formatters): AmountRow[] {
  const trip = { distanceM: ride.actualDistanceM ?? 0, durationS: ride.actualDurationS ?? 0 };
  const addingUpTo = (label: string, amount: number, lines: Receipt['items' | 'adjustments']): AmountRow[] =>
    lines.length === 0 ? [] : [...rowsOf(lines, trip, t, format), { label, amount, isSum: true }];
  return [
    ...addingUpTo(t('summary.receipt.fare'), receipt.fare, receipt.items),
    ...addingUpTo(t('summary.receipt.total'), receipt.total, receipt.adjustments),
  ];
}
