import { IdParams } from '../common';
import * as api from '../drivers';
import type { RouteSpecs } from '../route';

export const DRIVER_ROUTES = {
  'GET /driver': { summary: "The caller's driver record", reply: api.Driver },
  'GET /driver/earnings': { summary: "Today's and this week's earnings", reply: api.Earnings },
  'GET /photos/:id': { summary: 'The picture that a `photoUrl` names', isPublic: true, params: IdParams },
} satisfies RouteSpecs;
