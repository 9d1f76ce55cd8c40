import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Page, type PageProps } from '../../../design-system/components/Page';
import { flow, useLayout } from '../../../design-system/layout';
import { mainButtonMoved } from '../../../design-system/mainButton';
import { sizes, space } from '../../../design-system/tokens/space';
import { useAppNavigation } from '../../../navigation/routes';
import { StorageNotice } from './StorageNotice';
import { Toasts } from './Toasts';

const TOAST_ROOM = 48;

const useInTabs = () => useContext(BottomTabBarHeightContext) !== undefined;

/** On a phone on its side, the tab bar stands at the left. */
function useTabBarPlace() {
  const { low } = useLayout();
  return useInTabs() ? (low ? 'left' : 'bottom') : undefined;
}

/** The height at the bottom that the home bar and the tab bar take. */
function useClearance(): number {
  const { bottom } = useSafeAreaInsets();
  return Math.max(bottom, space.md) + (useTabBarPlace() === 'bottom' ? sizes.tabBar + space.md : 0);
}

/** Where a tab's content ends: behind the bar, or above one that is too narrow to hide its edge. */
function useTuck(): number {
  const { width, margin } = useLayout();
  const spanned = width - 2 * margin <= sizes.sheet;
  const clearance = useClearance();
  return useTabBarPlace() === 'bottom'
    ? clearance - (spanned ? space.md + sizes.tabBar / 2 : space.xs)
    : 0;
}

/** Padding for what scrolls on a `Screen`, so that its end clears the bars and a toast. */
export function useScrollPadding() {
  const { margin } = useLayout();
  const paddingBottom = useClearance() - useTuck() + TOAST_ROOM;
  return { paddingHorizontal: margin, paddingTop: space.md, paddingBottom };
}

interface Props extends Omit<PageProps, 'onBack' | 'indent'> {
  /** Keeps toasts off the left half, for a screen whose main actions fill it. */
  toastsOnRight?: boolean;
}

/** A tab or a pushed page, with its header, storage trouble and toasts. */
export function Screen({ children, toastsOnRight, ...page }: Props) {
  const navigation = useAppNavigation();
  const { margin, width } = useLayout();
  const insets = useSafeAreaInsets();
  const indent = useTabBarPlace() === 'left' ? sizes.tabRail + space.sm + space.md - margin : 0;
  const rightHalf = (width - insets.left - insets.right + indent + margin) / 2;
  return (
    <Page {...page} indent={indent} onBack={useInTabs() ? undefined : navigation.goBack}>
      <StorageNotice />
      <View style={[flow.fill, { marginBottom: useTuck() }]}>{children}</View>
      <Toasts bottom={useClearance()} left={toastsOnRight ? rightHalf : undefined} />
    </Page>
  );
}

/** With `fill`, its content can grow to the height that the bars leave. */
export function ScreenScroll({ fill, children }: { fill?: boolean; children: ReactNode }) {
  const padding = useScrollPadding();
  return (
    <ScrollView
      tabIndex={0}
      onScroll={mainButtonMoved}
      scrollEventThrottle={100}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        flow.stack,
        padding,
        fill && flow.grow,
        fill && { paddingBottom: padding.paddingBottom - TOAST_ROOM },
      ]}
    >
      {children}
    </ScrollView>
  );
}
