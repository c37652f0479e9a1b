import { PAGE_SIZE, RIDE_FILTERS } from '@ride-hailing/domain/api/operations';
import { DAY_MS, HOUR_MS } from '@ride-hailing/domain/timings';
import { expect, test } from 'vitest';
import { sharedServer } from '../../test/each-test';
import { call, ops } from '../../test/people';
import { finish, quoteFor } from '../../test/rides';
import { signIn } from '../../test/sign-in';
import { newKey, pair, rideAfter } from '../../test/stages';
import { eraseAccount } from '../erasure/delete-account';
import { listChanges } from '../operations/list-changes';
import { listRides } from '../operations/list-rides';
import type { Transaction } from '../platform/database/database';
import { BATCH_ROWS, expireBatch, SWEEP_PAUSE_MS } from './expire-old-data';
import { RETENTIONS } from './retentions';

const RIDES = Number(process.env.STORED_RIDES ?? 5000);
const server = sharedServer();
const run = (text: string) => server.ctx.db.query({ text, rowMode: 'array' });
const countOf = async (rows: string) => Number((await run(`select count(*) from ${rows}`))[0]);

test('codes, sessions, links and keys go when their time is up, and not before', async () => {
  const { rider, driver, pickup } = await pair(server);
  const [signedOut, regular] = [await signIn(server), await signIn(server)];
  await call(server, signedOut.accessToken, 'POST', '/auth/sign-out');
  const { quoteId } = await quoteFor(rider, pickup);
  const { id } = (await rider.post('/rides', { quoteId, paymentMethodId: rider.id }, newKey())).body;
  await rider.post(`/rides/${id}/cancel`);
  // As if the server had died between the end of a ride and the removal of its link.
  const linkEnd = new Date(server.clock.now() + 12 * HOUR_MS).toISOString();
  await run(`insert into share_links values ('${id}', '${id}', 'left behind', '${linkEnd}')`);
  const settlement = { userId: driver.id, role: 'DRIVER', currency: 'EUR', amount: 1, note: '' };
  await ops(server, 'POST', '/ops/settlements', settlement, newKey());

  const startedAt = server.clock.now();
  async function expectLife(lifeMs: number, ...sources: string[]) {
    await server.advance(startedAt + lifeMs - server.clock.now());
    for (const rows of sources) expect(await countOf(rows), rows).toBeGreaterThan(0);
    await server.advance(SWEEP_PAUSE_MS);
    for (const rows of sources) expect(await countOf(rows), rows).toBe(0);
  }
  await expectLife(12 * HOUR_MS, 'share_links');
  await expectLife(DAY_MS, 'sessions where ended_at is not null', 'rides where idempotency_key is not null');
  const renewed = (await call(server, null, 'POST', '/auth/refresh', regular)).body;
  // A code that was used counts as 30 s older.
  await expectLife(2 * DAY_MS - 30_000, 'sign_in_codes');
  await expectLife(
    90 * DAY_MS,
    'sessions where generation = 1',
    'operations_log where idempotency_key is not null',
  );

  expect([await countOf('rides'), await countOf('operations_log')]).toEqual([1, 1]);
  expect((await call(server, null, 'POST', '/auth/refresh', renewed)).status).toBe(200);
  expect((await call(server, null, 'POST', '/auth/refresh', signedOut)).status).toBe(401);
});

test('a trace is kept 90 days, up to a year with an open flag, and for as long as its dispute is open', async () => {
  const ids: Record<string, string> = {};
  for (const kind of ['plain', 'reviewed', 'flagged', 'disputed']) {
    const { rider, driver, id, pickup } = await rideAfter(server, 'start');
    await finish(server, driver, { id, pickup }, 600);
    if (kind === 'disputed') await rider.post(`/rides/${id}/dispute`, { note: 'Too far' });
    else if (kind !== 'plain') await run(`update rides set flags = '["STARTED_FAR"]' where id = '${id}'`);
    if (kind === 'reviewed') await ops(server, 'POST', `/ops/rides/${id}/review`);
    ids[kind] = id;
  }
  async function tracedAfter(days: number) {
    await server.advance(days * DAY_MS);
    const traced = (await run('select ride_id from ride_traces')).flat();
    return Object.keys(ids).filter((kind) => traced.includes(ids[kind]));
  }
  expect(await tracedAfter(89)).toEqual(['plain', 'reviewed', 'flagged', 'disputed']);
  expect(await tracedAfter(2)).toEqual(['flagged', 'disputed']);
  expect(await tracedAfter(273)).toEqual(['flagged', 'disputed']);
  expect(await tracedAfter(8)).toEqual(['disputed']);
  await ops(server, 'POST', `/ops/rides/${ids.disputed}/payment`, { action: 'UPHOLD' });
  expect(await tracedAfter(8)).toEqual([]);
  expect((await ops(server, 'GET', `/ops/rides/${ids.plain}`)).body.actualDistanceM).toBe(600);
});

