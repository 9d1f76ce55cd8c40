import once from 'lodash-es/once';
import { Button } from '../../../design-system/components/Button';
import { Card, Rule } from '../../../design-system/components/Card';
import { FigureLine } from '../../../design-system/components/Figures';
import { useHistoryReady, useMoney } from '../../../hooks/useLedger';
import { useAppNavigation } from '../../../navigation/routes';
import { unknownCostNote, type Totals } from '../../../shared/ledger/reports/totals';
import { deviceLocale } from '../../../shared/services/locale';
import type { DayKey } from '../../../shared/utils/days';
import { WaitingNotice } from '../shell/StorageNotice';

const percents = once(
  () => new Intl.NumberFormat(deviceLocale(), { style: 'percent', maximumFractionDigits: 1 }),
);

/** From gross profit down to net and margin, then what deals add where it is not zero. */
function ProfitLines({ totals }: { totals: Totals }) {
  const { show } = useMoney();
  const { netCents, margin, tradeGainCents, unknownGainCents, untrackedCents } = totals;
  const gainNote = `Includes ${show(unknownGainCents)} from trades with cost unknown`;
  return (
    <>
      <FigureLine
        label="Gross profit"
        value={show(totals.grossCents)}
        note={unknownCostNote(totals, show)}
      />
      <FigureLine label="Daily costs" value={show(totals.costsCents)} />
      <Rule />
      <FigureLine
        total
        label="Net profit"
        value={show(netCents)}
        shade={netCents < 0 ? 'dangerInk' : undefined}
      />
      <FigureLine label="Margin" value={margin === null ? '—' : percents().format(margin / 100)} />
      {(tradeGainCents > 0 || untrackedCents > 0) && <Rule />}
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
        <FigureLine label="Spent on untracked stock" value={show(untrackedCents)} />
      )}
    </>
  );
}

/** The profit of a day or a range, and the way to the daily costs of `costsDay`. */
export function ProfitCard({ totals, costsDay }: { totals: Totals; costsDay: DayKey }) {
  const navigation = useAppNavigation();
  // What a deal spent on untracked stock depends on inventory, and on the sales of any day.
  const complete = useHistoryReady();
  return (
    <Card title="Profit">
      {complete ? <ProfitLines totals={totals} /> : <WaitingNotice />}
      <Button
        label="Daily costs"
        variant="outline"
        size="small"
        onPress={() => navigation.navigate('DailyCosts', { dayKey: costsDay })}
      />
    </Card>
  );
}
