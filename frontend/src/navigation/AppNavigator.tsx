import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { noteSceneChange } from '../components/kit/settling';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { PlaceSearchScreen } from '../screens/rider/PlaceSearchScreen';
import { useSession } from '../store/session';
import { colors } from '../theme/theme';
import { navigationRef, takeNextStep } from './leave-ride';
import { linkingOptions } from './linking';
import type { Routes } from './routes';
import { laterScreen, loadLaterScreens } from './screen-loader';
import { useStage, type Stage } from './stage';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

const THEME: Theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.surface } };

const PAYMENT_SCREENS = (
  <>
    <Stack.Screen name="UnpaidRide" component={laterScreen('UnpaidRide')} />
    <Stack.Screen name="PaymentMethods" component={laterScreen('PaymentMethods')} />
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
      <Stack.Screen name="PickOnMap" component={laterScreen('PickOnMap')} />
      <Stack.Screen name="SavedPlace" component={laterScreen('SavedPlace')} />
      <Stack.Screen name="FareOptions" component={laterScreen('FareOptions')} />
      <Stack.Screen name="TripDetail" component={laterScreen('TripDetail')} />
      <Stack.Screen name="Referral" component={laterScreen('Referral')} />
      <Stack.Screen name="Balance" component={laterScreen('Balance')} />
      <Stack.Screen name="DriverApplication" component={laterScreen('DriverApplication')} />
      {PAYMENT_SCREENS}
    </>
  ),
  atBank: <Stack.Screen name="Bank" component={laterScreen('Bank')} />,
  riding: (
    <>
      <Stack.Screen name="Ride" component={laterScreen('Ride')} />
      <Stack.Screen name="ChangeDestination" component={laterScreen('ChangeDestination')} />
    </>
  ),
  summary: (
    <>
      <Stack.Screen name="TripSummary" component={laterScreen('TripSummary')} />
      {PAYMENT_SCREENS}
    </>
  ),
  driving: <Stack.Screen name="DriverTrip" component={laterScreen('DriverTrip')} />,
};

export function AppNavigator(): ReactElement {
  const { t } = useTranslation();
  const stage = useStage();
  const mode = useSession((state) => state.mode);
  const [linking] = useState(linkingOptions);

  useEffect(() => {
    if (stage !== 'signedOut') loadLaterScreens();
    takeNextStep();
  }, [stage]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
      onStateChange={noteSceneChange}
      onReady={hideSplash}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {/* The key closes the screens that two stages share, and opens each mode on its own home. */}
        <Stack.Group navigationKey={`${stage} ${mode}`}>{SCREENS[stage]}</Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
