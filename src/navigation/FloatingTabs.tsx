import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Layers from 'lucide-react-native/icons/layers';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';
import { memo, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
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

export function FloatingTabs({ state, navigation, insets }: BottomTabBarProps) {
  const { fill, pillRim } = usePalette();
  const layout = useLayout();
  const width = Math.min(layout.width - 2 * layout.margin, sizes.sheet);
  const slot = (width - 2 * RIM) / state.routes.length;
  const [position] = useState(() => new Animated.Value(state.index));
  useEffect(() => glide(position, state.index, motion.pillSpring), [position, state.index]);

  return (
    <View role="navigation" style={[styles.dock, { bottom: Math.max(insets.bottom, space.md) }]}>
      <View role="tablist" style={[styles.bar, useSurface('raised'), { width }]}>
        <Animated.View
          style={[
            styles.pill,
            { width: slot, backgroundColor: fill, borderColor: pillRim },
            { transform: [{ translateX: Animated.multiply(position, slot) }] },
          ]}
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
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    height: sizes.tabBar,
    paddingHorizontal: space.xs,
    borderRadius: 26,
    boxShadow: shadows.tabBar,
  },
  pill: {
    position: 'absolute',
    top: space.xs,
    bottom: space.xs,
    left: space.xs,
    borderRadius: corners.header,
    borderWidth: 1,
  },
  tab: { ...flow.center, flex: 1, gap: 2 },
});
