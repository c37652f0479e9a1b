import type { RideFile } from '@ride-hailing/domain/api/operations';
import type { Ride } from '@ride-hailing/domain/api/rides';
import { BASIS_POINTS, toMajor } from '@ride-hailing/domain/money';
import { found } from '@ride-hailing/domain/refusal';
import { ratesOf } from '@ride-hailing/domain/tariff';
import { eq } from 'drizzle-orm';
import { evidenceOf } from '../erasure/kept';
import { callView } from '../payments/call-view';
import { callsOfRide } from '../payments/vault-calls';
import { isoTime } from '../platform/clock';
import type { RidesContext } from '../rides/context';
import { refundableOn } from '../rides/money/refund-ride';
import { rideView } from '../rides/ride-view';
import { findRide } from '../rides/store/find-ride';
import { rideEvents, type RideRow } from '../rides/tables';
import { traceOf } from '../rides/trace/traces';
import { peopleNamed } from './people';

export function flaggedView(ride: RideRow): Ride & Pick<RideFile, 'flags' | 'openFlags'> {
  const { flags, reviewedFlags } = ride;
  return { ...rideView(ride, 'OPERATIONS'), flags, openFlags: flags.slice(reviewedFlags) };
}

export async function rideFile(ctx: RidesContext, rideId: string): Promise<RideFile> {
  const stored = found(await findRide(ctx.db, rideId));
  const evidence = await evidenceOf(ctx.db, stored.id);
  const ride = { ...stored, ...evidence?.ride };
  const [events, trace, people, calls, refundableMinor] = await Promise.all([
    ctx.db.orm.select().from(rideEvents).where(eq(rideEvents.rideId, ride.id)).orderBy(rideEvents.version),
    evidence?.trace ?? traceOf(ctx, ride.id),
    peopleNamed(ctx.db, [ride.riderId, ride.driverId, ...ride.offers.map((offer) => offer.driverId)]),
    callsOfRide(ctx.db, ride.id),
    refundableOn(ctx, ride),
  ]);
  return {
    ...flaggedView(ride),
    tariff: { ...ratesOf(ride.tariff), commissionRate: ride.tariff.commissionBp / BASIS_POINTS },
    trace,
    offers: ride.offers.map((offer) => ({
      ...offer,
      offeredAt: isoTime(offer.offeredAt),
      expiresAt: isoTime(offer.expiresAt),
    })),
    events: events.map((event) => ({
      ...event,
      at: isoTime(event.at),
      note: event.note ?? evidence?.notes[event.version] ?? null,
    })),
    people: [...people.values()],
    cardCalls: calls.map((call) => callView(call, ctx.vault)),
    refundable: toMajor(refundableMinor, ride.tariff.currency),
  };
}
