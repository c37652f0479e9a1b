import { createReadStream, createWriteStream } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable, Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { pack } from 'tar-stream';

export const PACKED_TILES = 'tiles.tar';

/** Each of the router's threads reads loose tiles into a copy of its own, but all map a tar file and share it. */
export async function packTiles(graphFolder: string): Promise<void> {
  const levels = await readdir(graphFolder);
  const names = (await readdir(graphFolder, { recursive: true })).filter((name) => name.endsWith('.gph'));
  const tar = pack();
  async function addTiles(): Promise<void> {
    for (const name of names) {
      const file = join(graphFolder, name);
      const entry = tar.entry({ name, size: (await stat(file)).size });
      await pipeline(createReadStream(file), entry as unknown as Writable);
    }
    tar.finalize();
  }
  const output = createWriteStream(join(graphFolder, PACKED_TILES));
  await Promise.all([addTiles(), pipeline(tar as unknown as Readable, output)]);
  for (const level of levels) await rm(join(graphFolder, level), { recursive: true });
}
