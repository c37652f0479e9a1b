import { readFileSync } from 'node:fs';
import path from 'node:path';
import { globSync } from 'tinyglobby';
import { expect, test } from 'vitest';
import { REASONS } from './server-reasons';

const sources = globSync('{backend,domain}/src/**/*.ts', {
  cwd: path.join(import.meta.dirname, '../../..'),
  ignore: '**/*.test.ts',
  absolute: true,
});

/** The strings in the server's code, with 1 for each value that is filled in. */
const serverStrings = sources.flatMap((file) => {
  const code = readFileSync(file, 'utf8').replace(/^\s*(\/\/|\/?\*).*/gm, '');
  return (code.match(/(['"`]).*?\1/g) ?? []).map((text) => text.replace(/\$\{.*?\}/g, '1'));
});

test('each reason that the back office translates is one that the server gives', () => {
  const patterns = REASONS.flatMap(([{ source }]) => source.split('|').map((part) => new RegExp(part)));
  expect(patterns.filter((pattern) => !serverStrings.some((text) => pattern.test(text)))).toEqual([]);
});
