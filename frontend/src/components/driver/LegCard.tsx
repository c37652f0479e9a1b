import type { Ride } from '@ride-hailing/domain/api/rides';
import { SECOND_MS } from '@ride-hailing/domain/timings';
import type { RideStatus } from '@ride-hailing/domain/vocabulary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../hooks/use-server-time';
import { useFormat } from '../../i18n/format';
import { openDirections } from '../../services/driver/directions';
import { Card } from '../kit/Card';
import { IconButton } from '../kit/IconButton';
import { Row, Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { showToast } from '../kit/Toast';
import { legOf } from './leg';
import { useWayLeft } from './use-way-left';

const PHASES = {
  REQUESTED: null,
  ACCEPTED: { title: 'toPickup', color: 'green' },
  ARRIVED: { title: 'waiting', color: 'amber' },
  IN_PROGRESS: { title: 'toDestination', color: 'blue' },
  COMPLETED: null,
  CANCELLED: null,
  NO_DRIVER: null,
} as const satisfies Record<RideStatus, object | null>;

/** What a driver reads at a glance: where to go and how far it is, or how long they have waited. */
export function LegCard({ ride }: { ride: Ride }): ReactElement | null {
  const { t } = useTranslation();
  const { to } = legOf(ride);
  const phase = PHASES[ride.status];
  if (!phase) return null;
  const { title, color } = phase;
  const waitingSince = ride.status === 'ARRIVED' ? ride.arrivedAt : null;
  const openMaps = (): void => {
    openDirections(to).catch(() => showToast(t('driver.trip.noMapsApp'), 'error'));
  };

  return (
    <Card floats>
      <Row>
        <Stack gap="none" grow>
          <Text role="heading" variant="captionStrong" color={color}>
            {t(`driver.trip.${title}`)}
          </Text>
          {waitingSince ? <Waited since={Date.parse(waitingSince)} /> : <WayLeft ride={ride} />}
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {to.label}
          </Text>
        </Stack>
        {!waitingSince && (
          <IconButton icon="navigate" label={t('driver.trip.directions')} size={52} onPress={openMaps} />
        )}
      </Row>
    </Card>
  );
}

function WayLeft({ ride }: { ride: Ride }): ReactElement | null {
  const format = useFormat();
  const left = useWayLeft(legOf(ride).route);
  if (!left) return null;
  return (
    <Text variant="title" numeric>
      {format.duration(left.durationS)} · {format.distance(left.distanceM)}
    </Text>
  );
}

function Waited({ since }: { since: number }): ReactElement {
  const format = useFormat();
  return (
    <Text role="timer" variant="title" numeric>
      {format.timer((useServerNow() - since) / SECOND_MS)}
    </Text>
  );
}
