import * as yup from 'yup';
import type { StackRoutes } from '../../../navigation/routes';
import { shownBuyCents, type ItemInput } from '../../../shared/ledger/changes/stock/items';
import { stockOf, type Stock } from '../../../shared/ledger/costing/stock/stock';
import type { Ledger } from '../../../shared/ledger/model/ledger';
import type { Condition } from '../../../shared/ledger/model/records';
import { typedPrice } from '../../../shared/ledger/stockForms/purchaseForms';
import {
  ownerRateProblem,
  termsOf,
  typedTerms,
  type TermsValues,
} from '../../../shared/ledger/stockForms/termsForm';
import { newId } from '../../../shared/services/ids';
import type { DayKey } from '../../../shared/utils/dates/days';
import type { MoneyText } from '../../../shared/utils/moneyText';
import { tidyText } from '../../../shared/utils/text';
import {
  countProblem,
  moneyProblem,
  optionalMoneyProblem,
  typedCents,
  typedCount,
} from '../../../shared/utils/typedText';
import { nameRule, textRule } from '../../elements/forms/formRules';

export interface ItemValues {
  id: string;
  /** The version being edited; null for a new item. */
  updatedAt: string | null;
  formId: string;
  /** The fields as the form opened. One that is left alone follows the ledger. */
  opened: { buy: string; quantity: string };
  name: string;
  setName: string;
  number: string;
  variant: string;
  condition: Condition;
  buy: string;
  sell: string;
  quantity: string;
  acquiredAt: DayKey;
  notes: string;
  terms: TermsValues;
}

export function startingValues(
  ledger: Ledger,
  params: StackRoutes['ItemForm'],
  { money, today }: { money: MoneyText; today: DayKey },
): ItemValues {
  if (params.restored) {
    return { terms: typedTerms(undefined, money), ...params.restored } as ItemValues;
  }
  const item = params.id === undefined ? undefined : ledger.items.get(params.id);
  // The next card out of a box is likely to be of the same set, state, day and owner.
  const like = item ?? ledger.items.get(params.after ?? '');
  const stock = item && stockOf(ledger, item);
  const buyCents = stock ? shownBuyCents(stock) : null;
  const opened = {
    buy: buyCents === null ? '' : money.typed(buyCents),
    quantity: String(stock?.left ?? 1),
  };
  return {
    ...opened,
    // A card that stops being someone else's has been bought, at a price that must be typed.
    ...(item?.owner !== undefined && { buy: '' }),
    opened,
    formId: newId(),
    id: item?.id ?? newId(),
    updatedAt: item?.updatedAt ?? null,
    name: item?.name ?? '',
    setName: like?.setName ?? '',
    number: item?.number ?? '',
    variant: item?.variant ?? '',
    condition: like?.condition ?? 'NM',
    sell: item ? typedPrice(money, item.sellCents) : '',
    acquiredAt: like?.acquiredAt ?? today,
    notes: item?.notes ?? '',
    terms: typedTerms(like, money),
  };
}

/** An item that has sold out can be edited with none left. */
export const leastQuantity = ({ updatedAt }: Pick<ItemValues, 'updatedAt'>) => (updatedAt ? 0 : 1);

export function itemSchema(money: MoneyText) {
  return yup.object({
    name: nameRule('Enter the card’s name'),
    terms: yup.object({ ownerRate: textRule<TermsValues>((_, terms) => ownerRateProblem(terms)) }),
    // A cost may be left unknown, but one that is known cannot become so.
    buy: textRule<ItemValues>((text, { opened, terms }) =>
      termsOf(terms).owner !== undefined
        ? undefined
        : opened.buy === ''
          ? optionalMoneyProblem(money, text)
          : moneyProblem(money, text),
    ),
    sell: textRule<ItemValues>((text, { updatedAt }) =>
      updatedAt ? optionalMoneyProblem(money, text) : moneyProblem(money, text),
    ),
    quantity: textRule<ItemValues>((text, values) => countProblem(text, leastQuantity(values))),
  });
}

export function inputOf(values: ItemValues, money: MoneyText, stock?: Stock): ItemInput {
  const { id, formId, opened, buy, quantity } = values;
  const terms = termsOf(values.terms);
  const buyCents =
    stock && buy === opened.buy ? shownBuyCents(stock) : (typedCents(money, buy) ?? null);
  return {
    ...terms,
    id,
    formId,
    name: tidyText(values.name),
    setName: tidyText(values.setName) || null,
    number: tidyText(values.number).replace(/^# ?/, '') || undefined,
    variant: tidyText(values.variant) || undefined,
    condition: values.condition,
    buyCents: terms.owner === undefined ? buyCents : 0,
    sellCents: typedCents(money, values.sell) ?? 0,
    left: stock && quantity === opened.quantity ? stock.left : (typedCount(quantity) ?? 0),
    acquiredAt: values.acquiredAt,
    notes: values.notes.trim(),
  };
}
