import { BalanceScreen } from '../screens/BalanceScreen';
import { DriverApplicationScreen } from '../screens/driver/DriverApplicationScreen';
import { DriverHomeScreen } from '../screens/driver/DriverHomeScreen';
import { DriverTripScreen } from '../screens/driver/DriverTripScreen';
import { EarningsScreen } from '../screens/driver/EarningsScreen';
import { BankScreen } from '../screens/rider/BankScreen';
import { ChangeDestinationScreen } from '../screens/rider/ChangeDestinationScreen';
import { FareOptionsScreen } from '../screens/rider/FareOptionsScreen';
import { PaymentMethodsScreen } from '../screens/rider/PaymentMethodsScreen';
import { PickOnMapScreen } from '../screens/rider/PickOnMapScreen';
import { ReferralScreen } from '../screens/rider/ReferralScreen';
import { RideScreen } from '../screens/rider/RideScreen';
import { SavedPlaceScreen } from '../screens/rider/SavedPlaceScreen';
import { TripDetailScreen } from '../screens/rider/TripDetailScreen';
import { TripsScreen } from '../screens/rider/TripsScreen';
import { TripSummaryScreen } from '../screens/rider/TripSummaryScreen';
import { UnpaidRideScreen } from '../screens/rider/UnpaidRideScreen';

/**
 * What a browser downloads after the first screen. They form one file because Metro moves whatever two late files
 * share back into the first download.
 */
export const LATER_SCREENS = {
  Balance: BalanceScreen,
  Bank: BankScreen,
  ChangeDestination: ChangeDestinationScreen,
  DriverApplication: DriverApplicationScreen,
  DriverHome: DriverHomeScreen,
  DriverTrip: DriverTripScreen,
  Earnings: EarningsScreen,
  FareOptions: FareOptionsScreen,
  PaymentMethods: PaymentMethodsScreen,
  PickOnMap: PickOnMapScreen,
  Referral: ReferralScreen,
  Ride: RideScreen,
  SavedPlace: SavedPlaceScreen,
  TripDetail: TripDetailScreen,
  Trips: TripsScreen,
  TripSummary: TripSummaryScreen,
  UnpaidRide: UnpaidRideScreen,
};

export type LaterScreens = typeof LATER_SCREENS;
