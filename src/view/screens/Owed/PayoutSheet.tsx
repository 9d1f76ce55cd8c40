import { useWatch } from 'react-hook-form';
import { Button } from '../../../design-system/components/Button';
import { Choices } from '../../../design-system/components/Choices';
import { Labelled } from '../../../design-system/components/Field';
import { Sheet } from '../../../design-system/components/Sheet';
import { Txt } from '../../../design-system/components/Txt';
import { useDelete } from '../../../hooks/useDelete';
import { useDates, useLedger, useMoney, useToday } from '../../../hooks/useLedger';
import type { ScreenProps } from '../../../navigation/routes';
import type { Method } from '../../../shared/ledger/model/records';
import { DateField } from '../../elements/forms/DateField';
import { methodChoices, MoneyField } from '../../elements/forms/FormFields';
import { SaveFooter } from '../../elements/forms/SaveFooter';
import { useMoneyForm, type MoneyValues } from '../../elements/forms/useMoneyForm';

interface PayoutValues extends MoneyValues {
  method: Method;
}

export function PayoutSheet({ navigation, route: { params } }: ScreenProps<'PayoutForm'>) {
  const { owner, dueCents = 0 } = params;
  const money = useMoney();
  const dates = useDates();
  const today = useToday();
  const remove = useDelete();
  const payout = useLedger()
    .days.get(params.dayKey)
    ?.payouts.get(params.id ?? '');
  const { form, finish, footer } = useMoneyForm<PayoutValues>({
    noun: 'payout',
    stored: payout,
    opening: {
      dayKey: params.dayKey,
      method: payout?.method ?? 'cash',
      amount: dueCents > 0 ? money.typed(dueCents) : '',
    },
    recordOf: ({ method }, common) => ['payouts', { ...common, owner, method }],
  });
  const [dayKey, method] = useWatch({ control: form.control, name: ['dayKey', 'method'] });
  return (
    <Sheet title="Payout" onClose={navigation.goBack} footer={<SaveFooter {...footer} />}>
      <Txt shade="inkSoft">{`To ${owner}${payout ? `, ${dates.withWeekday(dayKey)}` : ''}. This lowers what is owed, and no profit.`}</Txt>
      <MoneyField control={form.control} name="amount" label="Amount" selectTextOnFocus />
      <Labelled
        label="Paid by"
        hint={method === 'cash' ? 'It comes out of the cash box' : undefined}
      >
        <Choices
          label="Paid by"
          look="pills"
          choices={methodChoices}
          value={method}
          onChange={next => form.setValue('method', next)}
        />
      </Labelled>
      {payout ? (
        <Button
          label="Delete"
          variant="caution"
          onPress={async () =>
            (await remove.record(
              ['payouts', payout],
              `${money.show(payout.amountCents)} to ${owner}.`,
            )) && finish()
          }
        />
      ) : (
        <DateField
          label="Paid on"
          value={dayKey}
          max={today}
          onChange={day => form.setValue('dayKey', day)}
        />
      )}
    </Sheet>
  );
}
