import { expect, onTestFinished, test } from 'vitest';
import { emptyPglite } from '../../../test/empty-pglite';
import { queriesOn } from './pglite-queries';

test('a named statement is prepared once, outlives each kind of failure, and keeps its place in line', async () => {
  const pglite = await emptyPglite();
  onTestFinished(() => pglite.close());
  const query = queriesOn(pglite);
  const add = (seat: unknown) =>
    query({ name: 'add', text: 'insert into taken values ($1)', values: [seat] });

  await expect(add(1)).rejects.toThrow('does not exist');
  await query({ text: 'create table taken (seat integer unique)' });
  await add(1);
  await expect(add('one')).rejects.toThrow('invalid input');
  await expect(add(1)).rejects.toMatchObject({ constraint: 'taken_seat_key' });
  await Promise.all([query({ text: 'begin' }), add(2), query({ text: 'rollback' }), add(null)]);

  expect(await query({ text: 'select seat from taken' })).toEqual([{ seat: 1 }, { seat: null }]);
  expect(await query({ text: 'select name from pg_prepared_statements' })).toEqual([{ name: 'add' }]);
});

test('a plan made for an empty table gives way to the index once the table has grown', async () => {
  const pglite = await emptyPglite();
  onTestFinished(() => pglite.close());
  const query = queriesOn(pglite);
  async function planAfter(runs: number) {
    for (let run = 0; run < runs; run++)
      await query({ name: 'find', text: 'select * from taken where seat = $1', values: [run] });
    return JSON.stringify(await query({ text: 'explain execute find(1)' }));
  }
  await pglite.exec('create table taken (seat integer unique); analyze taken');
  expect(await planAfter(10)).toContain('Seq Scan');
  await pglite.exec('insert into taken select generate_series(1, 5000)');
  expect(await planAfter(200)).toContain('Index');
});
