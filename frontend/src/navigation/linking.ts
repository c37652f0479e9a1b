import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { Routes } from './routes';

/** What the app's link scheme opens for someone who is signed in and not on a ride. */
export function linkingOptions(): LinkingOptions<Routes> {
  return {
    prefixes: [createURL('/')],
    config: {
      initialRouteName: 'Tabs',
      screens: {
        // Any other word could name another of the API's routes, as `active` does.
        TripDetail: 'trips/:rideId([0-9a-f-]{36})',
        PaymentMethods: 'payment-methods',
        Referral: 'referral',
      },
    },
  };
}
