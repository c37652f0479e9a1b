import path from 'node:path';

// The bundle is written to backend/dist/server, as deep as this file, so this holds for both.
const PACKAGE_ROOT = path.resolve(import.meta.dirname, '../../..');

/** A file that ships with the product. */
export function packagePath(relativePath: string): string {
  return path.join(PACKAGE_ROOT, relativePath);
}
