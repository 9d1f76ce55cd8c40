import sumBy from 'lodash-es/sumBy';
import { useAsk } from '../design-system/components/Dialog';
import { deleteRecord, type Change } from '../shared/ledger/changes/change';
import { costSentences, lossSentence, stockSentences } from '../shared/ledger/changes/consequences';
import { itemsOfDeal } from '../shared/ledger/changes/dealCards';
import { deleteItem } from '../shared/ledger/changes/stock/items';
import { daysUnder } from '../shared/ledger/costing/scopes';
import { stockOf } from '../shared/ledger/costing/stock/stock';
import { lists } from '../shared/ledger/model/lists';
import {
  asStored,
  isDeal,
  kindLabels,
  type InventoryItem,
  type StoredRecord,
  type Transaction,
} from '../shared/ledger/model/records';
import { summaryOf, titleOf } from '../shared/ledger/reports/recordText';
import { useAppDispatch, useAppStore } from '../shared/redux/hooks';
import { failureMessage } from '../shared/redux/ledger/commit';
import { preview, removeItem, removeRecord } from '../shared/redux/ledger/recordThunks';
import { selectLedger, selectMoney } from '../shared/redux/ledger/selectors';
import { showProblem, showToast } from '../shared/redux/session/toastSlice';
import { newId } from '../shared/services/ids';
import { counted } from '../shared/utils/text';
import { useEditEntry } from './useEditEntry';
import { useDates } from './useLedger';

const DELETE = { label: 'Delete', variant: 'danger' } as const;
const EDIT = { label: 'Edit' };
const LOST = { label: 'Lost or damaged', variant: 'danger' } as const;
const MISTAKE = { label: 'Entered by mistake', variant: 'danger' } as const;

/** Deletes after a question, and offers Undo. Each call resolves with whether the record is gone. */
export function useDelete() {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const ask = useAsk();
  const dates = useDates();
  const edit = useEditEntry();
  const ledger = () => selectLedger(store.getState());
  const money = () => selectMoney(store.getState());

  async function deleting(noun: string, task: () => Promise<Change | null>): Promise<boolean> {
    try {
      const change = await task();
      if (change) dispatch(showToast(`${noun} deleted`, change));
      return change !== null;
    } catch (error) {
      dispatch(showProblem(failureMessage(error)));
      return false;
    }
  }

  /** What deleting a record does to the others. One that no other depends on need not wait. */
  async function effectsOfDeleting(stored: StoredRecord): Promise<string[]> {
    const [list, record] = stored;
    const alone =
      list === 'orders'
        ? record.inventoryItemIds.length === 0 && !ledger().orderRefunds.get(record.id)
        : list !== 'deals' && list !== 'refunds' && list !== 'stockChanges' && !daysUnder(stored);
    if (alone) return [];
    const effects = await dispatch(preview((now, moment) => deleteRecord(now, stored, moment)));
    return [...stockSentences(effects), ...costSentences(effects, money().show)];
  }

  const question = (noun: string, sentences: (string | false)[]) => ({
    title: `Delete this ${noun.toLowerCase()}?`,
    message: sentences.filter(Boolean).join(' '),
  });

  /** Any record, which `description` names in a sentence. */
  const record = (
    stored: StoredRecord,
    description: string,
    noun: string = lists[stored[0]].label,
  ) =>
    deleting(noun, async () => {
      const sentences = [description, ...(await effectsOfDeleting(stored))];
      const sure = await ask({ ...question(noun, sentences), answers: [DELETE] });
      return sure ? dispatch(removeRecord(stored)) : null;
    });

  const transaction = (existing: Transaction) =>
    deleting(kindLabels[existing.kind], async () => {
      const effects = await effectsOfDeleting(asStored(existing));
      const stocks = isDeal(existing)
        ? itemsOfDeal(ledger(), existing).map(each => stockOf(ledger(), each))
        : [];
      const gone = sumBy(stocks, stock => stock.sold + stock.traded);
      const answer = await ask({
        ...question(kindLabels[existing.kind], [
          `${titleOf(existing)}, ${dates.short(existing.dayKey)}: ${summaryOf(existing, money())}.`,
          ...effects,
          gone > 0 &&
            `${counted(gone, 'card')} from it ${gone === 1 ? 'has' : 'have'} been sold or traded, and will keep that cost. If the amount is wrong, edit it instead.`,
        ]),
        answers: gone > 0 ? [EDIT, DELETE] : [DELETE],
      });
      if (answer === EDIT.label) edit(existing);
      return answer === DELETE.label ? dispatch(removeRecord(asStored(existing))) : null;
    });

  const item = (existing: InventoryItem) =>
    deleting('Card', async () => {
      const { id, name } = existing;
      const { show } = money();
      const effects = await dispatch(preview((now, moment) => deleteItem(now, { id }, moment)));
      const lossId = newId();
      const asLost = await dispatch(
        preview((now, moment) => deleteItem(now, { id, lossId }, moment)),
      );
      const stock = stockOf(ledger(), ledger().items.get(id) ?? existing);
      const { left } = stock;
      const rejoins = effects.returning > 0 ? ['They go back to the row that they came from.'] : [];
      const ifMistaken =
        [...rejoins, ...costSentences(effects, show)].join(' ') || 'No profit changes.';
      const ifLost = lossSentence(asLost, stock, show);
      const { owner } = stock.item;
      const orReturned = owner === undefined ? '' : ` Choose this too if ${owner} took them back.`;
      const answer = await ask(
        left === 0
          ? {
              ...question('Card', [`${name} will leave inventory.`, ifMistaken]),
              answers: [DELETE],
            }
          : {
              ...question('Card', [
                `${name} has ${left} left.\n\n${LOST.label}: ${ifLost}\n\n${MISTAKE.label}: ${ifMistaken}${orReturned}`,
              ]),
              answers: [LOST, MISTAKE],
            },
      );
      if (!answer) return null;
      return dispatch(removeItem({ id, lossId: answer === LOST.label ? lossId : undefined }));
    });

  return { record, transaction, item };
}
