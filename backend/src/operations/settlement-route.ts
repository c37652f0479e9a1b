import { DONE } from '@ride-hailing/domain/api/common';
import { SettlementInput } from '@ride-hailing/domain/api/operations';
import { readAmount } from '@ride-hailing/domain/read-money';
import { z } from 'zod';
import type { Transaction } from '../platform/database/database';
import type { Http } from '../platform/http/create-http';
import { serve } from '../platform/http/serve';
import type { MoneyContext } from '../rides/money/context';
import { settleBalance } from '../rides/money/settle-balance';
import { logOnce } from './log-change';
import { personNamed } from './people';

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
  if (await logOnce(ctx, tx, 'SETTLE', { ...given, userId }, key))
    await settleBalance(ctx, tx, { ...given, userId, amountMinor, expectedMinor });
}

export function registerSettlementRoute(app: Http, ctx: MoneyContext): void {
  serve(app, 'POST /ops/settlements', ({ body, headers }) =>
    ctx.db.transaction((tx) => settleOnce(ctx, tx, body, headers['idempotency-key'])).then(() => DONE),
  );
}
