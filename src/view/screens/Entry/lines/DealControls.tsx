import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../../design-system/components/Button';
import { Choices } from '../../../../design-system/components/Choices';
import { Toggle } from '../../../../design-system/components/Toggle';
import { Txt } from '../../../../design-system/components/Txt';
import { keepsFocus } from '../../../../design-system/keys';
import { flow } from '../../../../design-system/layout';
import { useMoney } from '../../../../hooks/useLedger';
import { followedRate, litSide, shownWorth } from '../../../../shared/ledger/entry/amounts';
import { briefly } from '../../../../shared/ledger/entry/readings';
import { isStocking } from '../../../../shared/ledger/entry/saving';
import type { Side } from '../../../../shared/ledger/entry/state';
import { useAppStore } from '../../../../shared/redux/hooks';
import { changeSettings } from '../../../../shared/redux/session/settingsSlice';
import { useEntry, useEntryContext, useSheet, useSteps } from '../sheetStore';
import { OwnRateButton, RateChips } from './RateChips';

const sideNames: Record<Side, string> = { theirs: 'Their cards', mine: 'My cards' };

function useSideLabel(side: Side): string {
  const cents = useEntry((entry, money) => shownWorth(entry, side, money));
  const money = useMoney();
  return cents > 0 ? `${sideNames[side]} ${briefly(cents, money)}` : sideNames[side];
}

function FoldButton() {
  const steps = useSteps();
  return (
    <IconButton
      label="Fold the cards away"
      glyph={ChevronUp}
      aria-expanded
      onPress={() => steps.unfold(false)}
    />
  );
}

/** On a phone: the side whose lines are in sight, and that the keypad types for. */
export function SideChoice() {
  const steps = useSteps();
  const trade = useEntry(entry => entry.kind === 'tradein');
  const lit = useEntry(litSide);
  const labels = { theirs: useSideLabel('theirs'), mine: useSideLabel('mine') };
  if (!trade) return <SideTitle side="theirs" />;
  const choices = (['theirs', 'mine'] as const).map(value => ({ value, label: labels[value] }));
  return (
    <View style={flow.row}>
      <View style={flow.fill}>
        <Choices
          label="Side"
          look="segments"
          choices={choices}
          value={lit}
          onChange={steps.light}
        />
      </View>
      <FoldButton />
    </View>
  );
}

/** Above one side's lines. In a trade, a tap gives that side the keypad. */
export function SideTitle({ side }: { side: Side }) {
  const steps = useSteps();
  const label = useSideLabel(side);
  const trade = useEntry(entry => entry.kind === 'tradein');
  const lit = useEntry(litSide);
  return (
    <View style={flow.row}>
      <View style={flow.fill}>
        {trade ? (
          <Choices
            label={sideNames[side]}
            look="segments"
            choices={[{ value: side, label }]}
            value={lit}
            onChange={steps.light}
          />
        ) : (
          <Txt type="title">{label}</Txt>
        )}
      </View>
      {side === 'theirs' && <FoldButton />}
    </View>
  );
}

/** The share of their cards' value that the seller offers. */
export function OfferRow() {
  const steps = useSteps();
  const chosen = useEntry(entry => (followedRate(entry) === null ? null : entry.rate));
  return (
    <View
      role="group"
      aria-label="My offer, as a share of their cards’ value"
      {...keepsFocus}
      style={styles.offer}
    >
      <Txt type="small" shade="inkSoft" maxScale={1.1} style={styles.words}>
        I offer, of their value
      </Txt>
      <RateChips chosen={chosen} onChoose={steps.offer} />
      <OwnRateButton onChoose={steps.offer} />
    </View>
  );
}

export function useStocking(): boolean {
  const context = useEntryContext();
  return useEntry(entry => isStocking(entry, context));
}

/** It is remembered for the next deal of its kind. */
export function StockingToggle() {
  const { steps, getValues } = useSheet();
  const store = useAppStore();
  function set(on: boolean) {
    steps.setStocking(on);
    const { kind, updatedAt } = getValues();
    const addToInventory = { ...store.getState().settings.addToInventory, [kind]: on };
    if (updatedAt === null) store.dispatch(changeSettings({ addToInventory }));
  }
  const stocking = useStocking();
  const allStocked = useEntry(entry => entry.theirs.every(line => line.itemId));
  return !allStocked && <Toggle label="Add cards to inventory" value={stocking} onChange={set} />;
}

const styles = StyleSheet.create({
  offer: { ...flow.row, gap: 6 },
  words: { width: 70 },
});
