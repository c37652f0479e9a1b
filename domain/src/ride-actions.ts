import { PAYMENT_ACTIONS } from './payment/states';
import type { RideStatus, Role } from './vocabulary';

export type Viewer = Role | 'OPERATIONS';

export const RIDE_ACTIONS = [
  'ARRIVE',
  'START',
  'END',
  'CANCEL',
  'CANCEL_NO_SHOW',
  'CHANGE_DESTINATION',
  'SHARE',
  'RATE',
  'HIDE',
  ...PAYMENT_ACTIONS,
] as const;
export type RideAction = (typeof RIDE_ACTIONS)[number];

const BEFORE_PICKUP: RideAction[] = ['CANCEL', 'CHANGE_DESTINATION', 'SHARE'];

const STEPS: Record<RideStatus, Partial<Record<Viewer, RideAction[]>>> = {
  REQUESTED: { RIDER: ['CANCEL', 'CHANGE_DESTINATION'], OPERATIONS: ['CANCEL'] },
  ACCEPTED: { RIDER: BEFORE_PICKUP, DRIVER: ['ARRIVE', 'CANCEL'], OPERATIONS: ['CANCEL'] },
  ARRIVED: { RIDER: BEFORE_PICKUP, DRIVER: ['START', 'CANCEL', 'CANCEL_NO_SHOW'], OPERATIONS: ['CANCEL'] },
  IN_PROGRESS: { RIDER: ['CHANGE_DESTINATION', 'SHARE', 'END'], DRIVER: ['END'], OPERATIONS: ['END'] },
  COMPLETED: { RIDER: ['RATE', 'HIDE'] },
  CANCELLED: { RIDER: ['HIDE'] },
  NO_DRIVER: { RIDER: ['HIDE'] },
};

/** The actions that follow from a ride's status alone. */
export function stepsOpenTo(viewer: Viewer, status: RideStatus): RideAction[] {
  return STEPS[status][viewer] ?? [];
}

interface Offered {
  action: RideAction;
  from?: string;
  until?: string;
}

/** The action with its window, if the server offers it to this viewer at all. */
export function actionOn(ride: { actions: readonly Offered[] }, action: RideAction): Offered | undefined {
  return ride.actions.find((offered) => offered.action === action);
}

/** `now` is on the server's clock. */
export function allows(ride: { actions: readonly Offered[] }, action: RideAction, now: number): boolean {
  const offered = actionOn(ride, action);
  if (!offered) return false;
  const { from, until } = offered;
  return (!from || now >= Date.parse(from)) && (!until || now <= Date.parse(until));
}
