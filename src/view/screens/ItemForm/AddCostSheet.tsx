import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FieldMessage } from '../../../design-system/components/Field';
import { Notice } from '../../../design-system/components/Notice';
import { Sheet } from '../../../design-system/components/Sheet';
import { Toggle } from '../../../design-system/components/Toggle';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { useHistoryReady, useMoney } from '../../../hooks/useLedger';
import type { ScreenProps } from '../../../navigation/routes';
import {
  addCost,
  copiesToCost,
  getsOwnRow,
  type CardCostInput,
} from '../../../shared/ledger/changes/stock/purchases';
import type { Stock } from '../../../shared/ledger/costing/stock/stock';
import {
  cardCostOf,
  newCardCost,
  type CardCostValues,
} from '../../../shared/ledger/stockForms/purchaseForms';
import { dayKeyAt } from '../../../shared/utils/dates/days';
import { countProblem, optionalMoneyProblem, typedCount } from '../../../shared/utils/typedText';
import { MoneyField, QuantityField, TextField } from '../../elements/forms/FormFields';
import { moneyRule, textRule } from '../../elements/forms/formRules';
import { SaveFooter } from '../../elements/forms/SaveFooter';
import { figureOf } from '../../elements/records/countText';
import { useCardForm } from './useCardForm';

function copiesProblem(text: string, stock: Stock | undefined): string | undefined {
  const most = stock ? copiesToCost(stock) : Infinity;
  return (typedCount(text) ?? 0) > most
    ? `There ${most === 1 ? 'is' : 'are'} only ${most}`
    : countProblem(text);
}

function whereItGoes(stock: Stock, input: CardCostInput): string | undefined {
  if (stock.left === 0) return 'None is left, so the cost goes to the last that left.';
  if (!getsOwnRow(stock, input)) return undefined;
  return input.units === 1
    ? 'This copy becomes a row of its own.'
    : 'These copies become a row of their own.';
}

export function AddCostSheet({ route, navigation }: ScreenProps<'AddCost'>) {
  const money = useMoney();
  const ready = useHistoryReady();
  const { stock, form, footer } = useCardForm<CardCostValues>(route.params, {
    noun: 'cost',
    start: (card, formId) => newCardCost(card, formId, money),
    rules: card => ({
      amount: moneyRule(money),
      quantity: textRule(text => copiesProblem(text, card)),
      sell: textRule(text => optionalMoneyProblem(money, text)),
    }),
    dayOf: () => dayKeyAt(Date.now()),
  });
  const { control } = form;
  const input = cardCostOf(useWatch({ control }) as CardCostValues, money);
  const where = ready && stock && whereItGoes(stock, input);

  const saving = footer(values => ({
    build: (now, moment) => addCost(now, cardCostOf(values, money), moment),
    toast: 'Cost added',
  }));

  return (
    <Sheet tall title="Add a cost" onClose={navigation.goBack} footer={<SaveFooter {...saving} />}>
      <Txt type="title">{stock?.item.name}</Txt>
      <View style={flow.tight}>
        <View style={flow.columns}>
          <View style={flow.fill}>
            <MoneyField control={control} name="amount" label="Amount" autoFocus />
          </View>
          <View style={flow.fill}>
            <TextField control={control} name="label" label="What for" placeholder="Grading" />
          </View>
        </View>
        <FieldMessage hint="It becomes part of the card’s cost, so do not add it as a daily cost too." />
      </View>
      {stock && (copiesToCost(stock) > 1 || input.units !== 1) && (
        <QuantityField
          control={control}
          name="quantity"
          hint={`Of ${figureOf(copiesToCost(stock))}. The amount is for these copies together.`}
        />
      )}
      <Toggle
        label="Paid from the cash box"
        value={input.fromBox}
        onChange={fromBox => form.setValue('fromBox', fromBox)}
      />
      <View style={flow.columns}>
        <View style={flow.fill}>
          <TextField control={control} name="variant" label="Variant" placeholder="PSA 9" />
        </View>
        <View style={flow.fill}>
          <MoneyField control={control} name="sell" label="Sell price" placeholder="No price" />
        </View>
      </View>
      {!!where && <Notice message={where} />}
    </Sheet>
  );
}
