// Writes this release's stored data set: `npx tsx backend/test/stored-data/write.ts`.
import path from 'node:path';
import { saveFile } from '../../src/backup/save-file';
import { writeBackup } from '../../src/backup/write-backup';
import { VERSION } from '../../src/platform/version';
import { startServer } from '../server';
import { playStory } from './story';

const file = path.join(import.meta.dirname, `${VERSION}.tar.gz`);
const server = await startServer();
await playStory(server);
const { db, settings, clock } = server.ctx;
await saveFile(file, (output) =>
  writeBackup({ db, dataDir: settings.dataDir, isDemo: false }, clock, output),
);
await server.close();
console.log(`Wrote ${file}`);
