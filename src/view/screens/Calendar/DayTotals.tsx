import { Fragment } from 'react';
import { Card, Rule } from '../../../design-system/components/Card';
import { FigureLine } from '../../../design-system/components/Figures';
import { Txt } from '../../../design-system/components/Txt';
import { useMoney } from '../../../hooks/useLedger';
import { methodLabels, methods } from '../../../shared/ledger/model/records';
import type { Totals } from '../../../shared/ledger/reports/totals';
import type { DayKey } from '../../../shared/utils/days';
import { ProfitCard } from '../../elements/totals/ProfitCard';

function MoneyMoved({ totals }: { totals: Totals }) {
  const { show, signed } = useMoney();
  const { byMethod } = totals;
  const others = methods.filter(
    method => method !== 'cash' && (byMethod[method].inCents > 0 || byMethod[method].outCents > 0),
  );
  return (
    <Card title="Money in and out">
      <FigureLine label="Cash in" value={show(byMethod.cash.inCents)} />
      <FigureLine label="Cash out" value={show(byMethod.cash.outCents)} />
      <FigureLine
        total
        label="Net cash"
        value={show(totals.netCashCents)}
        shade={totals.netCashCents < 0 ? 'dangerInk' : undefined}
      />
      {totals.costsCents > 0 && (
        <Txt type="small" shade="inkSoft">
          Daily costs are not in net cash. Take off any that you paid from the box.
        </Txt>
      )}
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
      <Rule />
      <FigureLine label="Paid for buy-ins" value={show(totals.paidCents)} />
      <FigureLine label="Trade differences" value={signed(totals.tradeDiffCents)} />
    </Card>
  );
}

/** A day's cash box and profit, line by line. */
export function DayTotals({ dayKey, totals }: { dayKey: DayKey; totals: Totals }) {
  return (
    <>
      <MoneyMoved totals={totals} />
      <ProfitCard totals={totals} costsDay={dayKey} />
    </>
  );
}
