import { Fix, type Position } from '@ride-hailing/domain/api/common';
import { isUnderWay } from '@ride-hailing/domain/ride-rules';
import { MINUTE_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import type { Histogram } from 'prom-client';
import { z } from 'zod';
import type { Duty } from '../fleet/context';
import type { MoveDriver } from '../fleet/position-index';
import type { UserSocket } from '../platform/socket-types';
import type { RideNews, RidesContext } from '../rides/context';
import { packFix } from '../rides/trace/traces';
import { PhoneClock } from './phone-clock';
import type { Relay } from './relay';

/** A trace keeps about one fix a second, however often a phone sends them. */
const TRACE_SPACING_MS = 900;
/** A phone sends 15. The rest of a minute's flood is dropped. */
const MAX_PINGS_PER_MINUTE = 600;
const Ping = z.compile(Fix);

/** The socket whose positions count for a driver. It holds all that a ping needs, so a ping costs no query. */
export class DriverPhone {
  private readonly clock = new PhoneClock();
  private readonly position: Position = { lat: NaN, lng: NaN, heading: 0, ts: -Infinity };
  private ride?: RideNews;
  private tracedAt = 0;
  private move?: MoveDriver;
  private minuteEndsAt = 0;
  private pingsThisMinute = 0;

  constructor(
    private readonly ctx: RidesContext,
    private readonly pingAges: Histogram,
    private readonly relayTo: Relay,
    readonly socket: UserSocket,
    private duty: Duty,
  ) {}

  calibrate(fix: Fix): void {
    this.clock.calibrate(fix.ts, this.ctx.clock.now());
  }

  isOnline(): boolean {
    return this.duty.online;
  }

  hear(sent: unknown): void {
    const { data: fix } = Ping.safeParse(sent);
    if (fix) this.ping(fix);
  }

  ping(fix: Fix): void {
    // A receiver with no signal reports (0, 0).
    if (fix.lat === 0 && fix.lng === 0) return;
    const trip = this.trip();
    if (!trip && !this.duty.online) return;
    const now = this.ctx.clock.now();
    if (this.isFlooding(now)) return;
    const ts = this.clock.serverTimeOf(fix.ts, now);
    if (this.pingsThisMinute === 1) this.pingAges.observe((now - ts) / SECOND_MS);
    if (trip && Math.abs(ts - this.tracedAt) >= TRACE_SPACING_MS) {
      this.tracedAt = ts;
      this.ctx.traces.add(trip.rideId, packFix(fix, ts));
    }
    if (ts < this.position.ts) return;
    // Changed in place: a new object for each ping would outlive the young generation, and bring on full collections.
    const { position } = this;
    [position.lat, position.lng, position.ts] = [fix.lat, fix.lng, ts];
    if (typeof fix.heading === 'number' && fix.heading >= 0) position.heading = fix.heading;
    if (this.move) this.move();
    else this.list();
    this.relay();
  }

  setDuty(duty: Duty): void {
    this.duty = duty;
    this.list();
  }

  follow(news: RideNews): void {
    const known = this.ride?.rideId === news.rideId ? this.ride : undefined;
    // A ride that is over is remembered too, or a slower read of it could still make this driver busy.
    if (known && news.version <= known.version) return;
    if (!known && this.isBusy() && !isUnderWay(news.status)) return;
    const wasBusy = this.isBusy();
    this.ride = news;
    if (wasBusy !== this.isBusy()) this.list();
    if (!known) this.relay();
  }

  busyWith(): RideNews | undefined {
    return this.isBusy() ? this.ride : undefined;
  }

  private isFlooding(now: number): boolean {
    if (now >= this.minuteEndsAt) [this.minuteEndsAt, this.pingsThisMinute] = [now + MINUTE_MS, 0];
    return ++this.pingsThisMinute > MAX_PINGS_PER_MINUTE;
  }

  private trip(): RideNews | undefined {
    return this.ride && isUnderWay(this.ride.status) ? this.ride : undefined;
  }

  private isBusy(): boolean {
    return this.trip() !== undefined || this.ride?.collecting === true;
  }

  private hasPosition(): boolean {
    return this.position.ts > -Infinity;
  }

  private list(): void {
    if (!this.hasPosition()) return;
    const kinds = this.duty.online && this.duty.verified && !this.isBusy() ? this.duty.kinds : [];
    this.move = this.ctx.positions.place(this.socket.data.userId, this.position, kinds);
  }

  private relay(): void {
    const riderId = this.trip()?.riderId;
    if (riderId && this.hasPosition()) this.relayTo(riderId, this.position);
  }
}
