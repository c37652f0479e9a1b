import { DONE, Done } from '@ride-hailing/domain/api/common';
import type { NodeContext } from '../context';
import { outage } from '../outage';
import { PUBLIC } from './access';
import type { Http } from './create-http';

export function registerProbes(app: Http, { db, redis }: NodeContext): void {
  const probe = (summary: string): object => ({
    config: { ...PUBLIC, isProbe: true },
    schema: { summary, response: { 200: Done } },
  });
  app.get('/live', probe('200 while the process runs'), () => DONE);
  app.get('/health', probe('200 while this node is ready: the database and Redis answer'), async () => {
    if (redis?.isUp() === false) outage('Redis');
    await db.query({ text: 'select 1' });
    return DONE;
  });
}
