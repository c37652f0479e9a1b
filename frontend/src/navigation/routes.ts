import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CodeSent } from '@ride-hailing/domain/api/accounts';
import type { Role, SavedPlaceKind } from '@ride-hailing/domain/vocabulary';
import type { PinStart } from '../components/booking/pin-start';
import type { TripEnd } from '../store/booking-draft';

export type TabRoutes = {
  Home: undefined;
  Trips: undefined;
  DriverHome: undefined;
  Earnings: undefined;
  Account: undefined;
};

export type Routes = {
  SignIn: undefined;
  Code: { countryCode: string; sent: CodeSent };
  ProfileSetup: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  PlaceSearch: { end?: TripEnd } | undefined;
  /** Without `start`, the pin starts from the ride that is being put together, and takes the name `typed`. */
  PickOnMap: { end: TripEnd; start?: PinStart; typed?: string };
  SavedPlace: { kind: SavedPlaceKind };
  FareOptions: undefined;
  /** While booking, `cityId` is the pickup's city and a choice is for that ride alone. */
  PaymentMethods: { cityId?: string } | undefined;
  TripDetail: { rideId: string };
  /** `cardId` is a card that was just added to pay it. */
  UnpaidRide: { rideId: string; cardId?: string };
  Referral: undefined;
  Balance: { role: Role };
  /** Driver home, as a driver who is not verified reaches it from Account. */
  DriverApplication: undefined;

  Bank: undefined;
  Ride: undefined;
  ChangeDestination: undefined;
  TripSummary: undefined;
  DriverTrip: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation finds the routes through this interface
    interface RootParamList extends Routes {}
  }
}
