import type { FareBreakdown, Rates } from '@ride-hailing/domain/api/pricing';
import type { Receipt, Ride } from '@ride-hailing/domain/api/rides';
import type { TFunction } from 'i18next';
import type { Formatters } from '../../i18n/format';

export interface AmountRow {
  label: string;
  /** Negative for what is taken off. */
  amount: number;
  /** The sum of the last such row and those since. */
  isSum?: boolean;
  /** A small line under it. */
  note?: string;
}

type Trip = { distanceM: number; durationS: number; rates: Rates };

/** A kind that has no text in `summary.lines` fails to compile. */
export function lineLabel(
  kind: Receipt['items' | 'adjustments'][number]['kind'],
  { distanceM, durationS, rates }: Trip,
  t: TFunction,
  format: Formatters,
): string {
  const { includedKm = 0, includedMin = 0, factor = 1, flatFare } = rates;
  return t(`summary.lines.${kind}`, {
    distance: format.distance(distanceM),
    duration: format.duration(durationS),
    includedDistance: format.distance(includedKm * 1000),
    includedTime: format.duration(includedMin * 60),
    change: (factor < 1 ? '−' : '+') + format.percent(Math.abs(factor - 1)),
    flatFare: flatFare?.name,
  });
}

/** The server's lines in its order, the fare that they add up to, and the VAT in it. */
export function fareRows(
  { items, fare, vat }: FareBreakdown,
  sumLabel: string,
  trip: Trip,
  t: TFunction,
  format: Formatters,
): AmountRow[] {
  const rate = format.percent(trip.rates.vatRate ?? 0);
  return [
    ...items.map(({ kind, amount }) => ({ label: lineLabel(kind, trip, t, format), amount })),
    { label: sumLabel, amount: fare, isSum: true },
    ...(vat === undefined ? [] : [{ label: t('summary.receipt.vat', { rate }), amount: vat }]),
  ];
}

export function receiptRows(ride: Ride, receipt: Receipt, t: TFunction, format: Formatters): AmountRow[] {
  const { items, adjustments, total } = receipt;
  const trip = {
    distanceM: ride.actualDistanceM ?? 0,
    durationS: ride.actualDurationS ?? 0,
    rates: ride.rates,
  };
  const fareLines = items.length === 0 ? [] : fareRows(receipt, t('summary.receipt.fare'), trip, t, format);
  if (adjustments.length === 0) return fareLines;
  return [
    ...fareLines,
    ...adjustments.map(({ kind, amount }) => ({ label: lineLabel(kind, trip, t, format), amount })),
    { label: t('summary.receipt.total'), amount: total, isSum: true },
  ];
}
