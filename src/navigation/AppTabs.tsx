import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { AnalyticsScreen } from '../view/screens/Analytics/AnalyticsScreen';
import { HistoryScreen } from '../view/screens/History/HistoryScreen';
import { InventoryScreen } from '../view/screens/Inventory/InventoryScreen';
import { MoreScreen } from '../view/screens/More/MoreScreen';
import { SellScreen } from '../view/screens/Sell/SellScreen';
import { FloatingTabs } from './FloatingTabs';
import { tabFrame } from './RouteFrame';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const floatingTabs = (props: BottomTabBarProps) => <FloatingTabs {...props} />;

export function AppTabs() {
  return (
    <Tabs.Navigator
      tabBar={floatingTabs}
      screenLayout={tabFrame}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Sell" component={SellScreen} />
      <Tabs.Screen name="History" getComponent={() => HistoryScreen} />
      <Tabs.Screen name="Inventory" getComponent={() => InventoryScreen} />
      <Tabs.Screen name="Analytics" getComponent={() => AnalyticsScreen} />
      <Tabs.Screen name="More" getComponent={() => MoreScreen} />
    </Tabs.Navigator>
  );
}
