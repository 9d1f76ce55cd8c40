import sum from 'lodash-es/sum';
import { useState } from 'react';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';
import * as yup from 'yup';
import { Choices } from '../../../design-system/components/Choices';
import { Labelled } from '../../../design-system/components/Field';
import { Notice } from '../../../design-system/components/Notice';
import { Sheet } from '../../../design-system/components/Sheet';
import { Txt } from '../../../design-system/components/Txt';
import { useDraft } from '../../../hooks/useDraft';
import { useDates, useHistoryReady, useLedger, useMoney } from '../../../hooks/useLedger';
import { useSave } from '../../../hooks/useSave';
import { useSaveDay } from '../../../hooks/useSaveDay';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { refundable, type Refundable } from '../../../shared/ledger/changes/refunds';
import {
  copiesBack,
  fittedBack,
  fullRefund,
  refundAmountText,
  refundInputOf,
  type RefundValues,
} from '../../../shared/ledger/entry/refundForm';
import type { Ledger } from '../../../shared/ledger/model/ledger';
import { findTransaction } from '../../../shared/ledger/model/lookup';
import { isLive, methodLabels, type Order } from '../../../shared/ledger/model/records';
import { summaryOf, titleOf } from '../../../shared/ledger/reports/recordText';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { storeRefund } from '../../../shared/redux/ledger/recordThunks';
import { showToast } from '../../../shared/redux/session/toastSlice';
import { newId } from '../../../shared/services/ids';
import type { MoneyText } from '../../../shared/utils/moneyText';
import { moneyProblem, typedCents, typedCount } from '../../../shared/utils/typedText';
import { AmountField, methodChoices } from '../../elements/forms/FormFields';
import { resolverOf, textRule } from '../../elements/forms/formRules';
import { FooterFigure, SaveFooter } from '../../elements/forms/SaveFooter';
import { returnedText } from '../../elements/records/RefundRow';
import { WaitingNotice } from '../../elements/shell/StorageNotice';
import { CardsBack } from './CardsBack';

const TITLE = 'Refund';

function refundRules(left: Refundable, money: MoneyText) {
  const most = Math.max(0, left.cents);
  const counts = left.lines.map(line =>
    textRule(text =>
      (typedCount(text) ?? Infinity) > line.left
        ? `Enter a number from 0 to ${line.left}`
        : undefined,
    ),
  );
  const amount = textRule(text =>
    (typedCents(money, text) ?? 0) > most
      ? `At most ${money.show(most)} is left to refund`
      : moneyProblem(money, text),
  );
  return yup.object({
    amount: yup.lazy(typed => (typed === null ? yup.mixed().nullable() : amount)),
    back: counts[0] ? yup.tuple([counts[0], ...counts.slice(1)]) : yup.array(),
  });
}

interface Watching {
  control: Control<RefundValues>;
  left: Refundable;
}

function useAmountText({ control, left }: Watching): string {
  const [amount, back] = useWatch({ control, name: ['amount', 'back'] });
  return refundAmountText({ amount, back }, left, useMoney());
}

/** It follows the cards that come back until it is typed over. */
function Amount({ order, ...watching }: Watching & { order: Order }) {
  const { field, fieldState } = useController({ control: watching.control, name: 'amount' });
  const { cents } = watching.left;
  const { show } = useMoney();
  return (
    <AmountField
      label="Amount"
      selectTextOnFocus
      value={useAmountText(watching)}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      hint={cents < order.totalCents ? `${show(Math.max(0, cents))} is left` : undefined}
    />
  );
}

function GoingBack(watching: Watching) {
  const money = useMoney();
  const [method, back] = useWatch({ control: watching.control, name: ['method', 'back'] });
  const cents = typedCents(money, useAmountText(watching));
  return (
    <FooterFigure
      caption={`${methodLabels[method]} · ${returnedText(sum(copiesBack({ back })))}`}
      value={cents === undefined ? '—' : money.show(cents)}
    />
  );
}

function RefundForm(props: { ledger: Ledger; order: Order; restored?: Partial<RefundValues> }) {
  const { ledger, order, restored } = props;
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const money = useMoney();
  const dates = useDates();
  const [id] = useState(() => restored?.id ?? newId());
  const [left] = useState(() => refundable(ledger, order, id));
  const form = useForm<RefundValues>({
    defaultValues: {
      ...fullRefund(id, order, left),
      ...restored,
      ...(restored?.back && { back: fittedBack(restored.back, left) }),
    },
    resolver: resolverOf(() => refundRules(left, money)),
  });
  const { control } = form;
  const { field: method } = useController({ control, name: 'method' });
  const day = useSaveDay();
  const target = () => ({ id, dayKey: day.now(), updatedAt: null });
  const { beforeSave, finish } = useDraft<RefundValues>({ form, noun: 'refund', target });
  const { save, saving, failure } = useSave(form);

  const submit = form.handleSubmit(values =>
    save(async () => {
      const { dayKey, triedOn } = day.forSave();
      await beforeSave();
      const input = { ...refundInputOf(values, left, money), dayKey, order };
      const change = await dispatch(storeRefund(input, triedOn));
      dispatch(showToast(`Refunded ${money.show(input.amountCents)}`, change));
      finish();
    }),
  );

  return (
    <Sheet
      title={TITLE}
      onClose={navigation.goBack}
      footer={
        <SaveFooter saving={saving} failure={failure} onDone={submit}>
          <GoingBack control={control} left={left} />
        </SaveFooter>
      }
    >
      <Txt shade="inkSoft">
        {titleOf(order)}, sold {dates.short(order.dayKey)} for {summaryOf(order, money)}. The refund
        counts on today.
      </Txt>
      {left.lines.map((line, at) => (
        <CardsBack
          key={line.id}
          control={control}
          line={line}
          alone={left.lines.length === 1 && order.cardNames.length === 0}
          at={at}
        />
      ))}
      <Amount control={control} left={left} order={order} />
      <Labelled label="Paid back by">
        <Choices
          label="Paid back by"
          look="pills"
          choices={methodChoices}
          value={method.value}
          onChange={method.onChange}
        />
      </Labelled>
    </Sheet>
  );
}

export function RefundSheet({ navigation, route: { params } }: ScreenProps<'Refund'>) {
  const ledger = useLedger();
  // A sale's earlier refunds may be on any day.
  const complete = useHistoryReady();
  const order = findTransaction(ledger, params.order);
  if (complete && order?.kind === 'sale' && isLive(order)) {
    return <RefundForm ledger={ledger} order={order} restored={params.restored} />;
  }
  return (
    <Sheet title={TITLE} onClose={navigation.goBack}>
      {complete ? <Notice message="This sale has been deleted" /> : <WaitingNotice />}
    </Sheet>
  );
}
