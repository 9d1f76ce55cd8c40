import sum from 'lodash-es/sum';
import uniq from 'lodash-es/uniq';
import { Button } from '../../../design-system/components/Button';
import { Notice } from '../../../design-system/components/Notice';
import { useDates, useMoney } from '../../../hooks/useLedger';
import { useSave } from '../../../hooks/useSave';
import type { BoxField, BoxRivals } from '../../../shared/ledger/reports/cashBox';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { storeBoxField } from '../../../shared/redux/ledger/dayThunks';
import { showToast } from '../../../shared/redux/session/toastSlice';
import type { DayKey } from '../../../shared/utils/dates/days';
import type { MoneyText } from '../../../shared/utils/moneyText';

const nouns: Record<BoxField, string> = { floatCents: 'float', countedCents: 'count' };

/** "Jan 9 has a float from each device: $500.00 and $100.00". */
export function rivalsText(
  { dayKey, field, amounts }: BoxRivals,
  money: MoneyText,
  dayText: (dayKey: DayKey) => string,
) {
  return `${dayText(dayKey)} has a ${nouns[field]} from each device: ${amounts.map(money.show).join(' and ')}`;
}

/** Two devices each typed a day's float or count. It was one box or two, which only the seller knows. */
export function RivalAmounts({ rivals }: { rivals: BoxRivals }) {
  const dispatch = useAppDispatch();
  const money = useMoney();
  const dates = useDates();
  const { save, failure } = useSave();
  const { dayKey, field, amounts } = rivals;
  const answers = [
    ...uniq(amounts).map(cents => ({ cents, label: `Keep ${money.show(cents)}` })),
    { cents: sum(amounts), label: `Add them: ${money.show(sum(amounts))}` },
  ];
  async function settle(cents: number) {
    const change = await dispatch(storeBoxField({ dayKey, field, cents }));
    dispatch(showToast(`The ${nouns[field]} is ${money.show(cents)}`, change));
  }
  return (
    <Notice tone="warning" message={failure ?? `${rivalsText(rivals, money, dates.short)}.`}>
      {answers.map(({ cents, label }) => (
        <Button
          key={label}
          label={label}
          size="small"
          variant="outline"
          onPress={() => save(() => settle(cents))}
        />
      ))}
    </Notice>
  );
}
