import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../i18n/error-text';
import { useFormat } from '../../i18n/format';
import { failedWith } from '../../services/api-error';
import type { TripEnd } from '../../store/booking-draft';
import { Button } from '../kit/Button';
import { Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { ServedAreas } from './OutsideArea';
import type { Booking } from './use-booking';

interface NoFareProps {
  booking: Booking;
  onChange: (end: TripEnd) => void;
}

/** Why there is no price, and the one thing to do about it. */
export function NoFare({ booking: { loadError, city, reload }, onChange }: NoFareProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const change = (end: TripEnd): ReactElement => (
    <Button
      variant="secondary"
      label={t(end === 'pickup' ? 'booking.area.changePickup' : 'booking.area.changeDestination')}
      onPress={() => onChange(end)}
    />
  );

  if (failedWith(loadError, 'PICKUP_OUTSIDE_AREA')) {
    return (
      <>
        <Reason title={t('booking.area.outside')} />
        <ServedAreas />
        {change('pickup')}
      </>
    );
  }
  if (city && failedWith(loadError, 'DESTINATION_OUTSIDE_AREA')) {
    return (
      <>
        <Reason
          title={t('booking.area.destinationOutside', { city: format.cityName(city) })}
          message={t('booking.area.staysInside')}
        />
        {change('destination')}
      </>
    );
  }
  return (
    <>
      <Reason title={t('booking.fares.unavailable')} message={errorText(loadError)} />
      {failedWith(loadError, 'TRIP_TOO_SHORT', 'DESTINATION_OUTSIDE_AREA') ? (
        change('destination')
      ) : (
        <Button variant="secondary" label={t('common.retry')} onPress={reload} />
      )}
    </>
  );
}

function Reason({ title, message }: { title: string; message?: string }): ReactElement {
  return (
    <Stack role="alert" gap="xs">
      <Text variant="title">{title}</Text>
      {message ? (
        <Text variant="caption" color="secondary">
          {message}
        </Text>
      ) : null}
    </Stack>
  );
}
