import * as yup from 'yup';
import type { StackRoutes } from '../../../navigation/routes';
import type { ItemInput } from '../../../shared/ledger/changes/items';
import { stockOf } from '../../../shared/ledger/costing/stock';
import type { Ledger } from '../../../shared/ledger/model/ledger';
import type { Condition } from '../../../shared/ledger/model/records';
import { newId } from '../../../shared/services/ids';
import type { DayKey } from '../../../shared/utils/days';
import type { MoneyText } from '../../../shared/utils/moneyText';
import { tidyText } from '../../../shared/utils/text';
import {
  typedCents,
  typedCount,
  countProblem,
  moneyRule,
  nameRule,
  textRule,
} from '../../elements/forms/formRules';

export interface ItemValues {
  id: string;
  /** The version being edited; null for a new item. */
  updatedAt: string | null;
  name: string;
  setName: string;
  condition: Condition;
  buy: string;
  sell: string;
  quantity: string;
  acquiredAt: DayKey;
  notes: string;
}

export function startingValues(
  ledger: Ledger,
  params: StackRoutes['ItemForm'],
  { money, today }: { money: MoneyText; today: DayKey },
): ItemValues {
  if (params.restored) return params.restored as ItemValues;
  const item = params.id === undefined ? undefined : ledger.items.get(params.id);
  return {
    id: item?.id ?? newId(),
    updatedAt: item?.updatedAt ?? null,
    name: item?.name ?? '',
    setName: item?.setName ?? '',
    condition: item?.condition ?? 'NM',
    buy: item ? money.typed(item.buyCents) : '',
    sell: item ? money.typed(item.sellCents) : '',
    quantity: String(item ? stockOf(ledger, item).left : 1),
    acquiredAt: item?.acquiredAt ?? today,
    notes: item?.notes ?? '',
  };
}

/** An item that has sold out can be edited with none left. */
export const leastQuantity = ({ updatedAt }: Pick<ItemValues, 'updatedAt'>) => (updatedAt ? 0 : 1);

export function itemSchema(money: MoneyText) {
  return yup.object({
    name: nameRule('Enter the card’s name'),
    buy: moneyRule(money),
    sell: moneyRule(money),
    quantity: textRule<ItemValues>((text, values) => countProblem(text, leastQuantity(values))),
  });
}

export function inputOf(values: ItemValues, money: MoneyText): ItemInput {
  return {
    id: values.id,
    name: tidyText(values.name),
    setName: tidyText(values.setName) || null,
    condition: values.condition,
    buyCents: typedCents(money, values.buy) ?? 0,
    sellCents: typedCents(money, values.sell) ?? 0,
    left: typedCount(values.quantity) ?? 0,
    acquiredAt: values.acquiredAt,
    notes: values.notes.trim(),
  };
}
