import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** So that no test runs against pages older than their source. SKIP_BUILD=1 tests the last build as it is. */
export default function buildPages(): void {
  if (process.env.SKIP_BUILD) return;
  const script = path.join(import.meta.dirname, '../../scripts/build.mjs');
  execFileSync(process.execPath, [script, 'web', 'share-page', 'back-office'], { stdio: 'inherit' });
}
