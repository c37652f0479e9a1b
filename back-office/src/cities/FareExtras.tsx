import { MOST_FLAT_FARES, MOST_TIME_BANDS } from '@ride-hailing/domain/api/pricing';
import type { Currency } from '@ride-hailing/domain/vocabulary';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoicesField, NumberField, TextField } from '../forms/fields';
import { RowList } from '../forms/RowList';
import { weekday } from '../i18n/format';
import type { TypedFare } from './fare-fields';

const DAYS = ['1', '2', '3', '4', '5', '6', '7'];
const NEW_BAND: TypedFare['timeBands'][number] = { days: DAYS, from: '22:00', to: '06:00', factor: '' };
const NEW_ZONE = { centre: { lat: '', lng: '' }, radiusKm: '' };
const NEW_FLAT_FARE: TypedFare['flatFares'][number] = { name: '', fare: '', between: [NEW_ZONE, NEW_ZONE] };

/** The parts of a tariff that are off until they are filled in. */
export function FareExtras({ currency }: { currency: Currency }): ReactNode {
  const { t } = useTranslation();
  const bands = t('tariffs.bands', { returnObjects: true });
  const flats = t('tariffs.flats', { returnObjects: true });
  const none = t('tariffs.none');
  return (
    <>
      <NumberField name="includedKm" unit="km" placeholder={none} />
      <NumberField name="includedMin" unit="min" placeholder={none} />
      <NumberField name="bookingFee" unit={currency} placeholder={none} />
      <RowList name="timeBands" texts={bands} blank={NEW_BAND} most={MOST_TIME_BANDS}>
        {(path) => (
          <>
            <ChoicesField
              name={`${path}.days`}
              label={bands.days}
              type="checkbox"
              choices={DAYS.map((value) => ({ value, label: weekday(Number(value)) }))}
            />
            <TextField name={`${path}.from`} label={bands.from} type="time" />
            <TextField name={`${path}.to`} label={bands.to} type="time" />
            <NumberField name={`${path}.factor`} label={bands.factor} hint={bands.factorHint} />
          </>
        )}
      </RowList>
      <RowList name="flatFares" texts={flats} blank={NEW_FLAT_FARE} most={MOST_FLAT_FARES}>
        {(path) => (
          <>
            <TextField name={`${path}.name`} label={flats.name} wide />
            {['A', 'B'].map((zone, index) => (
              <Fragment key={zone}>
                <TextField
                  name={`${path}.between.${index}.centre.lat`}
                  label={t('tariffs.zone.lat', { zone })}
                />
                <TextField
                  name={`${path}.between.${index}.centre.lng`}
                  label={t('tariffs.zone.lng', { zone })}
                />
                <NumberField
                  name={`${path}.between.${index}.radiusKm`}
                  label={t('tariffs.zone.radius', { zone })}
                  unit="km"
                />
              </Fragment>
            ))}
            <NumberField name={`${path}.fare`} label={flats.fare} unit={currency} />
          </>
        )}
      </RowList>
    </>
  );
}
