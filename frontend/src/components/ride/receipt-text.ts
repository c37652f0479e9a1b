import type { Receipt, Ride } from '@ride-hailing/domain/api/rides';
import type { TFunction } from 'i18next';
import type { Formatters } from '../../i18n/format';
import { refundStory } from './card-story';
import { paymentLine } from './payment-name';
import { paymentStory } from './payment-story';
import { receiptRows } from './receipt-rows';

/** The receipt as plain text, with the same lines as on screen. */
export function receiptText(ride: Ride, receipt: Receipt, t: TFunction, format: Formatters): string {
  const line = (label: string, value: string): string => t('summary.receipt.line', { label, value });
  const money = (amount: number): string => format.money(amount, ride.currency);
  return [
    `${t('common.appName')} · ${t('summary.receipt.title')}`,
    `${format.dateTime(ride.endedAt ?? ride.createdAt)} · ${t(`common.kinds.${ride.kind}`)}`,
    line(t('summary.receipt.reference'), ride.id),
    '',
    line(t('booking.pickup'), ride.pickup.label),
    line(t('booking.destination'), ride.destination.label),
    '',
    ...receiptRows(ride, receipt, t, format).map((row) => line(row.label, money(row.amount))),
    '',
    line(t('summary.receipt.payment'), paymentLine(ride)),
    `${paymentStory(ride, false, t, format)} ${refundStory(ride, t, format)}`.trim(),
    '',
  ].join('\n');
}
