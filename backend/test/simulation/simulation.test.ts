import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { diceFrom } from '../../../domain/test/dice';
import { sharedServer } from '../each-test';
import { driversAct, ridersAct } from './behaviour';
import { isOpen } from './model';
import { Town } from './town';

const SEED = Number(process.env.SEED ?? 1);
const REQUESTS = Number(process.env.SIMULATED_REQUESTS ?? 80);
const DRIVERS = Math.max(20, Math.round(REQUESTS / 10));
/** Whatever the size, about this many crashes come between actions, and as many in the middle of one. */
const CRASHES = Math.round(Math.sqrt(REQUESTS) / 2);
const ACTIONS_PER_REQUEST = 5;
const HOUR_MS = 3_600_000;

const server = sharedServer();

/** Quiet spells and rushes of two minutes each, the rushes beyond what the drivers can serve. */
async function runDay(town: Town) {
  const { dice, model } = town;
  for (let second = 0, wanted = 0; model.jobs.length < REQUESTS; second++) {
    await town.passTime(1000);
    await driversAct(town);
    await ridersAct(town);
    wanted += DRIVERS * dice.between(0, second % 240 < 120 ? 0.006 : 0.03);
    while (model.jobs.length < Math.min(Math.floor(wanted), REQUESTS)) {
      await town.request(town.anySpot(), dice.chance(0.7) ? 'VTC' : 'TAXI');
      if (!dice.chance(CRASHES / REQUESTS)) continue;
      await town.crash(Math.round(dice.between(1000, 40_000)));
      await town.passTime(500);
    }
  }
}

/** Everyone leaves. The server alone must end every ride, and then offer each driver a new one. */
async function expectNothingStuck(town: Town) {
  for (const ms of [90_000, HOUR_MS, 6 * HOUR_MS, HOUR_MS]) await town.passTime(ms);
  const rowsOf = (text: string) => server.ctx.db.query({ text });
  expect(town.model.jobs.filter(isOpen)).toEqual([]);
  expect(await rowsOf('select * from seats')).toEqual([]);
  expect(await rowsOf('select id from rides')).toHaveLength(REQUESTS);
  await town.compare(town.model.jobs);

  for (const car of town.cars.filter(({ isFromAbroad }) => !isFromAbroad)) {
    await town.setOnline(car, true);
    const { id } = await town.request(car.at, car.kinds[0]!);
    expect((await car.phone.heard('ride:request')).at(-1).rideId).toBe(id);
  }
}

function summaryOf({ model, cars, crashes }: Town) {
  const tally: Record<string, number> = { crashes };
  const history = model.jobs.slice(0, REQUESTS).map(({ status, offers }) => {
    for (const name of [status, ...offers.map(({ outcome }) => `offers ${outcome}`)])
      tally[name] = (tally[name] ?? 0) + 1;
    return [status, offers.map(({ car, outcome }) => [cars.findIndex(({ id }) => id === car.id), outcome])];
  });
  return { tally, digest: createHash('sha256').update(JSON.stringify(history)).digest('hex').slice(0, 12) };
}

test(
  `seed ${SEED}: ${REQUESTS} requests to ${DRIVERS} drivers go as an independent model says`,
  { timeout: 300_000 + REQUESTS * 1000 },
  async () => {
    const town = new Town(server, diceFrom(SEED), CRASHES / (REQUESTS * ACTIONS_PER_REQUEST));
    while (town.cars.length < DRIVERS) await town.addCar();
    await runDay(town);
    await expectNothingStuck(town);

    expect([...town.model.seen].sort()).toEqual(['a later rider first', 'a whole offer first']);
    const { tally, digest } = summaryOf(town);
    console.log(`Seed ${SEED}, history ${digest}:`, tally);
    expect(Object.values(tally).filter(Boolean), 'crashes, 3 ends of a ride and 4 of an offer').toHaveLength(
      8,
    );
  },
);
