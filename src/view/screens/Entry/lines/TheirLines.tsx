import partition from 'lodash-es/partition';
import { startTransition, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Button } from '../../../../design-system/components/Button';
import { FieldMessage } from '../../../../design-system/components/Field';
import { Txt } from '../../../../design-system/components/Txt';
import { flow } from '../../../../design-system/layout';
import { sizes } from '../../../../design-system/tokens/space';
import { useMoney } from '../../../../hooks/useLedger';
import { useProfitHidden } from '../../../../hooks/useProfitHidden';
import { awaitingValue, flowOf, litSide, settled } from '../../../../shared/ledger/entry/amounts';
import { costsOfTheirs } from '../../../../shared/ledger/entry/outcome';
import { briefly } from '../../../../shared/ledger/entry/readings';
import type { FormLine } from '../../../../shared/ledger/entry/state';
import { unitsOf } from '../../../../shared/ledger/model/lines';
import { counted } from '../../../../shared/utils/text';
import { typedCents } from '../../../../shared/utils/typedText';
import { useEntry, useEntryContext, useProblem, useSheet, useSteps } from '../sheetStore';
import { useStocking } from './DealControls';
import { FreeRoom } from './FreeRoom';
import { TheirRow } from './TheirRow';
import { useLineWindow } from './useLineWindow';

/** The costs follow the lines by a frame, and do not change while the next value is being typed. */
function useCosts() {
  const { getValues } = useSheet();
  const context = useEntryContext();
  const hidden = useProfitHidden();
  const read = useCallback(() => {
    const entry = getValues();
    // A trade's costs tell what the seller paid for the cards given. A buy-in's the customer knows.
    if (hidden && entry.kind === 'tradein') return null;
    return costsOfTheirs(entry.keysTo === 'total' ? settled(entry, context.money) : entry, context);
  }, [context, getValues, hidden]);
  const [costs, setCosts] = useState<ReturnType<typeof read>>(null);
  const [mine, theirs] = [useEntry(entry => entry.mine), useEntry(entry => entry.theirs)];
  const cents = useEntry((entry, money) =>
    flowOf(entry.keysTo === 'total' ? settled(entry, money) : entry, money),
  );
  useEffect(() => startTransition(() => setCosts(read())), [read, mine, theirs, cents]);
  return costs;
}

/** The cards that were not priced one by one, which are worth one amount together. */
function RestRow({ line, costCents }: { line: FormLine; costCents?: number }) {
  const steps = useSteps();
  const money = useMoney();
  const keyed = useEntry(entry =>
    litSide(entry) === 'theirs' && entry.keysTo === 'amount' ? entry.keyed : null,
  );
  const cents = typedCents(money, keyed ?? '');
  const takeKeyed = cents !== undefined && line.value === '' && (
    <Button
      label={`${briefly(cents, money)} for the rest`}
      variant="outline"
      size="small"
      style={styles.forTheRest}
      onPress={steps.valueTheRest}
    />
  );
  return (
    <>
      <TheirRow
        line={line}
        labels={{ name: 'Name of the rest', value: 'The rest, together' }}
        instead={takeKeyed}
        costCents={costCents}
      />
      <FieldMessage
        hint={`${counted(line.units, 'card')} with no row, worth one amount together`}
      />
    </>
  );
}

/** A deal's incoming cards, a row each, with an empty row for the next. */
export function TheirLines() {
  const all = useEntry(entry => entry.theirs);
  const stocking = useStocking();
  const costs = useCosts();
  const inputs = useRef(new Map<string, TextInput | null>()).current;
  const [stocked, open] = useMemo(() => partition(all, line => line.itemId), [all]);
  const [rests, lines] = useMemo(() => partition(open, line => line.rest), [open]);
  const wrongId = useProblem(problems => problems.theirs?.id);
  const awaitingId = useEntry(entry => awaitingValue(entry)?.id);
  const { from, shown, earlier, later } = useLineWindow(lines, wrongId ?? awaitingId);
  // One counted card and nothing else is just the empty row.
  const rest = rests.find(line => line.value !== '' || line.units > (all.length > 1 ? 0 : 1));
  const note = stocking ? costs?.note : undefined;
  return (
    <View style={flow.tight}>
      {stocked.length > 0 && (
        <Txt type="small" shade="inkSoft">
          {`These share the deal’s cost with its ${counted(unitsOf(stocked), 'card')} in inventory.`}
        </Txt>
      )}
      {earlier}
      {(later ? shown : [...shown, undefined]).map((line, at) => (
        // By place, so that the empty row keeps the keyboard as it becomes a line.
        <TheirRow
          key={from + at}
          line={line}
          place={from + at + 1}
          isNext={line?.id === awaitingId}
          aboveRest={!line && !!rest}
          namedBelow={!!shown[at + 1]?.name}
          costCents={line && costs?.byLine.get(line.id)}
          inputs={inputs}
        />
      ))}
      {later}
      {rest && <RestRow line={rest} costCents={costs?.byLine.get(rest.id)} />}
      <FieldMessage warning={note} />
      {stocking && <FreeRoom rows={open.filter(line => line.units > 0).length} />}
    </View>
  );
}

const styles = StyleSheet.create({ forTheRest: { minWidth: 172, minHeight: sizes.field } });
