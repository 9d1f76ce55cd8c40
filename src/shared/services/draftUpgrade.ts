import attempt from 'lodash-es/attempt';
import isError from 'lodash-es/isError';
import { isEntryDraft } from '../ledger/entry/state';
import type { TransactionRef } from '../ledger/model/records';
import type { MoneyText } from '../utils/moneyText';
import type { Draft, VersionedDraft } from './drafts';
import { dealCardsOfVersion2, entryOfVersion2 } from './entryDraftUpgrade';

type Values = Record<string, unknown>;

/** By the form's route. A form that a step leaves out did not change in it. */
type Step = Partial<Record<string, (values: Values, money: MoneyText) => Values>>;

/** The first step turns a form's values from version 1 into version 2, and so on. */
const steps: Step[] = [
  {
    Entry: values => ({ ...values, slot: 'amount', parts: [], pricing: null }),
    ItemForm: values => ({
      ...values,
      formId: `${values.id} ${values.updatedAt}`,
      opened: { buy: '', quantity: '' },
      number: '',
      variant: '',
    }),
    DealCards: ({ batchId, rows }) => ({
      batchId,
      rows: JSON.stringify(
        (rows as Values[]).map(({ name, condition, quantity, sell, cost }) => ({
          name,
          setName: '',
          condition,
          quantity,
          value: sell,
          cost,
        })),
      ),
    }),
  },
  { Entry: entryOfVersion2, DealCards: dealCardsOfVersion2 },
];

export const DRAFT_VERSION = steps.length + 1;

/** A stored draft as today's forms hold it. Null if a later release stored it, or if it is damaged. */
export function upgradeDraft(
  { version = 1, ...draft }: VersionedDraft,
  money: MoneyText,
): Draft | null {
  if (version > DRAFT_VERSION) return null;
  const values = attempt(() =>
    steps
      .slice(version - 1)
      .reduce<Values>((older, step) => step[draft.route.name]?.(older, money) ?? older, {
        ...draft.values,
      }),
  );
  // A deal's cards had a form of their own, and are now added on the deal's sheet.
  const { deal } = (draft.route.params ?? {}) as { deal?: TransactionRef };
  const route = deal
    ? { name: ENTRY_FORM, params: { kind: 'buyin', edit: deal, stock: true } }
    : draft.route;
  const sound = !isError(values) && (route.name !== ENTRY_FORM || isEntryDraft(values));
  return sound ? { ...draft, route, values } : null;
}

/** The name under which the entry sheet's draft is stored. */
export const ENTRY_FORM = 'Entry';
