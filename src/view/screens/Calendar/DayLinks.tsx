import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import type { Glyph } from '../../../design-system/components/Icon';
import { space } from '../../../design-system/tokens/space';
import { useToday } from '../../../hooks/useLedger';
import { useAppNavigation } from '../../../navigation/routes';
import type { Show } from '../../../shared/ledger/model/records';
import type { DayKey } from '../../../shared/utils/days';
import { ShowProfitButton } from '../../elements/records/ProfitCover';
import { SideScroll, useShortName } from '../../elements/shell/SideScroll';

export function DayLink(props: { label: string; glyph?: Glyph; onPress: () => void }) {
  return <Button {...props} variant="outline" size="small" style={styles.link} />;
}

export function ShowLink({ show: { id, name } }: { show: Show }) {
  const navigation = useAppNavigation();
  const label = useShortName()(name);
  return <DayLink label={label} glyph={Flag} onPress={() => navigation.push('Show', { id })} />;
}

interface Props {
  dayKey: DayKey;
  /** Those that the day belongs to, where the month does not list them. */
  shows: Show[];
  children: ReactNode;
}

/** The ways on from a day, in one row however narrow the phone. */
export function DayLinks({ dayKey, shows, children }: Props) {
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <SideScroll>
      <ShowProfitButton />
      {dayKey <= today && (
        <DayLink label="Cash box" onPress={() => navigation.navigate('CashBox', { dayKey })} />
      )}
      {shows.map(show => (
        <ShowLink key={show.id} show={show} />
      ))}
      {children}
      <DayLink label="Shows" onPress={() => navigation.navigate('Shows', { dayKey })} />
    </SideScroll>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.sm },
});
