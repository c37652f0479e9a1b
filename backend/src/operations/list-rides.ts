import type { ListedRide, RidesQuery } from '@ride-hailing/domain/api/operations';
import { readMobileNumber } from '@ride-hailing/domain/phone';
import { invalidField } from '@ride-hailing/domain/refusal';
import { and, desc, eq, lt, type SQL } from 'drizzle-orm';
import { MAX, NIL } from 'uuid';
import { users } from '../accounts/tables';
import type { Executor } from '../platform/database/database';
import { HAS_OPEN_DISPUTE } from '../rides/money/tables';
import { paymentWhere, RIDE_COLUMNS } from '../rides/store/ride-columns';
import { HAS_OPEN_FLAGS, rides } from '../rides/tables';
import { readPage, type Page } from './page';
import { flaggedView } from './ride-file';

function shown(show: RidesQuery['show']): SQL | undefined {
  if (show === 'FLAGGED') return HAS_OPEN_FLAGS;
  if (show === 'DISPUTED') return paymentWhere(HAS_OPEN_DISPUTE);
  return show && eq(rides.status, show);
}

async function takenBy(executor: Executor, typedPhone: string): Promise<SQL> {
  const number = readMobileNumber(typedPhone);
  if (!number) throw invalidField('phone', { type: 'NOT_A_MOBILE_NUMBER' });
  const [rider] = await executor.orm.select().from(users).where(eq(users.phone, number.e164));
  return eq(rides.riderId, rider?.id ?? NIL);
}

export async function listRides(
  executor: Executor,
  { show, phone, cursor = MAX }: RidesQuery,
): Promise<Page<ListedRide>> {
  const query = executor.orm
    .select(RIDE_COLUMNS)
    .from(rides)
    .where(and(lt(rides.id, cursor), shown(show), phone ? await takenBy(executor, phone) : undefined))
    .orderBy(desc(rides.id));
  const page = await readPage(query, (ride) => ride.id);
  return { ...page, items: page.items.map(flaggedView) };
}
