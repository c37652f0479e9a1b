import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { Dice } from '../../../domain/test/dice';
import { call, newDriver, newRider, ops, type Person, type TestDriver } from '../people';
import { addCard, northOf, started } from '../rides';
import type { TestServer } from '../server';

const SCALE_AND_STEP = { EUR: [100, 1], XOF: [1, 50], DZD: [1, 10], AOA: [1, 50] } as const;

interface Trip {
  id: string;
  fare: number;
  minimum: number;
  /** Whether its bill held an earlier debt. */
  hadDebt: boolean;
  cash: number;
  /** Whether the driver is still near enough to be handed cash. */
  isRecent: boolean;
  firstStatement?: () => Promise<unknown>;
}

/**
 * A rider and a driver in one city, and a model of their money. The model is two balances and the disputed part of one.
 * It counts in cents, francs, dinars or kwanzas, and shares no arithmetic with the product.
 */
export class MoneyTown {
  riderHas = 0;
  driverHas = 0;
  charged = 0;
  /** Gets a first try at each step that may reach the bank, before the try that counts. */
  interrupt?: (step: () => Promise<unknown>, people: Person[]) => Promise<void>;
  private disputed?: { trip: Trip; debt: number };
  private cardId?: string;
  private readonly scale;
  private readonly step;

  private constructor(
    private readonly server: TestServer,
    private readonly dice: Dice,
    private readonly seen: Set<string>,
    private readonly city: ReturnType<TestServer['ctx']['cities']['get']>,
    private rider: Person,
    private readonly driver: TestDriver,
  ) {
    [this.scale, this.step] = SCALE_AND_STEP[city.currency];
  }

  /** `seen` collects the name of everything that happens. */
  static async open(server: TestServer, dice: Dice, seen: Set<string>, cityId: string) {
    const city = server.ctx.cities.get(cityId);
    const [rider, driver] = [await newRider(server), await newDriver(server, { at: city.centre, cityId })];
    const town = new MoneyTown(server, dice, seen, city, rider, driver);
    if (city.cardsAllowed) town.cardId = await addCard(rider);
    return town;
  }

  private units = (amount: number) => Math.round(amount * this.scale) + 0;
  private below = (bound: number) => Math.floor(this.dice.between(0, bound));

  /** What the rider must deal with now. A negative debt is credit. */
  private get debt() {
    return -this.riderHas - (this.disputed?.debt ?? 0);
  }

  private async oneOf<Result>(choices: Record<string, false | undefined | (() => Promise<Result>)>) {
    const open = Object.entries(choices).flatMap(([name, act]) => (act ? [{ name, act }] : []));
    const { name, act } = open[this.below(open.length)]!;
    this.seen.add(name);
    return act();
  }

  private async twice(send: () => ReturnType<typeof call>) {
    const replies = await Promise.all([send(), send()]);
    expect(replies).toMatchObject([{ status: 200 }, { status: 200 }]);
    return replies[0].body;
  }

  private moveCash(trip: Trip, amount: number) {
    trip.cash += amount;
    this.riderHas += amount;
    this.driverHas -= amount;
  }

  private async drive(paymentMethodId: string): Promise<Trip> {
    const pickup = { ...this.city.centre, label: this.city.id };
    const { id } = await started(this.rider, this.driver, { pickup, paymentMethodId });
    await this.server.advance(300_000 + this.below(900_000));
    await this.driver.ping(northOf(pickup, 500 + this.below(5000)));
    const end = () => this.driver.post(`/rides/${id}/end`);
    await this.interrupt?.(end, [this.rider, this.driver]);
    const ended = await this.twice(end);

    const { baseFare, perKm, perMin, minimumFare } = ended.rates;
    const metered =
      this.units(baseFare) * 60_000 +
      this.units(perKm) * ended.actualDistanceM * 60 +
      this.units(perMin) * ended.actualDurationS * 1000;
    const minimum = this.units(minimumFare);
    const fare = Math.min(
      this.units(ended.estimateHigh),
      Math.max(minimum, Math.floor((metered + 30_000) / 60_000)),
    );
    const hadDebt = this.debt > 0;
    this.riderHas -= fare;
    this.driverHas += Math.floor((fare * 85 + 50) / 100);
    return { id, fare, minimum, hadDebt, cash: 0, isRecent: true };
  }

