import { afterAll, expect, test } from 'vitest';
import { diceFrom } from '../../../../domain/test/dice';
import { checkBooks } from '../../../test/books';
import { sharedServer } from '../../../test/each-test';
import { newRider, ops, type Person } from '../../../test/people';
import { reconnect } from '../../../test/reconnect';
import { accepted, addCard, northOf, quoteFor, started } from '../../../test/rides';
import { MoneyTown } from '../../../test/simulation/money-town';
import { startRemoteBank } from '../../../test/simulation/remote-bank';
import { newKey, pair, rideAfter } from '../../../test/stages';

/** With KILLS=all the server is killed after each query of each step in turn, and otherwise after one drawn at random. */
const KILLS_ALL = process.env.KILLS === 'all';
const RIDES = Number(process.env.SIMULATED_RIDES ?? 6);
const dice = diceFrom(Number(process.env.SEED ?? 1));
let losesCalls = false;
const bank = startRemoteBank(() => losesCalls && dice.chance(0.25));
const server = sharedServer({ vault: bank.vault });
afterAll(bank.stop);

const CHALLENGED = '4000002760003184';
const cents = (amount: number) => Math.round(amount * 100);
const fileOf = async (id: string) => (await ops(server, 'GET', `/ops/rides/${id}`)).body;
const keyOf = (actionUrl: string) => actionUrl.split('/').at(-1);

interface Story {
  people: Person[];
  /** What the server is killed in. It is then done again, unless `mayBeLeft` and the dice say that the app was closed. */
  step(): Promise<unknown>;
  mayBeLeft?: boolean;
  /** What the bank must have taken for good, in cents. */
  taken(): Promise<number> | number;
}

async function onTrip(number?: string) {
  const { rider, driver, pickup } = await pair(server);
  const { id } = await started(rider, driver, { pickup, paymentMethodId: await addCard(rider, number) });
  const end = () => driver.post(`/rides/${id}/end`);
  const taken = async () => cents((await fileOf(id)).finalFare);
  return { rider, driver, pickup, id, people: [rider, driver], step: end, taken };
}

async function requesting(number?: string) {
  const rider = await newRider(server);
  const body = { paymentMethodId: await addCard(rider, number), quoteId: (await quoteFor(rider)).quoteId };
  const headers = newKey();
  return {
    people: [rider],
    step: () => rider.post('/rides', body, headers),
    mayBeLeft: true,
    taken: () => 0,
  };
}

const STORIES: Record<string, () => Promise<Story>> = {
  async 'saving a card'() {
    const rider = await newRider(server);
    const card = {
      number: '4242424242424242',
      expMonth: 12,
      expYear: new Date().getFullYear() + 2,
      cvc: '123',
    };
    return {
      people: [rider],
      step: () => rider.post('/payment-methods', card),
      mayBeLeft: true,
      taken: () => 0,
    };
  },
  'a request that finds no driver': () => requesting(),
  async 'a request after its challenge'() {
    const story = await requesting(CHALLENGED);
    await bank.ask('answerPage', keyOf((await story.step()).body.actionUrl), true);
    return story;
  },
  async 'a cancellation and its release'() {
    const { rider, driver, pickup } = await pair(server);
    const { id } = await accepted(rider, driver, { pickup, paymentMethodId: await addCard(rider) });
    const step = () =>
      rider.post(`/rides/${id}/cancel`, { acceptFee: true }).then(() => server.advance(5000));
    return { people: [rider, driver], step, taken: () => 0 };
  },
  'an End': () => onTrip(),
  'an End that is declined': async () => ({ ...(await onTrip('4000000000000341')), taken: () => 0 }),
  async 'an End above the hold'() {
    const trip = await onTrip();
    const destination = northOf(trip.pickup, 14_000);
    await trip.rider.post(`/rides/${trip.id}/destination`, { destination });
    await server.advance(1_800_000);
    await trip.driver.ping(destination);
    return trip;
  },
  async 'an End on a lapsed hold'() {
    const trip = await onTrip();
    await bank.ask('release', { idempotencyKey: (await fileOf(trip.id)).cardCalls[0].id });
    return trip;
  },
  async 'paying a debt'() {
    const { rider, driver, id } = await rideAfter(server, 'cash');
    const body = { paymentMethodId: await addCard(rider) };
    const taken = async () => ((await fileOf(id)).paymentStatus === 'PAID' ? 1100 : 0);
    return {
      people: [rider, driver],
      step: () => rider.post(`/rides/${id}/pay`, body),
      mayBeLeft: true,
      taken,
    };
  },
  async 'a refund'() {
    const [trip, headers] = [await onTrip(), newKey()];
    await trip.step();
    const step = () => ops(server, 'POST', `/ops/rides/${trip.id}/refund`, { amount: 4 }, headers);
    return { ...trip, step, taken: async () => (await trip.taken()) - 400 };
  },
  async "deleting an account and its card's removal"() {
    const rider = await newRider(server);
    await addCard(rider);
    const step = () => rider.send('DELETE', '/account').then(() => server.advance(5000));
    return { people: [rider], step, taken: () => 0 };
  },
};

