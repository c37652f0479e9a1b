import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import { TabBarShown } from '../components/kit/use-edge-insets';
import { AccountScreen } from '../screens/AccountScreen';
import { HomeScreen } from '../screens/rider/HomeScreen';
import { useDriver, useOpenOffer } from '../store/driver';
import { useSession } from '../store/session';
import type { ScreenProps, TabRoutes } from './routes';
import { laterScreen } from './screen-loader';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const DriverHomeScreen = laterScreen('DriverHome');
const EarningsScreen = laterScreen('Earnings');
const TripsScreen = laterScreen('Trips');

export function Tabs({ navigation }: ScreenProps<'Tabs'>): ReactElement {
  const mode = useSession((state) => state.mode);
  const isOnDuty = useDriver((state) => state.online) && mode === 'DRIVER';
  const offerId = useOpenOffer()?.offerId;
  const showsBar = !(isOnDuty && offerId);

  // An offer lasts 15 s, so it comes in front of whatever the driver is reading.
  useEffect(() => {
    if (isOnDuty && offerId) navigation.popTo('Tabs', { screen: 'DriverHome' });
  }, [isOnDuty, offerId, navigation]);

  return (
    <TabBarShown value={showsBar}>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => showsBar && <TabBar {...props} />}
      >
        {mode === 'RIDER' ? (
          <>
            <Tab.Screen name="Home" component={HomeScreen} />
            <Tab.Screen name="Trips" component={TripsScreen} />
          </>
        ) : (
          <>
            <Tab.Screen name="DriverHome" component={DriverHomeScreen} />
            <Tab.Screen name="Earnings" component={EarningsScreen} />
          </>
        )}
        {!isOnDuty && <Tab.Screen name="Account" component={AccountScreen} />}
      </Tab.Navigator>
    </TabBarShown>
  );
}
