import fs from 'node:fs';
import path from 'node:path';
import { StartError } from './start-error';

/** Where a secret is kept in DATA_DIR when its setting is not given. */
export const SECRET_FILES = { authSecret: 'auth-secret', opsToken: 'ops-token' } as const;

const DEMO_MARK = 'holds-demo-data';
const REAL_MARK = 'holds-real-data';

/** Marks a data folder as the demo's or the real service's, and refuses one that is the other's. */
export function claimFolder(folder: string, isDemo: boolean): void {
  const [own, other] = isDemo ? [DEMO_MARK, REAL_MARK] : [REAL_MARK, DEMO_MARK];
  if (fs.existsSync(path.join(folder, other)))
    throw new StartError(`${folder} holds ${isDemo ? 'real' : 'demo'} data, and the two are never mixed.`);
  if (!fs.existsSync(path.join(folder, own))) fs.writeFileSync(path.join(folder, own), '', { mode: 0o600 });
}
