import type { Position } from '@ride-hailing/domain/api/common';
import { nullable, number, type } from 'superstruct';
import { POINT } from './saved-format';
import { createSavedStore } from './session-stores';

interface LivePositionState {
  /** The latest position of the rider's driver, with `ts` on the server's clock. */
  position: Position | null;
}

/** Apart from the ride, so that a ping re-renders only what shows it. */
export const useLivePosition = createSavedStore<LivePositionState>(
  'driver-position',
  { position: null },
  { position: nullable(type({ ...POINT, heading: number(), ts: number() })) },
);

export function takePosition(position: Position): void {
  const held = useLivePosition.getState().position;
  if (!held || position.ts > held.ts) useLivePosition.setState({ position });
}
