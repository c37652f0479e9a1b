import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { sharedServer } from '../../../test/each-test';
import { newDriver, newRider, PARIS, type Person } from '../../../test/people';
import { northOf, request } from '../../../test/rides';
import { createRedisIndex } from '../../fleet/redis-index';
import { createLocalBus } from '../bus';

const server = sharedServer();
const fixAt = (metresNorth: number, ageMs = 0) => {
  const { lat, lng } = northOf(PARIS, metresNorth);
  return { lat, lng, heading: 0, ts: server.clock.now() - ageMs };
};
const goOnline = ({ socket }: Person) =>
  socket.emitWithAck('driver:online', { online: true, location: fixAt(0) });

/** Makes the nodes slow to announce changes of duty. Each function that it collects makes one announcement. */
function delayDutyChanges() {
  const delayed: (() => void)[] = [];
  const spies = server.contexts().map(({ bus }) => {
    const { publish } = bus;
    return vi.spyOn(bus, 'publish').mockImplementation((name, payload) => {
      if (name === 'duty-changed') delayed.push(() => publish(name, payload));
      else publish(name, payload);
    });
  });
  return { delayed, end: () => spies.forEach((spy) => spy.mockRestore()) };
}

async function expectOffersOn(phone: Person) {
  const rider = await newRider(server);
  const { body: ride } = await request(rider);
  expect(await phone.heard('driver:offline')).toEqual([]);
  expect(await phone.heard('ride:request')).toMatchObject([{ rideId: ride.id }]);
}

test.each([true, false])(
  "late news of one phone's online: %s leaves the phone that went online after it",
  async (online) => {
    const first = await newDriver(server);
    const second = await newRider(server, first.phone);
    const { delayed, end } = delayDutyChanges();
    await first.socket.emitWithAck('driver:online', { online, location: fixAt(0) });
    end();
    expect(await goOnline(second)).toMatchObject({ ok: true });
    await server.settle();
    delayed[0]!();
    await server.settle();
    await expectOffersOn(second);
  },
);

describe.runIf(process.env.TEST_REDIS_URL)('two nodes', () => {
  test('of two phones that go online before either node hears of the other, the later stays', async () => {
    const first = await newDriver(server);
    const second = await newRider(server, first.phone);
    const unheard: (() => void)[] = [];
    const spies = server.contexts().map(({ redis }) => {
      const { publish } = redis!;
      return vi
        .spyOn(redis!, 'publish')
        .mockImplementation((...sent) => unheard.push(() => publish(...sent)));
    });
    await goOnline(first);
    await goOnline(second);
    for (const spy of spies) spy.mockRestore();
    for (const send of unheard) send();
    expect(await first.heard('driver:offline')).toEqual([{ code: 'ONLINE_ELSEWHERE' }]);
    await expectOffersOn(second);
  });

  test('an older position replaces a newer one on no node, nor in Redis', async () => {
    const [one, other] = server.contexts().map(({ positions }) => positions);
    const newcomer = () => createRedisIndex(server.ctx.redis!, { ...server.ctx, bus: createLocalBus() });
    const everywhere = async (driverId: string) => {
      await server.settle();
      return Promise.all([one!, other!, newcomer()].map((index) => index.get(driverId)));
    };
    const [newer, older] = [fixAt(100), fixAt(0, 4000)];
    onTestFinished(() => ['unheard', 'heard'].forEach(one!.forget));

    one!.place('unheard', newer, [], 'FR');
    other!.place('unheard', older, [], 'FR');
    expect(await everywhere('unheard')).toEqual([newer, newer, newer]);

    one!.place('heard', newer, [], 'FR');
    await server.settle();
    other!.place('heard', older, ['VTC'], 'FR');
    expect(await everywhere('heard')).toEqual([newer, newer, newer]);
    expect(await one!.listed('FR')).toMatchObject([{ driverId: 'heard' }]);
  });
});
