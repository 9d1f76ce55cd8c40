import Pause from 'lucide-react-native/icons/pause';
import { StyleSheet, View } from 'react-native';
import { useSurface } from '../../../design-system/components/Card';
import { IconDisc } from '../../../design-system/components/Icon';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { corners } from '../../../design-system/tokens/corners';
import { space } from '../../../design-system/tokens/space';
import { useMoney, useToday } from '../../../hooks/useLedger';
import { kindLabels } from '../../../shared/ledger/model/records';
import { titleOf } from '../../../shared/ledger/reports/recordText';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { resumeEntry } from '../../../shared/redux/session/keptForms';
import type { Draft } from '../../../shared/services/drafts';
import { inputOf, type EntryValues } from '../Entry/entryForm';
import { stockGone } from '../Entry/linkTrouble';
import { useWholeLedger } from '../Entry/useLinking';

function ParkedChip({ draft }: { draft: Draft }) {
  const dispatch = useAppDispatch();
  const money = useMoney();
  const ledger = useWholeLedger();
  const values = draft.values as EntryValues;
  const input = inputOf(values, useToday(), money);
  const amount = values.amount === '' ? '' : ` ${money.show(Math.abs(input.amountCents))}`;
  const name = `Held ${kindLabels[input.kind].toLowerCase()}${amount}`;
  const gone = ledger && input.kind !== 'buyin' && stockGone(ledger, input, values.links);
  const detail = gone || input.notes || titleOf(input);
  return (
    <Touch
      label={`${name}, ${detail}`}
      onPress={() => dispatch(resumeEntry(input.id))}
      style={[styles.chip, useSurface()]}
    >
      <IconDisc glyph={Pause} tone={gone ? 'warning' : 'blue'} size={28} />
      <View style={flow.shrink}>
        <Txt type="label">{name}</Txt>
        <Txt type="small" shade={gone ? 'warningInk' : 'inkSoft'} numberOfLines={1}>
          {detail}
        </Txt>
      </View>
    </Touch>
  );
}

/** The sales and deals that were put aside. A tap takes one up again. */
export function ParkedChips() {
  const parked = useAppSelector(state => state.session.parked);
  if (parked.length === 0) return null;
  return (
    <View role="group" aria-label="On hold" style={flow.wrap}>
      {parked.map(draft => (
        <ParkedChip key={draft.target.id} draft={draft} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...flow.row,
    maxWidth: '100%',
    paddingVertical: 6,
    paddingLeft: space.sm,
    paddingRight: space.md,
    borderRadius: corners.row,
  },
});
