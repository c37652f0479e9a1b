import fs from 'node:fs';
import path from 'node:path';
import { tryLock } from 'fs-native-extensions';

// A server leaves its address in DATA_DIR, and holds a lock on the file that the system drops however the process ends.

const ADDRESS_FILE = 'server-address';
/** Past the text, since Windows lets nobody read locked bytes. */
const LOCKED_BYTE = [4096, 1] as const;

export function announceAddress(dataDir: string, url: string): void {
  const file = path.join(dataDir, ADDRESS_FILE);
  fs.writeFileSync(file, url, { mode: 0o600 });
  tryLock(fs.openSync(file, 'r+'), ...LOCKED_BYTE, { shared: true });
}

/** The address of the server that runs on this folder now. */
export function runningServerAddress(dataDir: string): string | undefined {
  const file = path.join(dataDir, ADDRESS_FILE);
  if (!fs.existsSync(file)) return undefined;
  const descriptor = fs.openSync(file, 'r+');
  const isFree = tryLock(descriptor, ...LOCKED_BYTE);
  fs.closeSync(descriptor);
  return isFree ? undefined : fs.readFileSync(file, 'utf8');
}
