import { StyleSheet, View } from 'react-native';
import { Heading, Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useDates, useMoney, useToday } from '../../../hooks/useLedger';
import { useProfitHidden } from '../../../hooks/useProfitHidden';
import type { Kind } from '../../../shared/ledger/model/records';
import type { HistoryDay } from '../../../shared/ledger/reports/history';
import { countedKind } from '../../../shared/ledger/reports/totals';
import { counted } from '../../../shared/utils/text';
import { NeedsCostLink } from '../../elements/records/NeedsCostLink';

interface Props {
  day: HistoryDay;
  kind: Kind;
  /** The totals are those of the matches, not of the whole day. */
  searched: boolean;
}

export function DayHeader({ day: { dayKey, tally }, kind, searched }: Props) {
  const money = useMoney();
  const hidden = useProfitHidden();
  const showsProfit = kind === 'sale' && !hidden;
  const heading = useDates().heading(dayKey, useToday());
  const total = {
    sale: money.show(tally.revenueCents),
    buyin: `Paid ${money.show(tally.paidCents)}`,
    tradein: money.signed(tally.tradeDiffCents),
  }[kind];
  const count = tally.counts[kind];
  const records = [
    count > 0 && countedKind(count, kind),
    tally.refunds > 0 && counted(tally.refunds, 'refund'),
  ];
  const cards = kind === 'sale' ? tally.cardsSold : tally.cardsIn;
  const facts = [
    records.filter(Boolean).join(', ') + (searched ? ' found' : ''),
    cards > 0 && counted(cards, 'card'),
    showsProfit && `Profit ${money.show(tally.grossCents)}`,
  ];
  return (
    <View style={styles.header} testID={`day-${dayKey}`}>
      <View style={styles.top}>
        <Heading type="action">{heading}</Heading>
        <Txt type="action" shade="link">
          {total}
        </Txt>
      </View>
      <Txt type="small" shade="inkSoft">
        {facts.filter(Boolean).join(' · ')}
      </Txt>
      {showsProfit && <NeedsCostLink snug sum={tally} from={dayKey} to={dayKey} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.xs, paddingTop: space.xs, paddingBottom: space.md },
  top: { ...flow.wrap, rowGap: 0, justifyContent: 'space-between' },
});
