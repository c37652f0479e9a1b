import type { Fix, Position } from '@ride-hailing/domain/api/common';
import { isUnderWay } from '@ride-hailing/domain/ride-rules';
import { MINUTE_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import type { ServiceKind } from '@ride-hailing/domain/vocabulary';
import type { Histogram } from 'prom-client';
import type { Duty } from '../fleet/context';
import { userRoom, type UserSocket } from '../platform/realtime';
import type { RideNews, RidesContext } from '../rides/context';
import { packFix } from '../rides/trace/traces';
import { PhoneClock } from './phone-clock';

/** A trace keeps about one fix a second, however often a phone sends them. */
const TRACE_SPACING_MS = 900;
/** A phone sends 15. The rest of a minute's flood is dropped. */
const MAX_PINGS_PER_MINUTE = 600;
const NO_KINDS: ServiceKind[] = [];

/** The socket whose positions count for a driver. It holds all that a ping needs, so a ping costs no query. */
export class DriverPhone {
  private readonly clock = new PhoneClock();
  private position?: Position;
  private ride?: RideNews;
  private tracedAt = 0;
  private listedKinds?: ServiceKind[];
  private minuteEndsAt = 0;
  private pingsThisMinute = 0;

  constructor(
    private readonly ctx: RidesContext,
    private readonly pingAges: Histogram,
    readonly socket: UserSocket,
    private duty: Duty,
  ) {}

  calibrate(fix: Fix): void {
    this.clock.calibrate(fix.ts, this.ctx.clock.now());
  }

  ping(fix: Fix): void {
    // A receiver with no signal reports (0, 0).
    if (fix.lat === 0 && fix.lng === 0) return;
    const ride = this.ride && isUnderWay(this.ride.status) ? this.ride : undefined;
    if (!ride && !this.duty.online) return;
    const now = this.ctx.clock.now();
    if (this.isFlooding(now)) return;
    const ts = this.clock.serverTimeOf(fix.ts, now);
    this.pingAges.observe((now - ts) / SECOND_MS);
    if (ride && Math.abs(ts - this.tracedAt) >= TRACE_SPACING_MS) {
      this.tracedAt = ts;
      this.ctx.traces.add(ride.rideId, packFix({ ...fix, ts }));
    }
    if (this.position && ts < this.position.ts) return;
    const heading =
      typeof fix.heading === 'number' && fix.heading >= 0 ? fix.heading : (this.position?.heading ?? 0);
    this.position = { lat: fix.lat, lng: fix.lng, heading, ts };
    this.index();
    this.relay();
  }

  setDuty(duty: Duty): void {
    this.duty = duty;
    this.index();
  }

  follow(news: RideNews): void {
    const known = this.ride?.rideId === news.rideId ? this.ride : undefined;
    if (known ? news.version <= known.version : !isUnderWay(news.status) && !news.collecting) return;
    if (!known && this.isBusy() && !isUnderWay(news.status)) return;
    this.ride = news;
    this.index();
    if (!known) this.relay();
  }

  private isFlooding(now: number): boolean {
    if (now >= this.minuteEndsAt) [this.minuteEndsAt, this.pingsThisMinute] = [now + MINUTE_MS, 0];
    return ++this.pingsThisMinute > MAX_PINGS_PER_MINUTE;
  }

  private isBusy(): boolean {
    return this.ride !== undefined && (isUnderWay(this.ride.status) || this.ride.collecting);
  }

  private index(): void {
    const isFree = this.duty.online && this.duty.verified && !this.isBusy();
    if (!this.position) return;
    const kinds = isFree ? this.duty.kinds : NO_KINDS;
    if (kinds === this.listedKinds) this.ctx.positions.move(this.socket.data.userId, this.position, kinds);
    else this.ctx.positions.place(this.socket.data.userId, this.position, kinds);
    this.listedKinds = kinds;
  }

  private relay(): void {
    if (!this.position || !this.ride?.riderId || !isUnderWay(this.ride.status)) return;
    this.ctx.io.to(userRoom(this.ride.riderId)).emit('driver:location', this.position);
  }
}
