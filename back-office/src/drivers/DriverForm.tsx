import { DriverInput, type DriverRecord, type PricedCity } from '@ride-hailing/domain/api/operations';
import { DAY_MS } from '@ride-hailing/domain/timings';
import { SERVICE_KINDS } from '@ride-hailing/domain/vocabulary';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useLocation } from 'wouter';
import { z } from 'zod';
import { ChoicesField, SelectField, TextField } from '../forms/fields';
import { Form, useSavingForm } from '../forms/Form';
import { byName, cityName } from '../i18n/format';
import { notify } from '../kit/Notices';
import { changeDriver, putDriver } from './save-driver';

const VERIFY = 'verify';

const PastDay = z
  .union([z.literal(''), z.iso.date()])
  // A day's grace, since today is already tomorrow in some time zones.
  .refine((day) => !(Date.parse(day) > Date.now() + DAY_MS), { error: () => t('problems.future') })
  .transform((day) => (day ? `${day}T00:00:00Z` : null));

const Fields = DriverInput.pick({ firstName: true, vehicle: true, kinds: true }).extend({
  phone: z.string().trim().min(1).pipe(DriverInput.shape.phone),
  cityId: z.string().min(1),
  trainingCompletedAt: PastDay,
  lastCheckAt: PastDay,
});

function typed(driver?: DriverRecord): z.input<typeof Fields> {
  return {
    firstName: driver?.firstName ?? '',
    phone: driver?.phone ?? '',
    cityId: driver?.cityId ?? '',
    kinds: driver?.kinds ?? [],
    vehicle: driver?.vehicle ?? { model: '', colour: '', plate: '' },
    trainingCompletedAt: driver?.trainingCompletedAt?.slice(0, 10) ?? '',
    lastCheckAt: driver?.lastCheckAt?.slice(0, 10) ?? '',
  };
}

export function DriverForm({ driver, cities }: { driver?: DriverRecord; cities: PricedCity[] }): ReactNode {
  const [, navigate] = useLocation();
  const form = useSavingForm(
    Fields,
    typed(driver),
    (fields, button) => {
      const changes = button === VERIFY ? { ...fields, verificationStatus: 'VERIFIED' as const } : fields;
      return driver
        ? changeDriver(driver.userId, { ...changes, version: driver.version })
        : putDriver({ verificationStatus: 'PENDING', ...changes, onlyIfNew: true });
    },
    ({ userId }) => {
      notify(t('saved'));
      if (!driver) navigate(`/drivers/${userId}`, { replace: true });
    },
  );
  const places = byName(cities).map((city) => ({ value: city.id, label: cityName(city) }));
  return (
    <Form
      form={form}
      otherButtons={
        driver?.verificationStatus !== 'VERIFIED' && <button value={VERIFY}>{t('drivers.verify')}</button>
      }
    >
      <TextField name="firstName" />
      <TextField
        name="phone"
        type="tel"
        readOnly={driver !== undefined}
        hint={t(driver ? 'drivers.phoneFixed' : 'drivers.phoneHint')}
      />
      <SelectField name="cityId" choices={[{ value: '', label: t('choose') }, ...places]} />
      <ChoicesField
        name="kinds"
        type="checkbox"
        choices={SERVICE_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
      />
      <TextField name="vehicle.model" />
      <TextField name="vehicle.colour" />
      <TextField name="vehicle.plate" />
      <TextField name="trainingCompletedAt" type="date" />
      <TextField name="lastCheckAt" type="date" hint={t('drivers.checkHint')} />
    </Form>
  );
}
