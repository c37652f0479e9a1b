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
