import type { Currency } from '@ride-hailing/domain/vocabulary';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEarnings } from '../../hooks/server-data';
import { useFormat } from '../../i18n/format';
import { goOffline, goOnline } from '../../services/driver/availability';
import { haptic } from '../../services/haptics';
import { useDriver } from '../../store/driver';
import { useReach } from '../../store/reach';
import { Notice } from '../kit/Notice';
import { Row, Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { showErrorToast } from '../kit/Toast';
import { OnlineToggle } from './OnlineToggle';
import { ReachNotice } from './ReachNotice';
import { useDutyBlock } from './use-duty-block';
import { useLocationRemedy } from './use-location-remedy';

/** Today's earnings beside the online toggle, and the reason when it cannot be used. */
export function DutyPanel({ homeCurrency }: { homeCurrency?: Currency }): ReactElement {
  const { t } = useTranslation();
  const online = useDriver((state) => state.online);
  const reason = useDutyBlock();
  const block = online ? null : reason;
  const remedy = useLocationRemedy();
  const begin = useMutation({
    mutationFn: goOnline,
    onSuccess: () => haptic('success'),
    onError: showErrorToast,
  });
  const isReachable = useReach((reach) => reach.runsInBackground && reach.ringsInBackground);
  const waiting = isReachable ? 'shift.waitingAnywhere' : 'driver.home.waiting';
  const readyState = block ? 'blocked' : 'ready';

  return (
    <>
      {block && (
        <Notice
          tone={block === 'SUSPENDED' ? 'red' : 'amber'}
          title={t(`driver.blocked.${block}.title`)}
          message={t(`driver.blocked.${block}.message`)}
          action={block === 'refused' || block === 'locating' || block === 'approximate' ? remedy : undefined}
        />
      )}
      {online && <ReachNotice />}
      <Row gap="lg">
        <Stack gap="xs" grow>
          <Text variant="caption" color="secondary">
            {t('driver.home.today')}
          </Text>
          <EarnedToday homeCurrency={homeCurrency} />
          {!block && (
            <Text variant="caption" color={online ? 'green' : 'secondary'}>
              {t(online ? waiting : 'driver.home.ready')}
            </Text>
          )}
        </Stack>
        <OnlineToggle
          state={online ? 'online' : readyState}
          busy={begin.isPending}
          onPress={online ? goOffline : begin.mutate}
        />
      </Row>
    </>
  );
}

function EarnedToday({ homeCurrency }: { homeCurrency?: Currency }): ReactElement {
  const format = useFormat();
  const today = useEarnings().data?.today;
  const totals = today?.length === 0 && homeCurrency ? [{ net: 0, currency: homeCurrency }] : today;
  const text = totals?.map(({ net, currency }) => format.money(net, currency)).join('\n') || '–';
  return (
    <Text variant={text.length > 9 ? 'title' : 'display'} numeric>
      {text}
    </Text>
  );
}
