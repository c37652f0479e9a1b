import { z } from 'zod';
import { Done, IdParams } from '../common';
import { SharedTrip, ShareLink, ShareRequest } from '../rides';
import type { RouteSpecs } from '../route';

export const SHARING_ROUTES = {
  'POST /share-links': { summary: 'Share a ride', body: ShareRequest, reply: ShareLink },
  'GET /share-links': {
    summary: "A ride's link",
    query: ShareRequest,
    reply: z.object({ link: ShareLink.nullable() }),
  },
  'DELETE /share-links/:id': { summary: 'Stop sharing', params: IdParams, reply: Done },
  'GET /share/:token': {
    summary: 'A shared trip',
    isPublic: true,
    params: z.object({ token: z.string() }),
    reply: SharedTrip,
  },
} satisfies RouteSpecs;
