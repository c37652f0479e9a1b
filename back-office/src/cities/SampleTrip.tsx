import { zodResolver } from '@hookform/resolvers/zod';
import type { PricedCity } from '@ride-hailing/domain/api/operations';
import type { DraftFareRule } from '@ride-hailing/domain/api/pricing';
import { formatMoneyRange } from '@ride-hailing/domain/money-format';
import type { ServiceKind } from '@ride-hailing/domain/vocabulary';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { request } from '../api/request';
import { decimal } from '../forms/decimal';
import { NumberField } from '../forms/fields';
import { money } from '../i18n/format';
import { language } from '../i18n/i18n';
import { Facts } from '../kit/layout';
import { Loaded } from '../kit/Loaded';

const Trip = z.object({
  distanceM: decimal(z.number().min(0).max(1000)).transform((km) => Math.round(km * 1000)),
  durationS: decimal(z.number().min(0).max(1440)).transform((minutes) => Math.round(minutes * 60)),
});

interface SampleTripProps {
  city: PricedCity;
  kind: ServiceKind;
  /** The rule as typed, saved or not; undefined while a field cannot be read. */
  draft: DraftFareRule | undefined;
}

export function SampleTrip({ city: { id: cityId, currency }, kind, draft }: SampleTripProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(Trip),
    mode: 'onChange',
    defaultValues: { distanceM: '5', durationS: '10' },
  });
  const trip = Trip.safeParse(useWatch({ control: form.control })).data;
  const body = draft && trip && { ...trip, cityId, kind, draft };
  const preview = useQuery({
    queryKey: ['/fare-preview', body],
    queryFn: body ? () => request('POST /ops/fare-preview', { body }) : skipToken,
    placeholderData: keepPreviousData,
  });
  const hasExtras = !!(draft?.timeBands?.length || draft?.flatFares?.length);
  return (
    <div className="sample">
      <h3>{t('fares.sample')}</h3>
      {hasExtras && <small>{t('tariffs.sampleHint')}</small>}
      <div className="pair">
        <FormProvider {...form}>
          <NumberField name="distanceM" unit="km" />
          <NumberField name="durationS" unit="min" />
        </FormProvider>
      </div>
      {body ? (
        <Loaded query={preview}>
          {({ estimateLow, estimateHigh, fare, cashDue, driverNet, commission }) => (
            <Facts
              facts={[
                [t('bill.quoted'), formatMoneyRange(estimateLow, estimateHigh, currency, language())],
                [t('bill.fare'), money(fare, currency)],
                [t('bill.cashDue'), cashDue !== fare && money(cashDue, currency)],
                [t('bill.driverNet'), money(driverNet, currency)],
                [t('fields.commissionRate'), money(commission, currency)],
              ]}
            />
          )}
        </Loaded>
      ) : (
        <p className="empty">{t('fares.incomplete')}</p>
      )}
    </div>
  );
}
