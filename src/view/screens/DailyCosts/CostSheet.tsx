import { useWatch } from 'react-hook-form';
import { Button } from '../../../design-system/components/Button';
import { Sheet } from '../../../design-system/components/Sheet';
import { Toggle } from '../../../design-system/components/Toggle';
import { Txt } from '../../../design-system/components/Txt';
import { useDates, useLedger, useToday } from '../../../hooks/useLedger';
import type { ScreenProps } from '../../../navigation/routes';
import { showOfCost } from '../../../shared/ledger/reports/periods';
import { tidyText } from '../../../shared/utils/text';
import { DateField } from '../../elements/forms/DateField';
import { MoneyField, TextField } from '../../elements/forms/FormFields';
import { nameRule } from '../../elements/forms/formRules';
import { SaveFooter } from '../../elements/forms/SaveFooter';
import { useMoneyForm, type MoneyValues } from '../../elements/forms/useMoneyForm';
import { useDeleteCost } from './useDeleteCost';

interface CostValues extends MoneyValues {
  label: string;
  fromBox: boolean;
  /** Empty where it names no show. */
  showId: string;
}

export function CostSheet({ navigation, route: { params } }: ScreenProps<'CostForm'>) {
  const dates = useDates();
  const ledger = useLedger();
  const today = useToday();

  const remove = useDeleteCost();
  const cost = ledger.days.get(params.dayKey)?.costs.get(params.id ?? '');
  const { form, finish, footer } = useMoneyForm<CostValues>({
    noun: 'cost',
    stored: cost,
    opening: {
      dayKey: params.dayKey,
      label: cost?.label ?? '',
      fromBox: (cost ?? params).fromBox ?? false,
      showId: (cost ? showOfCost(ledger, cost)?.id : params.showId) ?? '',
    },
    rules: { label: nameRule('Enter what the cost was for') },
    recordOf: ({ label, fromBox, showId }, common) => [
      'dailyCosts',
      {
        ...common,
        label: tidyText(label),
        fromBox: fromBox || undefined,
        showId: showId || undefined,
      },
    ],
  });
  const { control } = form;
  const [dayKey, fromBox, showId] = useWatch({ control, name: ['dayKey', 'fromBox', 'showId'] });
  const forShow = ledger.shows.get(params.showId ?? '');
  const named = cost && showOfCost(ledger, cost);

  return (
    <Sheet
      title={cost ? 'Edit cost' : 'Add cost'}
      onClose={navigation.goBack}
      footer={<SaveFooter {...footer} />}
    >
      <Txt shade="inkSoft">{forShow ? `For ${forShow.name}` : dates.withWeekday(dayKey)}</Txt>
      <TextField
        control={control}
        name="label"
        label="Label"
        placeholder="Table fee"
        autoFocus={!cost}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('amount')}
      />
      <MoneyField
        control={control}
        name="amount"
        label="Amount"
        onSubmitEditing={() => footer.onDone()}
      />
      {forShow && (
        <DateField
          label="Paid on"
          value={dayKey}
          max={today}
          onChange={day => form.setValue('dayKey', day)}
        />
      )}
      <Toggle
        label="Paid from the cash box"
        value={fromBox}
        onChange={on => form.setValue('fromBox', on)}
      />
      {named && (
        <Toggle
          label={`For ${named.name}`}
          value={showId !== ''}
          onChange={on => form.setValue('showId', on ? named.id : '')}
        />
      )}
      {cost && (
        <Button
          label="Delete"
          variant="caution"
          onPress={async () => (await remove(cost)) && finish()}
        />
      )}
    </Sheet>
  );
}
