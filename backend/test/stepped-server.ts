// A real server in a process of its own, whose clock and heartbeats move only when its parent says so.
import timers from 'node:timers';
import FakeTimers from '@sinonjs/fake-timers';
import { startServer } from './server';

const server = await startServer();
// Socket.IO's heartbeats use this module, and not the server's clock.
const heartbeats = FakeTimers.createClock();
Object.assign(timers, { setTimeout: heartbeats.setTimeout, clearTimeout: heartbeats.clearTimeout });

process.on('message', async ({ passMs, codeSentTo }: { passMs?: number; codeSentTo?: string }) => {
  if (passMs) {
    heartbeats.tick(passMs);
    await server.advance(passMs);
  }
  await server.ctx.jobs.idle();
  process.send!({ code: codeSentTo && server.codeSentTo(codeSentTo) });
});
process.on('disconnect', () => void server.close().finally(() => process.exit()));
process.send!({ url: server.url, opsToken: server.opsToken, now: server.clock.now() });
