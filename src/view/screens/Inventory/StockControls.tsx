import Share from 'lucide-react-native/icons/share';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { Choices } from '../../../design-system/components/Choices';
import { FigureLine } from '../../../design-system/components/Figures';
import { Notice } from '../../../design-system/components/Notice';
import { Toggle } from '../../../design-system/components/Toggle';
import { Txt } from '../../../design-system/components/Txt';
import { flow, useLayout } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { faces } from '../../../design-system/tokens/type';
import { useMoney } from '../../../hooks/useLedger';
import { HIDDEN, useProfitHidden } from '../../../hooks/useProfitHidden';
import { useWorking } from '../../../hooks/useWork';
import { useAppNavigation } from '../../../navigation/routes';
import type { Stock } from '../../../shared/ledger/costing/stock/stock';
import { stockTotals, type StockView } from '../../../shared/ledger/reports/stock/inventory';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { showToast } from '../../../shared/redux/session/toastSlice';
import { shareStock } from '../../../shared/redux/stock/bulkThunks';
import { stockTasks } from '../../../shared/redux/work/tasks';
import { allDays } from '../../../shared/utils/dates/monthGrid';
import { Refusal } from '../../../shared/utils/refusal';
import { figureOf, many } from '../../elements/records/countText';
import { WorkProgress } from '../../elements/shell/WorkProgress';
import { RepriceSheet } from './RepriceSheet';

/** Below this height, the filters fold away too, so that five rows still show. */
const ROOM_FOR_FILTERS = 740;

const filters = [
  { value: 'all', label: 'All' },
  { value: 'inStock', label: 'In stock' },
  { value: 'sold', label: 'Sold' },
  { value: 'stale', label: 'Stale' },
] as const;

const sorts = [
  { value: 'age', label: 'Age' },
  { value: 'name', label: 'Name' },
  { value: 'price', label: 'Price' },
  { value: 'profit', label: 'Profit' },
] as const;

/** Share list, and the way to the losses. */
function Actions({ rows }: { rows: Stock[] }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const busy = useWorking(stockTasks);
  const [withCosts, setWithCosts] = useState(false);
  const [failure, setFailure] = useState<string>();
  const button = { variant: 'outline', size: 'small', style: flow.grow } as const;

  function share() {
    setFailure(undefined);
    dispatch(shareStock(rows, withCosts)).then(
      sent => sent && dispatch(showToast(`Shared a list of ${many(rows.length, 'item')}`)),
      (error: unknown) =>
        setFailure(
          error instanceof Refusal
            ? error.message
            : 'The list could not be written. Free some space and try again',
        ),
    );
  }

  return (
    <>
      <View style={flow.wrap}>
        <Button
          {...button}
          label="Share list"
          glyph={Share}
          disabled={busy || rows.length === 0}
          onPress={share}
        />
        <Button {...button} label="Losses" onPress={() => navigation.navigate('Losses', allDays)} />
      </View>
      <Toggle label="Share costs and notes too" value={withCosts} onChange={setWithCosts} />
      {failure !== undefined && <Notice tone="danger" message={failure} />}
    </>
  );
}

function RepriceButton({ rows }: { rows: Stock[] }) {
  const busy = useWorking(stockTasks);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        label="Reprice"
        variant="text"
        size="small"
        disabled={busy || rows.length === 0}
        onPress={() => setOpen(true)}
      />
      {open && <RepriceSheet rows={rows} onClose={() => setOpen(false)} />}
    </>
  );
}

interface Props {
  view: StockView;
  onChange: (view: StockView) => void;
  rows: Stock[];
  unfolded: boolean;
}

/** The filter, what the rows add up to, Reprice, and when unfolded the sort and the other actions. */
export function StockControls({ view, onChange, rows, unfolded }: Props) {
  const money = useMoney();
  const { height } = useLayout();
  const { units, costCents, potentialCents, uncostedUnits, leftOutUnits } = useMemo(
    () => stockTotals(rows),
    [rows],
  );
  const hidden = useProfitHidden();
  const shown = (cents: number, without: number) =>
    hidden ? HIDDEN : units > 0 && without === units ? 'unknown' : money.show(cents);
  const potential = shown(potentialCents, leftOutUnits);
  const lacking =
    uncostedUnits === 0 ? 'price' : uncostedUnits < leftOutUnits ? 'cost or price' : 'cost';
  const leftOut =
    leftOutUnits > 0 && leftOutUnits < units
      ? `leaves out ${figureOf(leftOutUnits)} with no ${lacking}`
      : '';
  return (
    <View style={styles.controls}>
      {(unfolded || height >= ROOM_FOR_FILTERS || view.filter !== 'all') && (
        <Choices
          label="Show"
          choices={filters}
          value={view.filter}
          onChange={filter => onChange({ ...view, filter })}
        />
      )}
      {unfolded && (
        <>
          <View style={flow.row}>
            <Txt type="label" shade="inkSoft">
              Sort by
            </Txt>
            <View style={flow.fill}>
              <Choices
                label="Sort by"
                look="segments"
                choices={sorts}
                value={view.sort}
                onChange={sort => onChange({ ...view, sort })}
              />
            </View>
          </View>
          <Actions rows={rows} />
          <FigureLine
            label={`Cost of ${many(units, 'card')} in stock`}
            value={shown(costCents, uncostedUnits)}
          />
        </>
      )}
      <WorkProgress of={stockTasks} />
      <View style={flow.row}>
        <View
          style={flow.fill}
          accessible
          role="group"
          aria-label={[`Potential profit: ${potential}`, leftOut].filter(Boolean).join('. ')}
        >
          <Txt type="small" shade="inkSoft">
            Potential profit{' '}
            <Txt type="small" style={styles.figure}>
              {potential}
            </Txt>
            {leftOut ? `, which ${leftOut}` : ` on ${many(units, 'card')}`}
          </Txt>
        </View>
        <RepriceButton rows={rows} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm },
  figure: { fontFamily: faces.bold },
});
