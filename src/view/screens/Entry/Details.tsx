import { Fragment, useRef, useState, type RefObject } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Field } from '../../../design-system/components/Field';
import { flow } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { readMine } from '../../../shared/ledger/entry/formLines';
import type { Side } from '../../../shared/ledger/entry/state';
import { otherCostOf } from '../../../shared/ledger/model/lines';
import type { Kind } from '../../../shared/ledger/model/records';
import type { PhotoOwner } from '../../../shared/ledger/photos/photos';
import { AmountField } from '../../elements/forms/FormFields';
import { maxLengths } from '../../elements/forms/formRules';
import { PhotoField } from '../../elements/photos/PhotoField';
import { Charges } from './Charges';
import { CardNames } from './lines/CardNames';
import { StockingToggle } from './lines/DealControls';
import { Lines } from './lines/Lines';
import { useEntry, useProblem, useSteps } from './sheetStore';

interface Props extends PhotoOwner {
  scroll: RefObject<ScrollView | null>;
  keepDraft: () => Promise<void>;
}

/** The typed cost of my unlisted cards together. */
function OtherCost({ selling }: { selling: boolean }) {
  const value = useEntry((entry, money) => {
    const cents = otherCostOf(readMine(entry, money).lines);
    return entry.otherCost ?? (cents === undefined ? '' : money.typed(cents));
  });
  return (
    <AmountField
      label="Other cost"
      value={value}
      onChangeText={useSteps().otherCostTyped}
      error={useProblem(problems => problems.otherCost)}
      hint={`What you paid for cards ${selling ? 'sold' : 'given'} that are not in inventory`}
    />
  );
}

function Notes() {
  const value = useEntry(entry => entry.notes);
  return (
    <Field
      label="Notes"
      multiline
      maxLength={maxLengths.notes}
      value={value}
      onChangeText={useSteps().notesTyped}
    />
  );
}

/** Everything below or beside the keypad, out of the fast path. A deal's unfolded lines are elsewhere. */
export function Details({ scroll, keepDraft, ownerType, ownerId }: Props) {
  const kind = useEntry(entry => entry.kind);
  const unfolded = useEntry(entry => entry.unfolded);
  const tops = useRef<Partial<Record<Side, number>>>({});
  const [roomy, setRoomy] = useState(false);
  const sides: Side[] = unfolded
    ? []
    : (
        { sale: ['mine'], buyin: ['theirs'], tradein: ['theirs', 'mine'] } satisfies Record<
          Kind,
          Side[]
        >
      )[kind];

  /** A name moves to the top as it is typed, so that the keyboard hides no suggestion. */
  function raise(side: Side) {
    setRoomy(true);
    requestAnimationFrame(() =>
      scroll.current?.scrollTo({ y: (tops.current[side] ?? 0) - space.xs, animated: false }),
    );
  }

  return (
    <>
      {kind !== 'sale' && <StockingToggle />}
      {sides.map(side => (
        <Fragment key={side}>
          {kind === 'sale' && <Lines side={side} />}
          <View
            style={flow.tight}
            onLayout={({ nativeEvent }) => (tops.current[side] = nativeEvent.layout.y)}
          >
            <CardNames side={side} onFocus={() => raise(side)} />
          </View>
          {kind !== 'sale' && <Lines side={side} />}
        </Fragment>
      ))}
      <PhotoField ownerType={ownerType} ownerId={ownerId} beforeLeaving={keepDraft} />
      {kind !== 'buyin' && <OtherCost selling={kind === 'sale'} />}
      <Charges />
      <Notes />
      {roomy && <View style={styles.room} />}
    </>
  );
}

const styles = StyleSheet.create({ room: { height: 160 } });
