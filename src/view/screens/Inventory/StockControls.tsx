import Percent from 'lucide-react-native/icons/percent';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { Choices } from '../../../design-system/components/Choices';
import { FigureLine } from '../../../design-system/components/Figures';
import { Notice } from '../../../design-system/components/Notice';
import { Txt } from '../../../design-system/components/Txt';
import { flow, useLayout } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { faces } from '../../../design-system/tokens/type';
import { useMoney } from '../../../hooks/useLedger';
import { HIDDEN, useProfitHidden } from '../../../hooks/useProfitHidden';
import { useWorking } from '../../../hooks/useWork';
import type { Stock } from '../../../shared/ledger/costing/stock';
import { stockTotals, type StockView } from '../../../shared/ledger/reports/inventory';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { showToast } from '../../../shared/redux/session/toastSlice';
import { shareStock } from '../../../shared/redux/stock/bulkThunks';
import { stockTasks } from '../../../shared/redux/work/tasks';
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
  { value: 'profit', label: 'Profit' },
] as const;

/** What can be done to all the cards that are shown. */
function Actions({ rows }: { rows: Stock[] }) {
  const dispatch = useAppDispatch();
  const busy = useWorking(stockTasks);
  const [repricing, setRepricing] = useState(false);
  const [failure, setFailure] = useState<string>();
  const button = {
    variant: 'outline',
    size: 'small',
    disabled: busy || rows.length === 0,
  } as const;

  function share() {
    setFailure(undefined);
    dispatch(shareStock(rows)).then(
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
          label="Reprice"
          glyph={Percent}
          style={flow.grow}
          onPress={() => setRepricing(true)}
        />
        <Button {...button} label="Share list" glyph={Share} style={flow.grow} onPress={share} />
      </View>
      {failure !== undefined && <Notice tone="danger" message={failure} />}
      {repricing && <RepriceSheet rows={rows} onClose={() => setRepricing(false)} />}
    </>
  );
}

interface Props {
  view: StockView;
  onChange: (view: StockView) => void;
  rows: Stock[];
  unfolded: boolean;
}

/** The filter, what the rows add up to, and when unfolded the sort and the actions on all of them. */
export function StockControls({ view, onChange, rows, unfolded }: Props) {
  const money = useMoney();
  const { height } = useLayout();
  const { units, costCents, potentialCents, uncostedUnits } = useMemo(
    () => stockTotals(rows),
    [rows],
  );
  const allUnknown = units > 0 && uncostedUnits === units;
  const hidden = useProfitHidden();
  const shown = (cents: number) => (hidden ? HIDDEN : allUnknown ? 'unknown' : money.show(cents));
  const potential = shown(potentialCents);
  const leftOut =
    uncostedUnits > 0 && !allUnknown ? `leaves out ${figureOf(uncostedUnits)} with no cost` : '';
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
          <FigureLine label={`Cost of ${many(units, 'card')} in stock`} value={shown(costCents)} />
        </>
      )}
      <WorkProgress of={stockTasks} />
      <View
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
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingBottom: 6 },
  figure: { fontFamily: faces.bold },
});
