import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { keepsFocus } from '../../../design-system/keys';
import { flow } from '../../../design-system/layout';
import { usePalette } from '../../../design-system/palette';
import { corners } from '../../../design-system/tokens/corners';
import { sizes, space } from '../../../design-system/tokens/space';
import type { EntryForm } from '../Entry/entryForm';
import { followedRate, withListOpen, withRate } from './pricing';
import { RateChips } from './RateChips';

/**
 * Under a new deal's amount: the way to the list, and the rates that fill the amount in. `errors`
 * take the place of the rates.
 */
export function OfferRow({ form, change, errors }: EntryForm & { errors: ReactNode }) {
  const { control } = form;
  const { blueTint, link } = usePalette();
  const chosen = useWatch({ control, compute: followedRate });
  const editing = useWatch({ control, name: 'updatedAt' }) !== null;
  if (editing) return errors;
  return (
    <View {...keepsFocus} style={styles.row}>
      <Touch
        label="Price the cards"
        onPress={() => change(withListOpen(form.getValues()))}
        style={[styles.open, { backgroundColor: blueTint, borderColor: link }]}
      >
        <Txt type="label" shade="blueInk" align="center" maxScale={1.15}>
          Price the cards
        </Txt>
      </Touch>
      {errors ? (
        <View style={styles.errors}>{errors}</View>
      ) : (
        <RateChips chosen={chosen} onChoose={rate => change(withRate(form.getValues(), rate))} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...flow.row, gap: space.xs },
  errors: { width: '62%', paddingLeft: space.xs },
  open: {
    ...flow.center,
    flexGrow: 2,
    flexShrink: 1,
    paddingHorizontal: space.xs,
    borderRadius: corners.control,
    borderWidth: sizes.border,
  },
});
