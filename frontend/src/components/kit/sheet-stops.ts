import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** A release counts as if the finger had kept its speed for this long, so that a flick reaches the next stop. */
const MOMENTUM_S = 0.2;

/** The heights at which a sheet stays. It starts at `resting`. */
interface Stops {
  lowest: number;
  resting: number;
  highest: number;
}

export interface DraggedSurfaceProps extends Stops {
  /** What the finger takes hold of, drawn above `children`. */
  grip: ReactNode;
  children: ReactNode;
  style: StyleProp<ViewStyle>;
  onHeight: (height: number) => void;
}

export function heightWithin({ lowest, highest }: Stops, height: number): number {
  'worklet';
  return Math.max(lowest, Math.min(highest, height));
}

/** `downwardSpeed` is in points a second. */
export function stopAfterRelease(stops: Stops, height: number, downwardSpeed: number): number {
  'worklet';
  const wanted = height - downwardSpeed * MOMENTUM_S;
  return [stops.lowest, stops.highest].reduce(
    (best, stop) => (Math.abs(stop - wanted) < Math.abs(best - wanted) ? stop : best),
    stops.resting,
  );
}
