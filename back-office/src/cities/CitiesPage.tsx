import type { PricedCity } from '@ride-hailing/domain/api/operations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'wouter';
import { useCities } from '../api/queries';
import { byName, cityName, countryName, money, percent } from '../i18n/format';
import { Page, Pill } from '../kit/layout';
import { Loaded } from '../kit/Loaded';
import { Table } from '../kit/Table';

export function CityBadge({ city }: { city: PricedCity }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pill tone={city.active ? 'green' : 'grey'}>{t(city.active ? 'cities.active' : 'cities.inactive')}</Pill>
  );
}

function Tariffs({ city: { serviceKinds, fareRules, currency } }: { city: PricedCity }): ReactNode {
  const { t } = useTranslation();
  return serviceKinds.map((kind) => {
    const rule = fareRules.find((stored) => stored.kind === kind);
    return (
      <div key={kind}>
        <strong>{t(`kinds.${kind}`)}</strong>{' '}
        {rule
          ? t('fares.summary', {
              perKm: money(rule.perKm, currency),
              commission: percent(rule.commissionRate),
            })
          : t('fares.unset')}
      </div>
    );
  });
}

export function CitiesPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page
      title={t('cities.title')}
      actions={
        <Link className="button main" href="/cities/_new">
          {t('cities.add')}
        </Link>
      }
    >
      <div className="card">
        <Loaded query={useCities()}>
          {(cities) => (
            <Table
              rows={byName(cities)}
              empty={t('cities.none')}
              columns={[
                {
                  title: t('fields.cityId'),
                  cell: (city) => (
                    <>
                      <Link href={`/cities/${city.id}`}>{cityName(city)}</Link>
                      <small>{countryName(city.countryCode)}</small>
                    </>
                  ),
                },
                { title: t('fares.title'), cell: (city) => <Tariffs city={city} /> },
                { title: t('status'), cell: (city) => <CityBadge city={city} /> },
                {
                  title: t('fields.referralReward'),
                  kind: 'figure',
                  cell: (city) => money(city.referralReward, city.currency),
                },
              ]}
            />
          )}
        </Loaded>
      </div>
    </Page>
  );
}
