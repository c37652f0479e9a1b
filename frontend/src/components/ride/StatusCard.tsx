import type { Ride } from '@ride-hailing/domain/api/rides';
import { NO_SHOW_WAIT_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import type { RideStatus } from '@ride-hailing/domain/vocabulary';
import { routeToFollow } from '@ride-hailing/domain/way-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServerNow } from '../../hooks/use-server-time';
import { useFormat } from '../../i18n/format';
import { serverNow } from '../../services/server-clock';
import { useLivePosition } from '../../store/live-position';
import { space, tones, type Tone } from '../../theme/theme';
import { Card } from '../kit/Card';
import { IconDisc, type IconName } from '../kit/Icon';
import { Row, Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { useEtaS } from './use-eta';

const PHASES = {
  REQUESTED: null,
  ACCEPTED: { title: 'ride.status.ACCEPTED', tone: 'green', icon: 'car' },
  ARRIVED: { title: 'ride.status.ARRIVED', tone: 'amber', icon: 'notifications' },
  IN_PROGRESS: { title: 'ride.status.IN_PROGRESS', tone: 'blue', icon: 'navigate' },
  COMPLETED: null,
  CANCELLED: null,
  NO_DRIVER: null,
} as const satisfies Record<RideStatus, { title: string; tone: Tone; icon: IconName } | null>;

/** Floats over the map while a ride is under way: its phase, and the minutes that are left of it. */
export function StatusCard({ ride, isStale }: { ride: Ride; isStale: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const phase = PHASES[ride.status];
  if (!phase) return null;
  const { title, tone, icon } = phase;
  const hasArrived = ride.status === 'ARRIVED';
  return (
    <Card floats tone={hasArrived ? tone : undefined} style={styles.card}>
      <Row>
        <IconDisc name={icon} tone={isStale && !hasArrived ? 'neutral' : tone} />
        <Stack gap="none" grow>
          <Text role="heading" aria-live="polite" variant={hasArrived ? 'title' : 'strong'}>
            {t(title)}
          </Text>
          {hasArrived && ride.arrivedAt && <WaitLeft arrivedAt={ride.arrivedAt} />}
          {isStale && (
            <Text aria-live="polite" variant="caption" color="secondary">
              {t('ride.status.stale')}
            </Text>
          )}
        </Stack>
        {!hasArrived && <Eta ride={ride} tone={isStale ? null : tone} />}
      </Row>
    </Card>
  );
}

/** Beside the marker, the only thing that a ping re-renders. */
function Eta({ ride, tone }: { ride: Ride; tone: Tone | null }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnTrip = ride.status === 'IN_PROGRESS';
  const etaS = useEtaS(isOnTrip ? routeToFollow(ride) : ride.approach, useLivePosition().position);
  if (etaS === null) return null;
  return (
    <Stack gap="none" style={styles.eta}>
      <Text variant="title" color={tone ? tones[tone].text : 'secondary'} numeric>
        {format.duration(etaS)}
      </Text>
      {isOnTrip && (
        <Text variant="label" color="secondary" numeric>
          {t('ride.status.arrival', { time: format.time(serverNow() + etaS * SECOND_MS) })}
        </Text>
      )}
    </Stack>
  );
}

function WaitLeft({ arrivedAt }: { arrivedAt: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const leftMs = Date.parse(arrivedAt) + NO_SHOW_WAIT_MS - useServerNow();
  return (
    <Text variant="caption" color="amber" numeric>
      {leftMs > 0
        ? t('ride.status.waitLeft', { time: format.timer(leftMs / SECOND_MS) })
        : t('ride.status.waitOver')}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  eta: { alignItems: 'flex-end' },
});
