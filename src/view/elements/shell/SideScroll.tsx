import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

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
