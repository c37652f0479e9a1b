import type { Balance, Person, PersonFile } from '@ride-hailing/domain/api/operations';
import { found } from '@ride-hailing/domain/refusal';
import { eq, inArray } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { keptPeople } from '../erasure/kept';
import { findDriver } from '../fleet/drivers';
import { balanceAmounts } from '../ledger/balances';
import { balances, type BalanceRow } from '../ledger/tables';
import type { PlatformContext } from '../platform/context';
import type { Executor } from '../platform/database/database';
import { isId } from '../platform/ids';
import { driverRecord } from './list-drivers';

/** Whoever these ids name. Anything else among them is passed over. */
export async function peopleNamed(executor: Executor, ids: unknown[]): Promise<Map<string, Person>> {
  const wanted = ids.filter((id): id is string => typeof id === 'string' && isId(id));
  const people = await executor.orm
    .select({ id: users.id, firstName: users.firstName, phone: users.phone })
    .from(users)
    .where(inArray(users.id, wanted));
  const deletedIds = people.filter(({ phone }) => phone === null).map(({ id }) => id);
  return new Map(
    [...people, ...(await keptPeople(executor, deletedIds))].map((person) => [person.id, person]),
  );
}

export async function personNamed(executor: Executor, id: string): Promise<Person> {
  const [person] = (await peopleNamed(executor, [id])).values();
  return found(person);
}

export function balanceView(row: BalanceRow): Balance {
  return { ...balanceAmounts(row), role: row.role };
}

export async function personFile({ db, clock }: PlatformContext, id: string): Promise<PersonFile> {
  const person = await personNamed(db, id);
  const [driver, held] = await Promise.all([
    findDriver(db, id),
    db.orm.select().from(balances).where(eq(balances.userId, id)).orderBy(balances.role, balances.currency),
  ]);
  return {
    ...person,
    driver: driver ? driverRecord(driver, person, clock.now()) : null,
    balances: held.map(balanceView),
  };
}
