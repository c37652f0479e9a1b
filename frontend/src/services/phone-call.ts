import * as Linking from 'expo-linking';

/** Rejects on a device that cannot make calls. */
export async function callNumber(phone: string): Promise<void> {
  await Linking.openURL(`tel:${phone}`);
}
