import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../design-system/components/Button';
import { Choices, type Choice } from '../../../design-system/components/Choices';
import { flow } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useToday } from '../../../hooks/useLedger';
import { useAppNavigation } from '../../../navigation/routes';
import { dayKindLabels } from '../../../shared/ledger/reports/dayBook';
import { ShowProfitButton } from '../../elements/records/ProfitCover';
import type { DayStory } from './useDay';
import type { KindFilter } from './useKindFilter';

interface Props {
  day: DayStory;
  filter: KindFilter;
  onFilter: (filter: KindFilter) => void;
  /** The day's totals, where they are not in sight already. */
  totals?: ReactNode;
}

/** The ways on from a day, in one quiet row, over whatever they unfold. */
export function DayActions({ day: { dayKey, kinds }, filter, onFilter, totals }: Props) {
  const navigation = useAppNavigation();
  const today = useToday();
  const [itemised, setItemised] = useState(false);
  const [filtering, setFiltering] = useState(false);
  const choices: Choice<KindFilter>[] = [
    { value: 'all', label: 'All' },
    ...kinds.map(kind => ({ value: kind, label: dayKindLabels[kind].many })),
  ];
  const link = (label: string, onPress: () => void) => (
    <Button label={label} variant="text" size="small" onPress={onPress} style={styles.link} />
  );

  function toggleFilter() {
    onFilter('all');
    setFiltering(!filtering);
  }

  return (
    <View>
      <View style={styles.row}>
        {!!totals && link(itemised ? 'Hide totals' : 'All totals', () => setItemised(!itemised))}
        {dayKey <= today && link('Cash box', () => navigation.navigate('CashBox', { dayKey }))}
        {link('Shows', () => navigation.navigate('Shows', { dayKey }))}
        <View style={styles.end}>
          <ShowProfitButton />
          {kinds.length > 1 && (
            <IconButton
              label="Filter"
              glyph={ListFilter}
              look={filtering ? 'well' : 'bare'}
              shade="link"
              aria-expanded={filtering}
              onPress={toggleFilter}
            />
          )}
        </View>
      </View>
      {itemised && !!totals && <View style={styles.unfolded}>{totals}</View>}
      {filtering && kinds.length > 1 && (
        <View style={styles.unfolded}>
          <Choices
            label="Kind of record"
            look="pills"
            choices={choices}
            value={filter}
            onChange={onFilter}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...flow.wrap, gap: 0 },
  link: { paddingHorizontal: space.sm },
  end: { flexDirection: 'row', marginLeft: 'auto' },
  unfolded: { gap: space.sm, paddingTop: space.xs, paddingBottom: space.sm },
});
