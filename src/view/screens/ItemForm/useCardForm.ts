import { useState } from 'react';
import { useForm, type DefaultValues } from 'react-hook-form';
import * as yup from 'yup';
import { useAsk } from '../../../design-system/components/Dialog';
import { useDraft } from '../../../hooks/useDraft';
import { useLedger, useMoney } from '../../../hooks/useLedger';
import { useSave } from '../../../hooks/useSave';
import type { StackRoutes } from '../../../navigation/routes';
import { costSentences, type Effects } from '../../../shared/ledger/changes/consequences';
import { idsOfForm } from '../../../shared/ledger/changes/stock/purchases';
import { stockOf, type Stock } from '../../../shared/ledger/costing/stock/stock';
import type {
  CardCostValues,
  PurchaseValues,
} from '../../../shared/ledger/stockForms/purchaseForms';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { commitWithStock, type Build } from '../../../shared/redux/ledger/commit';
import { preview } from '../../../shared/redux/ledger/recordThunks';
import { cardSaved } from '../../../shared/redux/stock/stockSlice';
import { newId } from '../../../shared/services/ids';
import type { DayKey } from '../../../shared/utils/dates/days';
import { resolverOf } from '../../elements/forms/formRules';

interface Options<Values> {
  /** Names the form in the question asked on closing it. */
  noun: string;
  start: (stock: Stock, formId: string) => Values;
  rules: (stock: Stock | undefined) => yup.ObjectShape;
  /** The day on which its stock change goes. */
  dayOf: (values: Values) => DayKey;
}

interface Saving {
  build: Build;
  toast: string;
  /** What else the seller should hear before it is stored. */
  warning?: (effects: Effects) => string | false;
}

/** What Bought more and Add a cost share: the card, the draft, and a Done that first says what else moves. */
export function useCardForm<Values extends PurchaseValues | CardCostValues>(
  params: StackRoutes['BuyMore' | 'AddCost'],
  { noun, start, rules, dayOf }: Options<Values>,
) {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const ledger = useLedger();
  const { show } = useMoney();
  const item = ledger.items.get(params.id);
  const stock = item && stockOf(ledger, item);
  const [opened] = useState(() => (params.restored ?? (stock && start(stock, newId()))) as Values);
  const form = useForm<Values>({
    defaultValues: opened as DefaultValues<Values>,
    resolver: resolverOf(() => yup.object(rules(stock))),
  });
  const { changeId, rowId } = idsOfForm(opened.formId);
  const photoOwner = { ownerType: 'inventory', ownerId: rowId } as const;
  const draft = useDraft<Values>({
    form,
    noun,
    photoOwner,
    target: values => ({
      id: rowId,
      updatedAt: null,
      besides: [{ id: changeId, dayKey: dayOf(values), updatedAt: null }],
    }),
  });
  const { save, saving, failure } = useSave(form);

  async function store({ build, toast, warning }: Saving) {
    const effects = await dispatch(preview(build));
    const moved = effects.profitCents === 0 ? [] : costSentences(effects, show);
    const message = [warning?.(effects), ...moved].filter(Boolean).join(' ');
    const question = { title: `Save this ${noun}?`, message, answers: [{ label: 'Save' }] };
    if (message && !(await ask(question))) return;
    await draft.beforeSave();
    const change = await dispatch(commitWithStock(build));
    const ownRow = change.records.some(([, record]) => record.id === rowId);

    if (ownRow) dispatch(cardSaved(rowId));
    draft.finish({ message: ownRow ? `${toast}, in a new row` : toast, change });
  }

  return {
    stock,
    form,
    photoOwner,
    keepDraft: draft.keep,
    footer: (savingOf: (values: Values) => Saving) => ({
      saving,
      failure,
      onDone: () => save(form.handleSubmit(values => store(savingOf(values)))),
    }),
  };
}
