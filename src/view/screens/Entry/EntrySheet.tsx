import { useDeferredValue, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { Choices } from '../../../design-system/components/Choices';
import { useAsk } from '../../../design-system/components/Dialog';
import { Notice } from '../../../design-system/components/Notice';
import { Sheet } from '../../../design-system/components/Sheet';
import { useDraft } from '../../../hooks/useDraft';
import { useDates, useMoney } from '../../../hooks/useLedger';
import { useOpenNew } from '../../../hooks/useOpenNew';
import { useSave } from '../../../hooks/useSave';
import type { ScreenProps } from '../../../navigation/routes';
import { findTransaction } from '../../../shared/ledger/model/lookup';
import { kindLabels, type Kind } from '../../../shared/ledger/model/records';
import { useAppDispatch, useAppStore } from '../../../shared/redux/hooks';
import { previewCorrection, storeTransaction } from '../../../shared/redux/ledger/recordThunks';
import { selectLedger } from '../../../shared/redux/ledger/selectors';
import { showToast } from '../../../shared/redux/session/toastSlice';
import { dayKeyAt, type DayKey } from '../../../shared/utils/days';
import { SaveFooter } from '../../elements/forms/SaveFooter';
import { summaryOf } from '../../elements/records/transactionText';
import { Details } from './Details';
import { inputOf, withName, type EntryValues } from './entryForm';
import { Outcome } from './Outcome';
import { Register } from './Register';
import { useEntryForm } from './useEntryForm';

const dealChoices = (['buyin', 'tradein'] as const).map(value => ({
  value,
  label: kindLabels[value],
}));

export function EntrySheet({ route: { params }, navigation }: ScreenProps<'Entry'>) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const money = useMoney();
  const dates = useDates();
  const ask = useAsk();
  const open = useOpenNew();
  const { save, saving, failure } = useSave();
  const entry = useEntryForm(params);
  const { form, change } = entry;
  const [id, kind] = useWatch({ control: form.control, name: ['id', 'kind'] });
  const scroll = useRef<ScrollView>(null);
  // The fast path is drawn first, and the rest straight after.
  const detailed = useDeferredValue(true, false);

  // A record takes the day of its first Done, and keeps it, since a failed write may have landed.
  const fixedDay = useRef(params.edit?.dayKey ?? params.forDay);
  const dayNow = (): DayKey => fixedDay.current ?? dayKeyAt(Date.now());
  const [openedOn] = useState(dayNow);
  const noun = kindLabels[kind].toLowerCase();
  const photoOwner = { ownerType: kind === 'sale' ? 'order' : 'deal', ownerId: id } as const;
  const draft = useDraft({
    form,
    noun: params.edit ? 'edit' : noun,
    photoOwner,
    target: ({ updatedAt }) => ({ id, dayKey: dayNow(), updatedAt }),
  });

  async function record(values: EntryValues) {
    const dayKey = dayNow();
    fixedDay.current = dayKey;
    // The next launch must look for the record on its own day before it restores the draft.
    if (dayKey !== openedOn || params.restored) await draft.keep();
    const addedLater = params.forDay !== undefined && dayKey !== dayKeyAt(Date.now());
    const input = { ...inputOf(values, dayKey, money), addedLater };
    const effects = params.edit && kind !== 'sale' && (await dispatch(previewCorrection(input)));
    if (effects) {
      const message = `${effects} Cards already sold or traded take the new cost too.`;
      if (!(await ask({ title: 'Correct the costs?', message, answers: [{ label: 'Correct' }] }))) {
        return;
      }
    }
    await dispatch(storeTransaction(input));
    const stored = findTransaction(selectLedger(store.getState()), input);
    const message = `${kindLabels[kind]} saved: ${stored ? summaryOf(stored, money) : ''}`;
    dispatch(showToast(message, params.edit ? undefined : { id, dayKey }));
    draft.finish();
    if (values.addToInventory) await open.dealCards(input);
  }

  const done = () =>
    save(() => {
      change(withName(form.getValues(), form.getValues('nameText')));
      return form.handleSubmit(record, errors => {
        if (errors.amount || errors.count) scroll.current?.scrollTo({ y: 0 });
      })();
    });

  const switchTo = (next: Kind) => open.ifRoomFor(next, () => change({ kind: next }));

  return (
    <Sheet
      tall
      title={`${params.edit ? 'Edit' : 'New'} ${noun}`}
      header={
        kind !== 'sale' && !params.edit ? (
          <Choices
            label="Type"
            look="segments"
            choices={dealChoices}
            value={kind}
            onChange={switchTo}
          />
        ) : undefined
      }
      onClose={navigation.goBack}
      scrollRef={scroll}
      openedAt={params.restored ? undefined : params.tappedAt}
      footer={
        <SaveFooter saving={saving} failure={failure} onDone={done}>
          <Outcome form={form} dayKey={openedOn} />
        </SaveFooter>
      }
    >
      {params.forDay && <Notice tone="gold" message={`Adding to ${dates.long(params.forDay)}`} />}
      {params.restored && !params.edit && !params.forDay && (
        <Notice message={`This ${noun} was left unsaved. Done adds it to today`} />
      )}
      <Register {...entry} restored={!!params.restored} onDone={done} />
      {detailed && (
        <Details
          {...entry}
          {...photoOwner}
          dayKey={openedOn}
          scroll={scroll}
          keepDraft={draft.keep}
        />
      )}
    </Sheet>
  );
}
