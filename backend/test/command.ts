import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

type Env = Record<string, string | undefined>;

/** The real command in a process of its own. It sees only the settings given; `entry` is what Node is told to run. */
export function commandAt(...entry: string[]) {
  function launch(given: string[], env: Env) {
    const child = spawn(process.execPath, [...entry, ...given], { env: { PORT: '0', ...env } });
    let printed = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (printed += chunk));
    const ended = once(child, 'close').then(([status, signal]) => ({ status, signal, printed }));
    return { child, ended, printed: () => printed };
  }

  return {
    run: (given: string[], env: Env = {}) => launch(given, env).ended,
    /** Starts `serve` or `demo`, and resolves once it listens. */
    async start(given: string[], env: Env) {
      const { child, ended, printed } = launch(given, env);
      const url = await new Promise<string>((resolve, reject) => {
        void ended.then(() => reject(new Error(printed())));
        child.stdout.on('data', function look() {
          const address = /(http:\S+)\/app\s/.exec(printed())?.[1];
          if (!address) return;
          child.stdout.off('data', look);
          resolve(address);
        });
      });
      function stop(signal: NodeJS.Signals = 'SIGKILL') {
        child.kill(signal);
        return ended;
      }
      return { url, printed, stop };
    },
  };
}

export type RunningCommand = Awaited<ReturnType<ReturnType<typeof commandAt>['start']>>;

/** What `SMS_WEBHOOK_URL` points at. It answers once `beforeReply` has resolved. */
export async function startSmsGateway() {
  const texts = new Map<string, string>();
  const server = createServer(async (request, reply) => {
    const message = JSON.parse(await text(request));
    texts.set(message.to, message.text);
    await gateway.beforeReply();
    reply.end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const gateway = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    beforeReply: async (): Promise<unknown> => undefined,
    codeSentTo: (phone: string) => /\d{6}/.exec(texts.get(phone) ?? '')?.[0] ?? '',
    close: () => void server.close().closeAllConnections(),
  };
  return gateway;
}
