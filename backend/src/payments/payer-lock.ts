import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Transaction } from '../platform/database/database';
import { statement, value } from '../platform/database/statement';

/** A condition that always holds, and takes a payer's lock on the way. */
export function holdingPayerLock(payerId: SQLWrapper): SQL {
  return sql`pg_advisory_xact_lock(hashtextextended(coalesce(${payerId}::text, ''), 0))::text = ''`;
}

const takeLock = statement((orm) =>
  orm.select({ held: holdingPayerLock(value('payerId')) }).from(sql`(select 1) as one`),
);

/** Puts all that touches one rider's cards, debts and credit in single file. It is taken before any of their rides' rows. */
export function lockPayer(tx: Transaction, payerId: string): void {
  tx.queue(takeLock(tx, { payerId }));
}
