import { execFileSync } from 'node:child_process';
import { chmodSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { globSync } from 'tinyglobby';
import which from 'which';
import { freePort } from './free-port.mjs';

/** Starts a throwaway PostgreSQL, or returns undefined where none is installed. */
export async function startPostgres() {
  const initdb =
    globSync('*/bin/initdb', { cwd: '/usr/lib/postgresql', absolute: true }).at(-1) ??
    which.sync('initdb', { nothrow: true });
  if (!initdb) return undefined;
  const port = await freePort();

  const folder = mkdtempSync(path.join(tmpdir(), 'ride-hailing-postgres-'));
  const data = path.join(folder, 'data');
  // PostgreSQL refuses to run as root.
  const asOwner = process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  if (asOwner.length > 0) chmodSync(folder, 0o777);
  function run(program, ...given) {
    const [command, ...rest] = [...asOwner, path.join(path.dirname(initdb), program), '-D', data, ...given];
    execFileSync(command, rest, { cwd: folder, stdio: ['ignore', 'ignore', 'inherit'] });
  }
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  run('pg_ctl', '-w', '-l', path.join(folder, 'log'), '-o', `-p ${port} -h 127.0.0.1 -k ${folder}`, 'start');
  function stop() {
    process.off('exit', stop);
    run('pg_ctl', '-w', '-m', 'immediate', 'stop');
    rmSync(folder, { recursive: true });
  }
  process.once('exit', stop);
  const pid = Number.parseInt(readFileSync(path.join(data, 'postmaster.pid'), 'utf8'));
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, pid, stop };
}
