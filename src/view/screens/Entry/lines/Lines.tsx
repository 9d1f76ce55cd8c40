import { useState } from 'react';
import { View } from 'react-native';
import { Input } from '../../../../design-system/components/Field';
import { KeptInSight } from '../../../../design-system/components/FormScroll';
import { flow } from '../../../../design-system/layout';
import { returnsOf } from '../../../../shared/ledger/costing/returns';
import { litSide } from '../../../../shared/ledger/entry/amounts';
import { readMine } from '../../../../shared/ledger/entry/formLines';
import type { Side } from '../../../../shared/ledger/entry/state';
import { useAppSelector } from '../../../../shared/redux/hooks';
import { selectLedger } from '../../../../shared/redux/ledger/selectors';
import { CurrencySymbol } from '../../../elements/forms/FormFields';
import { useEntry, useProblem, useSteps } from '../sheetStore';
import { CardNames } from './CardNames';
import { LineRow } from './LineRow';
import { useLineWindow } from './useLineWindow';

/** By line id: the copies that the sale's refunds have brought back. */
function useCopiesBack() {
  const id = useEntry(entry => entry.id);
  const lines = useEntry((entry, money) => readMine(entry, money).lines);
  const refunds = useAppSelector(state => selectLedger(state).orderRefunds.get(id));
  return returnsOf(lines, refunds ?? []).byLine;
}

/** One side's lines. Cards that are only counted are not listed while they are all there is. */
export function Lines({ side }: { side: Side }) {
  const all = useEntry(entry => entry[side]);
  const lines = side === 'theirs' ? all.filter(line => !line.itemId) : all;
  const back = useCopiesBack();
  const [openId, setOpenId] = useState<string>();
  const { shown, earlier, later } = useLineWindow(
    lines,
    useProblem(problems => problems[side]?.id),
  );
  const editing = useEntry(entry => entry.updatedAt !== null && side === 'mine');
  if (!editing && lines.every(line => line.rest && line.value === '' && line.id !== openId)) {
    return null;
  }
  return (
    <View style={flow.tight}>
      {earlier}
      {shown.map(line => (
        <LineRow
          key={line.id}
          line={line}
          side={side}
          back={side === 'mine' ? back.get(line.id) : undefined}
          open={line.id === openId}
          onOpen={side === 'mine' ? setOpenId : undefined}
        />
      ))}
      {later}
    </View>
  );
}

/** The cards that a trade gives, under the value that the keypad is typing for the next. */
export function GivenLines() {
  const steps = useSteps();
  const lit = useEntry(entry => litSide(entry) === 'mine' && entry.keysTo === 'amount');
  const keyed = useEntry(entry => (lit ? entry.keyed : null));
  const count = useEntry(entry => entry.mine.length);
  const light = () => !lit && steps.light('mine');
  return (
    <>
      <Lines side="mine" />
      <KeptInSight place={lit ? count : undefined}>
        <Input
          label="Value of my next card"
          placeholder="Value, then its chip or Add"
          inputMode="none"
          value={keyed ?? ''}
          active={lit}
          before={<CurrencySymbol />}
          onFocus={light}
          onChangeText={steps.valueTyped}
          onSubmitEditing={() => steps.add()}
          submitBehavior="submit"
        />
      </KeptInSight>
      <CardNames side="mine" />
    </>
  );
}
