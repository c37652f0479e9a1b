import { Amount } from '@ride-hailing/domain/api/common';
import type { PricedCity } from '@ride-hailing/domain/api/operations';
import { FareRule } from '@ride-hailing/domain/api/pricing';
import type { ServiceKind } from '@ride-hailing/domain/vocabulary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { request } from '../api/request';
import { decimal } from '../forms/decimal';
import { NumberField } from '../forms/fields';
import { Form, useSavingForm } from '../forms/Form';
import { typedNumber } from '../i18n/format';
import { Card, Pill } from '../kit/layout';
import { notify } from '../kit/Notices';
import { SampleTrip } from './SampleTrip';

const AMOUNTS = ['baseFare', 'perKm', 'perMin', 'minimumFare'] as const;

const Fields = z.object({
  baseFare: decimal(Amount),
  perKm: decimal(Amount),
  perMin: decimal(Amount),
  minimumFare: decimal(Amount),
  commissionRate: decimal(z.number().min(0).max(100), { neverThousands: true }).transform((percent) =>
    Number((percent / 100).toPrecision(12)),
  ),
  capacity: decimal(FareRule.shape.capacity.unwrap()),
});

function typed(rule?: FareRule): z.input<typeof Fields> {
  const capacity = String(FareRule.shape.capacity.parse(rule?.capacity));
  if (!rule) return { baseFare: '', perKm: '', perMin: '', minimumFare: '', commissionRate: '', capacity };
  return {
    baseFare: typedNumber(rule.baseFare),
    perKm: typedNumber(rule.perKm),
    perMin: typedNumber(rule.perMin),
    minimumFare: typedNumber(rule.minimumFare),
    commissionRate: typedNumber(rule.commissionRate * 100),
    capacity,
  };
}

export function FareCard({ city, kind }: { city: PricedCity; kind: ServiceKind }): ReactNode {
  const { t } = useTranslation();
  const stored = city.fareRules.find((rule) => rule.kind === kind);
  const form = useSavingForm(
    Fields,
    typed(stored),
    (rule) =>
      request('PUT /ops/fare-rules', {
        body: { ...rule, cityId: city.id, kind, version: stored?.version ?? 0 },
      }),
    () => notify(t('saved')),
  );
  const draft = Fields.safeParse(form.methods.watch()).data;
  return (
    <Card
      title={t('fares.of', { kind: t(`kinds.${kind}`) })}
      badges={!city.serviceKinds.includes(kind) && <Pill tone="grey">{t('fares.notOffered')}</Pill>}
    >
      <div className="columns aside">
        <Form form={form}>
          {AMOUNTS.map((name) => (
            <NumberField key={name} name={name} unit={city.currency} />
          ))}
          <NumberField name="commissionRate" unit="%" />
          <NumberField name="capacity" inputMode="numeric" />
        </Form>
        <SampleTrip city={city} kind={kind} draft={draft} />
      </div>
    </Card>
  );
}
