import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { Routes } from './routes';

/** What the app's link scheme opens for someone who is signed in and not on a ride. */
export function linkingOptions(): LinkingOptions<Routes> {
  return {
    prefixes: [createURL('/')],
    config: {
      initialRouteName: 'Tabs',
      screens: { TripDetail: 'trips/:rideId', PaymentMethods: 'payment-methods', Referral: 'referral' },
    },
  };
}
