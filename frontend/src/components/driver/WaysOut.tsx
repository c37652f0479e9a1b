import type { Ride } from '@ride-hailing/domain/api/rides';
import { actionOn } from '@ride-hailing/domain/ride-actions';
import { NO_SHOW_WAIT_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../hooks/use-server-time';
import { useFormat } from '../../i18n/format';
import { cancelRide } from '../../services/api/rides';
import { goOffline } from '../../services/driver/availability';
import { usePickupWait } from '../../store/pickup-wait';
import { ActionDialog } from '../kit/ActionDialog';
import { Button } from '../kit/Button';
import { Stack } from '../kit/Stack';
import { Text } from '../kit/Text';

type WayOut = 'noShow' | 'breakdown';

async function leaveRide(rideId: string, way: WayOut): Promise<void> {
  await cancelRide(rideId, { reason: way === 'noShow' ? 'NO_SHOW' : 'BREAKDOWN' });
  // Otherwise the rider's next request would go to the same stranded car, which is the nearest.
  if (way === 'breakdown') goOffline();
}

/** How a driver can leave a ride before Start. */
export function WaysOut({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<WayOut | null>(null);
  const noShowFrom = actionOn(ride, 'CANCEL_NO_SHOW')?.from;

  return (
    <Stack gap="xs">
      {noShowFrom && (
        <NoShow rideId={ride.id} from={Date.parse(noShowFrom)} onPress={() => setAsked('noShow')} />
      )}
      <Button
        label={t('driver.trip.breakdown')}
        variant="dangerLink"
        compact
        onPress={() => setAsked('breakdown')}
      />
      {asked && (
        <ActionDialog
          title={t(`driver.trip.${asked}Title`)}
          message={t(`driver.trip.${asked}Message`)}
          confirmLabel={t('driver.trip.cancelRide')}
          cancelLabel={t('driver.trip.keepRide')}
          destructive
          action={() => leaveRide(ride.id, asked)}
          onClose={() => setAsked(null)}
        />
      )}
    </Stack>
  );
}

function NoShow({
  rideId,
  from,
  onPress,
}: {
  rideId: string;
  from: number;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const reachedAt = usePickupWait((wait) => (wait.rideId === rideId ? wait.reachedAt : 0));
  const isAway = reachedAt === null;
  const leftS = Math.ceil((Math.max(from, (reachedAt ?? 0) + NO_SHOW_WAIT_MS) - useServerNow()) / SECOND_MS);
  if (!isAway && leftS <= 0)
    return <Button label={t('driver.trip.noShow')} variant="danger" compact onPress={onPress} />;
  return (
    <Text variant="caption" color="secondary" centered numeric>
      {isAway ? t('driver.trip.noShowAway') : t('driver.trip.noShowIn', { time: format.timer(leftS) })}
    </Text>
  );
}
