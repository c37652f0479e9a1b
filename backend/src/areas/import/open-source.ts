import { createWriteStream } from 'node:fs';
import { mkdir, rm, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { VERSION } from '../../platform/version';
import { ImportError } from './import-error';
import type { ImportRequest } from './import-job';
import { inStep, type Advance } from './progress';

/** What the operator named: a file on this machine, or a web address. */
export interface Source {
  /** The file's own name, whose ending says what it holds. */
  name: string;
  /** Lends the file to `use`. A download lives in `scratchFolder` until then. */
  withFile(scratchFolder: string, use: (file: string) => Promise<void>): Promise<void>;
}

const WEB_ADDRESS = /^https?:\/\//i;

function reasonOf(error: unknown): string {
  const { message, cause } = error as Error & { cause?: Error & { code?: string } };
  return cause?.message || cause?.code || message;
}

async function request(address: string): Promise<Response> {
  if (!URL.canParse(address)) throw new ImportError(`${address} is not a web address.`);
  const url = new URL(address);
  if (url.username !== '')
    throw new ImportError('The address holds a password. Download the file, then import it by its path.');
  // Asking for no encoding keeps the announced length true to what is saved.
  const headers = { 'accept-encoding': 'identity', 'user-agent': `ride-hailing/${VERSION}` };
  const reply = await fetch(url, { headers }).catch((cause: unknown) => {
    throw new ImportError(`${url.host} could not be reached: ${reasonOf(cause)}.`, { cause });
  });
  const isPage = reply.headers.get('content-type')?.startsWith('text/html');
  if (reply.ok && !isPage) return reply;
  await reply.body?.cancel();
  throw new ImportError(
    reply.ok
      ? 'The address leads to a web page. Give the address of the file that the page links to.'
      : `${url.host} answered ${reply.status} ${reply.statusText}. Check the address.`,
  );
}

/** Open-data portals name a file in a header, or in the address that they redirect to. */
function nameOf(reply: Response, address: string): string {
  const announced = /filename="?([^";]+)/i.exec(reply.headers.get('content-disposition') ?? '')?.[1];
  const inAddresses = [reply.url, address].map((url) => basename(new URL(url).pathname));
  const name = announced ?? inAddresses.find((last) => last.includes('.')) ?? '';
  // Some servers call a .gz file's own compression an encoding, and `fetch` then undoes it.
  const saved = reply.headers.get('content-encoding') === 'gzip' ? name.replace(/\.gz$/i, '') : name;
  return saved.replace(/[^\w.-]/g, '_').slice(-100);
}

async function save(reply: Response, file: string, advance: Advance): Promise<void> {
  const size = Number(reply.headers.get('content-length'));
  let received = 0;
  async function* counted(): AsyncGenerator<Uint8Array> {
    for await (const chunk of reply.body ?? []) {
      received += (chunk as Uint8Array).length;
      if (size > 0) advance(Math.min(1, received / size));
      yield chunk as Uint8Array;
    }
  }
  await pipeline(counted, createWriteStream(file)).catch((cause: unknown) => {
    const stopped = `The download stopped after ${(received / 1e6).toFixed(1)} MB: ${reasonOf(cause)}.`;
    throw new ImportError(`${stopped} Nothing was changed; run the command again.`, { cause });
  });
}

async function openDownload({ file: address, report }: ImportRequest): Promise<Source> {
  report('Connecting');
  const reply = await request(address);
  const name = nameOf(reply, address);
  const sizeMb = Number(reply.headers.get('content-length')) / 1e6;
  return {
    name,
    async withFile(scratchFolder, use) {
      const file = join(scratchFolder, name);
      const title = `Downloading ${name}${sizeMb > 0 ? ` (${sizeMb.toFixed(1)} MB)` : ''}`;
      await mkdir(scratchFolder);
      await inStep(report, title, (advance) => save(reply, file, advance));
      await use(file);
      await rm(scratchFolder, { recursive: true });
    },
  };
}

export async function openSource(given: ImportRequest): Promise<Source> {
  const { file } = given;
  if (WEB_ADDRESS.test(file)) return openDownload(given);
  if (!(await stat(file).catch(() => undefined))?.isFile())
    throw new ImportError(`There is no file at ${file}.`);
  return { name: basename(file), withFile: (_, use) => use(file) };
}
