import { Field } from '../../../design-system/components/Field';
import { readMine } from '../../../shared/ledger/entry/formLines';
import type { Side } from '../../../shared/ledger/entry/state';
import { otherCostOf } from '../../../shared/ledger/model/lines';
import type { PhotoOwner } from '../../../shared/ledger/photos/photos';
import { AmountField } from '../../elements/forms/FormFields';
import { maxLengths } from '../../elements/forms/formRules';
import { PhotoField } from '../../elements/photos/PhotoField';
import { Charges } from './Charges';
import { CardNames } from './lines/CardNames';
import { Lines } from './lines/Lines';
import { useEntry, useProblem, useSteps } from './sheetStore';

interface Props extends PhotoOwner {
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

/** The cards of one side while they are not being priced. A deal's follow the field that adds to them. */
export function NamedCards({ side }: { side: Side }) {
  const selling = useEntry(entry => entry.kind === 'sale');
  return (
    <>
      {selling && <Lines side={side} />}
      <CardNames side={side} />
      {!selling && <Lines side={side} />}
    </>
  );
}

/** What any record may have besides its cards, out of the fast path. */
export function Details({ keepDraft, ownerType, ownerId }: Props) {
  const kind = useEntry(entry => entry.kind);
  return (
    <>
      <PhotoField ownerType={ownerType} ownerId={ownerId} beforeLeaving={keepDraft} />
      {kind !== 'buyin' && <OtherCost selling={kind === 'sale'} />}
      <Charges />
      <Notes />
    </>
  );
}
