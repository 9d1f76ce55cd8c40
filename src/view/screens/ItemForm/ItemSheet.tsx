import { useState } from 'react';
import { useForm, useFormState, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { FieldMessage, Labelled } from '../../../design-system/components/Field';
import { Sheet } from '../../../design-system/components/Sheet';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { useDraft } from '../../../hooks/useDraft';
import { useLedger, useMoney, useToday } from '../../../hooks/useLedger';
import { useOpenNew } from '../../../hooks/useOpenNew';
import { useSave } from '../../../hooks/useSave';
import type { ScreenProps } from '../../../navigation/routes';
import { addedByForm } from '../../../shared/ledger/changes/stock/items';
import { sourceDealOf } from '../../../shared/ledger/costing/stock/ancestry';
import { holdingOf } from '../../../shared/ledger/costing/stock/holding';
import { stockOf } from '../../../shared/ledger/costing/stock/stock';
import type { Ledger } from '../../../shared/ledger/model/ledger';
import { termsOf } from '../../../shared/ledger/stockForms/termsForm';
import { useAppDispatch, useAppStore } from '../../../shared/redux/hooks';
import { needEverything } from '../../../shared/redux/ledger/commit';
import { storeItem } from '../../../shared/redux/ledger/recordThunks';
import { selectLedger } from '../../../shared/redux/ledger/selectors';
import { cardSaved } from '../../../shared/redux/stock/stockSlice';
import { dayKeyAt } from '../../../shared/utils/dates/days';
import { typedCents } from '../../../shared/utils/typedText';
import { DateField } from '../../elements/forms/DateField';
import {
  ConditionChoices,
  MoneyField,
  NameField,
  NotesField,
  QuantityField,
  TextField,
  useBoundText,
} from '../../elements/forms/FormFields';
import { resolverOf } from '../../elements/forms/formRules';
import { OwnerFields } from '../../elements/forms/OwnerFields';
import { SaveFooter } from '../../elements/forms/SaveFooter';
import { SetField } from '../../elements/forms/SetField';
import { PhotoField } from '../../elements/photos/PhotoField';
import { inputOf, itemSchema, leastQuantity, startingValues, type ItemValues } from './itemForm';
import { useItemQuestions } from './useItemQuestions';

function PrintedIn({ control }: { control: Control<ItemValues> }) {
  const { value, onChangeText } = useBoundText({ control, name: 'setName' });
  return (
    <SetField
      name={useWatch({ control, name: 'name' })}
      value={value}
      onChangeText={onChangeText}
    />
  );
}

/** What a card's buy price stands for, once more than one amount has gone into it. */
function priceHint(ledger: Ledger, id: string): string {
  const item = ledger.items.get(id);
  const { purchases = [], addedCents = 0 } = item ? holdingOf(ledger, item) : {};
  return [
    'Both are per card.',
    purchases.length > 0 && 'A new buy price replaces the cost of every copy in stock.',
    addedCents > 0 && 'Added costs come on top of the buy price.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function ItemSheet({ route: { params }, navigation }: ScreenProps<'ItemForm'>) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { ifRoomFor } = useOpenNew();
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
  const { id, updatedAt, formId } = start;
  const photoOwner = { ownerType: 'inventory', ownerId: id } as const;
  const noun = updatedAt ? 'edit' : 'card';
  const target = () => ({ id, updatedAt, besides: addedByForm(formId, dayKeyAt(Date.now())) });
  const draft = useDraft<ItemValues>({ form, noun, photoOwner, target });
  const { errors, isSubmitted } = useFormState({ control });
  const [buy, sell, acquiredAt, terms] = useWatch({
    control,
    name: ['buy', 'sell', 'acquiredAt', 'terms'],
  });
  const stored = ledger.items.get(id);
  const own = termsOf(terms).owner === undefined;
  const atALoss = own && (typedCents(money, sell) ?? Infinity) < (typedCents(money, buy) ?? 0);
  const previous = ledger.items.get(params.after ?? '');

  async function record(values: ItemValues, another: boolean) {
    await dispatch(needEverything());
    const now = selectLedger(store.getState());
    const item = now.items.get(id);
    const stock = item && stockOf(now, item);
    const typed = inputOf(values, money, stock);
    const input = stock && updatedAt ? await answered(stock, typed) : typed;
    if (!input) return;
    await draft.beforeSave();
    const change = await dispatch(storeItem(input));

    dispatch(cardSaved(id));
    draft.finish({
      message: `${input.name} saved`,
      change,
    });
    if (another) {
      await ifRoomFor(
        'item',
        () => navigation.navigate('ItemForm', { after: id }),
        `${input.name} saved`,
      );
    }
  }

  const submit = (another: boolean) => () =>
    save(form.handleSubmit(values => record(values, another)));

  return (
    <Sheet
      tall
      title={updatedAt ? 'Edit card' : 'New card'}
      onClose={navigation.goBack}
      footer={
        <SaveFooter saving={saving} failure={failure} onDone={submit(false)}>
          {!updatedAt && (
            <Button
              label="Save and add another"
              variant="outline"
              size="small"
              onPress={submit(true)}
            />
          )}
        </SaveFooter>
      }
    >
      {previous && (
        <Txt role="alert" type="label" shade="successInk">
          {previous.name} saved
        </Txt>
      )}
      <NameField control={control} name="name" autoFocus={!updatedAt} />
      <PrintedIn control={control} />
      <View style={flow.columns}>
        <View style={flow.fill}>
          <TextField
            control={control}
            name="number"
            label="Number"
            placeholder="Optional"
            autoCorrect={false}
          />
        </View>
        <View style={flow.fill}>
          <TextField control={control} name="variant" label="Variant" placeholder="Foil, PSA 9…" />
        </View>
      </View>
      <Labelled label="Condition">
        <ConditionChoices control={control} name="condition" />
      </Labelled>
      <View style={flow.tight}>
        <View style={flow.columns}>
          {own && (
            <View style={flow.fill}>
              <MoneyField
                control={control}
                name="buy"
                label="Buy price"
                placeholder={start.opened.buy === '' ? 'Unknown' : undefined}
              />
            </View>
          )}
          <View style={flow.fill}>
            <MoneyField
              control={control}
              name="sell"
              label="Sell price"
              placeholder={updatedAt ? 'No price' : undefined}
            />
          </View>
        </View>
        <FieldMessage
          warning={
            atALoss ? 'The sell price is below the buy price. You can still save.' : undefined
          }
          hint={own ? priceHint(ledger, id) : 'Per card.'}
        />
      </View>
      <QuantityField
        control={control}
        name="quantity"
        least={leastQuantity(start)}
        hint={updatedAt ? 'For new copies, use Bought more on the card’s page.' : undefined}
      />
      <DateField
        label="Acquired date"
        value={acquiredAt}
        max={today}
        onChange={dayKey => form.setValue('acquiredAt', dayKey)}
      />
      <PhotoField {...photoOwner} beforeLeaving={draft.keep} />
      <NotesField control={control} name="notes" />
      {!(stored && sourceDealOf(ledger, stored)) && (
        <OwnerFields
          offer="It is someone else’s"
          values={terms}
          error={errors.terms?.ownerRate?.message}
          onChange={next => form.setValue('terms', next, { shouldValidate: isSubmitted })}
        />
      )}
    </Sheet>
  );
}
