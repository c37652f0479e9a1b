import type { Person } from '@ride-hailing/domain/api/operations';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { useCities } from '../api/queries';
import { cityName } from '../i18n/format';
import { Pill } from './layout';

export function personName(person: Person | null | undefined): string {
  return person?.firstName ?? person?.phone ?? t('deletedAccount');
}

export function PersonLink({ person }: { person: Person | null | undefined }): ReactNode {
  if (!person) return personName(person);
  return (
    <>
      <Link href={`/people/${person.id}`}>{personName(person)}</Link>
      {person.keptUntil && (
        <>
          {' '}
          <Pill tone="grey">{t('deletedAccount')}</Pill>
        </>
      )}
    </>
  );
}

/** An id starts with its time, so it is the end that tells rides apart. */
export function rideName(id: string): string {
  return t('rides.one', { reference: id.slice(-6).toUpperCase() });
}

export function RideLink({ id }: { id: string }): ReactNode {
  return <Link href={`/rides/${id}`}>{rideName(id)}</Link>;
}

/** Names a city by its id, which stands in until the cities are loaded. */
export function useCityNames(): (id: string) => string {
  const { data: cities } = useCities();
  return (id) => {
    const city = cities?.find((known) => known.id === id);
    return city ? cityName(city) : id;
  };
}
