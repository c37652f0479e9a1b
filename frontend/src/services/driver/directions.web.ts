import type { Point } from '@ride-hailing/domain/geo';

/** In another tab, so that the trip stays open in this one. */
export async function openDirections({ lat, lng }: Point): Promise<void> {
  window.open(`https://www.openstreetmap.org/directions?to=${lat},${lng}`, '_blank', 'noopener,noreferrer');
}
