import { SECOND_MS } from '@ride-hailing/domain/timings';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { releaseCardHold } from '../../services/api/cards';
import { openBankPage } from '../../services/bank-page';
import { changeBankStep, type BankStep } from '../../store/bank-step';
import { fetchBankAnswer, type BankAnswer } from './bank-answer';
import { carryOn } from './carry-on';
import { leaveBank } from './visit-bank';

const POLL_MS = 2 * SECOND_MS;
/** Lets the last screen go first: on the web, its step back through the history would cancel the way out. */
const OPEN_AFTER_MS = 400;

interface BankVisit {
  open: () => void;
  couldNotOpen: boolean;
  /** The bank has answered, and the app is acting on it. */
  isCarryingOn: boolean;
  /** Why that failed. It moves money, so only a tap on `retry` sends it again. */
  error: Error | null;
  retry: () => void;
  /** Why the server cannot be asked for the answer. Asking goes on. */
  pollError: Error | null;
  giveUp: () => void;
}

/** Opens the step's page, waits for the bank's answer and acts on it. */
export function useBankVisit(step: BankStep): BankVisit {
  const acting = useMutation({ mutationFn: (given: BankAnswer) => carryOn(step, given) });
  const isWaiting = !step.failure && !acting.isPending && !acting.error;
  const answer = useQuery({
    queryKey: ['bank-answer', step.actionUrl],
    queryFn: () => fetchBankAnswer(step),
    enabled: isWaiting,
    refetchInterval: POLL_MS,
    refetchOnWindowFocus: 'always',
    gcTime: 0,
  });
  const opening = useMutation({
    mutationFn: async () => {
      await changeBankStep({ wasOpened: true });
      await openBankPage(step.actionUrl);
    },
    onSuccess: () => void answer.refetch({ cancelRefetch: false }),
  });

  const act = useEffectEvent(() => {
    if (isWaiting && answer.data && answer.data.type !== 'NONE_YET') acting.mutate(answer.data);
  });
  useEffect(() => act(), [answer.dataUpdatedAt]);

  const { mutate: open } = opening;
  useEffect(() => {
    if (step.wasOpened || step.failure) return;
    const timer = setTimeout(open, OPEN_AFTER_MS);
    return () => clearTimeout(timer);
  }, [step.wasOpened, step.failure, open]);

  return {
    open: () => void (opening.isPending || open()),
    couldNotOpen: opening.isError,
    isCarryingOn: acting.isPending,
    error: acting.error,
    // The hold may have lapsed since, so the server is asked afresh.
    retry: () => {
      acting.reset();
      void answer.refetch();
    },
    pollError: answer.error,
    giveUp: () => {
      // Without signal, the server releases the hold by itself when it expires.
      if (!('setupId' in step.purpose)) releaseCardHold().catch(() => undefined);
      leaveBank(step);
    },
  };
}
