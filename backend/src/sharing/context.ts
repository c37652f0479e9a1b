import type { FleetContext } from '../fleet/context';
import type { PlatformContext } from '../platform/context';

export interface SharingContext extends PlatformContext, Pick<FleetContext, 'positions'> {
  publicUrl(): string;
}
