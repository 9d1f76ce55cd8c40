import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FieldMessage, Labelled } from '../../../design-system/components/Field';
import { Sheet } from '../../../design-system/components/Sheet';
import { flow } from '../../../design-system/layout';
import { useDraft } from '../../../hooks/useDraft';
import { useLedger, useMoney, useToday } from '../../../hooks/useLedger';
import { useSave } from '../../../hooks/useSave';
import type { ScreenProps } from '../../../navigation/routes';
import { makesBatch } from '../../../shared/ledger/changes/items';
import { stockOf } from '../../../shared/ledger/costing/stock';
import { useAppDispatch, useAppStore } from '../../../shared/redux/hooks';
import { needEverything } from '../../../shared/redux/ledger/commit';
import { storeItem } from '../../../shared/redux/ledger/recordThunks';
import { selectLedger } from '../../../shared/redux/ledger/selectors';
import { showToast } from '../../../shared/redux/session/toastSlice';
import { DateField } from '../../elements/forms/DateField';
import {
  ConditionChoices,
  MoneyField,
  NameField,
  NotesField,
  QuantityField,
} from '../../elements/forms/FormFields';
import { typedCents, resolverOf } from '../../elements/forms/formRules';
import { SaveFooter } from '../../elements/forms/SaveFooter';
import { PhotoField } from '../../elements/photos/PhotoField';
import { inputOf, itemSchema, leastQuantity, startingValues, type ItemValues } from './itemForm';
import { SetField } from './SetField';
import { useItemQuestions } from './useItemQuestions';

export function ItemSheet({ route: { params }, navigation }: ScreenProps<'ItemForm'>) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const answered = useItemQuestions();
  const ledger = useLedger();
  const money = useMoney();
  const today = useToday();
  const [start] = useState(() => startingValues(ledger, params, { money, today }));
  const form = useForm<ItemValues>({
    defaultValues: start,
    resolver: resolverOf(() => itemSchema(money)),
  });
  const { save, saving, failure } = useSave(form);
  const { control } = form;
  const { id, updatedAt } = start;
  const photoOwner = { ownerType: 'inventory', ownerId: id } as const;
  const noun = updatedAt ? 'edit' : 'card';
  const draft = useDraft({ form, noun, photoOwner, target: () => ({ id, updatedAt }) });
  const [buy, sell, acquiredAt] = useWatch({ control, name: ['buy', 'sell', 'acquiredAt'] });
  const atALoss = (typedCents(money, sell) ?? Infinity) < (typedCents(money, buy) ?? 0);

  async function record(values: ItemValues) {
    await dispatch(needEverything());
    const now = selectLedger(store.getState());
    const item = now.items.get(id);
    const stock = item && stockOf(now, item);
    const typed = inputOf(values, money, stock);
    const input = stock && updatedAt ? await answered(stock, typed) : typed;
    if (!input) return;
    const change = await dispatch(storeItem(input));
    const batched = stock && makesBatch(stock, input);
    dispatch(showToast(`${input.name} ${batched ? 'added as a new batch' : 'saved'}`, change));
    draft.finish();
  }

  return (
    <Sheet
      tall
      title={updatedAt ? 'Edit card' : 'New card'}
      onClose={navigation.goBack}
      footer={
        <SaveFooter
          saving={saving}
          failure={failure}
          onDone={() => save(form.handleSubmit(record))}
        />
      }
    >
      <NameField control={control} name="name" autoFocus={!updatedAt} />
      <SetField control={control} />
      <Labelled label="Condition">
        <ConditionChoices control={control} name="condition" />
      </Labelled>
      <View style={flow.tight}>
        <View style={flow.columns}>
          <View style={flow.fill}>
            <MoneyField control={control} name="buy" label="Buy price" />
          </View>
          <View style={flow.fill}>
            <MoneyField control={control} name="sell" label="Sell price" />
          </View>
        </View>
        <FieldMessage
          warning={
            atALoss ? 'The sell price is below the buy price. You can still save.' : undefined
          }
          hint="Both are per card."
        />
      </View>
      <QuantityField control={control} name="quantity" least={leastQuantity(start)} />
      <DateField
        label="Acquired date"
        value={acquiredAt}
        max={today}
        onChange={dayKey => form.setValue('acquiredAt', dayKey)}
      />
      <PhotoField {...photoOwner} beforeLeaving={draft.keep} />
      <NotesField control={control} name="notes" />
    </Sheet>
  );
}
