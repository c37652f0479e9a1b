import fs from 'node:fs';
import { mkdir, readdir, rename, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { cityDataFolder, datasetKey, importsIn, importsInForceIn } from '../areas/city-data-folder';
import { SECRET_FILES } from '../platform/data-folder';
import { syncPath, syncTree } from '../platform/database/synced-files';
import type { AddEntry, Entry } from './archive';
import { BackupError } from './backup-error';

// The part of a backup that lives in DATA_DIR: the generated secrets, and the city imports in force.

const PREFIX = 'files/';
/** No step of it can be `..`, a root or a drive. */
const ENTRY_NAME = /^files(\/\w[\w.-]*)+$/;

function secretsIn(folder: string): string[] {
  return Object.values(SECRET_FILES)
    .map((name) => path.join(folder, name))
    .filter((file) => fs.existsSync(file));
}

export async function addDataFiles(dataDir: string, add: AddEntry): Promise<void> {
  async function addFile(file: string): Promise<void> {
    const name = PREFIX + path.relative(dataDir, file).replaceAll(path.sep, '/');
    await add({ name, size: (await stat(file)).size, body: fs.createReadStream(file) });
  }
  for (const file of secretsIn(dataDir)) await addFile(file);
  for (const { folder } of importsInForceIn(cityDataFolder(dataDir))) {
    for (const entry of await readdir(folder, { recursive: true, withFileTypes: true }))
      if (entry.isFile()) await addFile(path.join(entry.parentPath, entry.name));
  }
}

/** Writes an entry into `draft`, a folder laid out like DATA_DIR. */
export async function unpackDataFile(draft: string, { name, body }: Entry): Promise<void> {
  if (!ENTRY_NAME.test(name))
    throw new BackupError(`The backup holds an unknown entry, ${JSON.stringify(name)}.`);
  const file = path.join(draft, name.slice(PREFIX.length));
  await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
  await pipeline(body, fs.createWriteStream(file, { mode: 0o600 }));
}

/** The secrets replace the folder's own. An extract or a list that the folder already has stays in force. */
export async function moveDataFilesIn(draft: string, dataDir: string): Promise<void> {
  syncTree(draft);
  const root = cityDataFolder(dataDir);
  await mkdir(root, { recursive: true, mode: 0o700 });
  const present = importsIn(root).map(datasetKey);
  for (const { folder, ...dataset } of importsIn(cityDataFolder(draft))) {
    if (!present.includes(datasetKey(dataset))) await rename(folder, path.join(root, path.basename(folder)));
  }
  for (const file of secretsIn(draft)) await rename(file, path.join(dataDir, path.basename(file)));
  for (const folder of [root, dataDir]) syncPath(folder);
}