  private async awaitBank(trip: Trip) {
    const statusNow = async () => (await this.rider.get(`/rides/${trip.id}`)).paymentStatus;
    while ((await statusNow()) === 'PENDING') {
      trip.isRecent = false;
      await this.server.advance(3_600_000);
    }
    if ((await statusNow()) !== 'PAID' || this.debt <= 0) return;
    this.charged += this.debt;
    this.riderHas += this.debt;
  }

  /** Gives up what coins cannot pay, and returns what is left to hand over. */
  private roundDebt() {
    this.riderHas += Math.max(0, this.debt) % this.step;
    return Math.max(0, this.debt);
  }

  private async stateCash(trip: Trip) {
    const due = this.roundDebt();
    const mayKeepChange = this.driverHas - due >= -30 * trip.minimum;
    const received = await this.oneOf({
      exact: async () => due,
      short: async () => this.below(due),
      half: async () => Math.floor(due / 2),
      'no change': mayKeepChange && (async () => due + this.below(2 * trip.minimum)),
    });
    const headers = { 'idempotency-key': randomUUID() };
    const send = () =>
      this.driver.post(`/rides/${trip.id}/cash`, { received: received / this.scale }, headers);
    trip.firstStatement ??= send;
    this.moveCash(trip, received);
    expect(this.units((await this.twice(send)).cashReceived)).toBe(trip.cash);
  }

  /** Staff read the preview first, and it must be what then happens. */
  private async rule(trip: Trip, decision: object) {
    const route = `/ops/rides/${trip.id}/payment`;
    const preview = (await ops(this.server, 'POST', `${route}/preview`, decision)).body;
    const { payment } = (await ops(this.server, 'POST', route, decision)).body;
    expect(payment).toMatchObject({ state: preview.state, owed: preview.owed });
    expect([preview.rider.balance, preview.driver.balance].map(this.units)).toEqual([
      this.riderHas,
      this.driverHas,
    ]);
  }

  private waive(trip: Trip, amount: number) {
    this.riderHas += amount;
    return this.rule(trip, { action: 'WAIVE' });
  }

  private correct(trip: Trip) {
    const received = this.below(trip.cash + trip.minimum) % (2 * trip.minimum + 1);
    this.moveCash(trip, received - trip.cash);
    return this.rule(trip, { action: 'CORRECT', received: received / this.scale });
  }

  /** Two desks record the same payment, and only one may count. */
  private async settle(role: 'RIDER' | 'DRIVER', amount: number) {
    if (amount === 0) return;
    const [userId, balance] =
      role === 'RIDER' ? [this.rider.id, this.riderHas] : [this.driver.id, this.driverHas];
    const [currency, expectedBalance] = [this.city.currency, balance / this.scale];
    const body = { userId, role, currency, amount: amount / this.scale, expectedBalance, note: '' };
    const atDesk = () =>
      ops(this.server, 'POST', '/ops/settlements', body, { 'idempotency-key': randomUUID() });
    expect((await Promise.all([atDesk(), atDesk()])).map(({ status }) => status).sort()).toEqual([200, 409]);
    this[role === 'RIDER' ? 'riderHas' : 'driverHas'] += amount;
  }

  /** A debt follows the phone number to its next account. Credit does not. */
  private async deleteAndReturn() {
    const { phone, socket } = this.rider;
    expect((await this.rider.send('DELETE', '/account')).status).toBe(200);
    socket.close();
    await this.server.advance(31_000);
    await call(this.server, null, 'POST', '/auth/otp/request', { countryCode: 'FR', phone });
    await call(this.server, null, 'POST', '/auth/otp/verify', { phone, code: this.server.codeSentTo(phone) });
    this.rider = await newRider(this.server, phone);
    this.cardId &&= await addCard(this.rider);
    this.riderHas = Math.min(0, this.riderHas);
  }

  /** True once the debt is carried. */
  private async switchToCash(trip: Trip) {
    const isAllowed = !(trip.hadDebt || this.disputed?.trip.hadDebt) || this.debt <= 2 * trip.minimum;
    const { actions } = await this.rider.get(`/rides/${trip.id}`);
    const { status } = await this.rider.post(`/rides/${trip.id}/pay`, { paymentMethodId: this.rider.id });
    const isOffered = actions.some(({ action }: { action: string }) => action === 'SWITCH_TO_CASH');
    expect([isOffered, status]).toEqual([isAllowed, isAllowed ? 200 : 409]);
    await trip.firstStatement?.();
    if (!isAllowed || !trip.isRecent || this.debt < this.step) return isAllowed;
    return this.oneOf({
      carried: async () => true,
      'late cash': () => this.stateCash(trip).then(() => false),
    });
  }

