import path from 'node:path';
import { Refusal } from '@ride-hailing/domain/refusal';
import { warmUp } from '../areas/warm-up';
import { SECRET_FILES } from '../platform/data-folder';
import { rootCause } from '../platform/log';
import type { Settings } from '../platform/settings';
import { StartError } from '../platform/start-error';
import { buildServer, type RideServer, type ServerParts } from '../wiring';
import { announceAddress } from './server-address';

export async function launch(parts: ServerParts): Promise<{ server: RideServer; url: string }> {
  const server = await buildServer(parts).catch((error: unknown) => {
    const cause = rootCause(error);
    throw cause instanceof Refusal
      ? new StartError(`DATABASE_URL: cannot use the database (${String(cause.cause)})`)
      : error;
  });
  await warmUp(server.ctx);
  const url = await server.listen().catch((error: Error) => {
    throw new StartError(`HOST or PORT: ${error.message}`);
  });
  // The in-memory demo has no stored data to back up.
  if (parts.imports) announceAddress(parts.settings.dataDir, url);
  return { server, url };
}

export function backOfficeLine(url: string, { dataDir }: Settings): string {
  const place = process.env.OPS_TOKEN ? 'OPS_TOKEN' : path.join(dataDir, SECRET_FILES.opsToken);
  return `Back office: ${url}/back-office (sign in with the operations token in ${place})`;
}

/** Lets requests in flight finish before the process ends. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => void (stopping ??= stop().then(() => process.exit())));
}
