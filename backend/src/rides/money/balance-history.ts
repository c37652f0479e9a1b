import type { BalanceHistory, BalanceRide, Movement } from '@ride-hailing/domain/api/balance';
import { inMajorUnits } from '@ride-hailing/domain/lines';
import { toMajor } from '@ride-hailing/domain/money';
import type { Role } from '@ride-hailing/domain/vocabulary';
import { and, desc, eq, inArray, isNotNull, lt } from 'drizzle-orm';
import { ledgerEntries } from '../../ledger/tables';
import { isoTime } from '../../platform/clock';
import type { Executor } from '../../platform/database/database';
import { paymentWhere, RIDE_COLUMNS } from '../store/ride-columns';
import { rides, type RideRow } from '../tables';
import { explain, groupEntries, type EntryGroup } from './movements';
import { decisionView } from './payment-view';
import { HAS_HELD_MONEY } from './tables';

const PAGE_SIZE = 30;
const ENTRIES_PER_READ = 300;
const MOST_HELD_RIDES = 100;

interface Holder {
  userId: string;
  role: Role;
}

/** Reads back until it has more than a page, or the first entry. A rider's ride that was paid exactly moved nothing. */
async function movedBefore(
  { orm }: Executor,
  { userId, role }: Holder,
  cursor?: number,
): Promise<EntryGroup[]> {
  const { id, holder } = ledgerEntries;
  const moved: EntryGroup[] = [];
  for (let before = cursor, hasMore = true; hasMore && moved.length <= PAGE_SIZE;) {
    const entries = await orm
      .select()
      .from(ledgerEntries)
      .where(
        and(
          eq(ledgerEntries.userId, userId),
          eq(holder, role),
          before === undefined ? undefined : lt(id, before),
        ),
      )
      .orderBy(desc(id))
      .limit(ENTRIES_PER_READ);
    const groups = groupEntries(entries);
    hasMore = entries.length === ENTRIES_PER_READ;
    // The last group may go on in the next read, which then takes it whole.
    if (hasMore && groups.length > 1) groups.pop();
    before = groups.at(-1)?.entries.at(-1)!.id;
    moved.push(...groups.filter(({ amountMinor }) => role === 'DRIVER' || amountMinor !== 0));
  }
  return moved;
}

function rideSummary({ id, endedAt, destination, tariff, payment }: RideRow, role: Role): BalanceRide {
  const { currency } = tariff;
  return {
    id,
    endedAt: isoTime(endedAt!),
    destinationLabel: destination.label,
    currency,
    state: payment.state,
    disputeStatus: payment.disputeStatus,
    decision: decisionView(payment.decision, currency),
    held: role === 'DRIVER' ? toMajor(payment.heldMinor, currency) : 0,
  };
}

function movementView(group: EntryGroup, ride: RideRow | undefined, role: Role): Movement {
  const { kind, amountMinor, entries } = group;
  const [{ id, at, currency }] = entries;
  const isHidden = role === 'RIDER' && ride?.hiddenForRider;
  return {
    id,
    at: isoTime(at),
    currency,
    amount: toMajor(amountMinor, currency),
    kind,
    lines: ride && kind === 'RIDE' ? inMajorUnits(explain(group, ride, role), currency) : [],
    ride: ride && !isHidden ? rideSummary(ride, role) : null,
  };
}

/** A reward's ride is the friend's, and none of the referrer's business. */
function ownRideId({ kind, entries }: EntryGroup): string | null {
  return kind === 'REFERRAL_REWARD' ? null : entries[0].rideId;
}

function heldRidesOf({ orm }: Executor, driverId: string): Promise<RideRow[]> {
  return orm
    .select(RIDE_COLUMNS)
    .from(rides)
    .where(and(eq(rides.driverId, driverId), isNotNull(rides.endedAt), paymentWhere(HAS_HELD_MONEY)))
    .orderBy(desc(rides.endedAt))
    .limit(MOST_HELD_RIDES);
}

/** What moved a person's balance in one role, newest first. */
export async function balanceHistoryOf(
  executor: Executor,
  holder: Holder,
  cursor?: number,
): Promise<BalanceHistory> {
  const { userId, role } = holder;
  const moved = await movedBefore(executor, holder, cursor);
  const page = moved.slice(0, PAGE_SIZE);
  const rideIds = page.flatMap((group) => ownRideId(group) ?? []);
  const [named, held] = await Promise.all([
    executor.orm.select(RIDE_COLUMNS).from(rides).where(inArray(rides.id, rideIds)),
    role === 'DRIVER' && cursor === undefined ? heldRidesOf(executor, userId) : [],
  ]);
  return {
    items: page.map((group) =>
      movementView(
        group,
        named.find(({ id }) => id === ownRideId(group)),
        role,
      ),
    ),
    nextCursor: moved.length > PAGE_SIZE ? String(page.at(-1)!.entries.at(-1)!.id) : null,
    heldRides: held.map((ride) => rideSummary(ride, role)),
  };
}
