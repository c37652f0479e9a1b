import type { City } from '@ride-hailing/domain/api/areas';
import type { Point } from '@ride-hailing/domain/geo';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../i18n/error-text';
import { useFormat } from '../../i18n/format';
import { isUnanswered } from '../../services/api-error';
import { fetchPlaceCoverage } from '../../services/api/areas';
import { ListRow } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { Section } from '../kit/Section';
import { Skeleton } from '../kit/Skeleton';
import { PlaceRows } from './PlaceRows';
import { usePlaceSearch } from './use-place-search';
import type { ListedPlace } from './use-place-shortcuts';

export interface PlaceMatchesProps {
  query: string;
  /** Results are ranked, and their distance counted, from here. */
  near: Point | null;
  /** The city that is searched first. */
  city: City | undefined;
  /** The ride starts at `near`, so it cannot end in another city. */
  staysInCity?: boolean;
  onChoose: (place: ListedPlace) => void;
  /** `typed` is the name that the rider wants the pin to keep. */
  onSetOnMap: (typed?: string) => void;
}

export function SetOnMapRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return <ListRow icon="location" tone="green" title={t('booking.search.setOnMap')} onPress={onPress} />;
}

/** What matches the typed text. Whatever the outcome, the rider can keep that text and place the pin. */
export function PlaceMatches({
  query,
  near,
  city,
  staysInCity,
  onChoose,
  onSetOnMap,
}: PlaceMatchesProps): ReactElement {
  const { t } = useTranslation();
  const { data: matches, error, refetch } = usePlaceSearch(query, near, city, staysInCity);
  const keepTyped = (
    <ListRow
      icon="create-outline"
      tone="green"
      title={t('booking.search.keepTyped', { typed: query })}
      subtitle={t('booking.search.keepTypedHint')}
      onPress={() => onSetOnMap(query)}
    />
  );

  if (error && !matches) {
    const offline = isUnanswered(error);
    return (
      <>
        <Notice
          icon="cloud-offline-outline"
          title={t(offline ? 'booking.search.noConnection' : 'common.loadFailed')}
          message={offline ? t('booking.search.noConnectionHint') : errorText(error)}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
        {keepTyped}
      </>
    );
  }
  const isEmpty = matches?.here.length === 0;
  const isCurrent = matches?.q === query;
  if (!matches || (isEmpty && !isCurrent)) return <Skeleton rows={3} height={52} />;
  const hasRows = !isEmpty || matches.elsewhere.length > 0;
  return (
    <>
      {isEmpty && <NothingFound city={city} />}
      {hasRows && <SetOnMapRow onPress={() => onSetOnMap(isEmpty ? query : undefined)} />}
      <PlaceRows places={matches.here} {...{ query, onChoose }} from={near} />
      {matches.elsewhere.length > 0 && (
        <Section title={t('booking.search.otherCities')}>
          <PlaceRows places={matches.elsewhere} {...{ query, onChoose }} from={near} />
        </Section>
      )}
      {isCurrent && keepTyped}
    </>
  );
}

function NothingFound({ city }: { city: City | undefined }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: coverage, isLoading } = useQuery({
    queryKey: ['place-coverage', city?.id],
    queryFn: city ? () => fetchPlaceCoverage(city.id) : skipToken,
  });
  if (isLoading) return <Skeleton height={84} />;
  return (
    <Notice
      tone="blue"
      icon="search"
      title={t('booking.search.noResult')}
      message={
        city && coverage?.streets === 0
          ? t('booking.search.noStreets', { city: format.cityName(city) })
          : t('booking.search.noResultHint')
      }
    />
  );
}
