import { createHmac, randomBytes } from 'node:crypto';
import type { CardDetails } from '@ride-hailing/domain/card';
import type { Answer, CardVault, Earlier, MoneyOrder, Order, PayerOrder, SavedCard } from '../card-vault';
import { hasHabit, issueCard } from './test-cards';

const MOST_ENTRIES = 100_000;
const SIGNATURE_HEADER = 'test-bank-signature';
export const PAGE_PATH = 'test-bank';

/** One line of the bank's books. */
export interface BankEntry {
  type: 'SAVE_CARD' | 'HOLD' | 'PAYMENT' | 'REFUND';
  order: Order & Partial<MoneyOrder & PayerOrder>;
  answer: Answer;
  rideId?: string;
  providerRef?: string;
  /** A card that waits for its challenge. */
  card?: SavedCard;
  /** A hold that was captured or released. */
  isSpent?: boolean;
  refundedMinor?: number;
}

export interface TestBank {
  vault: Required<Omit<CardVault, 'keyLifeMs' | 'keepsCardSheet'>>;
  /** By idempotency key. */
  books: Map<string, BankEntry>;
  removedCards: Set<string>;
  /** The payer's word on their page: a card for the card form, yes or no for a challenge. */
  answerPage(key: string, word: boolean | CardDetails): void;
  /** What the bank would post about a call as it stands. */
  callbackFor(key: string): { body: string; headers: Record<string, string> };
}

const verdict = (isGood: boolean): Answer => ({ status: isGood ? 'SUCCEEDED' : 'DECLINED' });

function pageFor({ idempotencyKey, returnUrl }: PayerOrder): Answer {
  return { status: 'NEEDS_PAYER', actionUrl: new URL(`${PAGE_PATH}/${idempotencyKey}`, returnUrl).href };
}

function judgeCard(details: CardDetails, order: PayerOrder): Pick<BankEntry, 'answer' | 'card'> {
  const card = issueCard(details);
  if (!card) return { answer: verdict(false) };
  return {
    card,
    answer: hasHabit(card.providerRef, 'checks') ? pageFor(order) : { status: 'SUCCEEDED', card },
  };
}

/** A bank that moves no money. Its books are in memory, so after a restart its holds have lapsed. */
export function openTestBank(): TestBank {
  const [books, removedCards, secret] = [new Map<string, BankEntry>(), new Set<string>(), randomBytes(32)];
  const sign = (body: string | Buffer): string => createHmac('sha256', secret).update(body).digest('hex');
  const answerTo = (key: string): Answer => ({ ...books.get(key)!.answer, reference: `bank_${key}` });
  const isLive = (providerRef: string): boolean => !removedCards.has(providerRef);
  const pays = (providerRef: string): boolean => hasHabit(providerRef, 'pays', 'asks', 'checks');

  async function once(order: BankEntry['order'], decide: () => Omit<BankEntry, 'order'>): Promise<Answer> {
    if (!books.has(order.idempotencyKey)) books.set(order.idempotencyKey, { ...decide(), order });
    if (books.size > MOST_ENTRIES) books.delete(books.keys().next().value!);
    return answerTo(order.idempotencyKey);
  }

  const vault: TestBank['vault'] = {
    addCard: (details, order) => once(order, () => ({ type: 'SAVE_CARD', ...judgeCard(details, order) })),
    openCardPage: (order) => once(order, () => ({ type: 'SAVE_CARD', answer: pageFor(order) })),
    charge: (rideId, { providerRef, ...order }) =>
      once(order, () => ({
        type: 'PAYMENT',
        rideId,
        answer: verdict(isLive(providerRef) && pays(providerRef)),
      })),
    hold: ({ providerRef, ...order }) =>
      once(order, () => {
        const isGood = isLive(providerRef) && (pays(providerRef) || hasHabit(providerRef, 'fails'));
        const answer = isGood && hasHabit(providerRef, 'asks') ? pageFor(order) : verdict(isGood);
        return { type: 'HOLD', providerRef, answer };
      }),
    capture: (rideId, order) =>
      once(order, () => {
        const hold = books.get(order.hold.idempotencyKey);
        const stands = hold?.answer.status === 'SUCCEEDED' && !hold.isSpent;
        const isGood = stands && order.amountMinor <= hold.order.amountMinor! && pays(hold.providerRef!);
        if (isGood) hold.isSpent = true;
        return { type: 'PAYMENT', rideId, answer: verdict(isGood) };
      }),
    async release({ idempotencyKey }) {
      const hold = books.get(idempotencyKey);
      if (hold?.answer.status === 'NEEDS_PAYER') hold.answer = verdict(false);
      if (hold) hold.isSpent = true;
    },
    refund: (rideId, order) =>
      once(order, () => {
        // A payment from before a restart is taken on trust.
        const payment = books.get(order.payment.idempotencyKey);
        const refundedMinor = (payment?.refundedMinor ?? 0) + order.amountMinor;
        const isGood = !payment || refundedMinor <= payment.order.amountMinor!;
        if (payment && isGood) payment.refundedMinor = refundedMinor;
        return { type: 'REFUND', rideId, answer: verdict(isGood) };
      }),
    removeCard: async (providerRef) => void removedCards.add(providerRef),
    lookUp: async ({ idempotencyKey }) =>
      books.has(idempotencyKey) ? answerTo(idempotencyKey) : { status: 'NOT_FOUND' },
    async readCallback({ body, headers }) {
      if (headers[SIGNATURE_HEADER] !== sign(body)) throw new Error('The signature is wrong.');
      return [JSON.parse(body.toString()) as Answer & Earlier];
    },
  };

  return {
    vault,
    books,
    removedCards,
    answerPage(key, word) {
      const entry = books.get(key);
      if (entry?.answer.status !== 'NEEDS_PAYER') return;
      if (typeof word === 'object') Object.assign(entry, judgeCard(word, entry.order as PayerOrder));
      else if (word && entry.card) entry.answer = { status: 'SUCCEEDED', card: entry.card };
      else entry.answer = verdict(word && entry.type === 'HOLD');
    },
    callbackFor(key) {
      const body = JSON.stringify({ idempotencyKey: key, ...answerTo(key) });
      return { body, headers: { 'content-type': 'application/json', [SIGNATURE_HEADER]: sign(body) } };
    },
  };
}
