import { useRef, useState } from 'react';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';
import { Choices } from '../../../design-system/components/Choices';
import { Labelled } from '../../../design-system/components/Field';
import { Notice } from '../../../design-system/components/Notice';
import { Sheet } from '../../../design-system/components/Sheet';
import { Txt } from '../../../design-system/components/Txt';
import { useDraft } from '../../../hooks/useDraft';
import { useDates, useHistoryReady, useLedger, useMoney } from '../../../hooks/useLedger';
import { useSave } from '../../../hooks/useSave';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import type { Ledger } from '../../../shared/ledger/model/ledger';
import { findTransaction } from '../../../shared/ledger/model/lookup';
import { isLive, methodLabels, methods, type Order } from '../../../shared/ledger/model/records';
import { summaryOf, titleOf } from '../../../shared/ledger/reports/recordText';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { storeRefund } from '../../../shared/redux/ledger/recordThunks';
import { showToast } from '../../../shared/redux/session/toastSlice';
import { newId } from '../../../shared/services/ids';
import { dayKeyAt, type DayKey } from '../../../shared/utils/days';
import { typedCents } from '../../../shared/utils/typedText';
import { MoneyField } from '../../elements/forms/FormFields';
import { resolverOf } from '../../elements/forms/formRules';
import { FooterFigure, SaveFooter } from '../../elements/forms/SaveFooter';
import { returnedText } from '../../elements/records/RefundRow';
import { WaitingNotice } from '../../elements/shell/StorageNotice';
import { CardsBack } from './CardsBack';
import {
  cardsBack,
  fullRefund,
  inputOf,
  leftOf,
  refundRules,
  type RefundValues,
} from './refundForm';

const TITLE = 'Refund';

const methodChoices = methods.map(value => ({ value, label: methodLabels[value] }));

function GoingBack({ control }: { control: Control<RefundValues> }) {
  const money = useMoney();
  const [amount, method, back] = useWatch({ control, name: ['amount', 'method', 'back'] });
  const cents = typedCents(money, amount);
  return (
    <FooterFigure
      caption={`${methodLabels[method]} · ${returnedText(cardsBack(back))}`}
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
  const [left] = useState(() => leftOf(ledger, order, id));
  const form = useForm<RefundValues>({
    defaultValues: { ...fullRefund(id, order, left, money), ...restored },
    resolver: resolverOf(() => refundRules(left, money)),
  });
  const { control } = form;
  const { field: method } = useController({ control, name: 'method' });
  // A write that failed may have landed, so a retry keeps the day of the first try.
  const triedOn = useRef<DayKey>(undefined);
  const target = () => ({ id, dayKey: triedOn.current ?? dayKeyAt(Date.now()), updatedAt: null });
  const { keep, finish } = useDraft({ form, noun: 'refund', target });
  const { save, saving, failure } = useSave(form);

  const submit = form.handleSubmit(values =>
    save(async () => {
      const { dayKey } = target();
      triedOn.current = dayKey;
      await keep();
      const input = { ...inputOf(values, left, money), dayKey, order };
      const change = await dispatch(storeRefund(input));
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
          <GoingBack control={control} />
        </SaveFooter>
      }
    >
      <Txt shade="inkSoft">
        {titleOf(order)}, sold {dates.short(order.dayKey)} for {summaryOf(order, money)}. The refund
        counts on today.
      </Txt>
      <MoneyField
        control={control}
        name="amount"
        label="Amount"
        selectTextOnFocus
        hint={left.cents < order.totalCents ? `${money.show(left.cents)} is left` : undefined}
      />
      <Labelled label="Paid back by">
        <Choices
          label="Paid back by"
          look="pills"
          choices={methodChoices}
          value={method.value}
          onChange={method.onChange}
        />
      </Labelled>
      {left.cards.map((card, at) => (
        <CardsBack key={card.itemId ?? ''} control={control} card={card} at={at} />
      ))}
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
