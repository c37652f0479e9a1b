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

function unlessZero(rows: AmountRow[]): AmountRow[] {
  return rows.filter((row) => row.amount !== 0);
}

/** The lines that add up to a fare, without the fare itself. */
export function fareRows(
  lines: FareBreakdown,
  trip: { distanceM: number; durationS: number },
  t: TFunction,
  format: Formatters,
): AmountRow[] {
  return [
    { label: t('summary.receipt.base'), amount: lines.base },
    {
      label: t('summary.receipt.distance', { distance: format.distance(trip.distanceM) }),
      amount: lines.distance,
    },
    { label: t('summary.receipt.time', { duration: format.duration(trip.durationS) }), amount: lines.time },
    ...unlessZero([
      { label: t('summary.receipt.minimumTopUp'), amount: lines.minimumTopUp },
      { label: t('summary.receipt.capSaving'), amount: -lines.capSaving },
    ]),
  ];
}

export function receiptRows(ride: Ride, receipt: Receipt, t: TFunction, format: Formatters): AmountRow[] {
  const trip = { distanceM: ride.actualDistanceM ?? 0, durationS: ride.actualDurationS ?? 0 };
  const fare = { label: t('summary.receipt.fare'), amount: receipt.fare, isSum: true };
  const fareLines = ride.status === 'COMPLETED' ? [...fareRows(receipt, trip, t, format), fare] : [];
  const adjustments = unlessZero([
    { label: t('summary.receipt.cancellationFee'), amount: receipt.cancellationFee },
    { label: t('summary.receipt.carriedDebt'), amount: receipt.carriedDebt },
    { label: t('summary.receipt.credit'), amount: -receipt.credit },
    { label: t('summary.receipt.rounding'), amount: -receipt.rounding },
  ]);
  if (adjustments.length === 0) return fareLines;
  return [
    ...fareLines,
    ...adjustments,
    { label: t('summary.receipt.total'), amount: receipt.total, isSum: true },
  ];
}
