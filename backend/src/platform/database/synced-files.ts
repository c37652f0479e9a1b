import fs from 'node:fs';
import path from 'node:path';

export function syncPath(file: string): void {
  // Windows cannot open a folder, and has no need to.
  if (process.platform === 'win32' && fs.statSync(file).isDirectory()) return;
  const descriptor = fs.openSync(file, process.platform === 'win32' ? 'r+' : 'r');
  fs.fsyncSync(descriptor);
  fs.closeSync(descriptor);
}

export function syncTree(folder: string): void {
  for (const name of fs.readdirSync(folder, { recursive: true, encoding: 'utf8' }))
    syncPath(path.join(folder, name));
  syncPath(folder);
}
