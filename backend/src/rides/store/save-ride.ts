import { cardHoldOf, type Payment } from '@ride-hailing/domain/payment/payment';
import { Refusal } from '@ride-hailing/domain/refusal';
import { canBecome, isActive } from '@ride-hailing/domain/ride-rules';
import { eq, getTableColumns, type SQL, type WithSubquery } from 'drizzle-orm';
import { letHoldGo } from '../../payments/holds';
import type { Orm, Transaction } from '../../platform/database/database';
import { statement, type Statement } from '../../platform/database/statement';
import { userRoom } from '../../platform/realtime';
import type { RideEvent, RideAnnouncement, RideWriter } from '../context';
import { payments } from '../money/tables';
import { riderView, rideView } from '../ride-view';
import { rideEvents, rides, type RideRow } from '../tables';

export type RideChanges = Partial<Omit<RideRow, 'id' | 'version' | 'payment'>>;

type EventValues = Omit<typeof rideEvents.$inferSelect, 'rideId' | 'version'>;
type Update = Statement<Partial<RideRow & Payment & EventValues> & Pick<RideRow, 'id'>, never>;

const { at, actor, type, note } = getTableColumns(rideEvents);
const { rideId: _key, ...PAYMENT_INPUTS } = getTableColumns(payments);
const INPUTS = { ...getTableColumns(rides), ...PAYMENT_INPUTS, at, actor, type, note };
type Given = Record<keyof typeof INPUTS, SQL>;

// A ride's event and its payment are written by the same statement as the ride, which spares two on a hot path.
function logged(orm: Orm, { id, version, at, actor, type, note }: Given): WithSubquery {
  return orm
    .$with('logged')
    .as(orm.insert(rideEvents).values({ rideId: id, version, at, actor, type, note }));
}

function valuesNamed(keys: string[], given: Given): Record<string, SQL> {
  return Object.fromEntries(keys.map((key) => [key, given[key as keyof Given]]));
}

const insertRow = statement(INPUTS, (orm, given) => {
  const opened = orm.$with('opened').as(orm.insert(payments).values({ ...given, rideId: given.id }));
  return orm.with(logged(orm, given), opened).insert(rides).values(given);
});

function paid(orm: Orm, given: Given): WithSubquery {
  const values = valuesNamed(Object.keys(PAYMENT_INPUTS), given);
  return orm.$with('paid').as(orm.update(payments).set(values).where(eq(payments.rideId, given.id)));
}

/** One statement for each set of columns that some step changes: a few dozen in all. */
const updates = new Map<string, Update>();

function updateOf(written: Partial<RideRow>): Update {
  const shape = Object.keys(written).join();
  let update = updates.get(shape);
  if (!update) {
    const { payment, ...columns } = written;
    update = statement(INPUTS, (orm, given) =>
      orm
        .with(...(columns.version ? [logged(orm, given)] : []), ...(payment ? [paid(orm, given)] : []))
        .update(rides)
        .set(valuesNamed(Object.keys(columns), given))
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

export function announceRide(
  ctx: Pick<RideWriter, 'bus' | 'io' | 'cities' | 'vault'>,
  ride: RideRow,
  event?: string,
): void {
  ctx.bus.publish('ride-changed', { event, ...announcementOf(ride) });
  if (ride.riderId) ctx.io.to(userRoom(ride.riderId)).emit('ride:status', riderView(ctx, ride));
  if (ride.driverId) ctx.io.to(userRoom(ride.driverId)).emit('ride:status', rideView(ride, 'DRIVER'));
}

// Node 20 takes microseconds for each field added after a leading spread, so a statement's values start with none.
function eventValues(ctx: RideWriter, { actor, type, note }: RideEvent): EventValues {
  return { at: ctx.clock.now(), actor, type, note: note ?? null };
}

export function insertRide(ctx: RideWriter, tx: Transaction, ride: RideRow): void {
  tx.queue(
    insertRow.with(
      Object.assign(eventValues(ctx, { actor: 'RIDER', type: 'REQUESTED' }), ride, ride.payment),
    ),
  );
  tx.afterCommit(() => announceRide(ctx, ride));
}

/**
 * Changes a locked ride: raises its version, logs the event, and tells both phones after the commit. Only
 * `changePayment` gives a `payment`.
 */
export function saveRide(
  ctx: RideWriter,
  tx: Transaction,
  ride: RideRow,
  changes: RideChanges & { payment?: Payment },
  event: RideEvent,
): RideRow {
  if (changes.status && !canBecome(ride.status, changes.status)) throw new Refusal('WRONG_RIDE_STATUS');
  // The two know each other's name and number only while the ride is active.
  const parting =
    changes.status && !isActive(changes.status) ? { riderContact: null, driverContact: null } : {};
  const written = { ...changes, ...parting, version: ride.version + 1 };
  tx.queue(
    updateOf(written).with({ id: ride.id, ...written, ...changes.payment, ...eventValues(ctx, event) }),
  );
  const saved = { ...ride, ...written };
  const hold = changes.status && cardHoldOf(saved);
  if (hold?.state === 'RELEASED') letHoldGo(tx, ctx.clock.now(), hold.id);
  tx.afterCommit(() => announceRide(ctx, saved, event.type));
  if (changes.status) tx.afterCommit(() => ctx.countRide(saved));
  return saved;
}

/** Changes what neither phone sees, such as a deadline, on a locked ride. */
export function noteOnRide(tx: Transaction, ride: RideRow, changes: RideChanges): RideRow {
  tx.queue(updateOf(changes).with({ ...changes, id: ride.id }));
  return { ...ride, ...changes };
}
