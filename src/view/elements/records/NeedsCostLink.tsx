import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../design-system/components/Icon';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { useMoney } from '../../../hooks/useLedger';
import { useAppNavigation } from '../../../navigation/routes';
import { unknownCostNote, type Tally } from '../../../shared/ledger/reports/totals';
import type { DayKey } from '../../../shared/utils/dates/days';

interface Props {
  /** The totals of these days. */
  sum: Tally;
  from: DayKey;
  to: DayKey;
  onHero?: boolean;
  /** It takes one line's height, and its target reaches over the text and padding around it. */
  snug?: boolean;
}

/** The note that a profit includes sales of unknown cost, if it does. A tap opens those sales. */
export function NeedsCostLink({ sum, from, to, onHero, snug }: Props) {
  const navigation = useAppNavigation();
  const note = unknownCostNote(sum, useMoney().show);
  if (note === null) return null;
  // Refunds alone leave no sale to open.
  if (sum.unknownRevenueCents === 0) {
    return (
      <Txt type="small" shade={onHero ? 'onHeroSoft' : 'inkSoft'}>
        {note}
      </Txt>
    );
  }
  const shade = onHero ? 'onHeroSoft' : 'link';
  return (
    <Touch
      label={note}
      onPress={() => navigation.navigate('NeedsCost', { from, to })}
      style={[flow.row, snug && styles.snug]}
    >
      <Txt type="small" shade={shade} style={flow.shrink}>
        {note}
      </Txt>
      <Icon glyph={ChevronRight} shade={shade} size={16} />
    </Touch>
  );
}

const styles = StyleSheet.create({ snug: { marginVertical: -12, paddingVertical: 12 } });
