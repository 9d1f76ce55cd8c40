import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { Card, Rule } from '../../../design-system/components/Card';
import { FigureLine } from '../../../design-system/components/Figures';
import { Icon } from '../../../design-system/components/Icon';
import { Touch } from '../../../design-system/components/Touch';
import { flow } from '../../../design-system/layout';
import { useHistoryReady, useMoney, useToday } from '../../../hooks/useLedger';
import { useAppNavigation } from '../../../navigation/routes';
import type { Totals } from '../../../shared/ledger/reports/totals';
import type { Span } from '../../../shared/utils/monthGrid';
import { counted } from '../../../shared/utils/text';
import { NeedsCostLink } from '../records/NeedsCostLink';
import { percentText } from '../records/percentText';
import { WaitingNotice } from '../shell/StorageNotice';

interface Props {
  totals: Totals;
  span: Span;
}

/** From the cost of the cards sold down to net profit and margin. */
function ProfitLines({ totals, span }: Props) {
  const { show } = useMoney();
  const { netCents, margin, cardsLost, unknownCardsLost } = totals;
  const lossNote = `Includes ${counted(unknownCardsLost, 'card')} with cost unknown`;
  return (
    <>
      <FigureLine label="Cost of cards sold" value={show(totals.soldCostCents)} />
      <View>
        <FigureLine label="Gross profit" value={show(totals.grossCents)} />
        <NeedsCostLink sum={totals} from={span.from} to={span.to} />
      </View>
      <FigureLine label="Daily costs" value={show(totals.costsCents)} />
      {cardsLost > 0 && (
        <FigureLine
          label="Losses"
          value={show(totals.lossCents)}
          note={unknownCardsLost > 0 ? lossNote : null}
        />
      )}
      <Rule />
      <FigureLine
        total
        label="Net profit"
        value={show(netCents)}
        shade={netCents < 0 ? 'dangerInk' : undefined}
      />
      <FigureLine label="Margin" value={margin === null ? '—' : percentText(margin)} />
    </>
  );
}

/** What deals moved, which is no part of net profit. */
function DealLines({ totals, span: { from, to } }: Props) {
  const navigation = useAppNavigation();
  const { show, signed } = useMoney();
  const { tradeGainCents, unknownGainCents, untrackedCents } = totals;
  const gainNote = `Includes ${show(unknownGainCents)} from trades with cost unknown`;
  const untracked = { label: 'Spent on untracked stock', value: show(untrackedCents) };
  return (
    <>
      <FigureLine label="Paid for buy-ins" value={show(totals.paidCents)} />
      {totals.counts.tradein > 0 && (
        <FigureLine label="Trade differences" value={signed(totals.tradeDiffCents)} />
      )}
      {tradeGainCents > 0 && (
        <>
          <FigureLine
            label="Trade gains"
            value={show(tradeGainCents)}
            note={unknownGainCents > 0 ? gainNote : null}
          />
          <FigureLine label="Net with trades" value={show(totals.netWithTradesCents)} />
        </>
      )}
      {untrackedCents > 0 && (
        <Touch
          label={`${untracked.label}, ${untracked.value}`}
          onPress={() => navigation.navigate('Untracked', { from, to })}
          style={flow.row}
        >
          <View style={flow.fill}>
            <FigureLine {...untracked} shade="link" />
          </View>
          <Icon glyph={ChevronRight} shade="inkSoft" size={16} />
        </Touch>
      )}
    </>
  );
}

/** The profit of a run of days, and the way to the daily costs of its last day so far. */
export function ProfitCard(props: Props) {
  const navigation = useAppNavigation();
  const today = useToday();
  const dayKey = props.span.to < today ? props.span.to : today;
  // What a deal spent on untracked stock depends on inventory, and on the sales of any day.
  const complete = useHistoryReady();
  return (
    <Card title="Profit">
      {complete ? (
        <>
          <ProfitLines {...props} />
          <Rule />
          <DealLines {...props} />
        </>
      ) : (
        <WaitingNotice />
      )}
      <Button
        label="Daily costs"
        variant="outline"
        size="small"
        onPress={() => navigation.navigate('DailyCosts', { dayKey })}
      />
    </Card>
  );
}
