// The rules of matching, by brute force. It imports nothing from the product and states its own numbers.

export interface Spot {
  lat: number;
  lng: number;
}

export interface Car {
  id: string;
  at: Spot;
  kinds: string[];
  /** Its city is in another country. */
  isFromAbroad: boolean;
  online: boolean;
  heardAt: number;
  /** The ride that it is offered, is on, or has yet to state the cash of. */
  job?: Job;
}

export interface Job {
  id: string;
  pickup: Spot;
  kind: string;
  status: string;
  requestedAt: number;
  /** When it last changed status. */
  steppedAt: number;
  offers: { car: Car; expiresAt: number; outcome: string | null }[];
  car?: Car;
  awaitsCash: boolean;
}

/** A ride as the database holds it. */
export interface Stored {
  status: string;
  driverId: string | null;
  awaitsCash: boolean;
  offers: { driverId: string; expiresAt: number; outcome: string | null }[];
}

const HALF_HOUR_MS = 1_800_000;

function metresApart(from: Spot, to: Spot) {
  const [a, b] = [from, to].map(({ lat, lng }) => {
    const [north, east] = [(lat * Math.PI) / 180, (lng * Math.PI) / 180];
    return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
  });
  return 2 * 6_371_008.8 * Math.asin(Math.hypot(...a!.map((axis, index) => axis - b![index]!)) / 2);
}

export const isFresh = (car: Car, now: number) => now - car.heardAt < 30_000;
export const openOffer = (job: Job) => job.offers.find(({ outcome }) => outcome === null);
export const isOpen = (job: Job) =>
  job.awaitsCash || !['COMPLETED', 'CANCELLED', 'NO_DRIVER'].includes(job.status);

export function expectedOf({ status, car, awaitsCash, offers }: Job): Stored {
  return {
    status,
    driverId: car?.id ?? null,
    awaitsCash,
    offers: offers.map(({ car, expiresAt, outcome }) => ({ driverId: car.id, expiresAt, outcome })),
  };
}

export class Model {
  readonly jobs: Job[] = [];
  /** The contests over a driver that have come up. */
  readonly seen = new Set<string>();

  constructor(
    private readonly cars: Car[],
    private readonly now: () => number,
  ) {}

  request(id: string, pickup: Spot, kind: string) {
    const times = { requestedAt: this.now(), steppedAt: this.now() };
    const job: Job = { id, pickup, kind, ...times, status: 'REQUESTED', offers: [], awaitsCash: false };
    this.jobs.push(job);
    this.match();
    return job;
  }

  passOn(job: Job, outcome: string) {
    this.closeOffer(job, outcome);
    this.match();
  }

  accept(job: Job) {
    const offer = openOffer(job)!;
    [offer.outcome, job.car] = ['ACCEPTED', offer.car];
    this.step(job, 'ACCEPTED');
  }

  step(job: Job, status: string) {
    Object.assign(job, { status, steppedAt: this.now(), awaitsCash: status === 'COMPLETED' });
    if (!isOpen(job)) this.release(job);
  }

  release(job: Job) {
    this.closeOffer(job, 'WITHDRAWN');
    job.awaitsCash = false;
    if (job.car) job.car.job = undefined;
  }

  /** Time has passed. Drivers are matched once offers have run out, and again once the other deadlines are met. */
  passTime(stored: Map<string, Stored>) {
    const jobs = this.jobs.filter(isOpen);
    const searches = jobs.filter(({ status }) => status === 'REQUESTED');
    const due = searches.filter(
      (job) => this.now() >= (openOffer(job)?.expiresAt ?? job.requestedAt + 90_000),
    );
    for (const job of due) {
      this.closeOffer(job, 'TIMED_OUT');
      if (this.now() - job.requestedAt >= 90_000) this.step(job, 'NO_DRIVER');
    }
    if (due.length > 0) this.match();
    for (const job of jobs) if (!searches.includes(job)) this.meetDeadlines(job, stored.get(job.id)!);
    this.match();
  }

  /** The best pair of all gets its offer, then the best of those left. */
  private match() {
    const waiting = this.jobs.filter((job) => job.status === 'REQUESTED' && !openOffer(job));
    const pairs = waiting.flatMap((job) => this.pairsOf(job)).sort((a, b) => a.cost - b.cost);
    for (const { job, car } of pairs) {
      if (car.job || openOffer(job)) continue;
      const passedOver = pairs.filter(
        (other) => other.car === car && other.job !== job && !openOffer(other.job),
      );
      if (passedOver.some((other) => other.job.requestedAt < job.requestedAt))
        this.seen.add('a later rider first');
      if (passedOver.some((other) => other.isShort) && this.now() - job.requestedAt <= 75_000)
        this.seen.add('a whole offer first');
      this.offer(job, car);
    }
  }

  private meetDeadlines(job: Job, stored: Stored) {
    const now = this.now();
    const idleMs = now - job.steppedAt;
    if (job.status === 'IN_PROGRESS') {
      if (idleMs >= 12 * HALF_HOUR_MS) this.step(job, 'COMPLETED');
    } else if (job.awaitsCash) {
      if (idleMs >= HALF_HOUR_MS) this.release(job);
    } else if (idleMs >= HALF_HOUR_MS) {
      // A crash may have lost the last fix, and with it up to 30 s of the count.
      const silentMs = now - job.car!.heardAt + (stored.status === 'CANCELLED' ? 30_000 : 0);
      if (silentMs >= HALF_HOUR_MS) this.step(job, 'CANCELLED');
    }
  }

  private pairsOf(job: Job) {
    const now = this.now();
    const waitedS = (now - job.requestedAt) / 1000;
    if (waitedS > 85) return [];
    const isShort = waitedS > 75;
    return this.cars
      .filter((car) => car.online && !car.job && isFresh(car, now) && car.kinds.includes(job.kind))
      .filter((car) => !car.isFromAbroad && !job.offers.some((offer) => offer.car === car))
      .map((car) => ({ car, distanceM: metresApart(car.at, job.pickup) }))
      .filter(({ distanceM }) => distanceM <= 5000)
      .map(({ car, distanceM }) => ({
        job,
        car,
        isShort,
        cost: distanceM - 5 * waitedS + (isShort ? 1e6 : 0),
      }));
  }

  private offer(job: Job, car: Car) {
    car.job = job;
    job.offers.push({
      car,
      expiresAt: Math.min(this.now() + 15_000, job.requestedAt + 90_000),
      outcome: null,
    });
  }

  private closeOffer(job: Job, outcome: string) {
    const offer = openOffer(job);
    if (offer) [offer.outcome, offer.car.job] = [outcome, undefined];
  }
}
