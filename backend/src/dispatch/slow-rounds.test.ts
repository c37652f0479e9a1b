import { expect, onTestFinished, test, vi } from 'vitest';
import { sharedServer } from '../../test/each-test';
import { DAKAR, newDriver, newRider, PARIS } from '../../test/people';
import { northOf, request } from '../../test/rides';
import { findRide } from '../rides/store/find-ride';
import { choosePairs } from './choose-pairs';
import type { Pair } from './pairs';

const server = sharedServer();
const PATIENT = { timeout: 30_000 };

test('a search that runs out during its round leaves the driver free for the next', async () => {
  await request(await newRider(server));
  await server.advance(84_900);
  const driver = await newDriver(server);
  const { clock, ctx } = server;
  vi.spyOn(ctx.db, 'transaction').mockImplementationOnce((work) => {
    const { now } = clock;
    clock.now = () => now() + 200;
    onTestFinished(() => void (clock.now = now));
    return ctx.db.transaction(work);
  });
  await ctx.matcher.match('paris');
  const { id } = (await request(await newRider(server))).body;
  expect(await driver.heard('ride:request')).toMatchObject([{ rideId: id }]);
});

test('a router that does not answer in 200 ms leaves the choice to the straight line', async () => {
  const search = { cityId: 'paris', kind: 'VTC', pickup: PARIS };
  const pairs = [100, 200].map((distanceM) => {
    const car = { driverId: `at ${distanceM}`, carAt: northOf(PARIS, distanceM) };
    return { search, ...car, distanceM, isShort: false, creditM: 0 } as unknown as Pair;
  });
  const atlas = {
    ...server.ctx.atlas,
    hasRoads: () => true,
    route: () => new Promise<never>(() => undefined),
  };
  const chosen = choosePairs({ ...server.ctx, atlas }, pairs);
  await server.advance(200);
  expect(await chosen).toEqual([pairs[0]]);
});

test("a slow round does not hold up another search's deadline", async () => {
  const rider = await newRider(server);
  await request(await newRider(server));
  await server.advance(400);
  const { id } = (await request(rider, { pickup: DAKAR })).body;
  let endRound!: (value: unknown) => void;
  const slowRound = new Promise((resolve) => (endRound = resolve));
  const matches = server
    .contexts()
    .map(({ matcher }) => vi.spyOn(matcher, 'match').mockReturnValue(slowRound));
  const advancing = [server.advance(89_600)];
  try {
    await expect.poll(() => matches.flatMap(({ mock }) => mock.calls), PATIENT).toContainEqual(['paris']);
    await expect
      .poll(async () => {
        advancing.push(server.advance(200));
        return (await findRide(server.ctx.db, id))?.status;
      }, PATIENT)
      .toBe('NO_DRIVER');
  } finally {
    vi.restoreAllMocks();
    endRound(undefined);
    await Promise.all(advancing);
  }
});
