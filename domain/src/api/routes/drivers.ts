import { Done, IdParams } from '../common';
import * as api from '../drivers';
import { DutyState, PostedFixes } from '../events';
import { Ride } from '../rides';
import type { RouteSpecs } from '../route';

export const DRIVER_ROUTES = {
  'GET /driver': { summary: "The caller's driver record", reply: api.Driver },
  'GET /driver/earnings': {
    summary: "Today's and a week's earnings",
    query: api.EarningsQuery,
    reply: api.Earnings,
  },
  'POST /driver/locations': {
    summary: "A driver's positions, for when there is no socket",
    body: PostedFixes,
    reply: DutyState,
  },
  'POST /driver/offers/:id/accept': {
    summary: 'Accept an offer with no socket',
    params: IdParams,
    reply: Ride,
  },
  'POST /driver/offers/:id/decline': {
    summary: 'Decline an offer with no socket',
    params: IdParams,
    reply: Done,
  },
  'POST /driver/offline': { summary: 'Go offline with no socket', reply: Done },
  'GET /photos/:id': { summary: 'The picture that a `photoUrl` names', isPublic: true, params: IdParams },
} satisfies RouteSpecs;
