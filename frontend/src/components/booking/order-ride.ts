import type { Estimate } from '@ride-hailing/domain/api/pricing';
import { haveSameRange } from '@ride-hailing/domain/fare';
import { failedWith } from '../../services/api-error';
import { fetchEstimate } from '../../services/api/pricing';
import { requestRide } from '../../services/request-ride';
import { useBankStep, type RideOrder } from '../../store/bank-step';
import { draftAgain, useBookingDraft } from '../../store/booking-draft';
import { dismissRide } from '../../store/ride';
import { bankPageIn, visitBank } from '../bank/visit-bank';

/**
 * Books the order, or sends the rider to their bank first. The rider's tap stands for the same price, so an expired
 * quote is renewed. Resolves to false if that changed the price, which takes another tap.
 */
export async function orderRide(
  order: RideOrder,
  renew = (): Promise<Estimate> => fetchEstimate({ pickup: order.pickup, destination: order.destination }),
): Promise<boolean> {
  try {
    await book(order);
  } catch (error) {
    if (!failedWith(error, 'QUOTE_EXPIRED')) throw error;
    const quote = (await renew()).options.find(({ kind }) => kind === order.kind);
    if (!quote || !haveSameRange(quote, order.quote)) return false;
    await book({ ...order, quote });
  }
  return true;
}

async function book(order: RideOrder): Promise<void> {
  const { quote, paymentMethodId, splitCount, pickupNote } = order;
  try {
    await requestRide({ quoteId: quote.quoteId, paymentMethodId, splitCount, pickupNote });
    // After a lost reply, the ride that comes back may be over already.
    useBankStep.setState({ step: null });
  } catch (error) {
    const page = bankPageIn(error);
    if (!page) throw error;
    // Whatever comes of it but a ride leads to Fare options, also for a trip that was booked again in one tap.
    const { pickupIsDevice } = useBookingDraft.getState();
    draftAgain(order);
    useBookingDraft.setState({ pickupIsDevice });
    visitBank({ type: 'BOOK', order }, page, [{ name: 'Tabs' }, { name: 'FareOptions' }]);
    dismissRide();
  }
}
