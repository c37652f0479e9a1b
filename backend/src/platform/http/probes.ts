import { DONE } from '@ride-hailing/domain/api/common';
import type { NodeContext } from '../context';
import { outage } from '../outage';
import type { Http } from './create-http';
import { serve } from './serve';

export function registerProbes(app: Http, { db, redis }: NodeContext): void {
  const probe = { config: { isProbe: true } };
  serve(app, 'GET /live', () => DONE, probe);
  serve(
    app,
    'GET /health',
    async () => {
      if (redis?.isUp() === false) outage('Redis');
      await db.probe();
      return DONE;
    },
    probe,
  );
}