  private async dispute(trip: Trip) {
    await this.twice(() => this.rider.post(`/rides/${trip.id}/dispute`, { note: 'I paid' }));
    this.disputed = { trip, debt: this.debt };
  }

  private async decideDispute({ trip, debt }: { trip: Trip; debt: number }) {
    this.disputed = undefined;
    await this.oneOf({
      'dispute won': () => this.waive(trip, debt),
      'dispute lost': async () => {
        await this.rule(trip, { action: 'UPHOLD' });
        await this.settle('RIDER', Math.max(0, this.debt));
      },
    });
  }

  private async clearDebt(trip: Trip) {
    for (let isCarried: unknown = false; this.debt > 0 && isCarried !== true;) {
      expect((await this.rider.get(`/standing?currency=${this.city.currency}`)).unpaidRideId).toBe(trip.id);
      const switchToCash = () => this.switchToCash(trip);
      isCarried = await this.oneOf<unknown>({
        switched: switchToCash,
        'switched at once': switchToCash,
        'paid by card':
          this.cardId !== undefined &&
          (async () => {
            const pay = () => this.rider.post(`/rides/${trip.id}/pay`, { paymentMethodId: this.cardId });
            await this.interrupt?.(pay, [this.rider, this.driver]);
            await pay();
            await this.awaitBank(trip);
          }),
        'debt waived': () => this.waive(trip, this.debt),
        'debt corrected': () => this.correct(trip),
        'paid at the desk': () =>
          this.settle('RIDER', this.dice.chance(0.5) ? this.debt : this.below(this.debt)),
        disputed: !this.disputed && (() => this.dispute(trip)),
        'deleted in debt': !this.disputed && (() => this.deleteAndReturn()),
      });
    }
  }

  private async takeCash(trip: Trip) {
    if (this.roundDebt() === 0) return;
    if (this.dice.chance(0.8)) return this.stateCash(trip);
    await this.oneOf({
      assumed: async () => {
        this.moveCash(trip, this.debt);
        trip.isRecent = false;
        await this.server.advance(30 * 60_000);
      },
      'corrected while awaited': () => this.correct(trip),
      'waived while awaited': () => {
        trip.fare = 0;
        return this.waive(trip, this.debt);
      },
    });
  }

  /** One ride, and whatever it takes for the rider to be able to book the next. */
  async ride() {
    const byCard = this.cardId && this.debt <= 0 && this.dice.chance(0.5);
    const trip = await this.drive(byCard ? this.cardId! : this.rider.id);
    await (byCard ? this.awaitBank(trip) : this.takeCash(trip));
    if (this.debt <= 0 && trip.fare > 0 && this.dice.chance(0.2))
      await this.oneOf({ refunded: () => this.waive(trip, trip.fare), corrected: () => this.correct(trip) });
    await this.clearDebt(trip);

    if (this.disputed && this.dice.chance(0.4)) await this.decideDispute(this.disputed);
    if (this.dice.chance(0.1))
      await this.oneOf({
        'driver settled': () => this.settle('DRIVER', -this.driverHas),
        deleted: !this.disputed && (() => this.deleteAndReturn()),
      });
    const [balance] = (await this.rider.get('/account')).balances;
    expect(this.units(balance?.amount ?? 0)).toBe(this.riderHas);
  }

  /** Each person's list of movements must explain their whole balance. */
  async checkBalances() {
    const [{ amount, held }] = (await this.driver.get('/driver/earnings')).balances;
    expect(this.units(amount)).toBe(this.driverHas);
    expect(this.units(held)).toBeLessThanOrEqual(Math.max(0, this.debt) + (this.disputed?.debt ?? 0));

    const sumOf = (rows: { amount: number }[]) => rows.reduce((sum, row) => sum + this.units(row.amount), 0);
    for (const [role, person, has] of [
      ['RIDER', this.rider, this.riderHas],
      ['DRIVER', this.driver, this.driverHas],
    ] as const) {
      let explained = 0;
      for (let query: string | null = ''; query !== null;) {
        const { items, nextCursor } = await person.get(`/balance?role=${role}${query}`);
        for (const item of items)
          if (item.kind === 'RIDE') expect(sumOf(item.lines)).toBe(this.units(item.amount));
        explained += sumOf(items);
        query = nextCursor && `&cursor=${nextCursor}`;
      }
      expect(explained, role).toBe(has);
    }
  }
}
