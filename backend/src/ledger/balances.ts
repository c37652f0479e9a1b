import type { Currency, Role } from '@ride-hailing/domain/vocabulary';
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../platform/database/database';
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
