import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import type { TabParamList } from '../libs/routes';
import { CardScreen } from '../screens/Card/CardScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { KitchenScreen } from '../screens/Kitchen/KitchenScreen';
import { ListScreen } from '../screens/List/ListScreen';
import { OffersScreen } from '../screens/Offers/OffersScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function MainTabs(): ReactNode {
  return (
    <Tabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      <Tabs.Screen name="Home" getComponent={() => HomeScreen} />
      <Tabs.Screen name="Offers" getComponent={() => OffersScreen} />
      <Tabs.Screen name="Card" getComponent={() => CardScreen} />
      <Tabs.Screen name="Kitchen" getComponent={() => KitchenScreen} />
      <Tabs.Screen name="List" getComponent={() => ListScreen} />
    </Tabs.Navigator>
  );
}
