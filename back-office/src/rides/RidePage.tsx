import type { RideFile } from '@ride-hailing/domain/api/operations';
import { actionOn } from '@ride-hailing/domain/ride-actions';
import { isActive } from '@ride-hailing/domain/ride-rules';
import { SECOND_MS } from '@ride-hailing/domain/timings';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { request } from '../api/request';
import { CardCallsCard } from '../cards/CardCallsCard';
import { distance, moment, tripSize } from '../i18n/format';
import { ConfirmButton } from '../kit/Dialog';
import { Card, Facts, Page } from '../kit/layout';
import { PersonLink, rideName, useCityNames } from '../kit/links';
import { Loaded } from '../kit/Loaded';
import { Table } from '../kit/Table';
import { Ledger } from '../money/Ledger';
import { RideBadges } from './badges';
import { BillCard } from './BillCard';
import { EndTripButton } from './EndTripButton';
import { TraceCard } from './TraceCard';

const REFRESH_MS = 10 * SECOND_MS;

function Someone({ ride, id }: { ride: RideFile; id: string | null }): ReactNode {
  return <PersonLink person={ride.people.find((person) => person.id === id)} />;
}

function StepButton({ ride, step }: { ride: RideFile; step: 'cancel' | 'review' }): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      {...t(`rides.${step}`, { returnObjects: true })}
      destructive={step !== 'review'}
      act={() => request(`POST /ops/rides/:id/${step}`, { params: { id: ride.id } })}
    />
  );
}

function TripCard({ ride }: { ride: RideFile }): ReactNode {
  const { t } = useTranslation();
  const nameCity = useCityNames();
  const { actualDistanceM, actualDurationS, rating } = ride;
  return (
    <Card title={t('rides.trip')}>
      <Facts
        facts={[
          [t('roles.RIDER'), <Someone key="rider" ride={ride} id={ride.riderId} />],
          [t('roles.DRIVER'), ride.acceptedAt && <Someone ride={ride} id={ride.driverId} />],
          [t('fields.cityId'), `${nameCity(ride.cityId)}, ${t(`kinds.${ride.kind}`)}`],
          [t('rides.pickup'), ride.pickup.label],
          [t('rides.pickupNote'), ride.pickupNote],
          [t('rides.destination'), ride.destination.label],
          [t('rides.planned'), tripSize(ride.distanceM, ride.durationS)],
          [t('rides.driven'), actualDistanceM !== null && tripSize(actualDistanceM, actualDurationS ?? 0)],
          [t('rides.rating'), rating && `${rating.stars} / 5`],
          [t('rides.comment'), rating?.comment],
        ]}
      />
    </Card>
  );
}

function RideDetails({ ride }: { ride: RideFile }): ReactNode {
  const { t } = useTranslation();
  return (
    <Page
      title={rideName(ride.id)}
      badges={<RideBadges ride={ride} />}
      lead={moment(ride.createdAt)}
      actions={
        <>
          {actionOn(ride, 'END') && <EndTripButton id={ride.id} />}
          {actionOn(ride, 'CANCEL') && <StepButton ride={ride} step="cancel" />}
        </>
      }
    >
      {ride.flags.length > 0 && (
        <Card
          title={t(ride.openFlags.length > 0 ? 'rides.openFlags' : 'rides.reviewedFlags')}
          actions={ride.openFlags.length > 0 && <StepButton ride={ride} step="review" />}
        >
          <ul>
            {ride.flags.map((flag) => (
              <li key={flag}>{t(`flags.${flag}`)}</li>
            ))}
          </ul>
        </Card>
      )}
      <div className="columns">
        <div className="stack">
          <TripCard ride={ride} />
          <TraceCard ride={ride} />
        </div>
        <BillCard ride={ride} />
      </div>
      <CardCallsCard ride={ride} />
      <Card title={t('offers.title')}>
        <Table
          rows={ride.offers}
          empty={t('offers.none')}
          columns={[
            { title: t('when'), kind: 'short', cell: ({ offeredAt }) => moment(offeredAt, 'medium') },
            { title: t('roles.DRIVER'), cell: ({ driverId }) => <Someone ride={ride} id={driverId} /> },
            { title: t('offers.outcome'), cell: ({ outcome }) => t(`offers.${outcome ?? 'OPEN'}`) },
            {
              title: t('offers.distance'),
              kind: 'figure',
              cell: ({ pickupDistanceM }) => distance(pickupDistanceM),
            },
          ]}
        />
      </Card>
      <Card title={t('events.title')}>
        <Table
          rows={ride.events}
          empty={t('events.none')}
          columns={[
            { title: t('when'), kind: 'short', cell: ({ at }) => moment(at, 'medium') },
            { title: t('events.actor'), kind: 'short', cell: ({ actor }) => t(`roles.${actor}`) },
            {
              title: t('events.event'),
              cell: ({ type, note }) => (
                <>
                  {t(`events.${type}`, { defaultValue: type })}
                  <small>{note}</small>
                </>
              ),
            },
          ]}
        />
      </Card>
      {/* Its key makes it load again whenever the ride has changed. */}
      <Ledger key={ride.version} of={{ rideId: ride.id }} />
    </Page>
  );
}

function isStillMoving({ status, paymentStatus, cardCalls }: RideFile): boolean {
  return (
    isActive(status) || paymentStatus === 'PENDING' || cardCalls.some(({ state }) => state === 'PENDING')
  );
}

export function RidePage({ id }: { id: string }): ReactNode {
  const query = useQuery({
    queryKey: ['/rides/:id', id],
    queryFn: () => request('GET /ops/rides/:id', { params: { id } }),
    refetchInterval: ({ state: { data } }) => (data && isStillMoving(data) ? REFRESH_MS : false),
  });
  return <Loaded query={query}>{(ride) => <RideDetails ride={ride} />}</Loaded>;
}
