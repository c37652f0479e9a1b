import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import which from 'which';
import { freePort } from './free-port.mjs';

/**
 * Starts a throwaway Redis, or returns undefined where none is installed.
 * @returns {Promise<{ url: string, pid: number, stop(): Promise<void> } | undefined>}
 */
export async function startRedis() {
  const program = which.sync('redis-server', { nothrow: true });
  if (!program) return undefined;
  const port = await freePort();
  const child = spawn(program, ['--port', String(port), '--bind', '127.0.0.1', '--save', ''], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  process.once('exit', () => child.kill('SIGKILL'));
  for await (const line of createInterface(child.stdout)) {
    if (!line.includes('Ready to accept')) continue;
    child.stdout.resume();
    const stop = async () => void (child.kill('SIGKILL'), await exited);
    return { url: `redis://127.0.0.1:${port}`, pid: Number(child.pid), stop };
  }
  throw new Error('Redis did not start.');
}
