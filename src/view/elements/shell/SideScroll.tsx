import truncate from 'lodash-es/truncate';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useLayout } from '../../../design-system/layout';

/** A generous width for one letter of a control's label. */
const LETTER_DP = 11;

/** Shortens a name that the seller typed, since nothing wraps in a row that scrolls. */
export function useShortName(): (name: string) => string {
  const { width, textScale } = useLayout();
  const length = Math.floor(width / textScale / LETTER_DP);
  return name => truncate(name, { length, omission: '…' });
}

/** Controls in one row, which scrolls sideways where the screen is too narrow for it. */
export function SideScroll({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 1, gap: 6 } });
