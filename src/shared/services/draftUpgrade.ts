import type { Draft, VersionedDraft } from './drafts';

type Values = Record<string, unknown>;

/** By the form's route. A form that a step leaves out did not change in it. */
type Step = Partial<Record<string, (values: Values) => Values>>;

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
];

export const DRAFT_VERSION = steps.length + 1;

/** A stored draft as today's forms hold it, or null if a later release stored it. */
export function upgradeDraft({ version = 1, ...draft }: VersionedDraft): Draft | null {
  if (version > DRAFT_VERSION) return null;
  const values = steps
    .slice(version - 1)
    .reduce<Values>((older, step) => step[draft.route.name]?.(older) ?? older, { ...draft.values });
  return { ...draft, values };
}
