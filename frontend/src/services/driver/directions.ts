import type { Point } from '@ride-hailing/domain/geo';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

/** Hands the way to the phone's maps app. Rejects where there is none. */
export async function openDirections({ lat, lng }: Point): Promise<void> {
  const to = `${lat},${lng}`;
  await Linking.openURL(Platform.OS === 'ios' ? `maps://?daddr=${to}&dirflg=d` : `geo:${to}?q=${to}`);
}
