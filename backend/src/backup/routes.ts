import { PassThrough } from 'node:stream';
import { Refusal } from '@ride-hailing/domain/refusal';
import { MINUTE_MS } from '@ride-hailing/domain/timings';
import type { PlatformContext } from '../platform/context';
import type { Http } from '../platform/http/create-http';
import { serve } from '../platform/http/serve';
import { writeBackup } from './write-backup';

/** A reader that stalls for this long is cut off, so that it cannot block the next backup. */
const STALL_MS = 10 * MINUTE_MS;

export function registerBackupRoute(app: Http, ctx: PlatformContext, { isDemo }: { isDemo: boolean }): void {
  const { db, clock, settings } = ctx;
  let running: PassThrough | undefined;
  // A shutdown does not wait for a download that could take an hour.
  app.addHook('preClose', async () => void running?.destroy(new Refusal('SERVICE_UNAVAILABLE')));

  serve(
    app,
    'GET /ops/backup',
    (request, reply) => {
      if (running) throw new Refusal('TOO_MANY_REQUESTS', { reason: { type: 'BACKUP_RUNNING' } });
      const output = (running = new PassThrough());
      reply.raw.setTimeout(STALL_MS);
      void ctx.jobs.start('send a backup', () =>
        writeBackup({ db, dataDir: settings.dataDir, isDemo }, clock, output)
          .then(() => request.log.info('a backup was sent'))
          .finally(() => (running = undefined)),
      );
      return reply.type('application/gzip').send(output);
    },
    { exposeHeadRoute: false },
  );
}
