import type { ShareLink } from '@ride-hailing/domain/api/rides';
import { signedCall } from '../signed-call';

export async function fetchShareLink(rideId: string): Promise<ShareLink | null> {
  return (await signedCall('GET /share-links', { query: { rideId } })).link;
}

export function createShareLink(rideId: string): Promise<ShareLink> {
  return signedCall('POST /share-links', { body: { rideId } });
}

export async function stopShareLink(linkId: string): Promise<void> {
  await signedCall('DELETE /share-links/:id', { params: { id: linkId } });
}
