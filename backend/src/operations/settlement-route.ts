import { isDeepStrictEqual } from 'node:util';
import { DONE } from '@ride-hailing/domain/api/common';
import { SettlementInput } from '@ride-hailing/domain/api/operations';
import { readAmount } from '@ride-hailing/domain/read-money';
import { invalidField } from '@ride-hailing/domain/refusal';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Transaction } from '../platform/database/database';
import type { Http } from '../platform/http/create-http';
import { serve } from '../platform/http/serve';
import type { MoneyContext } from '../rides/money/context';
import { settleBalance } from '../rides/money/settle-balance';
import { logChange } from './log-change';
import { personNamed } from './people';
import { operationsLog } from './tables';

/** A repeat changes nothing. Another sum under the same key is refused, or it would seem paid and not be. */
async function settleOnce(
  ctx: MoneyContext,
  tx: Transaction,
  { expectedBalance, ...given }: z.output<typeof SettlementInput>,
  key: string,
): Promise<void> {
  const amountMinor = readAmount('amount', given.amount, given.currency);
  const expectedMinor =
    expectedBalance === undefined
      ? undefined
      : readAmount('expectedBalance', expectedBalance, given.currency);
  const { id: userId } = await personNamed(tx, given.userId);
  if (await logChange(ctx, tx, 'SETTLE', { ...given, userId }, key))
    return settleBalance(ctx, tx, { ...given, userId, amountMinor, expectedMinor });

  const [first] = await tx.orm.select().from(operationsLog).where(eq(operationsLog.idempotencyKey, key));
  if (!isDeepStrictEqual({ ...first?.details, note: '' }, { ...given, userId, note: '' }))
    throw invalidField('idempotency-key', { type: 'KEY_REUSED' });
}

export function registerSettlementRoute(app: Http, ctx: MoneyContext): void {
  serve(app, 'POST /ops/settlements', ({ body, headers }) =>
    ctx.db.transaction((tx) => settleOnce(ctx, tx, body, headers['idempotency-key'])).then(() => DONE),
  );
}
