import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Transaction } from '../platform/database/database';
import { plain, statement } from '../platform/database/statement';

/** Selecting this takes a payer's lock until the transaction ends. */
export function payerLock(payerId: SQLWrapper): SQL {
  return sql`pg_advisory_xact_lock(hashtextextended(coalesce(${payerId}::text, ''), 0))::text`;
}

const takeLock = statement({ payerId: plain<string>() }, (orm, { payerId }) =>
  orm.select({ locked: payerLock(payerId) }).from(sql`(select 1) as one`),
);

/** Puts all that touches one rider's cards, debts and credit in single file. It is taken before any of their rides' rows. */
export function lockPayer(tx: Transaction, payerId: string): void {
  tx.queue(takeLock.with({ payerId }));
}
