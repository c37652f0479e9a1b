import type { City } from '@ride-hailing/domain/api/areas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { rememberCity } from '../../store/recent-places';
import { Chip } from '../kit/Chip';
import { CitySheet } from './CitySheet';

/** With no position the city is a guess, so the search names it and lets it be changed. */
export function SearchedCity({ city }: { city: City }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Chip
        label={t('booking.search.inCity', { city: format.cityName(city) })}
        trailingIcon="chevron-down"
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <CitySheet
          current={city}
          onChoose={({ id }) => rememberCity(id)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
