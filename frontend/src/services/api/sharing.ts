import type { ShareLink } from '@ride-hailing/domain/api/rides';
import { get, post, remove } from '../signed-call';

export async function fetchShareLink(rideId: string): Promise<ShareLink | null> {
  return (await get<{ link: ShareLink | null }>('/share-links', { rideId })).link;
}

export function createShareLink(rideId: string): Promise<ShareLink> {
  return post('/share-links', { rideId });
}

export function stopShareLink(linkId: string): Promise<void> {
  return remove(`/share-links/${linkId}`);
}
