import truncate from 'lodash-es/truncate';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLayout } from '../../../design-system/layout';
import { ScrollFrame } from '../../../design-system/touch/ScrollFrame';

/** A generous width for one letter of a control's label. */
const LETTER_DP = 11;

/** Shortens a name that the seller typed, since nothing wraps in a row that scrolls. */
export function useShortName(): (name: string) => string {
  const { width, textScale } = useLayout();
  const length = Math.floor(width / textScale / LETTER_DP);
  return name => truncate(name, { length, omission: '…' });
}

interface Props {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Controls in one row, which scrolls sideways where the screen is too narrow for it. */
export function SideScroll({ style, children }: Props) {
  const frame = useRef<View>(null);
  return (
    <View ref={frame} collapsable={false} style={style}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        <ScrollFrame frame={frame}>{children}</ScrollFrame>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 1, gap: 6 } });
