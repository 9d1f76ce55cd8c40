import type { DayKey } from '../../utils/dates/days';
import type { MoneyText } from '../../utils/moneyText';
import { tidyText } from '../../utils/text';
import { typedCents, typedCount } from '../../utils/typedText';
import type { CardCostInput, PurchaseInput } from '../changes/stock/purchases';
import type { Stock } from '../costing/stock/stock';
import type { Condition } from '../model/records';

// What the forms of Bought more and Add a cost hold, and what that means.

interface OfCard {
  formId: string;
  itemId: string;
  quantity: string;
  sell: string;
  /** The sell price as the form opened. One that is left alone follows the ledger. */
  openedSell: string;
  fromBox: boolean;
}

export interface PurchaseValues extends OfCard {
  buy: string;
  dayKey: DayKey;
  condition: Condition;
}

export interface CardCostValues extends OfCard {
  label: string;
  amount: string;
  variant: string;
}

/** A sell price for a field, in which "No price" is empty. */
export const typedPrice = (money: MoneyText, cents: number) =>
  cents === 0 ? '' : money.typed(cents);

function ofCard({ item }: Stock, formId: string, money: MoneyText): OfCard {
  const sell = typedPrice(money, item.sellCents);
  return { formId, itemId: item.id, quantity: '1', sell, openedSell: sell, fromBox: false };
}

function inputOfCard(values: OfCard, money: MoneyText) {
  const { formId, itemId, quantity, sell, openedSell, fromBox } = values;
  const sellCents = sell === openedSell ? undefined : (typedCents(money, sell) ?? 0);
  return { formId, itemId, units: typedCount(quantity) ?? 0, sellCents, fromBox };
}

/** The buy price starts empty, since last time's would pass unread. */
export function newPurchase(
  stock: Stock,
  formId: string,
  money: MoneyText,
  today: DayKey,
): PurchaseValues {
  return {
    ...ofCard(stock, formId, money),
    buy: '',
    dayKey: today,
    condition: stock.item.condition,
  };
}

export function purchaseOf(values: PurchaseValues, money: MoneyText): PurchaseInput {
  const { buy, dayKey, condition } = values;
  return {
    ...inputOfCard(values, money),
    buyCents: typedCents(money, buy) ?? 0,
    dayKey,
    condition,
  };
}

export function newCardCost(stock: Stock, formId: string, money: MoneyText): CardCostValues {
  const variant = stock.item.variant ?? '';
  return { ...ofCard(stock, formId, money), label: '', amount: '', variant };
}

export function cardCostOf(values: CardCostValues, money: MoneyText): CardCostInput {
  return {
    ...inputOfCard(values, money),
    label: tidyText(values.label),
    amountCents: typedCents(money, values.amount) ?? 0,
    variant: tidyText(values.variant) || undefined,
  };
}
