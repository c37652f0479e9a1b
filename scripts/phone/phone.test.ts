import { spawn } from 'node:child_process';
import { expect, test, vi } from 'vitest';
import { privateAddresses } from './addresses.mjs';
import { runBeside } from './run-beside.mjs';

test('only private addresses are offered, a home network first', () => {
  const addresses = ['127.0.0.1', '172.17.0.1', '203.0.113.7', 'fe80::1', '172.32.0.1', '192.168.1.20'];
  expect(privateAddresses({ all: addresses.map((address) => ({ address })) })).toEqual([
    '192.168.1.20',
    '172.17.0.1',
  ]);
});

test("the second process gets the demo's address, and the demo ends with it", async () => {
  vi.spyOn(console, 'log').mockReturnValue();
  const endlessDemo =
    "console.log('Open http://127.0.0.1:3000/app and sign up'); setInterval(() => {}, 1000)";
  const startSecond = vi.fn(() => spawn(process.execPath, ['-e', 'process.exit(42)']));

  expect(await runBeside(['-e', endlessDemo], startSecond)).toBe(42);
  expect(startSecond.mock.calls).toEqual([['http://127.0.0.1:3000']]);
});

test('when the demo cannot start, nothing else does', async () => {
  const startSecond = vi.fn();
  expect(await runBeside(['-e', 'process.exit(1)'], startSecond)).toBe(1);
  expect(startSecond).not.toHaveBeenCalled();
});
