import type { PlatformContext } from '../platform/context';
import type { RidesContext } from '../rides/context';

export type TrackingContext = PlatformContext &
  Pick<RidesContext, 'cities' | 'vault' | 'positions' | 'traces'>;
