import { spawn } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { privateAddresses } from './addresses.mjs';
import { runBeside } from './run-beside.mjs';

const DEMO = ['--import', 'tsx', 'backend/src/cli/main.ts', 'demo', '--memory', '--drivers', '0'];

test('only private addresses are offered, a home network first', () => {
  const addresses = ['127.0.0.1', '172.17.0.1', '203.0.113.7', 'fe80::1', '172.32.0.1', '192.168.1.20'];
  expect(privateAddresses({ all: addresses.map((address) => ({ address })) })).toEqual([
    '192.168.1.20',
    '172.17.0.1',
  ]);
});

test('the second process gets the address of a running demo, which warns of its network and ends with it', async () => {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'ride-hailing-'));
  onTestFinished(() => rm(dataDir, { recursive: true }));
  vi.stubEnv('DATA_DIR', dataDir).stubEnv('PORT', '0');
  const printed = vi.spyOn(console, 'log').mockReturnValue();
  let demoUrl = '';

  const exitCode = await runBeside([...DEMO, '--host', '127.0.0.1'], (url: string) => {
    demoUrl = url;
    return spawn(process.execPath, [
      '-e',
      `fetch('${url}/health').then(({ ok }) => process.exit(ok ? 42 : 1))`,
    ]);
  });

  expect(exitCode).toBe(42);
  expect(printed).toHaveBeenCalledWith(
    expect.stringContaining('open to everyone on the network of 127.0.0.1'),
  );
  await expect(fetch(`${demoUrl}/health`)).rejects.toThrow();
}, 120_000);
