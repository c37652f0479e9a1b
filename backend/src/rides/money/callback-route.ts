import { DONE } from '@ride-hailing/domain/api/common';
import { Refusal } from '@ride-hailing/domain/refusal';
import { CALLBACK_PATH } from '../../payments/ask-vault';
import { readAnswer } from '../../payments/read-answer';
import { findCall, type CallReport } from '../../payments/vault-calls';
import { PUBLIC } from '../../platform/http/access';
import type { Http } from '../../platform/http/create-http';
import { pursueCall } from './collect-charge';
import type { ChargingContext } from './context';
import { recordReport } from './record-report';

const BODY_LIMIT_BYTES = 1024 * 1024;

/** Call it on a scope of its own, where no body is parsed: a signature is over the bytes as they were sent. */
export function registerCallbackRoute(scope: Http, ctx: ChargingContext): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  const options = { config: PUBLIC, schema: { hide: true }, bodyLimit: BODY_LIMIT_BYTES };
  scope.post(CALLBACK_PATH, options, async ({ body, headers, log }) => {
    if (!ctx.vault?.readCallback) throw new Refusal('NOT_FOUND');
    let answers;
    try {
      answers = await ctx.vault.readCallback({
        body: Buffer.isBuffer(body) ? body : Buffer.alloc(0),
        headers,
      });
    } catch (error) {
      log.warn({ err: error }, 'the vault did not accept a callback');
      throw new Refusal('INVALID_INPUT', { reason: { type: 'UNREADABLE' } });
    }
    for (const answer of answers) {
      // The provider's account may serve other programs too.
      const call = await findCall(ctx.db, answer.idempotencyKey);
      if (!call) continue;
      let report: CallReport;
      try {
        report = readAnswer(call, answer);
      } catch (error) {
        // Refusing it would lose the answers behind it, each time that the provider repeats the callback.
        log.warn({ err: error, callId: call.id }, "a callback's answer cannot be read");
        continue;
      }
      const next = await ctx.db.transaction((tx) => recordReport(ctx, tx, call, report));
      if (next) await pursueCall(ctx, next);
    }
    return DONE;
  });
}
