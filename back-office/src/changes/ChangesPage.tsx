import { type Change } from '@ride-hailing/domain/api/operations';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'wouter';
import { useList } from '../api/queries';
import { en } from '../i18n/fields';
import { day, moment, percent, typedNumber } from '../i18n/format';
import { Page } from '../kit/layout';
import { PersonLink, RideLink, useCityNames } from '../kit/links';
import { PagedTable } from '../kit/Table';

/** Where the words for a field's values are. */
const WORDS_OF: Record<string, string> = {
  verificationStatus: 'drivers.status',
  role: 'roles',
  action: 'decide.actions',
  outcome: 'charges.outcomes',
  kind: 'kinds',
  kinds: 'kinds',
  serviceKinds: 'kinds',
};

function describe(field: string, value: unknown): string {
  if (typeof value === 'boolean') return t(value ? 'yes' : 'no');
  if (typeof value === 'number') return field.endsWith('Rate') ? percent(value) : typedNumber(value);
  if (typeof value === 'object')
    return Object.values(value ?? {})
      .map((part) => describe(field, part))
      .join(' / ');
  const text = String(value);
  if (field.endsWith('At')) return day(text);
  return field in WORDS_OF ? t(`${WORDS_OF[field]}.${text}`, { defaultValue: text }) : text;
}

function Details({ details }: Pick<Change, 'details'>): ReactNode {
  const nameCity = useCityNames();
  const shown = Object.keys(en.fields).filter(
    (field) => field !== 'id' && String(details[field] ?? '') !== '',
  );
  if (shown.length === 0) return null;
  return (
    <ul className="details">
      {shown.map((field) => (
        <li key={field}>
          <span>{t(field === 'centre' ? 'cities.centre' : `fields.${field}`, { defaultValue: field })}</span>{' '}
          {field === 'cityId' ? nameCity(String(details.cityId)) : describe(field, details[field])}
        </li>
      ))}
    </ul>
  );
}

function Subject({ action, details, person }: Change): ReactNode {
  const nameCity = useCityNames();
  if ('userId' in details) return <PersonLink person={person} />;
  // A card can be saved, held or removed with no ride.
  if (action === 'RECORD_CHARGE' && !details.id) return <code>{String(details.callId)}</code>;
  const id = String(details.cityId ?? details.id);
  const isCity = action === 'SAVE_CITY' || 'cityId' in details;
  return isCity ? <Link href={`/cities/${id}`}>{nameCity(id)}</Link> : <RideLink id={id} />;
}

export function ChangesPage(): ReactNode {
  const { t } = useTranslation();
  const list = useList('GET /ops/changes');
  return (
    <Page title={t('changes.title')} lead={t('changes.lead')}>
      <div className="card">
        <PagedTable
          list={list}
          empty={t('changes.none')}
          columns={[
            { title: t('when'), kind: 'short', cell: ({ at }) => moment(at) },
            {
              title: t('changes.change'),
              kind: 'short',
              cell: ({ action }) => t(`changes.actions.${action}`, { defaultValue: action }),
            },
            { title: t('changes.subject'), cell: (change) => <Subject {...change} /> },
            { title: t('changes.details'), cell: ({ details }) => <Details details={details} /> },
          ]}
        />
      </div>
    </Page>
  );
}
