import * as Linking from 'expo-linking';
import { i18n } from '../../i18n/i18n';
import { showToast } from '../kit/Toast';

/** A device that cannot make calls shows the number instead. */
export function placeCall(phone: string): void {
  Linking.openURL(`tel:${phone}`).catch(() => showToast(i18n.t('ride.driver.cannotCall', { phone }), 'info'));
}
