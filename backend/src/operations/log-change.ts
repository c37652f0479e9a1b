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
