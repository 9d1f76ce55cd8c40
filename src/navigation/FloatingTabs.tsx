import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Layers from 'lucide-react-native/icons/layers';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';
import { memo, useEffect, useState } from 'react';
import { Animated, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSurface } from '../design-system/components/Card';
import { Icon, type Glyph } from '../design-system/components/Icon';
import { Touch } from '../design-system/components/Touch';
import { Txt } from '../design-system/components/Txt';
import { glide } from '../design-system/glide';
import { flow, useLayout } from '../design-system/layout';
import { usePalette } from '../design-system/palette';
import { corners } from '../design-system/tokens/corners';
import { motion } from '../design-system/tokens/motion';
import { shadows } from '../design-system/tokens/shadows';
import { sizes, space } from '../design-system/tokens/space';
import type { TabRoutes } from './routes';

const glyphs: Record<keyof TabRoutes, Glyph> = {
  Sell: Store,
  History: ReceiptText,
  Inventory: Layers,
  Analytics: ChartPie,
  More: Ellipsis,
};

const RIM = space.xs + sizes.border;

const TabFace = memo(function Face({ name, active }: { name: keyof TabRoutes; active: boolean }) {
  const shade = active ? 'onFill' : 'idleTab';
  return (
    <>
      <Icon glyph={glyphs[name]} shade={shade} size={21} />
      <Txt type="caption" shade={shade} maxScale={1}>
        {name}
      </Txt>
    </>
  );
});

/** Along the bottom, or up the left of a phone on its side. */
export function FloatingTabs({ state, navigation, insets }: BottomTabBarProps) {
  const { fill, pillRim } = usePalette();
  const { low, width, height, margin } = useLayout();
  const room = low ? height - insets.top - insets.bottom - 2 * space.sm : width - 2 * margin;
  const length = Math.min(room, sizes.sheet);
  const slot = (length - 2 * RIM) / state.routes.length;
  const [position] = useState(() => new Animated.Value(state.index));
  useEffect(() => glide(position, state.index, motion.pillSpring), [position, state.index]);

  const offset = Animated.multiply(position, slot);
  const dock = low
    ? { top: insets.top, bottom: insets.bottom, left: insets.left + space.sm }
    : { left: 0, right: 0, bottom: Math.max(insets.bottom, space.md) };
  const bar: ViewStyle = low
    ? { width: sizes.tabRail, height: length, paddingVertical: space.xs }
    : { flexDirection: 'row', width: length, height: sizes.tabBar, paddingHorizontal: space.xs };
  const pill = low
    ? { right: space.xs, height: slot, transform: [{ translateY: offset }] }
    : { bottom: space.xs, width: slot, transform: [{ translateX: offset }] };

  return (
    <View role="navigation" style={[styles.dock, dock]}>
      <View role="tablist" style={[styles.bar, useSurface('raised'), bar]}>
        {/* Made anew as the phone turns, since the native driver would keep its old offset. */}
        <Animated.View
          key={String(low)}
          style={[styles.pill, pill, { backgroundColor: fill, borderColor: pillRim }]}
        />
        {state.routes.map(({ key, name }, index) => (
          <Touch
            key={key}
            role="tab"
            label={name}
            aria-selected={index === state.index}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={name}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <TabFace name={name as keyof TabRoutes} active={index === state.index} />
          </Touch>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { ...flow.center, position: 'absolute', pointerEvents: 'box-none' },
  bar: { borderRadius: 26, boxShadow: shadows.tabBar },
  pill: {
    position: 'absolute',
    top: space.xs,
    left: space.xs,
    borderRadius: corners.header,
    borderWidth: 1,
  },
  tab: { ...flow.center, flex: 1, gap: 2 },
});
