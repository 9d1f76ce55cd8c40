import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useAsk } from '../../../design-system/components/Dialog';
import { useKeptForm } from '../../../hooks/useKeptForm';
import { useMoney } from '../../../hooks/useLedger';
import { useOpenNew } from '../../../hooks/useOpenNew';
import { useSave } from '../../../hooks/useSave';
import { findTransaction } from '../../../shared/ledger/model/lookup';
import { kindLabels } from '../../../shared/ledger/model/records';
import { summaryOf } from '../../../shared/ledger/reports/recordText';
import { useAppDispatch, useAppStore } from '../../../shared/redux/hooks';
import { previewCorrection, storeTransaction } from '../../../shared/redux/ledger/recordThunks';
import { selectLedger } from '../../../shared/redux/ledger/selectors';
import { parkEntry, storeParked } from '../../../shared/redux/session/keptForms';
import { closeEntry, type EntryRequest } from '../../../shared/redux/session/sessionSlice';
import { showToast } from '../../../shared/redux/session/toastSlice';
import { ENTRY_FORM } from '../../../shared/services/drafts';
import { dayKeyAt, type DayKey } from '../../../shared/utils/days';
import { listToStock, withRowRefused } from '../DealCards/pricing';
import { inputOf, withName, type EntryForm, type EntryValues } from './entryForm';

const HOLD = 'Hold';

/** The ways out of the sheet: Done, Hold and Close. */
export function useEntryActions({ form, change }: EntryForm, request: EntryRequest) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const money = useMoney();
  const ask = useAsk();
  const open = useOpenNew();
  const { save, saving, failure } = useSave(form);
  const [id, kind] = useWatch({ control: form.control, name: ['id', 'kind'] });
  const { heldId, ...params } = request;

  // A record takes the day of its first Done, and keeps it, since a failed write may have landed.
  const fixedDay = useRef(request.edit?.dayKey ?? request.forDay);
  const dayNow = (): DayKey => fixedDay.current ?? dayKeyAt(Date.now());
  const draftDay = useRef<DayKey>(undefined);
  const noun = kindLabels[kind].toLowerCase();
  const photoOwner = { ownerType: kind === 'sale' ? 'order' : 'deal', ownerId: id } as const;
  const draft = useKeptForm(
    {
      form,
      noun: request.edit ? 'edit' : noun,
      photoOwner,
      incidental: ['slot', 'kind', 'addToInventory'],
      target({ updatedAt }) {
        draftDay.current = dayNow();
        return { id, dayKey: draftDay.current, updatedAt };
      },
    },
    {
      name: ENTRY_FORM,
      params,
      leave() {
        if (heldId) dispatch(storeParked()).catch(() => undefined);
        dispatch(closeEntry());
      },
    },
  );

  async function record(values: EntryValues) {
    const dayKey = dayNow();
    fixedDay.current = dayKey;
    // The next launch must look for the record on its own day before it restores the draft.
    const storedDay = draftDay.current ?? (request.restored ? null : dayKey);
    if (storedDay === dayKey) draft.flush();
    else await draft.keep();
    const addedLater = request.forDay !== undefined && dayKey !== dayKeyAt(Date.now());
    const input = { ...inputOf(values, dayKey, money), addedLater };
    const effects =
      request.edit && values.kind !== 'sale' && (await dispatch(previewCorrection(input)));
    const answers = [{ label: 'Correct' }];
    if (effects && !(await ask({ title: 'Correct the costs?', message: effects, answers }))) return;
    const cards = listToStock(values, money);
    const saved = await dispatch(storeTransaction(input, cards));
    const stored = findTransaction(selectLedger(store.getState()), input);
    const message = `${kindLabels[values.kind]} saved: ${stored ? summaryOf(stored, money) : ''}`;
    dispatch(showToast(message, saved));
    draft.finish();
    if (values.kind !== 'sale' && values.addToInventory && !cards) await open.dealCards(input);
  }

  const whileOpen = (task: () => Promise<unknown>) => () =>
    save(async () => draft.isClosed() || task());

  const done = whileOpen(async () => {
    change(withName(form.getValues(), form.getValues('nameText')));
    const refused = withRowRefused(form.getValues(), money);
    return refused ? change(refused) : form.handleSubmit(record)();
  });

  const hold = whileOpen(async () => {
    if (draft.hasContent()) await dispatch(parkEntry(draft.current()));
    draft.setAside();
  });

  async function close() {
    if (draft.isClosed()) return;
    if (!draft.hasContent()) return draft.close();
    if ((await draft.askToDiscard(heldId ? [{ label: HOLD }] : [])) === HOLD) await hold();
  }

  return { kind, noun, photoOwner, keepDraft: draft.keep, saving, failure, done, hold, close };
}
