import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { DriverApplicationScreen } from '../screens/driver/DriverApplicationScreen';
import { DriverTripScreen } from '../screens/driver/DriverTripScreen';
import { ChangeDestinationScreen } from '../screens/rider/ChangeDestinationScreen';
import { FareOptionsScreen } from '../screens/rider/FareOptionsScreen';
import { PaymentMethodsScreen } from '../screens/rider/PaymentMethodsScreen';
import { PickOnMapScreen } from '../screens/rider/PickOnMapScreen';
import { PlaceSearchScreen } from '../screens/rider/PlaceSearchScreen';
import { ReferralScreen } from '../screens/rider/ReferralScreen';
import { RideScreen } from '../screens/rider/RideScreen';
import { TripDetailScreen } from '../screens/rider/TripDetailScreen';
import { TripSummaryScreen } from '../screens/rider/TripSummaryScreen';
import { UnpaidRideScreen } from '../screens/rider/UnpaidRideScreen';
import { colors } from '../theme/theme';
import { navigationRef, takeNextStep } from './leave-ride';
import { linkingOptions } from './linking';
import type { Routes } from './routes';
import { useStage, type Stage } from './stage';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

const THEME: Theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.surface } };

const PAYMENT_SCREENS = (
  <>
    <Stack.Screen name="UnpaidRide" component={UnpaidRideScreen} />
    <Stack.Screen name="PaymentMethods" component={PaymentMethodsScreen} />
  </>
);

/** The first screen of each stage is the one that it opens on. */
const SCREENS: Record<Stage, ReactElement> = {
  signedOut: (
    <>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </>
  ),
  profile: <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />,
  tabs: (
    <>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="PlaceSearch" component={PlaceSearchScreen} />
      <Stack.Screen name="PickOnMap" component={PickOnMapScreen} />
      <Stack.Screen name="FareOptions" component={FareOptionsScreen} />
      <Stack.Screen name="TripDetail" component={TripDetailScreen} />
      <Stack.Screen name="Referral" component={ReferralScreen} />
      <Stack.Screen name="DriverApplication" component={DriverApplicationScreen} />
      {PAYMENT_SCREENS}
    </>
  ),
  riding: (
    <>
      <Stack.Screen name="Ride" component={RideScreen} />
      <Stack.Screen name="ChangeDestination" component={ChangeDestinationScreen} />
    </>
  ),
  summary: (
    <>
      <Stack.Screen name="TripSummary" component={TripSummaryScreen} />
      {PAYMENT_SCREENS}
    </>
  ),
  driving: <Stack.Screen name="DriverTrip" component={DriverTripScreen} />,
};

export function AppNavigator(): ReactElement {
  const { t } = useTranslation();
  const stage = useStage();
  const [linking] = useState(linkingOptions);

  useEffect(() => {
    if (stage === 'tabs') takeNextStep();
  }, [stage]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={hideSplash}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {/* The key closes the screens that two stages share. */}
        <Stack.Group navigationKey={stage}>{SCREENS[stage]}</Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
