import groupBy from 'lodash-es/groupBy';
import * as yup from 'yup';
import type { IncomingRow } from '../../../shared/ledger/changes/items';
import type { Condition, Deal } from '../../../shared/ledger/model/records';
import { newId } from '../../../shared/services/ids';
import type { MoneyText } from '../../../shared/utils/moneyText';
import { foldText, tidyText } from '../../../shared/utils/text';
import {
  typedCents,
  typedCount,
  countProblem,
  nameRule,
  optionalMoneyRule,
  textRule,
} from '../../elements/forms/formRules';

interface RowValues {
  itemId: string;
  name: string;
  condition: Condition;
  quantity: string;
  sell: string;
  /** Empty until the seller fixes it. */
  cost: string;
}

export interface DealCardsValues {
  batchId: string;
  rows: RowValues[];
}

export function newRow(name = '', quantity = 1): RowValues {
  return { itemId: newId(), name, condition: 'NM', quantity: String(quantity), sell: '', cost: '' };
}

/** A row for each name, and one bulk row for the cards that have none. */
export function startingValues({ cardNames, cardCount }: Deal): DealCardsValues {
  const copies = Object.values(groupBy(cardNames, name => `name ${foldText(name)}`));
  const rows = copies.map(names => newRow(names[0], names.length));
  const unnamed = cardCount - cardNames.length;
  if (unnamed > 0) rows.push(newRow(unnamed > 1 ? 'Bulk cards' : '', unnamed));
  return { batchId: newId(), rows };
}

export function dealCardsSchema(money: MoneyText) {
  const row = yup.object({
    name: nameRule('Enter the card’s name'),
    quantity: textRule(text => countProblem(text)),
    sell: optionalMoneyRule(money),
    cost: optionalMoneyRule(money),
  });
  return yup.object({ rows: yup.array(row) });
}

export function incomingRows(rows: RowValues[], money: MoneyText): IncomingRow[] {
  return rows.map(row => ({
    id: row.itemId,
    name: tidyText(row.name),
    condition: row.condition,
    quantity: typedCount(row.quantity) ?? 1,
    sellCents: typedCents(money, row.sell) ?? 0,
    fixedCents: typedCents(money, row.cost),
  }));
}
