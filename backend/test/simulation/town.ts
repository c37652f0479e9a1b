import { isDeepStrictEqual } from 'node:util';
import { movedBy } from '@ride-hailing/domain/geo';
import { expect } from 'vitest';
import type { Dice } from '../../../domain/test/dice';
import { editDriver } from '../drivers';
import { newDriver, newRider, PARIS, type Person, type TestDriver } from '../people';
import { reconnect } from '../reconnect';
import { northOf } from '../rides';
import type { TestServer } from '../server';
import { expectedOf, isFresh, isOpen, Model, type Car, type Job, type Spot, type Stored } from './model';

const RADIUS_M = 9000;
const KINDS: ('VTC' | 'TAXI')[][] = [['VTC'], ['TAXI'], ['VTC', 'TAXI']];

export type TownCar = Car & { phone: TestDriver; silentUntil: number };

/** Drivers and riders on the real server, with the model kept beside it. */
export class Town {
  readonly cars: TownCar[] = [];
  readonly model = new Model(this.cars, () => this.now);
  /** Each rider's latest ride. */
  readonly riders = new Map<Person, Job>();
  crashes = 0;

  constructor(
    readonly server: TestServer,
    readonly dice: Dice,
    /** How likely the server is to die in the middle of any one action. */
    private readonly crashRisk: number,
  ) {}

  get now() {
    return this.server.clock.now();
  }

  /** Denser towards the centre. */
  anySpot(): Spot {
    return movedBy(PARIS, this.dice.between(0, RADIUS_M), this.dice.between(0, 360));
  }

  async addCar() {
    const [at, kinds] = [this.anySpot(), KINDS[this.cars.length % KINDS.length]!];
    const isFromAbroad = this.cars.length % 20 === 7;
    const phone = await newDriver(this.server, { at, cityId: isFromAbroad ? 'dakar' : 'paris' });
    await editDriver(this.server, phone, { kinds });
    this.cars.push({
      id: phone.id,
      at,
      kinds,
      isFromAbroad,
      online: true,
      heardAt: this.now,
      phone,
      silentUntil: 0,
    });
  }

  async ping(car: TownCar) {
    car.heardAt = this.now;
    car.phone.socket.emit('driver:location', { ...car.at, ts: this.now });
    // A malformed event is refused without a query, once the ping ahead of it is in.
    await car.phone.socket.emitWithAck('request:decline', {});
  }

  async setOnline(car: TownCar, online: boolean) {
    const location = { ...car.at, ts: this.now };
    expect(await car.phone.socket.emitWithAck('driver:online', { online, location })).toEqual({ ok: true });
    Object.assign(car, { online, heardAt: this.now });
    if (!online && car.job) this.model.passOn(car.job, 'WITHDRAWN');
  }

  async request(pickup: Spot, kind: string) {
    const [free] = [...this.riders].find(([, job]) => job.awaitsCash || !isOpen(job)) ?? [];
    const rider = free ?? (await newRider(this.server));
    const place = { ...pickup, label: 'Pickup' };
    const { options } = (await rider.post('/estimates', { pickup: place, destination: northOf(place, 2000) }))
      .body;
    const { quoteId } = options.find((option: { kind: string }) => option.kind === kind);
    const key = { 'idempotency-key': `ride-${this.model.jobs.length}` };
    const { id } = await this.attempt(() =>
      rider.post('/rides', { quoteId, paymentMethodId: rider.id }, key),
    );
    const job = this.model.request(id, pickup, kind);
    this.riders.set(rider, job);
    await this.compare([job]);
    return job;
  }

  /** Sends an action that must succeed. If the server dies under it, the phone sends it again after the restart. */
  async attempt(send: () => Promise<{ ok?: boolean; status?: number; body?: { id: string } }>) {
    if (this.dice.chance(this.crashRisk)) {
      this.server.lifeline().cutAfter(Math.floor(this.dice.between(1, 10)));
      await Promise.allSettled([send()]);
      await this.crash(0);
    }
    const reply = await send();
    expect(reply.ok ?? reply.status === 200, JSON.stringify(reply)).toBe(true);
    return reply.body!;
  }

  /** The new server knows no position, so each phone that was being heard sends its own again. */
  async crash(downMs: number) {
    this.crashes++;
    await this.server.crash(downMs);
    await Promise.all(this.cars.map((car) => reconnect(this.server, car.phone)));
    await Promise.all(this.cars.filter((car) => isFresh(car, this.now)).map((car) => this.ping(car)));
  }

  async passTime(ms: number) {
    const jobs = this.model.jobs.filter(isOpen);
    await this.server.advance(ms);
    const stored = await this.read(jobs);
    this.model.passTime(stored);
    await this.compare(jobs, stored);
  }

  async compare(jobs: Job[], given?: Map<string, Stored>) {
    const stored = given ?? (await this.read(jobs));
    const wrong = jobs.find((job) => !isDeepStrictEqual(stored.get(job.id), expectedOf(job)));
    if (wrong)
      expect(stored.get(wrong.id), `request ${this.model.jobs.indexOf(wrong)}`).toEqual(expectedOf(wrong));
  }

  private async read(jobs: Job[]) {
    const rows = (await this.server.ctx.db.query({
      text: `select id, status, driver_id as "driverId", state = 'AWAITING_CASH' as "awaitsCash", offers
             from rides join payments on ride_id = id where id = any($1::uuid[])`,
      values: [jobs.map(({ id }) => id)],
    })) as (Stored & { id: string })[];
    return new Map(
      rows.map(({ id, offers, ...ride }) => [
        id,
        {
          ...ride,
          offers: offers.map(({ driverId, expiresAt, outcome }) => ({ driverId, expiresAt, outcome })),
        },
      ]),
    );
  }
}
