import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Txt } from '../../../../design-system/components/Txt';
import { keepsFocus } from '../../../../design-system/keys';
import { flow } from '../../../../design-system/layout';
import { sizes, space } from '../../../../design-system/tokens/space';
import { useDates, useMoney } from '../../../../hooks/useLedger';
import { emptyLedger } from '../../../../shared/ledger/model/ledger';
import { useAppStore } from '../../../../shared/redux/hooks';
import { momentOf } from '../../../../shared/redux/ledger/commit';
import type { DayKey } from '../../../../shared/utils/days';
import { SaveFooter } from '../../../elements/forms/SaveFooter';
import { inputOf, isEven, type EntryForm } from '../entryForm';
import { linkTrouble } from '../linkTrouble';
import { useWholeLedger } from '../useLinking';
import { cardsLine, changeLine, dueCaption, outcomeOf } from './dueText';
import { Outcome } from './Outcome';

type Watched = Pick<EntryForm, 'form'> & { dayKey: DayKey };

function useInput({ form, dayKey }: Watched) {
  const money = useMoney();
  const values = useWatch({ control: form.control, compute: all => all });
  const input = useMemo(() => inputOf(values, dayKey, money), [dayKey, money, values]);
  return { money, values, input, blank: values.amount === '' && !isEven(values) };
}

function AmountDue(props: Watched) {
  const { money, values, input, blank } = useInput(props);
  const due = money.show(Math.abs(input.amountCents));
  return (
    <>
      <Txt type="label" shade="inkSoft" maxScale={1.2} numberOfLines={2}>
        {dueCaption(values, input, money)}
      </Txt>
      <Txt
        type={due.length > 9 ? 'figure' : 'metric'}
        shade={blank ? 'inkSoft' : 'ink'}
        maxScale={1.1}
        testID="amount-due"
      >
        {due}
      </Txt>
    </>
  );
}

/** The quiet lines: the stickers, the change, and what the seller makes. */
function Remarks(props: Watched) {
  const { money, values, input, blank } = useInput(props);
  const store = useAppStore();
  const dates = useDates();
  const ledger = useWholeLedger();
  const links = values.kind === 'buyin' ? [] : values.links;
  const trouble = ledger && linkTrouble(ledger, input, links, dates);
  const known = ledger ?? (links.length === 0 && emptyLedger);
  const outcome =
    known &&
    (!blank || links.length > 0) &&
    outcomeOf(known, input, momentOf(store.getState()), money);
  const lines = [cardsLine(values, input, money), changeLine(values, input, money)];
  return (
    <View {...keepsFocus} style={styles.remarks}>
      <Txt
        type="small"
        shade={trouble ? 'warningInk' : 'inkSoft'}
        role={trouble ? 'alert' : undefined}
        maxScale={1.2}
        numberOfLines={3}
        style={flow.fill}
      >
        {trouble ?? lines.filter(Boolean).join('\n')}
      </Txt>
      {outcome && <Outcome {...outcome} />}
    </View>
  );
}

interface Props extends Watched {
  saving: boolean;
  failure: string | undefined;
  onDone: () => unknown;
}

/** What is to be paid and how, as the largest figure on the sheet, beside Done. */
export function DueFooter({ form, dayKey, ...save }: Props) {
  return (
    <>
      <Remarks form={form} dayKey={dayKey} />
      <SaveFooter {...save}>
        <AmountDue form={form} dayKey={dayKey} />
      </SaveFooter>
    </>
  );
}

const styles = StyleSheet.create({
  remarks: { ...flow.row, minHeight: sizes.field, marginTop: -6, marginBottom: -space.xs },
});
