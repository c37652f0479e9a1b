import { i18n } from '../../i18n/i18n';
import { failedWith } from '../../services/api-error';
import { refreshQueries } from '../../services/query-client';
import { changeBankStep, type BankStep } from '../../store/bank-step';
import { orderRide } from '../booking/order-ride';
import { showToast } from '../kit/Toast';
import { announceSavedCard } from '../payments/method-text';
import { payDebt } from '../ride/pay-debt';
import type { BankAnswer } from './bank-answer';
import { leaveBank } from './visit-bank';

/** Does what the rider set out to do, now that the bank has answered. */
export async function carryOn(step: BankStep, answer: BankAnswer): Promise<void> {
  switch (answer.type) {
    case 'NONE_YET':
      return;
    case 'DECLINED':
    case 'EXPIRED':
      return changeBankStep({ failure: answer.type });
    case 'CARD_SAVED':
      await refreshQueries('paymentMethods');
      announceSavedCard(answer.alreadySaved);
      return leaveBank(withCardChosen(step, answer.cardId));
    case 'HOLD_DECIDED':
      return repeatCall(step).catch((error: unknown) => {
        if (!failedWith(error, 'CARD_REFUSED')) throw error;
        return changeBankStep({ failure: 'DECLINED' });
      });
  }
}

async function repeatCall(step: BankStep): Promise<void> {
  const { purpose, screens } = step;
  if (purpose.type === 'BOOK' && !(await orderRide(purpose.order))) {
    showToast(i18n.t('bank.priceChanged'), 'info');
    leaveBank(step);
  }
  if (purpose.type === 'PAY') {
    const result = await payDebt(purpose.rideId, purpose.paymentMethodId).catch((error: unknown) => {
      // Nothing is left to pay, perhaps by a try whose reply was lost. The ride's own screen says how it stands.
      if (failedWith(error, 'WRONG_RIDE_STATUS')) return refreshQueries('ride');
      throw error;
    });
    if (result === 'FAILED') await changeBankStep({ failure: 'DECLINED' });
    else if (result === 'SETTLED')
      leaveBank({ ...step, screens: screens.filter(({ name }) => name !== 'UnpaidRide') });
    else if (result !== 'NEEDS_PAYER') leaveBank(step);
  }
}

/** A card that was added in order to pay with it comes back chosen. */
function withCardChosen(step: BankStep, cardId: string): BankStep {
  const below = step.screens.slice(0, -1);
  const top = step.screens.at(-1);
  if (top?.name === 'UnpaidRide')
    return { ...step, screens: [...below, { ...top, params: { ...top.params, cardId } }] };
  if (top?.name === 'PaymentMethods' && top.params && 'cityId' in top.params)
    return { ...step, screens: below, draft: { ...step.draft, paymentMethodId: cardId } };
  return step;
}