const select = (text: string) => server.ctx.db.query({ text });
const signed = ({ type, order }) => ({ PAYMENT: 1, REFUND: -1 })[type] * order.amountMinor || 0;
const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);
const known = { keys: new Set<string>(), takenMinor: 0 };

/** What the bank would post now about the calls of this round. */
async function callbacks() {
  const keys = [...(await bank.ask('readBooks')).books.keys()].filter((key) => !known.keys.has(key));
  return Promise.all(keys.map((key) => bank.ask('callbackFor', key)));
}

async function compareBooks(takenMinor: number) {
  const { books, removedCards } = await bank.ask('readBooks');
  const good = [...books.values()].filter(({ answer }) => answer.status === 'SUCCEEDED');
  known.takenMinor += takenMinor;
  known.keys = new Set(books.keys());
  expect(sum(good.map(signed)), 'what the bank took').toBe(known.takenMinor);

  const byRide = {};
  for (const entry of good.filter(({ rideId }) => rideId))
    byRide[entry.rideId] = (byRide[entry.rideId] ?? 0) + signed(entry);
  const ledger = await select(
    `select ride_id, -sum(amount_minor)::int from ledger_entries where holder = 'CARDS' group by 1`,
  );
  expect(Object.fromEntries(ledger.map(Object.values)), 'the ledger, ride by ride').toEqual(byRide);

  const holds = [...books.values()].filter(
    ({ type, answer }) => type === 'HOLD' && answer.status !== 'DECLINED',
  );
  expect(
    holds.filter(({ isSpent }) => !isSpent),
    'holds left',
  ).toEqual([]);
  const kept = good
    .flatMap(({ answer }) => answer.card?.providerRef ?? [])
    .filter((card) => !removedCards.has(card));
  expect((await select('select provider_ref from cards')).flatMap(Object.values).sort()).toEqual(kept.sort());
  await checkBooks(server);
}

async function letAllSettle() {
  const unfinished = `select 1 from vault_calls where state in ('PENDING', 'NEEDS_PAYER') or release_at is not null
    union all select 1 from rides where ended_at is null`;
  for (let turn = 0; turn < 8 && (await select(unfinished)).length > 0; turn++) await server.advance(660_000);
  expect(await select(unfinished)).toEqual([]);
}

/** Returns how many queries the step sent. */
async function play(begin: () => Promise<Story>, killAfter?: number) {
  const story = await begin();
  const stale = await callbacks();
  // Renewing a token takes the database.
  for (const person of story.people) await person.token();
  if (killAfter) server.lifeline().cutAfter(killAfter);
  const { length: queries } = await server.lifeline().queriesDuring(story.step);
  if (killAfter) {
    await server.crash();
    losesCalls = true;
    if (!story.mayBeLeft || dice.chance(0.5)) await story.step();
    await server.advance(15_000);
    losesCalls = false;
    if (dice.chance(0.5))
      for (const { body, headers } of [...(await callbacks()), ...stale, ...(await callbacks())])
        await (await fetch(`${server.url}/card-callbacks`, { method: 'POST', body, headers })).text();
  }
  for (const person of story.people) person.socket.close();
  await letAllSettle();
  await compareBooks(await story.taken());
  return queries;
}

test.each(Object.keys(STORIES))(
  'killed in %s, the server and the bank still agree',
  { timeout: KILLS_ALL ? 1_800_000 : 120_000 },
  async (name) => {
    const queries = await play(STORIES[name]!);
    const everyPoint = Array.from({ length: queries }, (_, index) => index + 1);
    for (const point of KILLS_ALL ? everyPoint : [Math.ceil(dice.between(queries / 3, queries))])
      await play(STORIES[name]!, point);
    if (KILLS_ALL) console.log(`${name}: ${queries} kills`);
  },
);

test(
  `${RIDES} rides of the money simulation, killed at each End and card payment, agree with the bank`,
  { timeout: 120_000 + RIDES * 10_000 },
  async () => {
    const town = await MoneyTown.open(server, dice, new Set(), 'paris');
    town.interrupt = async (step, people) => {
      for (const person of people) await person.token();
      server.lifeline().cutAfter(Math.ceil(dice.between(0, 30)));
      losesCalls = true;
      await step();
      losesCalls = false;
      await server.crash();
      for (const person of people) await reconnect(server, person);
    };
    for (let count = 0; count < RIDES; count++) await town.ride();
    await letAllSettle();
    await town.checkBalances();
    await compareBooks(town.charged);
  },
);
