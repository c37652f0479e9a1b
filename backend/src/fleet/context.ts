import type { ServiceKind } from '@ride-hailing/domain/vocabulary';
import type { CityDirectory } from '../areas/city-directory';
import type { PlatformContext } from '../platform/context';
import type { PositionIndex } from './position-index';

export interface FleetContext extends PlatformContext {
  cities: CityDirectory;
  positions: PositionIndex;
}

/** What a driver's phone must know of their record to place them in the index. */
export interface Duty {
  online: boolean;
  verified: boolean;
  kinds: ServiceKind[];
  cityId: string;
  phoneSessionId: string | null;
  phoneTurn: number;
}

declare module '../platform/bus' {
  interface BusEvents {
    /** `socketId` is set when that socket has just become the driver's one phone. */
    'duty-changed': Duty & { driverId: string; socketId?: string };
  }
}
