import type { PricedCity } from '@ride-hailing/domain/api/operations';
import type { CityQuotes, QuoteOutcomes } from '@ride-hailing/domain/api/pricing';
import type { Currency } from '@ride-hailing/domain/vocabulary';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { request } from '../api/request';
import { money, percent } from '../i18n/format';
import { Bars } from '../kit/Bars';
import { Card, Facts } from '../kit/layout';
import { Loaded } from '../kit/Loaded';

const DAYS = 30;
const HOURS_A_TICK = 3;

type Group = QuoteOutcomes & { name: string; tick: string };

function share(value: number | null): string {
  return percent(Math.round(1000 * (value ?? 0)) / 1000);
}

function GroupPlots(props: { by: 'hour' | 'length'; groups: Group[]; currency: Currency }): ReactNode {
  const { t } = useTranslation();
  const { by, groups, currency } = props;
  const barsOf = (valuesOf: (group: Group) => number[]): Parameters<typeof Bars>[0]['bars'] =>
    groups.map((group) => ({
      tick: group.tick,
      values: group.rides > 0 ? valuesOf(group) : [0, 0, 0],
      description: t(group.rides > 0 ? 'quotes.bar' : 'quotes.emptyBar', {
        name: group.name,
        count: group.rides,
        inRange: share(group.inRangeShare),
        capped: share(group.cappedShare),
        cost: money(group.capCost, currency),
      }),
    }));
  return (
    <>
      <Bars
        title={t(`quotes.heldBy.${by}`)}
        series={[
          { name: t('quotes.inRange'), tone: 'green' },
          { name: t('quotes.under'), tone: 'grey' },
          { name: t('quotes.capped'), tone: 'amber' },
        ]}
        bars={barsOf(({ inRangeShare, cappedShare }) => [
          inRangeShare!,
          1 - inRangeShare! - cappedShare!,
          cappedShare!,
        ])}
        format={share}
      />
      <Bars
        title={t(`quotes.costBy.${by}`)}
        series={[{ name: t('quotes.capCost'), tone: 'amber' }]}
        bars={barsOf(({ capCost }) => [capCost])}
        format={(amount) => money(amount, currency)}
      />
    </>
  );
}

function Quotes({ all, byHour, byLength, currency }: CityQuotes & { currency: Currency }): ReactNode {
  const { t } = useTranslation();
  if (all.rides === 0) return <p className="empty">{t('quotes.none')}</p>;
  const hours = byHour.map(({ hour, ...outcomes }) => {
    const name = `${hour}\u00a0h`;
    return { ...outcomes, name, tick: hour % HOURS_A_TICK === 0 ? name : '' };
  });
  const lengths = byLength.map(({ fromKm, toKm, ...outcomes }) => {
    const tick = toKm === null ? `${fromKm}+` : `${fromKm}–${toKm}`;
    return { ...outcomes, name: `${tick}\u00a0km`, tick };
  });
  return (
    <>
      <Facts
        facts={[
          [t('quotes.rides'), all.rides],
          [t('quotes.inRange'), share(all.inRangeShare)],
          [t('quotes.capped'), share(all.cappedShare)],
          [t('quotes.capCost'), `${money(all.capCost, currency)} (${share(all.capCostShare)})`],
        ]}
      />
      <div className="columns">
        <GroupPlots by="hour" groups={hours} currency={currency} />
        <GroupPlots by="length" groups={lengths} currency={currency} />
      </div>
    </>
  );
}

/** How often the city's quotes held, and what the cap cost its drivers. */
export function QuotesCard({ city: { id, currency } }: { city: PricedCity }): ReactNode {
  const { t } = useTranslation();
  const quotes = useQuery({
    queryKey: ['/quotes', id],
    queryFn: () => request('GET /ops/cities/:id/quotes', { params: { id }, query: { days: DAYS } }),
    refetchOnWindowFocus: false,
  });
  return (
    <Card title={t('quotes.title')} lead={t('quotes.lead', { days: DAYS })}>
      <Loaded query={quotes}>{(report) => <Quotes {...report} currency={currency} />}</Loaded>
    </Card>
  );
}
