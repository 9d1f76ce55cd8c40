import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../design-system/components/Button';
import { Txt } from '../../../../design-system/components/Txt';
import { keepsFocus } from '../../../../design-system/keys';
import { flow, useLayout } from '../../../../design-system/layout';
import { sizes, space } from '../../../../design-system/tokens/space';
import { useMoney } from '../../../../hooks/useLedger';
import { settled } from '../../../../shared/ledger/entry/amounts';
import { outcomeOf } from '../../../../shared/ledger/entry/outcome';
import {
  answersFor,
  dueCaption,
  linkTrouble,
  quietLines,
} from '../../../../shared/ledger/entry/readings';
import { asIfDone } from '../../../../shared/ledger/entry/saving';
import type { Entry } from '../../../../shared/ledger/entry/state';
import { dueOf } from '../../../../shared/ledger/entry/tax';
import { SaveFooter } from '../../../elements/forms/SaveFooter';
import { percentText } from '../../../elements/records/percentText';
import { useEntry, useEntryContext, useSteps } from '../sheetStore';
import { OutcomeFigure } from './OutcomeFigure';

function AmountDue() {
  const { textScale } = useLayout();
  const caption = useEntry((entry, money) => dueCaption(settled(entry, money), money));
  const cents = useEntry((entry, money) => dueOf(settled(entry, money), money));
  const due = useMoney().show(Math.abs(cents ?? 0));
  const length = due.length * Math.min(textScale, 1.1);
  return (
    <>
      <Txt type="label" shade="inkSoft" maxScale={1.2} numberOfLines={1}>
        {caption}
      </Txt>
      <Txt
        type={length > 11 ? 'heading' : length > 8 ? 'figure' : 'metric'}
        shade={cents === undefined ? 'inkSoft' : 'ink'}
        maxScale={1.1}
        numberOfLines={1}
        testID="amount-due"
      >
        {due}
      </Txt>
    </>
  );
}

/** The sheet's reading, the change, and what the seller makes. */
function Remarks({ entry: typed, remark }: { entry: Entry; remark?: string }) {
  const context = useEntryContext();
  const { money } = context;
  const entry = asIfDone(typed, money);
  const trouble = entry.refusal ?? linkTrouble(entry, context);
  const outcome = outcomeOf(entry, context);
  return (
    <>
      <Txt
        type="small"
        shade={trouble ? 'warningInk' : 'inkSoft'}
        role={trouble ? 'alert' : undefined}
        maxScale={1.2}
        numberOfLines={3}
        testID="reading"
        style={flow.fill}
      >
        {!trouble && remark && (
          <Txt type="caption" shade="goldInk" maxScale={1.2}>{`${remark}\n`}</Txt>
        )}
        {trouble ?? quietLines(entry, context, percentText)}
      </Txt>
      {outcome && <OutcomeFigure {...outcome} />}
    </>
  );
}

/** They follow a key by a frame, so that its digit and its chips do not wait for the costing. */
function LateRemarks({ remark }: { remark?: string }) {
  return <Remarks entry={useDeferredValue(useEntry(all => all))} remark={remark} />;
}

/** A discount and a forgotten Add are the same keys. An answer to Done's question also saves. */
function Question({ onDone }: { onDone: () => unknown }) {
  const steps = useSteps();
  const entry = useEntry(all => all);
  const answers = answersFor(entry, useMoney());
  return (['card', 'total'] as const).map(meant => (
    <Button
      key={meant}
      label={answers[meant]}
      size="small"
      style={styles.answer}
      onPress={() => {
        steps.answer(meant);
        if (entry.asking === 'done') onDone();
      }}
    />
  ));
}

interface Props {
  /** What the header has no room to say. */
  remark?: string;
  saving: boolean;
  failure: string | undefined;
  onDone: () => unknown;
}

/** What is to be paid and how, as the largest figure on the sheet, beside Done. */
export function DueFooter({ remark, ...save }: Props) {
  const asking = useEntry(entry => entry.asking !== null);
  // Three lines, whatever is said, so that a keypad above it stays where it is.
  const height = sizes.field * Math.max(1, useLayout().textScale);
  return (
    <>
      <View
        {...keepsFocus}
        aria-live={asking ? 'assertive' : undefined}
        style={[styles.remarks, { height }]}
      >
        {asking ? <Question onDone={save.onDone} /> : <LateRemarks remark={remark} />}
      </View>
      <SaveFooter {...save}>
        <AmountDue />
      </SaveFooter>
    </>
  );
}

const styles = StyleSheet.create({
  remarks: { ...flow.row, marginTop: -6, marginBottom: -space.xs },
  answer: { flex: 1, paddingHorizontal: space.xs, paddingVertical: 0 },
});
