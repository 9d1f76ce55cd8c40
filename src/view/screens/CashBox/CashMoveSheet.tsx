import { Button } from '../../../design-system/components/Button';
import { Sheet } from '../../../design-system/components/Sheet';
import { Txt } from '../../../design-system/components/Txt';
import { useDelete } from '../../../hooks/useDelete';
import { useDates, useLedger, useMoney } from '../../../hooks/useLedger';
import type { ScreenProps } from '../../../navigation/routes';
import { moneyReasonLabels } from '../../../shared/ledger/costing/bookEntries';
import type { CashMove } from '../../../shared/ledger/model/records';
import { tidyText } from '../../../shared/utils/text';
import { MoneyField, TextField } from '../../elements/forms/FormFields';
import { SaveFooter } from '../../elements/forms/SaveFooter';
import { useMoneyForm, type MoneyValues } from '../../elements/forms/useMoneyForm';

export const moveLabels: Record<CashMove['kind'], string> = {
  takenOut: 'Take out',
  putIn: 'Put in',
};

interface MoveValues extends MoneyValues {
  note: string;
}

export function CashMoveSheet({ navigation, route: { params } }: ScreenProps<'CashMoveForm'>) {
  const { dayKey, kind } = params;
  const dates = useDates();
  const money = useMoney();
  const remove = useDelete();
  const move = useLedger()
    .days.get(dayKey)
    ?.cashMoves.get(params.id ?? '');
  const { form, finish, footer } = useMoneyForm<MoveValues>({
    noun: 'cash move',
    stored: move,
    opening: { dayKey, note: move?.note ?? '' },
    recordOf: ({ note }, common) => ['cashMoves', { ...common, kind, note: tidyText(note) }],
  });
  return (
    <Sheet title={moveLabels[kind]} onClose={navigation.goBack} footer={<SaveFooter {...footer} />}>
      <Txt shade="inkSoft">{`${dates.withWeekday(dayKey)}. This changes what the box should hold, and no profit.`}</Txt>
      <MoneyField
        control={form.control}
        name="amount"
        label="Amount"
        autoFocus={!move}
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('note')}
      />
      <TextField
        control={form.control}
        name="note"
        label="Note"
        placeholder={kind === 'takenOut' ? 'To the bank' : 'More change'}
        onSubmitEditing={() => footer.onDone()}
      />
      {move && (
        <Button
          label="Delete"
          variant="caution"
          onPress={async () =>
            (await remove.record(
              ['cashMoves', move],
              `${moneyReasonLabels[kind]}: ${money.show(move.amountCents)}.`,
            )) && finish()
          }
        />
      )}
    </Sheet>
  );
}
