// The rules of matching, by brute force. It imports nothing from the product and states its own numbers.

export interface Spot {
  lat: number;
  lng: number;
}

export interface Car {
  id: string;
  at: Spot;
  kinds: string[];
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

  constructor(
    private readonly cars: Car[],
    private readonly now: () => number,
  ) {}

  request(id: string, pickup: Spot, kind: string) {
    const times = { requestedAt: this.now(), steppedAt: this.now() };
    const job: Job = { id, pickup, kind, ...times, status: 'REQUESTED', offers: [], awaitsCash: false };
    this.jobs.push(job);
    this.offer(job, this.eligible(job)[0]);
    return job;
  }

  passOn(job: Job, outcome: string) {
    this.closeOffer(job, outcome);
    this.offer(job, this.eligible(job)[0]);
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

  /**
   * Time has passed, and the server has acted once on each deadline. The rules leave open which search goes first, so
   * this looks for any order in which each new offer went to the nearest driver then free.
   */
  passTime(stored: Map<string, Stored>) {
    const jobs = this.jobs.filter(isOpen);
    const busyBefore = new Set(this.cars.filter((car) => car.job));
    for (const job of jobs) this.meetDeadlines(job, stored.get(job.id)!);

    const offeredTo = (job: Job) => stored.get(job.id)!.offers[job.offers.length]?.driverId;
    // A driver freed in this same round may be seen as still busy.
    const nearest = (job: Job) =>
      this.eligible(job).find((car) => !busyBefore.has(car) || car.id === offeredTo(job));
    const searching = new Set(jobs.filter((job) => job.status === 'REQUESTED' && !openOffer(job)));
    for (let left = Infinity; searching.size < left;) {
      left = searching.size;
      for (const job of searching) {
        const car = nearest(job);
        if (car?.id !== offeredTo(job)) continue;
        this.offer(job, car);
        searching.delete(job);
      }
    }
    // No order explains these. The model makes its own offers, for the comparison to show.
    for (const job of searching) this.offer(job, nearest(job));
  }

  private meetDeadlines(job: Job, stored: Stored) {
    const now = this.now();
    const idleMs = now - job.steppedAt;
    if (job.status === 'REQUESTED') {
      if (now >= (openOffer(job)?.expiresAt ?? Infinity)) this.closeOffer(job, 'TIMED_OUT');
      if (now - job.requestedAt >= 90_000) this.step(job, 'NO_DRIVER');
    } else if (job.status === 'IN_PROGRESS') {
      if (idleMs >= 12 * HALF_HOUR_MS) this.step(job, 'COMPLETED');
    } else if (job.awaitsCash) {
      if (idleMs >= HALF_HOUR_MS) this.release(job);
    } else if (idleMs >= HALF_HOUR_MS) {
      // A crash may have lost the last fix, and with it up to 30 s of the count.
      const silentMs = now - job.car!.heardAt + (stored.status === 'CANCELLED' ? 30_000 : 0);
      if (silentMs >= HALF_HOUR_MS) this.step(job, 'CANCELLED');
    }
  }

  private eligible(job: Job) {
    const now = this.now();
    if (now - job.requestedAt > 85_000) return [];
    return this.cars
      .filter((car) => car.online && !car.job && isFresh(car, now) && car.kinds.includes(job.kind))
      .filter((car) => !job.offers.some((offer) => offer.car === car))
      .map((car) => ({ car, distanceM: metresApart(car.at, job.pickup) }))
      .filter(({ distanceM }) => distanceM <= 5000)
      .sort((a, b) => a.distanceM - b.distanceM)
      .map(({ car }) => car);
  }

  private offer(job: Job, car: Car | undefined) {
    if (!car) return;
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
