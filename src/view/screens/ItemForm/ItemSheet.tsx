import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useAsk } from '../../../design-system/components/Dialog';
import { FieldMessage, Labelled } from '../../../design-system/components/Field';
import { Sheet } from '../../../design-system/components/Sheet';
import { flow } from '../../../design-system/layout';
import { useDraft } from '../../../hooks/useDraft';
import { useLedger, useMoney, useToday } from '../../../hooks/useLedger';
import { useSave } from '../../../hooks/useSave';
import type { ScreenProps } from '../../../navigation/routes';
import { stockOf } from '../../../shared/ledger/costing/stock';
import { useAppDispatch, useAppStore } from '../../../shared/redux/hooks';
import { needEverything } from '../../../shared/redux/ledger/commit';
import { storeItem } from '../../../shared/redux/ledger/recordThunks';
import { selectLedger } from '../../../shared/redux/ledger/selectors';
import { showToast } from '../../../shared/redux/session/toastSlice';
import { counted } from '../../../shared/utils/text';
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

const CORRECT_PAST = 'Correct past sales';

export function ItemSheet({ route: { params }, navigation }: ScreenProps<'ItemForm'>) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const ask = useAsk();
  const ledger = useLedger();
  const money = useMoney();
  const today = useToday();
  const { save, saving, failure } = useSave();
  const [start] = useState(() => startingValues(ledger, params, { money, today }));
  const form = useForm<ItemValues>({
    defaultValues: start,
    resolver: resolverOf(() => itemSchema(money)),
  });
  const { control } = form;
  const { id, updatedAt } = start;
  const photoOwner = { ownerType: 'inventory', ownerId: id } as const;
  const noun = updatedAt ? 'edit' : 'card';
  const draft = useDraft({ form, noun, photoOwner, target: () => ({ id, updatedAt }) });
  const [buy, sell, acquiredAt] = useWatch({ control, name: ['buy', 'sell', 'acquiredAt'] });
  const atALoss = (typedCents(money, sell) ?? Infinity) < (typedCents(money, buy) ?? 0);
  const lotCents = ledger.items.get(id)?.lotCents;

  async function record(values: ItemValues) {
    const input = inputOf(values, money);
    await dispatch(needEverything());
    const now = selectLedger(store.getState());
    const before = now.items.get(id);
    const gone = before && before.buyCents !== input.buyCents ? stockOf(now, before).taken : 0;
    if (gone > 0) {
      const answer = await ask({
        title: 'Correct past sales too?',
        message: `${counted(gone, 'card')} already sold or traded at the old buy price. Correcting changes their profit. Cards still in stock cost ${money.show(input.buyCents)} either way.`,
        answers: [{ label: 'Leave past sales', variant: 'outline' }, { label: CORRECT_PAST }],
      });
      if (!answer) return;
      input.correctPast = answer === CORRECT_PAST;
    }
    await dispatch(storeItem(input));
    dispatch(showToast(`${input.name} saved`));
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
      <QuantityField
        control={control}
        name="quantity"
        least={leastQuantity(start)}
        hint={
          lotCents === undefined
            ? undefined
            : `These came in a deal for ${money.show(lotCents)} together. A new count shares that cost.`
        }
      />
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
