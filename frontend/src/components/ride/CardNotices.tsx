import type { Ride } from '@ride-hailing/domain/api/rides';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { Notice } from '../kit/Notice';
import { holdStory, refundStory } from './card-story';

/** What went back to the rider's card, or was never taken from it. */
export function CardNotices({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const refund = refundStory(ride, t, format);
  const hold = holdStory(ride, t, format);
  return (
    <>
      {refund ? <Notice tone="green" icon="arrow-undo" message={refund} /> : null}
      {hold ? <Notice tone="blue" icon="card" message={hold} /> : null}
    </>
  );
}
