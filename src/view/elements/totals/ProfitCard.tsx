import { View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { Card, Rule } from '../../../design-system/components/Card';
import { FigureLine } from '../../../design-system/components/Figures';
import { useHistoryReady, useMoney, useToday } from '../../../hooks/useLedger';
import { useAppNavigation } from '../../../navigation/routes';
import { figureLabels, type Amount } from '../../../shared/ledger/reports/figureLabels';
import type { Period } from '../../../shared/ledger/reports/periods';
import type { Totals } from '../../../shared/ledger/reports/totals';
import { counted } from '../../../shared/utils/text';
import { percentText } from '../records/percentText';
import { WaitingNotice } from '../shell/StorageNotice';
import { FigureLink } from './FigureLink';

interface Props {
  totals: Totals;
  span: Period;
}

function AmountLink({
  totals,
  span,
  of,
  ...line
}: Props & { of: Amount; note?: string | false; signed?: boolean }) {
  const navigation = useAppNavigation();
  const money = useMoney();
  const { from, to, showId } = span;
  return (
    <FigureLink
      label={figureLabels[of]}
      value={money[line.signed ? 'signed' : 'show'](totals[of])}
      note={line.note || null}
      onPress={() => navigation.push('Behind', { figure: of, period: { from, to, showId } })}
    />
  );
}

/** From revenue down to what comes off gross profit. The spec's steps are always there, and the others once used. */
export function ProfitSteps(props: Props) {
  const { show } = useMoney();
  const { totals } = props;
  const { refunds, refundCents, cardsLost, unknownCardsLost, owedCents } = totals;
  return (
    <View>
      <AmountLink
        {...props}
        of="revenueCents"
        note={refunds > 0 && `After ${show(refundCents)} refunded`}
      />
      <AmountLink
        {...props}
        of="soldCostCents"
        note={owedCents !== 0 && 'With what is owed for consigned cards'}
      />
      <Rule />
      <AmountLink {...props} of="grossCents" />
      {totals.knownGainCents > 0 && <AmountLink {...props} of="knownGainCents" signed />}
      <AmountLink {...props} of="costsCents" />
      {cardsLost > 0 && (
        <AmountLink
          {...props}
          of="lossCents"
          note={
            unknownCardsLost > 0 &&
            `Includes ${counted(unknownCardsLost, 'card')} with cost unknown`
          }
        />
      )}
      {totals.taxCents !== 0 && <AmountLink {...props} of="taxCents" />}
      {totals.feeCents !== 0 && <AmountLink {...props} of="feeCents" />}
    </View>
  );
}

/** The way to the daily costs of a span's last day so far. */
export function DailyCostsButton({ span }: Pick<Props, 'span'>) {
  const navigation = useAppNavigation();
  const today = useToday();
  const dayKey = span.to < today ? span.to : today;
  return (
    <Button
      label="Daily costs"
      variant="outline"
      size="small"
      onPress={() => navigation.navigate('DailyCosts', { dayKey })}
    />
  );
}

/** What moved besides, where anything did. None of it is in net profit. */
export function BesidesProfit(props: Props) {
  const navigation = useAppNavigation();
  const { show } = useMoney();
  const { totals, span } = props;
  const others = (['unknownGainCents', 'taxableCents', 'owedCents', 'payoutCents'] as const).filter(
    of => totals[of] !== 0,
  );
  const { buyin, tradein } = totals.counts;
  if (buyin + tradein + others.length === 0) return null;
  return (
    <Card title="Besides profit">
      <View>
        {buyin > 0 && <AmountLink {...props} of="paidCents" />}
        {tradein > 0 && <AmountLink {...props} of="tradeDiffCents" signed />}
        {totals.untrackedCents > 0 && (
          <FigureLink
            label="Spent on untracked stock"
            value={show(totals.untrackedCents)}
            onPress={() => navigation.navigate('Untracked', { from: span.from, to: span.to })}
          />
        )}
        {others.map(of => (
          <AmountLink key={of} {...props} of={of} />
        ))}
      </View>
    </Card>
  );
}

export const marginText = ({ margin }: Totals) => (margin === null ? '—' : percentText(margin));

/** A day's steps from revenue to net profit, and what moved besides. */
export function ProfitCard(props: Props) {
  const { show } = useMoney();
  const { totals, span } = props;
  // What a deal spent on untracked stock depends on inventory, and on the sales of any day.
  if (!useHistoryReady()) return <WaitingNotice />;
  return (
    <>
      <Card title="Profit">
        <ProfitSteps {...props} />
        <Rule />
        <FigureLine
          total
          label="Net profit"
          value={show(totals.netCents)}
          shade={totals.netCents < 0 ? 'dangerInk' : undefined}
        />
        <FigureLine label="Margin" value={marginText(totals)} />
        <DailyCostsButton span={span} />
      </Card>
      <BesidesProfit {...props} />
    </>
  );
}
