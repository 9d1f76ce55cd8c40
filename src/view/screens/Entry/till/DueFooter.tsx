import { memo, useDeferredValue } from 'react';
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
import { dueCents, inputOf, isEven, type EntryForm, type EntryValues } from '../entryForm';
import { linkTrouble } from '../linkTrouble';
import { useWholeLedger } from '../useLinking';
import { dueCaption, outcomeOf, quietLines } from './dueText';
import { Outcome } from './Outcome';

type Watched = Pick<EntryForm, 'form'>;

interface Where {
  dayKey: DayKey;
  /** What the header has no room to say. */
  remark?: string;
}

const useValues = ({ form }: Watched) => useWatch({ control: form.control, compute: all => all });

const isBlank = (values: EntryValues) => values.amount === '' && !isEven(values);

function AmountDue(props: Watched) {
  const money = useMoney();
  const values = useValues(props);
  const due = money.show(dueCents(values, money));
  return (
    <>
      <Txt type="label" shade="inkSoft" maxScale={1.2} numberOfLines={1}>
        {dueCaption(values)}
      </Txt>
      <Txt
        type={due.length > 9 ? 'figure' : 'metric'}
        shade={isBlank(values) ? 'inkSoft' : 'ink'}
        maxScale={1.1}
        testID="amount-due"
      >
        {due}
      </Txt>
    </>
  );
}

/** The quiet lines: the stickers, the change, and what the seller makes. */
const Remarks = memo(function Lines({ values, dayKey, remark }: Where & { values: EntryValues }) {
  const money = useMoney();
  const input = inputOf(values, dayKey, money);
  const store = useAppStore();
  const dates = useDates();
  const ledger = useWholeLedger();
  const links = values.kind === 'buyin' ? [] : values.links;
  const trouble = ledger && linkTrouble(ledger, input, links, dates);
  const known = ledger ?? (links.length === 0 && emptyLedger);
  const outcome =
    known &&
    (!isBlank(values) || links.length > 0) &&
    outcomeOf(known, input, momentOf(store.getState()), money);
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
        {!trouble && remark && (
          <Txt type="caption" shade="goldInk" maxScale={1.2}>{`${remark}\n`}</Txt>
        )}
        {trouble ?? quietLines(values, input, money)}
      </Txt>
      {outcome && <Outcome {...outcome} />}
    </View>
  );
});

/** They follow a key by a frame, so that the price and its chips do not wait for the costing. */
function LateRemarks({ form, ...where }: Watched & Where) {
  return <Remarks values={useDeferredValue(useValues({ form }))} {...where} />;
}

interface Props extends Watched, Where {
  saving: boolean;
  failure: string | undefined;
  onDone: () => unknown;
}

/** What is to be paid and how, as the largest figure on the sheet, beside Done. */
export function DueFooter({ form, dayKey, remark, ...save }: Props) {
  return (
    <>
      <LateRemarks form={form} dayKey={dayKey} remark={remark} />
      <SaveFooter {...save}>
        <AmountDue form={form} />
      </SaveFooter>
    </>
  );
}

const styles = StyleSheet.create({
  remarks: { ...flow.row, minHeight: sizes.field, marginTop: -6, marginBottom: -space.xs },
});
