import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { useMotionReduced } from '../design-system/glide';
import { flow } from '../design-system/layout';
import { usePalette, useScheme } from '../design-system/palette';
import { useAppSelector } from '../shared/redux/hooks';
import { ENTRY_FORM } from '../shared/redux/session/keptForms';
import { BehindScreen } from '../view/screens/Analytics/BehindScreen';
import { ShowScreen } from '../view/screens/Analytics/ShowScreen';
import { CalendarScreen } from '../view/screens/Calendar/CalendarScreen';
import { CardDatabaseScreen } from '../view/screens/CardDatabase/CardDatabaseScreen';
import { CashBoxScreen } from '../view/screens/CashBox/CashBoxScreen';
import { CashMoveSheet } from '../view/screens/CashBox/CashMoveSheet';
import { CostSheet } from '../view/screens/DailyCosts/CostSheet';
import { DailyCostsScreen } from '../view/screens/DailyCosts/DailyCostsScreen';
import { EntryLayer } from '../view/screens/Entry/EntryLayer';
import { ImportCardsScreen } from '../view/screens/ImportCards/ImportCardsScreen';
import { LossesScreen } from '../view/screens/Inventory/LossesScreen';
import { ItemScreen } from '../view/screens/Item/ItemScreen';
import { AddCostSheet } from '../view/screens/ItemForm/AddCostSheet';
import { BuyMoreSheet } from '../view/screens/ItemForm/BuyMoreSheet';
import { ItemSheet } from '../view/screens/ItemForm/ItemSheet';
import { NeedsCostScreen } from '../view/screens/NeedsCost/NeedsCostScreen';
import { OwedScreen } from '../view/screens/Owed/OwedScreen';
import { OwnerScreen } from '../view/screens/Owed/OwnerScreen';
import { PayoutSheet } from '../view/screens/Owed/PayoutSheet';
import { PaywallSheet } from '../view/screens/Paywall/PaywallSheet';
import { PhotoViewerScreen } from '../view/screens/PhotoViewer/PhotoViewerScreen';
import { PhotoWallScreen } from '../view/screens/PhotoWall/PhotoWallScreen';
import { RatesSheet } from '../view/screens/Rates/RatesSheet';
import { NameCardsSheet } from '../view/screens/Record/NameCardsSheet';
import { RecordScreen } from '../view/screens/Record/RecordScreen';
import { RefundSheet } from '../view/screens/Refund/RefundSheet';
import { ShowSheet } from '../view/screens/Shows/ShowSheet';
import { ShowsScreen } from '../view/screens/Shows/ShowsScreen';
import { SyncScreen } from '../view/screens/Sync/SyncScreen';
import { UntrackedScreen } from '../view/screens/Untracked/UntrackedScreen';
import { AppTabs } from './AppTabs';
import { stackFrame } from './RouteFrame';
import type { StackRoutes } from './routes';

const Stack = createStackNavigator<StackRoutes>();

const pages: StackNavigationOptions = {
  headerShown: false,
  // A detached screen has no height in a browser, and its list would then mount every row.
  detachPreviousScreen: false,
  cardStyle: flow.fill,
};

const atOnce = { animation: 'timing', config: { duration: 0 } } as const;

/** For reduced motion. `animation: 'none'` would also take away the swipe back on iOS. */
const stillPages: StackNavigationOptions = {
  ...pages,
  transitionSpec: { open: atOnce, close: atOnce },
};

/** Sheets draw their own scrim and entrance, and leave at once. */
const sheets: StackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  gestureEnabled: false,
  cardOverlayEnabled: false,
};

const underEntry = ({ state, children }: { state: { index: number }; children: ReactNode }) => (
  <EntryLayer depth={state.index}>{children}</EntryLayer>
);

/** Metro loads a module at its first use, so `getComponent` keeps a screen's code out of launch. */
export function AppStack() {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { page } = usePalette();
  const options = useMotionReduced() ? stillPages : pages;
  const theme = { ...base, colors: { ...base.colors, background: page } };
  const draft = useAppSelector(state => state.session.draft);
  const reopened = draft &&
    draft.route.name !== ENTRY_FORM && {
      name: draft.route.name,
      params: { ...draft.route.params, restored: draft.values },
    };
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      initialState={reopened ? { routes: [{ name: 'Tabs' }, reopened] } : undefined}
    >
      <Stack.Navigator screenOptions={options} screenLayout={stackFrame} layout={underEntry}>
        <Stack.Screen name="Tabs" component={AppTabs} />
        <Stack.Screen name="Record" getComponent={() => RecordScreen} />
        <Stack.Screen name="Item" getComponent={() => ItemScreen} />
        <Stack.Screen name="Losses" getComponent={() => LossesScreen} />
        <Stack.Screen name="Calendar" getComponent={() => CalendarScreen} />
        <Stack.Screen name="DailyCosts" getComponent={() => DailyCostsScreen} />
        <Stack.Screen name="NeedsCost" getComponent={() => NeedsCostScreen} />
        <Stack.Screen name="Untracked" getComponent={() => UntrackedScreen} />
        <Stack.Screen name="ImportCards" getComponent={() => ImportCardsScreen} />
        <Stack.Screen name="CashBox" getComponent={() => CashBoxScreen} />
        <Stack.Screen name="Shows" getComponent={() => ShowsScreen} />
        <Stack.Screen name="Show" getComponent={() => ShowScreen} />
        <Stack.Screen name="Behind" getComponent={() => BehindScreen} />
        <Stack.Screen name="Owed" getComponent={() => OwedScreen} />
        <Stack.Screen name="Owner" getComponent={() => OwnerScreen} />
        <Stack.Screen name="PhotoWall" getComponent={() => PhotoWallScreen} />
        <Stack.Screen name="Sync" getComponent={() => SyncScreen} />
        <Stack.Screen name="CardDatabase" getComponent={() => CardDatabaseScreen} />
        <Stack.Group screenOptions={sheets}>
          <Stack.Screen name="ItemForm" getComponent={() => ItemSheet} />
          <Stack.Screen name="BuyMore" getComponent={() => BuyMoreSheet} />
          <Stack.Screen name="AddCost" getComponent={() => AddCostSheet} />
          <Stack.Screen name="CostForm" getComponent={() => CostSheet} />
          <Stack.Screen name="CashMoveForm" getComponent={() => CashMoveSheet} />
          <Stack.Screen name="PayoutForm" getComponent={() => PayoutSheet} />
          <Stack.Screen name="Rates" getComponent={() => RatesSheet} />
          <Stack.Screen name="ShowForm" getComponent={() => ShowSheet} />
          <Stack.Screen name="Refund" getComponent={() => RefundSheet} />
          <Stack.Screen name="NameCards" getComponent={() => NameCardsSheet} />
          <Stack.Screen name="PhotoViewer" getComponent={() => PhotoViewerScreen} />
          <Stack.Screen name="Paywall" getComponent={() => PaywallSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
