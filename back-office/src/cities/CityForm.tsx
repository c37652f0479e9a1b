import { Amount, CityId, CountryCode, Latitude, Longitude } from '@ride-hailing/domain/api/common';
import { CityInput, type PricedCity } from '@ride-hailing/domain/api/operations';
import { CURRENCIES, SERVICE_KINDS } from '@ride-hailing/domain/vocabulary';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useLocation } from 'wouter';
import { z } from 'zod';
import { decimal, percentage } from '../forms/decimal';
import { ChoicesField, NumberField, SelectField, TextField, TickField } from '../forms/fields';
import { Form, useSavingForm } from '../forms/Form';
import { typedNumber } from '../i18n/format';
import { notify } from '../kit/Notices';
import { addCity, changeCity } from './save-city';

const SMALL = { neverThousands: true };
const fits =
  (schema: z.ZodType) =>
  (value: string): boolean =>
    schema.safeParse(value).success;

const Fields = CityInput.pick({ name: true, currency: true, serviceKinds: true, cardsAllowed: true }).extend({
  id: z
    .string()
    .trim()
    .refine(fits(CityId), { error: () => t('problems.cityId') }),
  nameFr: z
    .string()
    .trim()
    .transform((name): string | null | undefined => name || null)
    .pipe(CityInput.shape.nameFr),
  countryCode: z
    .string()
    .trim()
    .toUpperCase()
    .refine(fits(CountryCode), { error: () => t('reasons.UNKNOWN_COUNTRY') }),
  timeZone: z.string().min(1),
  centre: z.object({ lat: decimal(Latitude, SMALL), lng: decimal(Longitude, SMALL) }),
  radiusKm: decimal(CityInput.shape.radiusKm, SMALL),
  cashStep: decimal(CityInput.shape.cashStep),
  referralReward: decimal(Amount),
  vatRate: percentage(),
});

function typed(city?: PricedCity): z.input<typeof Fields> {
  const number = (value?: number): string => (value === undefined ? '' : typedNumber(value));
  return {
    id: city?.id ?? '',
    name: city?.name ?? '',
    nameFr: city?.nameFr ?? '',
    countryCode: city?.countryCode ?? '',
    timeZone: city?.timeZone ?? '',
    currency: city?.currency ?? 'EUR',
    centre: { lat: number(city?.centre.lat), lng: number(city?.centre.lng) },
    radiusKm: number(city?.radiusKm),
    cashStep: number(city?.cashStep),
    referralReward: number(city?.referralReward),
    vatRate: number(100 * (city?.vatRate ?? 0)),
    serviceKinds: city?.serviceKinds ?? [],
    cardsAllowed: city?.cardsAllowed ?? false,
  };
}

export function CityForm({ city }: { city?: PricedCity }): ReactNode {
  const [, navigate] = useLocation();
  const form = useSavingForm(
    Fields,
    typed(city),
    (fields) => (city ? changeCity(city.id, { ...fields, version: city.version }) : addCity(fields)),
    ({ id }) => {
      notify(t('saved'));
      if (!city) navigate(`/cities/${id}`, { replace: true });
    },
  );
  const currency = form.methods.watch('currency');
  const zones = new Set([city?.timeZone ?? '', ...Intl.supportedValuesOf('timeZone')]);
  return (
    <Form form={form}>
      <TextField name="name" />
      <TextField name="nameFr" hint={t('cities.nameFrHint')} />
      <TextField name="id" readOnly={city !== undefined} hint={t('cities.idHint')} autoCapitalize="none" />
      <TextField name="countryCode" hint={t('cities.countryHint')} />
      <SelectField
        name="timeZone"
        choices={[...zones].sort().map((value) => ({ value, label: value || t('choose') }))}
      />
      <SelectField name="currency" choices={CURRENCIES.map((value) => ({ value, label: value }))} />
      {/* A phone's decimal keypad has no minus sign. */}
      <TextField name="centre.lat" />
      <TextField name="centre.lng" hint={t('cities.westHint')} />
      <NumberField name="radiusKm" unit="km" />
      <NumberField name="cashStep" unit={currency} hint={t('cities.cashStepHint')} />
      <NumberField name="referralReward" unit={currency} />
      <NumberField name="vatRate" unit="%" hint={t('tariffs.vatHint')} />
      <ChoicesField
        name="serviceKinds"
        type="checkbox"
        choices={SERVICE_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
      />
      <TickField name="cardsAllowed" />
    </Form>
  );
}
