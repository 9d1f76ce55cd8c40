import { useAsk } from '../../../design-system/components/Dialog';
import { useKeptForm } from '../../../hooks/useKeptForm';
import { useMoney } from '../../../hooks/useLedger';
import { useSave } from '../../../hooks/useSave';
import { useSaveDay } from '../../../hooks/useSaveDay';
import { firstStocked, inputOf } from '../../../shared/ledger/entry/saving';
import type { Entry } from '../../../shared/ledger/entry/state';
import { findTransaction } from '../../../shared/ledger/model/lookup';
import { kindLabels } from '../../../shared/ledger/model/records';
import { summaryOf } from '../../../shared/ledger/reports/recordText';
import { useAppDispatch, useAppStore } from '../../../shared/redux/hooks';
import { previewCorrection, storeTransaction } from '../../../shared/redux/ledger/recordThunks';
import { selectLedger } from '../../../shared/redux/ledger/selectors';
import { parkEntry, storeParked } from '../../../shared/redux/session/keptForms';
import { closeEntry, type EntryRequest } from '../../../shared/redux/session/sessionSlice';
import { ENTRY_FORM } from '../../../shared/services/draftUpgrade';
import { dayKeyAt } from '../../../shared/utils/dates/days';
import { useEntry, useSheet } from './sheetStore';

const HOLD = 'Hold';

/** What is no loss when the sheet is closed. */
const INCIDENTAL = [
  'kind',
  'keysTo',
  'unfolded',
  'resizing',
  'side',
  'stocking',
  'checked',
  'addedRate',
  'refusal',
] as const;

/** The ways out of the sheet: Done, Hold and Close. */
export function useEntryActions(request: EntryRequest) {
  const sheet = useSheet();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const money = useMoney();
  const ask = useAsk();
  const { save, saving, failure } = useSave(sheet);
  const day = useSaveDay(sheet.fixedDay);
  const [id, kind] = [useEntry(entry => entry.id), useEntry(entry => entry.kind)];
  const { heldId, ...params } = request;
  const noun = kindLabels[kind].toLowerCase();
  const photoOwner = { ownerType: kind === 'sale' ? 'order' : 'deal', ownerId: id } as const;

  const draft = useKeptForm<Entry>(
    {
      form: sheet,
      noun: request.edit ? 'edit' : noun,
      photoOwner,
      incidental: INCIDENTAL,
      target: entry => ({
        id,
        dayKey: day.now(),
        updatedAt: entry.updatedAt,
        besides: firstStocked(entry, sheet.contextNow()),
      }),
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

  async function record() {
    const entry = sheet.forDone();
    if (!entry) return;
    const { dayKey, triedOn } = day.forSave();
    await draft.beforeSave();
    const addedLater = request.forDay !== undefined && dayKey !== dayKeyAt(Date.now());
    const input = { ...inputOf(entry, { ...sheet.contextNow(), dayKey }), addedLater };
    const effects = request.edit && kind !== 'sale' && (await dispatch(previewCorrection(input)));
    const answers = [{ label: 'Correct' }];
    if (effects && !(await ask({ title: 'Correct the costs?', message: effects, answers }))) return;
    const saved = await dispatch(storeTransaction(input, triedOn));
    const stored = findTransaction(selectLedger(store.getState()), input);
    const summary = stored ? `: ${summaryOf(stored, money)}` : '';
    draft.finish({ message: `${kindLabels[kind]} saved${summary}`, change: saved });
  }

  const whileOpen = (task: () => Promise<unknown>) => () =>
    save(async () => draft.isClosed() || task());

  const hold = whileOpen(async () => {
    if (draft.hasContent()) await dispatch(parkEntry(draft.current()));
    draft.setAside();
  });

  async function close() {
    if (draft.isClosed()) return;
    if (!draft.hasContent()) return draft.close();
    if ((await draft.askToDiscard(heldId ? [{ label: HOLD }] : [])) === HOLD) await hold();
  }

  return {
    kind,
    noun,
    photoOwner,
    keepDraft: draft.keep,
    saving,
    failure,
    done: whileOpen(record),
    hold,
    close,
  };
}
