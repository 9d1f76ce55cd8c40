import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { useAsk } from '../../../design-system/components/Dialog';
import { MenuGroup } from '../../../design-system/components/Menu';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useDates, useLedger, useMoney } from '../../../hooks/useLedger';
import { HIDDEN, useProfitHidden } from '../../../hooks/useProfitHidden';
import { deleteRecord } from '../../../shared/ledger/changes/change';
import { costSentences, stockSentences } from '../../../shared/ledger/changes/consequences';
import type { InventoryItem, StoredRecord } from '../../../shared/ledger/model/records';
import { stockHistory } from '../../../shared/ledger/reports/stockHistory';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { failureMessage } from '../../../shared/redux/ledger/commit';
import { preview, removeRecord } from '../../../shared/redux/ledger/recordThunks';
import { showProblem, showToast } from '../../../shared/redux/session/toastSlice';
import { stockChangeText } from '../../elements/records/stockText';

const PAGE = 10;

/** Undoes a stock change, after saying what that does. */
function useUndoStockChange() {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const { show } = useMoney();
  return async (stored: StoredRecord, text: string) => {
    try {
      const effects = await dispatch(preview((now, moment) => deleteRecord(now, stored, moment)));
      const message = [
        `${text}.`,
        ...stockSentences(effects),
        ...costSentences(effects, show),
      ].join(' ');
      const answers = [{ label: 'Undo' }];
      if (!(await ask({ title: 'Undo this change?', message, answers }))) return;
      dispatch(showToast('Undone', await dispatch(removeRecord(stored)), true));
    } catch (error) {
      dispatch(showProblem(failureMessage(error)));
    }
  };
}

/** What has changed an item's quantity or buy price, newest first. */
export function StockHistory({ item }: { item: InventoryItem }) {
  const shownMoney = useMoney();
  const money = useProfitHidden() ? { ...shownMoney, show: () => HIDDEN } : shownMoney;
  const dates = useDates();
  const undo = useUndoStockChange();
  const [shown, setShown] = useState(PAGE);
  const history = stockHistory(useLedger(), item);
  if (history.length === 0) return null;
  return (
    <MenuGroup title="Stock changes">
      {history.slice(0, shown).map(({ stored, dayKey }) => {
        const text = stockChangeText(stored, money);
        return (
          <View key={stored[1].id} style={styles.row}>
            <View style={flow.fill}>
              <Txt type="strong">{text}</Txt>
              <Txt type="small" shade="inkSoft">
                {dates.short(dayKey)}
              </Txt>
            </View>
            <Touch label={`Undo ${text}`} onPress={() => undo(stored, text)} style={styles.undo}>
              <Txt type="label" shade="link">
                Undo
              </Txt>
            </Touch>
          </View>
        );
      })}
      {history.length > shown && (
        <Button label="Show more" variant="text" onPress={() => setShown(shown + PAGE)} />
      )}
    </MenuGroup>
  );
}

const styles = StyleSheet.create({
  row: { ...flow.row, paddingVertical: space.sm, paddingLeft: space.lg },
  undo: { ...flow.center, paddingHorizontal: space.lg },
});
