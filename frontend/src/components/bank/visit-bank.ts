import { openScreens, returnToScreens } from '../../navigation/leave-ride';
import { ApiError } from '../../services/api-error';
import { useBankStep, type BankPurpose, type BankStep, type OpenScreens } from '../../store/bank-step';
import { clearBookingDraft, useBookingDraft } from '../../store/booking-draft';
import { useSession } from '../../store/session';

type BankPage = Pick<BankStep, 'actionUrl' | 'expiresAt'>;

/** The page that a refusal sends the rider to, if it is such a refusal. */
export function bankPageIn(error: unknown): (BankPage & { setupId?: string }) | null {
  if (!(error instanceof ApiError && error.code === 'CARD_NEEDS_ACTION')) return null;
  const { actionUrl, expiresAt, setupId } = error.details;
  return actionUrl && expiresAt ? { actionUrl, expiresAt, setupId } : null;
}

/** Puts the bank's screen in place of all others. */
export function visitBank(
  purpose: BankPurpose,
  { actionUrl, expiresAt }: BankPage,
  from?: OpenScreens,
): void {
  // A reply that lands after sign-out is nobody's.
  if (!useSession.getState().user) return;
  const earlier = useBankStep.getState().step;
  const { screens, draft } = earlier ?? { screens: from ?? openScreens(), draft: useBookingDraft.getState() };
  const wasOpened = earlier?.actionUrl === actionUrl;
  useBankStep.setState({ step: { purpose, actionUrl, expiresAt, wasOpened, failure: null, screens, draft } });
  // The step holds it from here, so that a ride which ends the visit leaves none behind.
  clearBookingDraft();
}

/** Back to where the rider was, with what they had chosen. */
export function leaveBank({ screens, draft }: Pick<BankStep, 'screens' | 'draft'>): void {
  if (!useBankStep.getState().step) return;
  useBookingDraft.setState(draft);
  returnToScreens(screens);
  useBankStep.setState({ step: null });
}
