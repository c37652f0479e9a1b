import type { Ride } from '@ride-hailing/domain/api/rides';
import { cashDeadline, obstacleTo } from '@ride-hailing/domain/payment/allowed';
import { PAYMENT_ACTIONS, type PaymentAction } from '@ride-hailing/domain/payment/states';
import { stepsOpenTo, type RideAction, type Viewer } from '@ride-hailing/domain/ride-actions';
import { riderMayEndAt } from '@ride-hailing/domain/ride-rules';
import { NO_SHOW_WAIT_MS } from '@ride-hailing/domain/timings';
import { isoTime } from '../platform/clock';
import type { RideRow } from './tables';

const TAKEN_BY: Record<PaymentAction, Viewer> = {
  STATE_CASH: 'DRIVER',
  PAY_BY_CARD: 'RIDER',
  SWITCH_TO_CASH: 'RIDER',
  DISPUTE: 'RIDER',
  CORRECT: 'OPERATIONS',
  WAIVE: 'OPERATIONS',
  UPHOLD: 'OPERATIONS',
};

function windowOf(action: RideAction, ride: RideRow, viewer: Viewer): { from?: string; until?: string } {
  if (action === 'CANCEL_NO_SHOW') return { from: isoTime(ride.arrivedAt! + NO_SHOW_WAIT_MS) };
  if (action === 'END' && viewer === 'RIDER')
    return { from: isoTime(riderMayEndAt(ride.startedAt!, ride.durationS)) };
  const deadline = action === 'STATE_CASH' ? cashDeadline(ride) : undefined;
  return deadline === undefined ? {} : { until: isoTime(deadline) };
}

/** What a viewer may do with a ride as it stands. */
export function offeredActions(ride: RideRow, viewer: Viewer, takesCards: boolean): Ride['actions'] {
  const onPayment = PAYMENT_ACTIONS.filter(
    (action) =>
      TAKEN_BY[action] === viewer && !obstacleTo(action, ride) && (takesCards || action !== 'PAY_BY_CARD'),
  );
  return [...stepsOpenTo(viewer, ride.status), ...onPayment].map((action) => ({
    action,
    ...windowOf(action, ride, viewer),
  }));
}
