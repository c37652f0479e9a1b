import { Done } from '../common';
import type { RouteSpecs } from '../route';
import { ServiceConfig } from '../service';

export const SERVICE_ROUTES = {
  'GET /live': { summary: '200 while the process runs', isPublic: true, reply: Done },
  'GET /health': {
    summary: '200 while this node is ready: the database and Redis answer',
    isPublic: true,
    reply: Done,
  },
  'GET /config': {
    summary: 'What the app needs to know of this server',
    isPublic: true,
    reply: ServiceConfig,
  },
} satisfies RouteSpecs;
