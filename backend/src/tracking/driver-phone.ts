import { Fix, type Position } from '@ride-hailing/domain/api/common';
import { isUnderWay, isVague } from '@ride-hailing/domain/ride-rules';
import { MINUTE_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import type { Histogram } from 'prom-client';
import { z } from 'zod';
import type { Duty } from '../fleet/context';
import type { MoveDriver } from '../fleet/position-index';
import type { Identity } from '../platform/identity';
import type { UserSocket } from '../platform/socket-types';
import type { RideAnnouncement } from '../rides/context';
import { packFix } from '../rides/trace/packed-fixes';
import type { TrackingContext } from './context';
import { PhoneClock } from './phone-clock';
import type { Relay } from './relay';

/** A trace keeps about one fix a second, however often a phone sends them. */
const TRACE_SPACING_MS = 900;
/** A phone sends 15. The rest of a minute's flood is dropped. */
const MAX_PINGS_PER_MINUTE = 600;
const Ping = z.compile(Fix);

/** A receiver with no signal reports (0, 0). */
const isUnset = ({ lat, lng }: Fix): boolean => lat === 0 && lng === 0;

/** The phone whose positions count for a driver. It holds all that a ping needs, so a ping costs no query. */
export class DriverPhone {
  /** None while it is out of touch, or posts its fixes over HTTP. */
  socket?: UserSocket;
  private readonly clock = new PhoneClock();
  private readonly position: Position = { lat: NaN, lng: NaN, heading: 0, ts: -Infinity };
  private ride?: RideAnnouncement;
  private isReachable = true;
  private isBlurred = false;
  private tracedAt = 0;
  private move?: MoveDriver;
  private minuteEndsAt = 0;
  private pingsThisMinute = 0;

  constructor(
    private readonly ctx: TrackingContext,
    private readonly pingAges: Histogram,
    private readonly relayTo: Relay,
    readonly identity: Identity,
    private duty: Duty,
  ) {}

  calibrate(fix: Fix): void {
    this.clock.calibrate(fix.ts, this.ctx.clock.now());
  }

  isOnline(): boolean {
    return this.duty.online;
  }

  /** Whether it has had no socket and sent nothing for a minute or two. */
  isGone(): boolean {
    return !this.socket && this.ctx.clock.now() >= this.minuteEndsAt + MINUTE_MS;
  }

  /** An offer to a phone that cannot hear it would cost the rider 15 s. */
  setReachable(isReachable: boolean): void {
    if (this.isReachable === isReachable) return;
    this.isReachable = isReachable;
    this.list();
  }

  hear(sent: unknown): void {
    const { data: fix } = Ping.safeParse(sent);
    if (fix) this.ping(fix);
  }

  ping(fix: Fix): void {
    const now = this.ctx.clock.now();
    if (!this.takes(fix, now)) return;
    const ts = this.clock.serverTimeOf(fix.ts, now);
    if (this.pingsThisMinute === 1) this.pingAges.observe((now - ts) / SECOND_MS);
    this.trace(fix, ts);
    this.moveTo(fix, ts, now);
  }

  /** Fixes that waited on the phone. All are traced, and the newest says where the car is. */
  pingAll(fixes: readonly Fix[]): void {
    const byTime = fixes.filter((fix) => !isUnset(fix)).sort((a, b) => a.ts - b.ts);
    const newest = byTime.at(-1);
    const now = this.ctx.clock.now();
    if (!newest || !this.takes(newest, now)) return;
    const ts = this.clock.serverTimeOf(newest.ts, now);
    for (const fix of byTime) this.trace(fix, Math.round(ts - (newest.ts - fix.ts)));
    this.moveTo(newest, ts, now);
  }

  setDuty(duty: Duty): void {
    this.duty = duty;
    this.list();
  }

  follow(ride: RideAnnouncement): void {
    const known = this.ride?.rideId === ride.rideId ? this.ride : undefined;
    // A ride that is over is remembered too, or a slower read of it could still make this driver busy.
    if (known && ride.version <= known.version) return;
    if (!known && this.isBusy() && !isUnderWay(ride.status)) return;
    const wasBusy = this.isBusy();
    this.ride = ride;
    if (wasBusy !== this.isBusy()) this.list();
    if (!known) this.relay();
  }

  busyWith(): RideAnnouncement | undefined {
    return this.isBusy() ? this.ride : undefined;
  }

  private takes(fix: Fix, now: number): boolean {
    if (isUnset(fix) || (!this.duty.online && !this.trip())) return false;
    if (now >= this.minuteEndsAt) [this.minuteEndsAt, this.pingsThisMinute] = [now + MINUTE_MS, 0];
    return ++this.pingsThisMinute <= MAX_PINGS_PER_MINUTE;
  }

  private trace(fix: Fix, ts: number): void {
    const trip = this.trip();
    if (!trip || Math.abs(ts - this.tracedAt) < TRACE_SPACING_MS) return;
    this.tracedAt = ts;
    this.ctx.traces.add(trip.rideId, packFix(fix, ts));
  }

  private moveTo(fix: Fix, ts: number, now: number): void {
    // Changed in place: a new object for each ping would outlive the young generation, and bring on full collections.
    const { position } = this;
    // A position from the future is from before the clock was set back.
    if (ts < position.ts && position.ts <= now) return;
    const wasBlurred = this.isBlurred;
    this.isBlurred = isVague(fix);
    if (this.isBlurred) {
      if (!wasBlurred) this.list();
      return;
    }
    [position.lat, position.lng, position.ts] = [fix.lat, fix.lng, ts];
    if (typeof fix.heading === 'number' && fix.heading >= 0) position.heading = fix.heading % 360;
    if (this.move && !wasBlurred) this.move();
    else this.list();
    this.relay();
  }

  private trip(): RideAnnouncement | undefined {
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
    const { online, verified, kinds, cityId } = this.duty;
    // This node may not have heard yet of a city that another has just added.
    const countryCode = this.ctx.cities.all().find(({ id }) => id === cityId)?.countryCode ?? '';
    const takesOffers = online && verified && this.isReachable && !this.isBlurred && !this.isBusy();
    this.move = this.ctx.positions.place(
      this.identity.userId,
      this.position,
      takesOffers ? kinds : [],
      countryCode,
    );
  }

  private relay(): void {
    const riderId = this.trip()?.riderId;
    if (riderId && this.hasPosition()) this.relayTo(riderId, this.position);
  }
}
