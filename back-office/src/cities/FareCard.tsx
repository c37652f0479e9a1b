import type { PricedCity } from '@ride-hailing/domain/api/operations';
import type { DraftFareRule, FareReplayRequest } from '@ride-hailing/domain/api/pricing';
import type { ServiceKind } from '@ride-hailing/domain/vocabulary';
import { useState, type FormEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { request } from '../api/request';
import { NumberField } from '../forms/fields';
import { Form, useSavingForm } from '../forms/Form';
import { FormDialog } from '../kit/Dialog';
import { Card, Pill } from '../kit/layout';
import { notify } from '../kit/Notices';
import { FareFields, typedFare } from './fare-fields';
import { FareExtras } from './FareExtras';
import { ReplayButton } from './ReplayButton';
import { SampleTrip } from './SampleTrip';

const AMOUNTS = ['baseFare', 'perKm', 'perMin', 'minimumFare'] as const;
const NOTHING = z.object({});

/** What is allowed, but is more often a slip than a choice. */
function doubtAbout(rule: DraftFareRule): 'free' | 'allCommission' | undefined {
  if (AMOUNTS.every((name) => rule[name] === 0)) return 'free';
  return rule.commissionRate === 1 ? 'allCommission' : undefined;
}

export function FareCard({ city, kind }: { city: PricedCity; kind: ServiceKind }): ReactNode {
  const { t } = useTranslation();
  const stored = city.fareRules.find((rule) => rule.kind === kind);
  const save = (rule: DraftFareRule): Promise<unknown> =>
    request('PUT /ops/fare-rules', {
      body: { ...rule, cityId: city.id, kind, version: stored?.version ?? 0 },
    });
  const form = useSavingForm(FareFields, typedFare(stored), save, () => notify(t('saved')));
  const draft = FareFields.safeParse(form.methods.watch()).data;
  const doubt = draft && doubtAbout(draft);
  const [isAsking, setAsking] = useState(false);

  function askFirst(event: FormEvent): void {
    event.preventDefault();
    setAsking(true);
  }
  async function toReplay(): Promise<FareReplayRequest | undefined> {
    await form.methods.trigger(undefined, { shouldFocus: true });
    return draft && { cityId: city.id, kind, draft };
  }

  return (
    <Card
      title={t('fares.of', { kind: t(`kinds.${kind}`) })}
      badges={!city.serviceKinds.includes(kind) && <Pill tone="grey">{t('fares.notOffered')}</Pill>}
    >
      <div className="columns aside">
        <Form
          form={doubt ? { ...form, submit: askFirst } : form}
          otherButtons={<ReplayButton read={toReplay} currency={city.currency} />}
        >
          {AMOUNTS.map((name) => (
            <NumberField key={name} name={name} unit={city.currency} />
          ))}
          <NumberField name="commissionRate" unit="%" />
          <NumberField name="capacity" inputMode="numeric" />
          <FareExtras currency={city.currency} />
        </Form>
        <SampleTrip city={city} kind={kind} draft={draft} />
      </div>
      {isAsking && doubt && (
        <FormDialog
          {...t(`tariffs.doubts.${doubt}`, { returnObjects: true })}
          destructive
          schema={NOTHING}
          start={{}}
          act={() => save(draft).then(form.markSaved)}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
