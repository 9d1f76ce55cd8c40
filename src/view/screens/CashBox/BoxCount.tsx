import { View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { Card, Rule } from '../../../design-system/components/Card';
import { FigureLine } from '../../../design-system/components/Figures';
import { Notice } from '../../../design-system/components/Notice';
import { Txt } from '../../../design-system/components/Txt';
import { flow, useLayout } from '../../../design-system/layout';
import { useDates, useHistoryReady, useMoney } from '../../../hooks/useLedger';
import type { Ledger } from '../../../shared/ledger/model/ledger';
import {
  boxLines,
  boxRivalsOn,
  lastCountBefore,
  reckonBox,
} from '../../../shared/ledger/reports/cashBox';
import type { Totals } from '../../../shared/ledger/reports/totals';
import type { DayKey } from '../../../shared/utils/dates/days';
import { AmountField } from '../../elements/forms/FormFields';
import { RivalAmounts } from '../../elements/totals/RivalAmounts';
import { CashMoves } from './CashMoves';
import { moveLabels } from './CashMoveSheet';
import { useBoxField } from './useBoxField';

function Difference({ overCents }: { overCents: number | null }) {
  const { show } = useMoney();
  if (overCents === null) return null;
  const short = overCents < 0;
  const amount = `${show(Math.abs(overCents))} ${short ? 'short' : 'over'}`;
  return (
    <FigureLine
      total
      label="Difference"
      value={overCents === 0 ? 'None' : amount}
      shade={overCents === 0 ? 'successInk' : short ? 'dangerInk' : 'warningInk'}
    />
  );
}

interface Props {
  ledger: Ledger;
  dayKey: DayKey;
  totals: Totals;
}

/** The float and the count, what they come to, and the lines behind that. */
export function BoxCount({ ledger, dayKey, totals }: Props) {
  const money = useMoney();
  const dates = useDates();
  const { cramped } = useLayout();
  const float = useBoxField(ledger, dayKey, 'floatCents');
  const counted = useBoxField(ledger, dayKey, 'countedCents');
  const offering = useHistoryReady() && float.input.value === '';
  const last = offering ? lastCountBefore(ledger, dayKey) : undefined;
  const { expectedCents, overCents } = reckonBox(
    totals.netCashCents,
    float.cents ?? 0,
    counted.cents,
  );
  const day = ledger.days.get(dayKey);
  const rivals = boxRivalsOn(day);
  const unsure = float.wrong || rivals.some(each => each.field === 'floatCents');
  const expected = unsure ? '—' : money.show(expectedCents);
  const failed = [float, counted].filter(field => field.failure !== undefined);
  return (
    <>
      {rivals.map(each => (
        <RivalAmounts key={each.field} rivals={each} />
      ))}
      <Card>
        <View style={cramped ? flow.stack : flow.columns}>
          <View style={!cramped && flow.fill}>
            <AmountField label="Float" hint="In the box at the start" {...float.input} />
          </View>
          <View style={!cramped && flow.fill}>
            <AmountField label="Counted" hint="In the box now" {...counted.input} />
          </View>
        </View>
        {last && (
          <Button
            label={`Float from the count of ${dates.short(last.dayKey)}: ${money.show(last.cents)}`}
            variant="outline"
            size="small"
            onPress={() => float.input.onChangeText(money.typed(last.cents))}
          />
        )}
        {failed[0]?.failure && (
          <Notice tone="danger" message={failed[0].failure}>
            <Button
              label="Retry"
              size="small"
              onPress={() => failed.forEach(field => field.retry())}
            />
          </Notice>
        )}
        <Rule />
        <View aria-live="polite" style={flow.tight}>
          <FigureLine total label="Expected" value={expected} />
          {!unsure && rivals.length === 0 && <Difference overCents={overCents} />}
        </View>
        <Txt type="small" shade="inkSoft">
          Saved as you type. A later record just changes the difference.
        </Txt>
      </Card>
      <Card title="What adds up to it">
        <FigureLine label="Float" value={unsure ? '—' : money.show(float.cents ?? 0)} />
        {boxLines(totals)
          .filter(({ reason }) => !(reason in moveLabels))
          .map(({ label, cents }) => (
            <FigureLine key={label} label={label} value={money.signed(cents)} />
          ))}
        <CashMoves day={day} dayKey={dayKey} />
      </Card>
    </>
  );
}
