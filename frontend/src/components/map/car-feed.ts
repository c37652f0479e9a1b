import type { Point } from '@ride-hailing/domain/geo';
import type { StoreApi } from 'zustand';

export type CarFix = Point & { heading?: number | null };

/** A car's positions, which reach its marker without passing through the screen's props. */
export interface CarFeed {
  read: () => CarFix | null;
  subscribe: (onChange: () => void) => () => void;
}

/** Make the feed once, outside the component. `select` must return an object that the store holds. */
export function carFeedOf<State>(store: StoreApi<State>, select: (state: State) => CarFix | null): CarFeed {
  return { read: () => select(store.getState()), subscribe: store.subscribe };
}
