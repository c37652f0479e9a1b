import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import manifest from '../../package.json' with { type: 'json' };
import { packagePath } from '../src/platform/paths';

const COPY = packagePath(
  `node_modules/.cache/empty-pglite-${manifest.dependencies['@electric-sql/pglite']}.tar`,
);

/** Creating a database costs more than most test files do, so the first one is copied for the rest. */
export async function emptyPglite() {
  if (existsSync(COPY)) return PGlite.create({ loadDataDir: new Blob([await readFile(COPY)]) });
  const pglite = await PGlite.create();
  const draft = `${COPY}.${randomUUID()}`;
  await mkdir(path.dirname(COPY), { recursive: true });
  await writeFile(draft, Buffer.from(await (await pglite.dumpDataDir('none')).arrayBuffer()));
  await rename(draft, COPY);
  return pglite;
}
