import type { Ride } from '@ride-hailing/domain/api/rides';
import { nullable, number, string, type } from 'superstruct';
import { createSavedStore } from './session-stores';

interface CashStatement {
  /** The question that it answers: see `promptOf`. */
  prompt: string;
  key: string;
  received: number;
}

/** The statement that was sent and has had no verdict. */
export const useCashStatement = createSavedStore<{ unanswered: CashStatement | null }>(
  'cash-statement',
  { unanswered: null },
  { unanswered: nullable(type({ prompt: string(), key: string(), received: number() })) },
);

/** It changes once a statement has counted, so the same amount can be stated twice on a ride and be two payments. */
export function promptOf({ id, payment, cashReceived }: Ride): string {
  return `${id} ${payment.state} ${cashReceived}`;
}

export function unansweredOn(ride: Ride, { unanswered } = useCashStatement.getState()): CashStatement | null {
  return unanswered?.prompt === promptOf(ride) ? unanswered : null;
}
