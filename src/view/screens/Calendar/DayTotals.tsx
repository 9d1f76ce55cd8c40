import { Fragment } from 'react';
import { Card, Rule } from '../../../design-system/components/Card';
import { FigureLine } from '../../../design-system/components/Figures';
import { useMoney } from '../../../hooks/useLedger';
import { useProfitHidden } from '../../../hooks/useProfitHidden';
import { moneyReasonLabels } from '../../../shared/ledger/costing/bookEntries';
import { methodLabels } from '../../../shared/ledger/model/records';
import { boxReasons, otherMethodsUsed, type Totals } from '../../../shared/ledger/reports/totals';
import type { DayKey } from '../../../shared/utils/dates/days';
import { ProfitCard } from '../../elements/totals/ProfitCard';

function MoneyMoved({ totals }: { totals: Totals }) {
  const { show } = useMoney();
  const { byMethod } = totals;
  const others = otherMethodsUsed(totals);
  return (
    <Card title="Money in and out">
      <FigureLine label="Cash in" value={show(byMethod.cash.inCents)} />
      <FigureLine label="Cash out" value={show(byMethod.cash.outCents)} />
      {boxReasons
        .filter(reason => totals.cash[reason] !== 0)
        .map(reason => (
          <FigureLine
            key={reason}
            label={moneyReasonLabels[reason]}
            value={show(Math.abs(totals.cash[reason]))}
          />
        ))}
      <FigureLine
        total
        label="Net cash"
        value={show(totals.netCashCents)}
        shade={totals.netCashCents < 0 ? 'dangerInk' : undefined}
      />
      {others.length > 0 && <Rule />}
      {others.map(method => {
        const { inCents, outCents } = byMethod[method];
        const name = methodLabels[method];
        return (
          <Fragment key={method}>
            {inCents > 0 && <FigureLine label={`${name} in`} value={show(inCents)} />}
            {outCents > 0 && <FigureLine label={`${name} out`} value={show(outCents)} />}
          </Fragment>
        );
      })}
    </Card>
  );
}

/** A day's money and profit, line by line. */
export function DayTotals({ dayKey, totals }: { dayKey: DayKey; totals: Totals }) {
  const hidden = useProfitHidden();
  return (
    <>
      <MoneyMoved totals={totals} />
      {!hidden && <ProfitCard totals={totals} span={{ from: dayKey, to: dayKey }} />}
    </>
  );
}
