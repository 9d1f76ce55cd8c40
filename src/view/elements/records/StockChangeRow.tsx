import { StyleSheet, View } from 'react-native';
import { useAsk } from '../../../design-system/components/Dialog';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useDates, useMoney } from '../../../hooks/useLedger';
import { HIDDEN, useProfitHidden } from '../../../hooks/useProfitHidden';
import { costSentences, stockSentences } from '../../../shared/ledger/changes/consequences';
import {
  undoStockChange,
  type StockHistoryRecord,
} from '../../../shared/ledger/changes/stock/stockUndo';
import { useAppDispatch } from '../../../shared/redux/hooks';
import {
  commitWithStock,
  failureMessage,
  LimitReached,
  type Build,
} from '../../../shared/redux/ledger/commit';
import { preview } from '../../../shared/redux/ledger/recordThunks';
import { showProblem, showToast } from '../../../shared/redux/session/toastSlice';
import type { DayKey } from '../../../shared/utils/dates/days';
import { stockChangeText } from './stockText';

/** The forms of a purchase and an added cost can also change the card itself. */
function whatStays([list, record]: StockHistoryRecord): string[] {
  const kind = list === 'stockChanges' && record.kind;
  if (kind === 'bought') return ['The sell price stays as it is.'];
  return kind === 'cost' ? ['The variant and the sell price stay as they are.'] : [];
}

/** Undoes a stock change, after saying what that does. */
function useUndoStockChange() {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const { show } = useMoney();
  return async (stored: StockHistoryRecord, text: string) => {
    const build: Build = (ledger, moment) => undoStockChange(ledger, stored, moment);
    try {
      const effects = await dispatch(preview(build));
      const rejoins = 'toItemId' in stored[1] && effects.returning > 0;
      const message = [
        `${text}.`,
        ...(rejoins ? ['They go back to their old row.'] : stockSentences(effects)),
        ...costSentences(effects, show),
        ...(rejoins ? [] : whatStays(stored)),
      ].join(' ');
      const answers = [{ label: 'Undo' }];
      if (!(await ask({ title: 'Undo this change?', message, answers }))) return;

      dispatch(showToast('Undone', await dispatch(commitWithStock(build)), true));
    } catch (error) {
      const full = error instanceof LimitReached;
      dispatch(
        showProblem(
          full ? 'The free plan has no room to bring the card back' : failureMessage(error),
        ),
      );
    }
  };
}

interface Props {
  stored: StockHistoryRecord;
  dayKey: DayKey;
  /** The card's name, away from its own page. */
  title?: string;
}

/** A change to a card's stock or cost, with its Undo. */
export function StockChangeRow({ stored, dayKey, title }: Props) {
  const money = useMoney();
  const dates = useDates();
  const undo = useUndoStockChange();
  const what = stockChangeText(
    stored,
    useProfitHidden() ? { ...money, show: () => HIDDEN } : money,
  );
  const text = title ? `${title}. ${what}` : what;
  return (
    <View style={styles.row}>
      <View style={flow.fill}>
        <Txt type="strong">{title ?? what}</Txt>
        <Txt type="small" shade="inkSoft">
          {title ? `${what} · ${dates.short(dayKey)}` : dates.short(dayKey)}
        </Txt>
      </View>
      <Touch label={`Undo ${text}`} onPress={() => undo(stored, text)} style={styles.undo}>
        <Txt type="label" shade="link">
          Undo
        </Txt>
      </Touch>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...flow.row, paddingVertical: space.sm, paddingLeft: space.lg },
  undo: { ...flow.center, paddingHorizontal: space.lg },
});
