import { z } from 'zod';
import type { CallRow } from './tables';
import type { CallReport } from './vault-calls';

const Card = z.object({
  providerRef: z.coerce.string(),
  brand: z.string(),
  last4: z.coerce.string(),
  expMonth: z.coerce.number().int(),
  expYear: z.coerce.number().int(),
});
// A field of a module's own, under one of these names, must not hide an outcome.
const reference = z.string().optional().catch(undefined);
const Answer = z.discriminatedUnion('status', [
  z.object({ status: z.literal('SUCCEEDED'), reference, card: Card.optional().catch(undefined) }),
  z.object({ status: z.enum(['DECLINED', 'PENDING']), reference }),
  z.object({
    status: z.literal('NEEDS_PAYER'),
    reference,
    actionUrl: z.url({ protocol: /^https?$/ }),
    expiresAt: z.number().optional(),
  }),
]);

/** Throws on what is not an answer to this call, which leaves its outcome unknown. */
export function readAnswer(call: CallRow, given: unknown): CallReport {
  const answer = Answer.parse(given);
  if (answer.status === 'SUCCEEDED' && call.type === 'SAVE_CARD' && !answer.card)
    throw new Error('The vault saved a card and did not describe it.');
  // Nobody is there to be sent to the page.
  return answer.status === 'NEEDS_PAYER' && !call.page
    ? { status: 'DECLINED', reference: answer.reference }
    : answer;
}
