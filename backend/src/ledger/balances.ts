import type { DriverBalance } from '@ride-hailing/domain/api/drivers';
import { toMajor } from '@ride-hailing/domain/money';
import type { Currency, Role } from '@ride-hailing/domain/vocabulary';
import { and, eq } from 'drizzle-orm';
import type { Executor, Transaction } from '../platform/database/database';
import { statement } from '../platform/database/statement';
import { balances, type BalanceRow } from './tables';

const selectBalances = statement({ userId: balances.userId, role: balances.role }, (orm, { userId, role }) =>
  orm
    .select()
    .from(balances)
    .where(and(eq(balances.userId, userId), eq(balances.role, role)))
    .orderBy(balances.currency),
);

export function balancesOf(executor: Executor, userId: string, role: Role): Promise<BalanceRow[]> {
  return selectBalances(executor, { userId, role });
}

export function amountIn(rows: readonly BalanceRow[], currency: Currency): number {
  return rows.find((row) => row.currency === currency)?.amountMinor ?? 0;
}

/** Keeps a balance as it is until the transaction ends, if it has ever moved. */
export async function lockBalance(
  tx: Transaction,
  userId: string,
  role: Role,
  currency: Currency,
): Promise<number> {
  const isChosen = and(eq(balances.userId, userId), eq(balances.role, role), eq(balances.currency, currency));
  return amountIn(await tx.orm.select().from(balances).where(isChosen).for('update'), currency);
}

export function balanceAmounts({ currency, amountMinor, heldMinor }: BalanceRow): DriverBalance {
  return {
    currency,
    amount: toMajor(amountMinor, currency),
    held: toMajor(heldMinor, currency),
    payable: toMajor(Math.max(0, amountMinor - heldMinor), currency),
  };
}
