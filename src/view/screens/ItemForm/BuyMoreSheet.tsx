import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FieldMessage, Labelled } from '../../../design-system/components/Field';
import { Notice } from '../../../design-system/components/Notice';
import { Sheet } from '../../../design-system/components/Sheet';
import { Toggle } from '../../../design-system/components/Toggle';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { useHistoryReady, useLedger, useMoney, useToday } from '../../../hooks/useLedger';
import type { ScreenProps } from '../../../navigation/routes';
import {
  batchReason,
  buyMore,
  type BatchReason,
} from '../../../shared/ledger/changes/stock/purchases';
import type { Stock } from '../../../shared/ledger/costing/stock/stock';
import {
  newPurchase,
  purchaseOf,
  type PurchaseValues,
} from '../../../shared/ledger/stockForms/purchaseForms';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectFormChanges } from '../../../shared/redux/photos/photoSlice';
import { countProblem, optionalMoneyProblem } from '../../../shared/utils/typedText';
import { DateField } from '../../elements/forms/DateField';
import { ConditionChoices, MoneyField, QuantityField } from '../../elements/forms/FormFields';
import { moneyRule, textRule } from '../../elements/forms/formRules';
import { FooterFigure, SaveFooter } from '../../elements/forms/SaveFooter';
import { PhotoField } from '../../elements/photos/PhotoField';
import { figureOf } from '../../elements/records/countText';
import { useCardForm } from './useCardForm';

const batchTexts: Record<BatchReason, string> = {
  deal: 'These become a new batch, outside the deal that the card came in.',
  consigned: 'These become a new batch of your own, apart from the consigned ones.',
  unknownCost: 'These become a new batch, since the cost of the others is unknown.',
  condition: 'These become a new batch, in their own condition.',
  repriced: 'These become a new batch, since the card has had a new buy price after that day.',
  closed: 'These become a new batch.',
  photo: 'These become a new batch, with their own photo.',
};

const sharedText = ({ left }: Stock) =>
  left > 0
    ? `These join the ${figureOf(left)} in stock. All have this sell price, and each sale takes an equal share of what they all cost.`
    : 'These go in this card’s row.';

export function BuyMoreSheet({ route, navigation }: ScreenProps<'BuyMore'>) {
  const ledger = useLedger();
  const money = useMoney();
  const today = useToday();
  const ready = useHistoryReady();
  const { stock, form, photoOwner, keepDraft, footer } = useCardForm<PurchaseValues>(route.params, {
    noun: 'purchase',
    start: (card, formId) => newPurchase(card, formId, money, today),
    rules: () => ({
      quantity: textRule(text => countProblem(text)),
      buy: moneyRule(money),
      sell: textRule(text => optionalMoneyProblem(money, text)),
    }),
    dayOf: values => values.dayKey,
  });
  const { control } = form;
  const pictured = useAppSelector(state => selectFormChanges(state, photoOwner.ownerId).length > 0);
  const input = { ...purchaseOf(useWatch({ control }) as PurchaseValues, money), pictured };
  const reason = stock && batchReason(ledger, stock, input);

  const saving = footer(values => {
    const purchase = { ...purchaseOf(values, money), pictured };
    return {
      build: (now, moment) => buyMore(now, purchase, moment),
      toast: `Bought ${figureOf(purchase.units)} more`,
      warning: ({ returning }) =>
        !reason &&
        returning < purchase.units &&
        `The card has been counted or sold since that day, so its stock rises by ${figureOf(returning)}, not ${figureOf(purchase.units)}.`,
    };
  });

  return (
    <Sheet
      tall
      title="Bought more"
      onClose={navigation.goBack}
      footer={
        <SaveFooter {...saving}>
          <FooterFigure caption="Paid in all" value={money.show(input.units * input.buyCents)} />
        </SaveFooter>
      }
    >
      <Txt type="title">{stock?.item.name}</Txt>
      <QuantityField control={control} name="quantity" />
      <View style={flow.tight}>
        <View style={flow.columns}>
          <View style={flow.fill}>
            <MoneyField control={control} name="buy" label="Buy price" autoFocus />
          </View>
          <View style={flow.fill}>
            <MoneyField control={control} name="sell" label="Sell price" placeholder="No price" />
          </View>
        </View>
        <FieldMessage hint="Both are per card. This is the cards’ cost, so do not add it as a daily cost too." />
      </View>
      <Toggle
        label="Paid from the cash box"
        value={input.fromBox}
        onChange={fromBox => form.setValue('fromBox', fromBox)}
      />
      <Labelled label="Condition">
        <ConditionChoices control={control} name="condition" />
      </Labelled>
      <DateField
        label="Day bought"
        value={input.dayKey}
        max={today}
        onChange={dayKey => form.setValue('dayKey', dayKey)}
      />
      {ready && stock && <Notice message={reason ? batchTexts[reason] : sharedText(stock)} />}
      {reason && <PhotoField {...photoOwner} beforeLeaving={keepDraft} />}
    </Sheet>
  );
}
