import { Refusal } from '@ride-hailing/domain/refusal';
import { build } from 'esbuild';
import { expect, onTestFinished, test } from 'vitest';
import { startThread } from './thread';

const { outputFiles } = await build({
  stdin: {
    resolveDir: import.meta.dirname,
    contents: `
      import { Refusal } from '@ride-hailing/domain/refusal';
      import { serveOnThread } from './thread';
      serveOnThread({
        echo: async (value) => value,
        fail: async () => { throw Object.assign(new Error('duplicate'), { code: '23505', constraint: 'seat' }) },
        refuse: async () => { throw new Refusal('BUSY', { retryInS: 2 }) },
        crash: () => process.exit(1),
      });`,
  },
  bundle: true,
  write: false,
  format: 'esm',
  platform: 'node',
});

function start() {
  const entry = new URL(`data:text/javascript,${encodeURIComponent(outputFiles[0]!.text)}`);
  const thread = startThread<Record<string, (value?: unknown) => Promise<unknown>>>(entry);
  onTestFinished(thread.stop);
  return thread;
}

test("results, errors' fields and refusals each reach their own caller", async () => {
  const thread = start();
  const [echoed, failed, refused] = await Promise.all(
    ['echo', 'fail', 'refuse'].map((name) => thread.call(name, [1]).catch((error: unknown) => error)),
  );
  expect(echoed).toEqual([1]);
  expect(failed).toMatchObject({ message: 'duplicate', code: '23505', constraint: 'seat' });
  expect(refused).toBeInstanceOf(Refusal);
  expect(refused).toMatchObject({ status: 503, body: { code: 'BUSY', retryInS: 2 } });
});

test('a crash fails the call under way and every later one', async () => {
  const thread = start();
  await expect(thread.call('crash')).rejects.toThrow('ended');
  expect(thread.hasEnded()).toBe(true);
  await expect(thread.call('echo')).rejects.toThrow('ended');
});
