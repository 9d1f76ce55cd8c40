import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { flow } from '../../../design-system/layout';
import { usePalette } from '../../../design-system/palette';
import { space } from '../../../design-system/tokens/space';

interface Props {
  edge: 'top' | 'bottom';
  hidden?: boolean;
  children: ReactNode;
}

/** Controls over the top or the bottom of a full-screen picture, clear of notches and bars. */
export function EdgeBar({ edge, hidden, children }: Props) {
  const insets = useSafeAreaInsets();
  const place = {
    [edge]: 0,
    [edge === 'top' ? 'paddingTop' : 'paddingBottom']: insets[edge] + space.md,
    paddingLeft: insets.left + space.lg,
    paddingRight: insets.right + space.lg,
    backgroundColor: usePalette().scrim,
  };
  return hidden ? null : <View style={[styles.bar, place]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: { ...flow.row, position: 'absolute', left: 0, right: 0, paddingVertical: space.md },
});
