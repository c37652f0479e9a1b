import { createHash, type Hash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import type { Readable, Writable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { extract, pack } from 'tar-stream';

// A backup is a gzipped tar file. Its last entry is a SHA-256 of the names and contents of all the others.

export interface Entry {
  name: string;
  size: number;
  body: Iterable<Uint8Array> | AsyncIterable<Uint8Array>;
}

export type AddEntry = (entry: Entry) => Promise<void>;

const CHECKSUM_ENTRY = 'checksum';

export function textEntry(name: string, content: string): Entry {
  const bytes = Buffer.from(content);
  return { name, size: bytes.length, body: [bytes] };
}

export function textOf({ body }: Entry): Promise<string> {
  return text(body as AsyncIterable<Uint8Array>);
}

async function* hashed({ name, size, body }: Entry, hash: Hash): AsyncGenerator<Uint8Array> {
  hash.update(`${name}\0${size}\0`);
  for await (const chunk of body) {
    hash.update(chunk);
    yield chunk;
  }
}

/** `add` resolves once `output` has room for more. If `fill` fails, `output` is destroyed and never ended. */
export async function writeArchive(output: Writable, fill: (add: AddEntry) => Promise<void>): Promise<void> {
  const [tar, hash] = [pack(), createHash('sha256')];
  const add: AddEntry = (entry) =>
    pipeline(
      hashed(entry, hash),
      tar.entry({ name: entry.name, size: entry.size, mode: 0o600 }) as unknown as Writable,
    );
  const written = pipeline(tar as unknown as Readable, createGzip(), output);
  const filled = (async () => {
    await fill(add);
    tar.entry({ name: CHECKSUM_ENTRY, mode: 0o600 }, hash.digest('hex'));
    tar.finalize();
  })().catch((error: Error) => tar.destroy(error));
  await written.finally(() => filled);
}

/** Throws, at the latest after the last entry, unless the file is whole. Read each body to its end, or not at all. */
export async function* readArchive(file: string): AsyncGenerator<Entry> {
  const [tar, hash] = [extract(), createHash('sha256')];
  const read = pipeline(createReadStream(file), createGunzip(), tar as unknown as Writable);
  read.catch(() => undefined);
  let isWhole = false;
  for await (const source of tar) {
    const { name, size } = source.header;
    const entry = { name, size, body: source as AsyncIterable<Uint8Array> };
    if (name === CHECKSUM_ENTRY) {
      isWhole = (await textOf(entry)) === hash.copy().digest('hex');
      continue;
    }
    isWhole = false;
    const body = hashed(entry, hash);
    yield { name, size, body };
    while (!(await body.next()).done);
  }
  await read;
  if (!isWhole) throw new Error('The checksum is missing or wrong.');
}
