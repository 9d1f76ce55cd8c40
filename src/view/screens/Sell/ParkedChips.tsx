import Pause from 'lucide-react-native/icons/pause';
import { StyleSheet, View } from 'react-native';
import { useSurface } from '../../../design-system/components/Card';
import { IconDisc } from '../../../design-system/components/Icon';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { corners } from '../../../design-system/tokens/corners';
import { space } from '../../../design-system/tokens/space';
import { countOf } from '../../../shared/ledger/entry/formLines';
import { linkTrouble } from '../../../shared/ledger/entry/readings';
import { asIfDone } from '../../../shared/ledger/entry/saving';
import { countedSide, newEntry, onDay, type Entry } from '../../../shared/ledger/entry/state';
import { dueOf, withDaysTax } from '../../../shared/ledger/entry/tax';
import { kindLabels } from '../../../shared/ledger/model/records';
import { titleOf } from '../../../shared/ledger/reports/recordText';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { selectEntryContext } from '../../../shared/redux/ledger/entryContext';
import { resumeEntry } from '../../../shared/redux/session/keptForms';
import type { EntryRequest } from '../../../shared/redux/session/sessionSlice';
import type { Draft } from '../../../shared/services/drafts';

function ParkedChip({ draft }: { draft: Draft }) {
  const dispatch = useAppDispatch();
  const context = useAppSelector(selectEntryContext);
  const { money } = context;
  const { kind = 'sale', ...values } = draft.values as Partial<Entry>;
  const { forDay } = draft.route.params as Partial<EntryRequest>;
  const held = { ...newEntry(kind, draft.target.id), ...values };
  const entry = asIfDone(withDaysTax(held, onDay(context, forDay)), money);
  const cents = dueOf(entry, money);
  const name = `Held ${kindLabels[kind].toLowerCase()}${cents === undefined ? '' : ` ${money.show(Math.abs(cents))}`}`;
  const trouble = linkTrouble(entry, context);
  const cardNames = entry[countedSide(entry)].flatMap(line => line.name.trim() || []);
  const detail =
    trouble || entry.notes.trim() || titleOf({ cardNames, cardCount: countOf(entry, money) });
  return (
    <Touch
      label={`${name}, ${detail}`}
      onPress={() => dispatch(resumeEntry(draft.target.id))}
      style={[styles.chip, useSurface()]}
    >
      <IconDisc glyph={Pause} tone={trouble ? 'warning' : 'blue'} size={28} />
      <View style={flow.shrink}>
        <Txt type="label">{name}</Txt>
        <Txt type="small" shade={trouble ? 'warningInk' : 'inkSoft'} numberOfLines={1}>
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
