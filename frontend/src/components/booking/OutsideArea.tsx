import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { nearestCity } from '@ride-hailing/domain/service-area';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { Section } from '../kit/Section';
import { Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { useServedCities } from './use-served-cities';

export function OutsideArea({ at }: { at: Point }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nearest = nearestCity(useServedCities(), at);
  return (
    <Stack gap="xs">
      <Text role="heading" variant="title">
        {t('booking.area.outside')}
      </Text>
      {nearest && (
        <Text variant="caption" color="secondary">
          {t('booking.area.nearest', {
            city: format.cityName(nearest),
            distance: format.distance(metresBetween(at, nearest.centre)),
          })}
        </Text>
      )}
    </Stack>
  );
}

export function ServedAreas(): ReactElement {
  const { t } = useTranslation();
  const names = useServedCities().map(useFormat().cityName);
  return (
    <Section title={t('booking.area.served')}>
      <Text variant="caption">{names.sort((a, b) => a.localeCompare(b)).join(', ')}</Text>
    </Section>
  );
}
