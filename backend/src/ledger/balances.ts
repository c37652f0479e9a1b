import type { Currency, Role } from '@ride-hailing/domain/vocabulary';
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../platform/database/database';
import { statement, value } from '../platform/database/statement';
import { balances, type BalanceRow } from './tables';

const selectBalances = statement((orm) =>
  orm
    .select()
    .from(balances)
    .where(and(eq(balances.userId, value('userId')), eq(balances.role, value('role'))))
    .orderBy(balances.currency),
);

export function balancesOf(executor: Executor, userId: string, role: Role): Promise<BalanceRow[]> {
  return selectBalances(executor, { userId, role });
}

export function amountIn(rows: readonly BalanceRow[], currency: Currency): number {
  return rows.find((row) => row.currency === currency)?.amountMinor ?? 0;
}
