import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {ManifestScreen} from '@/features/manifest/ui/ManifestScreen';
import {PackingOrdersScreen} from '@/features/packing-orders/ui/PackingOrdersScreen';
import {ReceiptsScreen} from '@/features/receipts/ui/ReceiptsScreen';
import {SettingsScreen} from '@/features/settings/ui/SettingsScreen';
import type {TabParams} from '@/shared/navigation/routes';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Manifest" component={ManifestScreen} />
      <Tab.Screen name="PackingOrders" component={PackingOrdersScreen} />
      <Tab.Screen name="Receipts" component={ReceiptsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
