import { Refusal } from '@ride-hailing/domain/refusal';
import { canBecome, isActive } from '@ride-hailing/domain/ride-rules';
import { eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Orm, Transaction } from '../../platform/database/database';
import { statement, type Statement } from '../../platform/database/statement';
import { userRoom } from '../../platform/realtime';
import type { RideEvent, RideAnnouncement, RideWriter } from '../context';
import { payments } from '../money/tables';
import { rideView } from '../ride-view';
import { rideEvents, rides, type RideRow } from '../tables';

export type RideChanges = Partial<Omit<RideRow, 'id' | 'version' | 'payment'>>;

type EventValues = Omit<typeof rideEvents.$inferSelect, 'rideId' | 'version'>;
type Update = Statement<Partial<RideRow & EventValues> & Pick<RideRow, 'id'>, never>;

const { at, actor, type, note } = getTableColumns(rideEvents);
const INPUTS = { ...getTableColumns(rides), at, actor, type, note };
type Given = Record<keyof typeof INPUTS, SQL>;

/** The event is written by the same statement as the change. */
function withEvent(orm: Orm, { id, version, at, actor, type, note }: Given): ReturnType<Orm['with']> {
  const event = { rideId: id, version, at, actor, type, note };
  return orm.with(orm.$with('logged').as(orm.insert(rideEvents).values(event)));
}

const insertRow = statement(INPUTS, (orm, given) => withEvent(orm, given).insert(rides).values(given));

const insertPayment = statement(getTableColumns(payments), (orm, given) =>
  orm.insert(payments).values(given),
);

/** One statement for each set of columns that some step changes: a few dozen in all. */
const updates = new Map<string, Update>();

function updateOf(changes: Partial<typeof rides.$inferSelect>): Update {
  const keys = Object.keys(changes) as (keyof typeof changes)[];
  const shape = keys.join();
  let update = updates.get(shape);
  if (!update) {
    update = statement(INPUTS, (orm, given) =>
      (keys.includes('version') ? withEvent(orm, given) : orm)
        .update(rides)
        .set(Object.fromEntries(keys.map((key) => [key, given[key]])))
        .where(eq(rides.id, given.id)),
    ) as Update;
    updates.set(shape, update);
  }
  return update;
}

export function announcementOf(ride: RideRow): RideAnnouncement {
  const { id, version, status, riderId, driverId, wasShared } = ride;
  return {
    rideId: id,
    version,
    status,
    riderId,
    driverId,
    collecting: ride.payment.state === 'AWAITING_CASH',
    wasShared,
  };
}

export function announceRide(ctx: Pick<RideWriter, 'bus' | 'io'>, ride: RideRow, event?: string): void {
  ctx.bus.publish('ride-changed', { ...announcementOf(ride), event });
  if (ride.riderId) ctx.io.to(userRoom(ride.riderId)).emit('ride:status', rideView(ride, 'RIDER'));
  if (ride.driverId) ctx.io.to(userRoom(ride.driverId)).emit('ride:status', rideView(ride, 'DRIVER'));
}

function eventValues(ctx: RideWriter, { actor, type, note }: RideEvent): EventValues {
  return { at: ctx.clock.now(), actor, type, note: note ?? null };
}

export function insertRide(ctx: RideWriter, tx: Transaction, ride: RideRow): void {
  tx.queue(insertRow.with({ ...ride, ...eventValues(ctx, { actor: 'RIDER', type: 'REQUESTED' }) }));
  tx.queue(insertPayment.with({ ...ride.payment, rideId: ride.id }));
  tx.afterCommit(() => announceRide(ctx, ride));
}

/** Changes a locked ride: raises its version, logs the event, and tells both phones after the commit. */
export function saveRide(
  ctx: RideWriter,
  tx: Transaction,
  ride: RideRow,
  changes: RideChanges,
  event: RideEvent,
): RideRow {
  if (changes.status && !canBecome(ride.status, changes.status)) throw new Refusal('WRONG_RIDE_STATUS');
  // The two know each other's name and number only while the ride is active.
  const parting =
    changes.status && !isActive(changes.status) ? { riderContact: null, driverContact: null } : {};
  const written = { ...changes, ...parting, version: ride.version + 1 };
  tx.queue(updateOf(written).with({ ...written, id: ride.id, ...eventValues(ctx, event) }));
  const saved = { ...ride, ...written };
  tx.afterCommit(() => announceRide(ctx, saved, event.type));
  if (changes.status) tx.afterCommit(() => ctx.countRide(saved));
  return saved;
}

/** Changes what neither phone sees, such as a deadline, on a locked ride. */
export function noteOnRide(tx: Transaction, ride: RideRow, changes: RideChanges): RideRow {
  tx.queue(updateOf(changes).with({ ...changes, id: ride.id }));
  return { ...ride, ...changes };
}