/** How many rows the database reads for some work. */
function rowsReadBy(work: (tx: Transaction) => Promise<unknown>) {
  const text = 'select sum(seq_tup_read + idx_tup_fetch) from pg_stat_xact_user_tables';
  return server.ctx.db.transaction(async (tx) => {
    // The planner would rightly read the whole of a table as small as the default one here.
    if (RIDES < 100_000) await tx.query({ text: 'set local enable_seqscan = off' });
    const before = Number(await tx.query({ text, rowMode: 'array' }));
    await work(tx);
    return Number(await tx.query({ text, rowMode: 'array' })) - before;
  });
}

test(
  `among ${RIDES} rides, a batch, a deletion or a page of operations' lists reads only its own rows`,
  { timeout: 120_000 + RIDES },
  async () => {
    const { rider, driver, id } = await rideAfter(server, 'cash');
    const due = BATCH_ROWS + 100;
    const now = `'${new Date(server.clock.now()).toISOString()}'::timestamptz`;
    const at = `case when n <= ${due} then ${now} - interval '400 days' else ${now} end`;
    const each = `generate_series(1, ${RIDES}) as n`;
    await run(`insert into rides select copy.* from rides, ${each}, jsonb_populate_record(rides, jsonb_build_object(
      'id', md5(n::text), 'rider_id', md5('r' || n), 'driver_id', md5('d' || n),
      'idempotency_key', n, 'created_at', ${at}, 'flags', '[]'::jsonb)) as copy
      where rides.id = '${id}'`);
    await run(`insert into ride_traces select md5(n::text)::uuid, '[]', ${at} from ${each}`);
    await run(`insert into sign_in_codes select n, null, ${at}, '[]' from ${each}`);
    await run(
      `insert into share_links select md5(n::text)::uuid, md5(n::text)::uuid, n, ${at} + '1 day' from ${each}`,
    );
    await run(`insert into operations_log (id, at, action, details, idempotency_key)
      select md5(n::text)::uuid, ${at}, 'SETTLE', '{}', n from ${each}`);
    await run(`with people as (
        insert into users (id, country_code, created_at) select md5('r' || n)::uuid, 'FR', ${at} from ${each} returning *)
      insert into sessions select id, id, 1, created_at, nullif(created_at, ${now}) from people`);
    await run(`insert into payments select copy.* from payments, ${each}, jsonb_populate_record(payments, jsonb_build_object(
      'ride_id', md5(n::text), 'payer_id', md5('r' || n), 'state', 'WAIVED', 'waived_minor', total_minor,
      'outstanding_minor', 0, 'held_minor', 0)) as copy where payments.ride_id = '${id}'`);
    await run('analyze');

    for (const [name, retention] of Object.entries(RETENTIONS)) {
      const rowsRead = await rowsReadBy(async (tx) => {
        expect(await expireBatch(tx, retention, server.clock.now()), name).toBeLessThanOrEqual(BATCH_ROWS);
      });
      expect.soft(rowsRead, name).toBeLessThan(4 * BATCH_ROWS);
    }
    const filters = [undefined, ...RIDE_FILTERS].map((show) => ({ show }));
    for (const query of [...filters, { phone: rider.phone }])
      expect
        .soft(await rowsReadBy((tx) => listRides(tx, query)), JSON.stringify(query))
        // A ride and its payment are two rows.
        .toBeLessThan(3 * PAGE_SIZE);
    expect.soft(await rowsReadBy((tx) => listChanges(tx)), 'changes').toBeLessThan(2 * PAGE_SIZE);
    for (const person of [rider, driver])
      expect.soft(await rowsReadBy((tx) => eraseAccount(server.ctx, tx, person.id))).toBeLessThan(200);

    await run(
      `insert into ride_traces select md5(n::text)::uuid, '[]', ${at} from generate_series(1, ${due}) as n`,
    );
    await server.advance(SWEEP_PAUSE_MS);
    for (const rows of [
      'ride_traces',
      'sign_in_codes',
      'share_links',
      'rides where idempotency_key is not null',
    ])
      expect.soft(await countOf(rows), rows).toBe(RIDES - due);
  },
);
