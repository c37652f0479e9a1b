import type { NavigationState, PartialState } from '@react-navigation/native';
import type { FareOption } from '@ride-hailing/domain/api/pricing';
import { isActive } from '@ride-hailing/domain/ride-rules';
import { array, boolean, enums, nullable, number, string, type } from 'superstruct';
import type { BookingDraft, ChosenTrip } from './booking-draft';
import { useRideStore } from './ride';
import { replyWith } from './saved-format';
import { createSavedStore } from './session-stores';

/** A trip and the price that was on screen when the rider asked for it. */
export interface RideOrder extends ChosenTrip {
  cityId: string;
  paymentMethodId: string;
  quote: Pick<FareOption, 'quoteId' | 'estimateLow' | 'estimateHigh'>;
}

/** What the app carries on with once the bank has answered. */
export type BankPurpose =
  | { type: 'BOOK'; order: RideOrder }
  | { type: 'PAY'; rideId: string; paymentMethodId: string }
  | { type: 'CONFIRM_CARD' | 'ENTER_CARD'; setupId: string };

export type OpenScreens = PartialState<NavigationState>['routes'];

const FAILURES = ['DECLINED', 'EXPIRED'] as const;
export type BankFailure = (typeof FAILURES)[number];

export interface BankStep {
  purpose: BankPurpose;
  actionUrl: string;
  expiresAt: string;
  /** The page opens by itself only once. */
  wasOpened: boolean;
  /** The server tells of a refusal once, so it is kept until the rider has read it. */
  failure: BankFailure | null;
  /** Where the rider was, and what they had chosen so far. */
  screens: OpenScreens;
  draft: BookingDraft;
}

/** The rider's visit to a page of their bank or of the card provider. The app may well be closed during it. */
export const useBankStep = createSavedStore<{ step: BankStep | null }>(
  'bank-step',
  { step: null },
  {
    step: nullable(
      replyWith<BankStep>({
        purpose: type({ type: enums(['BOOK', 'PAY', 'CONFIRM_CARD', 'ENTER_CARD']) }),
        actionUrl: string(),
        expiresAt: string(),
        wasOpened: boolean(),
        failure: nullable(enums(FAILURES)),
        screens: array(type({ name: string() })),
        draft: type({ pickupNote: string(), splitCount: number() }),
      }),
    ),
  },
);

/** Resolves once the change is saved. */
export async function changeBankStep(change: Partial<BankStep>): Promise<void> {
  await useBankStep.setState(({ step }) => ({ step: step && { ...step, ...change } }));
}

// A ride that begins ends the visit, whether this phone booked it or another did.
useRideStore.subscribe(({ ride }) => {
  if (ride && isActive(ride.status) && useBankStep.getState().step) useBankStep.setState({ step: null });
});
