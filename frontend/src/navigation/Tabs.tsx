import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { TabBarShown } from '../components/kit/use-edge-insets';
import { AccountScreen } from '../screens/AccountScreen';
import { HomeScreen } from '../screens/rider/HomeScreen';
import { useDriver } from '../store/driver';
import { useSession } from '../store/session';
import type { TabRoutes } from './routes';
import { laterScreen } from './screen-loader';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const DriverHomeScreen = laterScreen('DriverHome');
const EarningsScreen = laterScreen('Earnings');
const TripsScreen = laterScreen('Trips');

export function Tabs(): ReactElement {
  const mode = useSession((state) => state.mode);
  const isOnline = useDriver((state) => state.online);
  const showsBar = mode === 'RIDER' || !isOnline;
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
        <Tab.Screen name="Account" component={AccountScreen} />
      </Tab.Navigator>
    </TabBarShown>
  );
}
