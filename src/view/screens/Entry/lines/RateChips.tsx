import sortBy from 'lodash-es/sortBy';
import union from 'lodash-es/union';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button, IconButton } from '../../../../design-system/components/Button';
import { useChipColors } from '../../../../design-system/components/Choices';
import { Field } from '../../../../design-system/components/Field';
import { Overlay } from '../../../../design-system/components/Overlay';
import { Sheet } from '../../../../design-system/components/Sheet';
import { Touch } from '../../../../design-system/components/Touch';
import { Txt } from '../../../../design-system/components/Txt';
import { flow } from '../../../../design-system/layout';
import { corners } from '../../../../design-system/tokens/corners';
import { usualRates } from '../../../../shared/ledger/reports/offer';
import { offerRateOf } from '../../../../shared/ledger/reports/shopSettings';
import { useAppDispatch, useAppSelector } from '../../../../shared/redux/hooks';
import { failureMessage } from '../../../../shared/redux/ledger/commit';
import { storeSetting } from '../../../../shared/redux/ledger/dayThunks';
import { selectLedger } from '../../../../shared/redux/ledger/selectors';
import { showProblem } from '../../../../shared/redux/session/toastSlice';
import { typedRate } from '../../../../shared/utils/typedText';
import { percentText } from '../../../elements/records/percentText';

const useOwnRate = () => useAppSelector(state => offerRateOf(selectLedger(state)));

interface Props {
  /** The rate that the amount is following. */
  chosen: number | null;
  onChoose: (rate: number) => void;
}

/** The usual offers and the seller's own, as siblings for a row. */
export function RateChips({ chosen, onChoose }: Props) {
  const colorsOf = useChipColors();
  const own = useOwnRate();
  return sortBy(union<number>(usualRates, own === null ? [] : [own])).map(rate => {
    const selected = rate === chosen;
    return (
      <Touch
        key={rate}
        label={percentText(rate)}
        // Browsers know a pressed button, and phones a selected one.
        {...{ [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: selected }}
        onPress={() => onChoose(rate)}
        style={[styles.chip, colorsOf(selected)]}
      >
        <Txt type="label" shade={selected ? 'onFill' : 'ink'} maxScale={1.15}>
          {percentText(rate)}
        </Txt>
      </Touch>
    );
  });
}

const TITLE = 'My own rate';

function OwnRateSheet({ onChoose, onClose }: Pick<Props, 'onChoose'> & { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const [text, setText] = useState(String(useOwnRate() ?? ''));
  const [refused, setRefused] = useState(false);
  const rate = typedRate(text);
  const wrong = rate === undefined && text.trim() !== '';

  function keep() {
    if (wrong) return setRefused(true);
    dispatch(storeSetting({ kind: 'offerRate', rate: rate ?? 0 }, rate !== undefined)).catch(
      error => dispatch(showProblem(failureMessage(error))),
    );
    if (rate !== undefined) onChoose(rate);
    onClose();
  }

  return (
    <Sheet
      title={TITLE}
      onClose={onClose}
      footer={<Button label="Keep this rate" onPress={keep} />}
    >
      <Field
        label="Percent of value"
        autoFocus
        selectTextOnFocus
        inputMode="decimal"
        submitBehavior="submit"
        maxLength={8}
        value={text}
        onChangeText={setText}
        onSubmitEditing={keep}
        hint="It gets a chip beside the others. Leave this empty to remove it"
        error={
          refused && wrong ? 'Enter a rate from 1 to 100, with at most one decimal' : undefined
        }
      />
    </Sheet>
  );
}

/** Sets the rate that is remembered, and offers it at once. */
export function OwnRateButton({ onChoose }: Pick<Props, 'onChoose'>) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <IconButton label={TITLE} glyph={Pencil} shade="link" onPress={() => setOpen(true)} />
      {open && (
        <Overlay label={TITLE} onClose={close}>
          <OwnRateSheet onChoose={onChoose} onClose={close} />
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { ...flow.center, flexGrow: 1, borderRadius: corners.control, borderWidth: 1 },
});
