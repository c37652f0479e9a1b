// Writes this release's stored data sets: `npx tsx backend/test/stored-data/write.ts`.
import path from 'node:path';
import { saveFile } from '../../src/backup/save-file';
import { writeBackup } from '../../src/backup/write-backup';
import { VERSION } from '../../src/platform/version';
import { startServer } from '../server';
import { playPaymentStory, slowVault } from './payment-story';
import { playStory } from './story';

for (const [folder, play] of [
  ['.', playStory],
  ['payments', playPaymentStory],
] as const) {
  const file = path.join(import.meta.dirname, folder, `${VERSION}.tar.gz`);
  const server = await startServer({ vault: slowVault });
  await play(server);
  const { db, settings, clock } = server.ctx;
  await saveFile(file, (output) =>
    writeBackup({ db, dataDir: settings.dataDir, isDemo: false }, clock, output),
  );
  await server.close();
  console.log(`Wrote ${file}`);
}
