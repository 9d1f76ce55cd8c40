import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { space } from '../../../design-system/tokens/space';
import { useToday } from '../../../hooks/useLedger';
import { useAppNavigation } from '../../../navigation/routes';
import type { DayKey } from '../../../shared/utils/days';

export function DayLink(props: { label: string; onPress: () => void }) {
  return <Button {...props} variant="outline" size="small" style={styles.link} />;
}

/** The ways on from a day, in one row however narrow the phone. */
export function DayLinks({ dayKey, children }: { dayKey: DayKey; children: ReactNode }) {
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {dayKey <= today && (
        <DayLink label="Cash box" onPress={() => navigation.navigate('CashBox', { dayKey })} />
      )}
      <DayLink label="Shows" onPress={() => navigation.navigate('Shows')} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, gap: 6 },
  link: { flexGrow: 1, paddingHorizontal: space.sm },
});
