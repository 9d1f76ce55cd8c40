import Trash from 'lucide-react-native/icons/trash-2';
import { memo } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../design-system/components/Button';
import { Card } from '../../../design-system/components/Card';
import { FieldMessage } from '../../../design-system/components/Field';
import { FigureLine } from '../../../design-system/components/Figures';
import { flow, useLayout } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useMoney } from '../../../hooks/useLedger';
import {
  ConditionChoices,
  MoneyField,
  NameField,
  TextField,
} from '../../elements/forms/FormFields';
import { maxLengths } from '../../elements/forms/formRules';
import type { DealCardsValues } from './dealCardsForm';

interface Props {
  control: Control<DealCardsValues>;
  index: number;
  /** Absent on the only row. */
  onRemove: ((index: number) => void) | undefined;
}

/** The fields stay as they are while typing in another row moves this row's share. */
const Fields = memo(function RowFields({ control, index, onRemove }: Props) {
  const { textScale } = useLayout();
  const column = (width: number) => ({ flexGrow: width, flexBasis: width * textScale });
  const row = `rows.${index}` as const;
  const remove = onRemove && (
    <IconButton
      label="Remove this row"
      glyph={Trash}
      look="bare"
      shade="inkSoft"
      onPress={() => onRemove(index)}
    />
  );
  return (
    <>
      <NameField control={control} name={`${row}.name`} after={remove} />
      <ConditionChoices control={control} name={`${row}.condition`} />
      <View style={styles.numbers}>
        <View style={column(60)}>
          <TextField
            control={control}
            name={`${row}.quantity`}
            label="Quantity"
            inputMode="numeric"
            selectTextOnFocus
            maxLength={maxLengths.count}
          />
        </View>
        <View style={column(92)}>
          <MoneyField
            control={control}
            name={`${row}.sell`}
            label="Sell price"
            placeholder="each"
          />
        </View>
        <View style={column(92)}>
          <MoneyField control={control} name={`${row}.cost`} label="Cost" placeholder="auto" />
        </View>
      </View>
    </>
  );
});

export function IncomingCard(props: Props & { costCents: number; unpriced: boolean }) {
  const { costCents, unpriced, ...fields } = props;
  const money = useMoney();
  const name = useWatch({ control: fields.control, name: `rows.${fields.index}.name` });
  return (
    <Card role="group" aria-label={name || `Row ${fields.index + 1}`} style={styles.card}>
      <Fields {...fields} />
      {unpriced ? (
        <FieldMessage warning="Give this row a sell price or a cost" />
      ) : (
        <FigureLine label="Cost of this row" value={money.show(costCents)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  numbers: { ...flow.wrap, alignItems: 'flex-start' },
});
