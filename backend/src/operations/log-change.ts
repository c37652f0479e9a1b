import { isDeepStrictEqual } from 'node:util';
import { invalidField } from '@ride-hailing/domain/refusal';
import { eq } from 'drizzle-orm';
import type { PlatformContext } from '../platform/context';
import type { Transaction } from '../platform/database/database';
import { newId } from '../platform/ids';
import { operationsLog } from './tables';

/** False if a change with this key was logged before. */
export async function logChange(
  ctx: Pick<PlatformContext, 'clock'>,
  tx: Transaction,
  action: string,
  details: Record<string, unknown>,
  idempotencyKey?: string,
): Promise<boolean> {
  const entry = { id: newId(), at: ctx.clock.now(), action, details, idempotencyKey };
  return (await tx.orm.insert(operationsLog).values(entry).onConflictDoNothing().returning()).length > 0;
}

/** False for a repeat. Another sum under the same key is refused, or it would seem paid and not be. */
export async function logOnce(
  ctx: Pick<PlatformContext, 'clock'>,
  tx: Transaction,
  action: string,
  details: Record<string, unknown>,
  key: string,
): Promise<boolean> {
  if (await logChange(ctx, tx, action, details, key)) return true;
  const [first] = await tx.orm.select().from(operationsLog).where(eq(operationsLog.idempotencyKey, key));
  if (!isDeepStrictEqual({ ...first?.details, note: '' }, { ...details, note: '' }))
    throw invalidField('idempotency-key', { type: 'KEY_REUSED' });
  return false;
}
