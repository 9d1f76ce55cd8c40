import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useSpareMoments } from '../hooks/useSpareMoments';
import { useAppSelector } from '../shared/redux/hooks';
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

/** Three tabs are built ahead, out of sight: Inventory last, once its cards have been counted. */
export function AppTabs() {
  const spare = useSpareMoments(useAppSelector(state => state.stock.prepared) ? 3 : 2);
  return (
    <Tabs.Navigator
      tabBar={floatingTabs}
      screenLayout={tabFrame}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Sell" component={SellScreen} />
      <Tabs.Screen
        name="History"
        getComponent={() => HistoryScreen}
        options={{ lazy: spare < 1 }}
      />
      <Tabs.Screen
        name="Inventory"
        getComponent={() => InventoryScreen}
        options={{ lazy: spare < 3 }}
      />
      <Tabs.Screen
        name="Analytics"
        getComponent={() => AnalyticsScreen}
        options={{ lazy: spare < 2 }}
      />
      <Tabs.Screen name="More" getComponent={() => MoreScreen} />
    </Tabs.Navigator>
  );
}
