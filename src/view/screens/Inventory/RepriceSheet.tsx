import isEqual from 'lodash-es/isEqual';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { FigureLine } from '../../../design-system/components/Figures';
import { Notice } from '../../../design-system/components/Notice';
import { Overlay } from '../../../design-system/components/Overlay';
import { Sheet } from '../../../design-system/components/Sheet';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { useLedger, useMoney } from '../../../hooks/useLedger';
import { useSave } from '../../../hooks/useSave';
import { asTheyAre, planRepricing } from '../../../shared/ledger/changes/stock/prices';
import type { Stock } from '../../../shared/ledger/costing/stock/stock';
import { noRepricing, priceRuleOf } from '../../../shared/ledger/stockForms/priceForm';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { showToast } from '../../../shared/redux/session/toastSlice';
import { reprice } from '../../../shared/redux/stock/bulkThunks';
import { stockTasks } from '../../../shared/redux/work/tasks';
import { figureOf, many } from '../../elements/records/countText';
import { WorkProgress } from '../../elements/shell/WorkProgress';
import { PriceFields } from './PriceFields';

const TITLE = 'Reprice';
const EXAMPLES = 3;

/** Moves and rounds the sell prices of the cards shown. */
export function RepriceSheet(props: { rows: Stock[]; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const money = useMoney();
  const { items } = useLedger();
  const { save, saving, failure } = useSave();
  // As they were on opening, so that a second Apply does not compound the first.
  const [rows] = useState(props.rows);
  const [values, setValues] = useState(noRepricing);
  const plan = useMemo(() => {
    const { rule, problems } = priceRuleOf(values, money);
    const sound = !problems.percent && !problems.minimum && !isEqual(rule, asTheyAre);
    return sound && planRepricing(rows, rule);
  }, [money, rows, values]);

  async function apply() {
    if (!plan) return;
    const change = await dispatch(reprice(plan.changes));
    dispatch(showToast(`${many(change.steps.length, 'price')} changed`, change));
    props.onClose();
  }

  const footer = (
    <>
      {failure !== undefined && <Notice tone="danger" message={failure} />}
      <WorkProgress of={stockTasks} />
      <Button
        label="Apply"
        variant="gold"
        size="large"
        busy={saving}
        disabled={!plan || plan.changes.length === 0}
        onPress={() => save(apply)}
      />
    </>
  );
  return (
    <Overlay label={TITLE} onClose={props.onClose}>
      <Sheet tall title={TITLE} onClose={props.onClose} footer={footer}>
        <Txt shade="inkSoft">
          Changes the sell price of the {many(rows.length, 'item')} that the filter and search show.
        </Txt>
        <PriceFields autoFocus values={values} onChange={setValues} />
        {plan && (
          <View style={flow.tight}>
            <FigureLine label="Prices that change" value={figureOf(plan.changes.length)} />
            <FigureLine label="Stock is priced at" value={money.show(plan.beforeCents)} />
            <FigureLine total label="Afterwards" value={money.show(plan.afterCents)} />
            {plan.changes.slice(0, EXAMPLES).map(([id, from, to]) => (
              <Txt key={id} type="small" shade="inkSoft">
                {items.get(id)?.name}: {money.show(from)} to {money.show(to)}
              </Txt>
            ))}
          </View>
        )}
      </Sheet>
    </Overlay>
  );
}
