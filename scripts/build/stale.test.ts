import { mkdtemp, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { buildIfStale } from './stale.mjs';

async function project() {
  const root = await mkdtemp(path.join(tmpdir(), 'build-'));
  onTestFinished(() => rm(root, { recursive: true }));
  const source = path.join(root, 'source.txt');
  await writeFile(source, 'one');
  const buildInto = vi.fn(async (folder: string) => {
    await writeFile(path.join(folder, 'built.txt'), await readFile(source));
  });
  const target = { name: 'copy', title: 'a copy', root, inputs: ['*.txt'], output: 'dist', buildInto };
  return {
    source,
    buildInto,
    build: () => buildIfStale(target, () => {}),
    built: () => readFile(path.join(root, 'dist/built.txt'), 'utf8'),
  };
}

test('builds again when contents change, not when a file is only touched', async () => {
  const { source, buildInto, build, built } = await project();
  await build();
  await utimes(source, 1, 1);
  await build();
  expect(buildInto).toHaveBeenCalledTimes(1);

  await writeFile(source, 'two');
  await build();
  expect(await built()).toBe('two');
});

test('a failed build keeps the last good output and is tried again', async () => {
  const { source, buildInto, build, built } = await project();
  await build();
  await writeFile(source, 'two');
  buildInto.mockRejectedValueOnce(new Error('syntax error'));
  await expect(build()).rejects.toThrow('syntax error');
  expect(await built()).toBe('one');

  await build();
  expect(await built()).toBe('two');
});
