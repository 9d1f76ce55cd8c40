import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../design-system/components/Button';
import { FieldMessage } from '../../../design-system/components/Field';
import { Stepper } from '../../../design-system/components/Stepper';
import { Txt } from '../../../design-system/components/Txt';
import { flow, useLayout } from '../../../design-system/layout';
import { usePalette } from '../../../design-system/palette';
import { corners } from '../../../design-system/tokens/corners';
import { space } from '../../../design-system/tokens/space';
import { useDates, useMoney } from '../../../hooks/useLedger';
import { linkableUnits } from '../../../shared/ledger/changes/transactions';
import type { DayKey } from '../../../shared/utils/days';
import { typedCount } from '../../../shared/utils/typedText';
import { maxLengths } from '../../elements/forms/formRules';
import { cardDetails } from '../../elements/records/cardText';
import type { EntryForm, LinkedCard } from './entryForm';
import { linkTrouble } from './linkTrouble';
import { useWholeLedger } from './useLinking';

/** With less room than this for the name, the controls go under it. */
const NAME_WIDTH = 110;

interface RowProps {
  link: LinkedCard;
  detail: string;
  most: number;
  warning?: string;
  onUnits: (units: number) => void;
  onRemove: () => void;
}

function LinkedRow({ link, detail, most, warning, onUnits, onRemove }: RowProps) {
  const { blueTint } = usePalette();
  const { textScale } = useLayout();
  const [tooMany, setTooMany] = useState(false);

  function setUnits(units: number) {
    setTooMany(units > most);
    onUnits(Math.min(units, most));
  }

  return (
    <View role="group" aria-label={link.name} style={[styles.row, { backgroundColor: blueTint }]}>
      <View style={flow.wrap}>
        <View style={[flow.grow, { flexBasis: NAME_WIDTH * textScale }]}>
          <Txt type="strong">{link.name}</Txt>
          <Txt type="small" shade="inkSoft">
            {detail}
          </Txt>
        </View>
        <View style={styles.controls}>
          <View style={styles.units}>
            <Stepper
              label={`Units of ${link.name}`}
              value={link.units > 0 ? String(link.units) : ''}
              maxLength={maxLengths.count}
              onChangeText={text => setUnits(typedCount(text) ?? 0)}
              stepLabels={[`One ${link.name} fewer`, `One ${link.name} more`]}
              onStep={by => setUnits(Math.max(1, link.units + by))}
            />
          </View>
          <IconButton label={`Unlink ${link.name}`} glyph={X} look="bare" onPress={onRemove} />
        </View>
      </View>
      <FieldMessage error={tooMany ? `Only ${most} in stock` : undefined} warning={warning} />
    </View>
  );
}

/** The cards from stock that this sale or trade takes. */
export function LinkedCards({ form, change, dayKey }: EntryForm & { dayKey: DayKey }) {
  const ledger = useWholeLedger();
  const dates = useDates();
  const money = useMoney();
  const [id, links] = useWatch({ control: form.control, name: ['id', 'links'] });
  const { errors } = useFormState({ control: form.control, name: 'links' });
  return (
    <>
      {links.map(link => {
        const item = ledger?.items.get(link.itemId);
        const detail = [
          item?.condition,
          item && cardDetails(item),
          item && money.show(link.sellCents),
        ];
        return (
          <LinkedRow
            key={link.itemId}
            link={link}
            detail={detail.filter(Boolean).join(' · ')}
            most={ledger ? linkableUnits(ledger, { id, dayKey }, link.itemId) : link.units}
            warning={ledger ? linkTrouble(ledger, { id, dayKey }, [link], dates) : undefined}
            onUnits={units =>
              change({ links: links.map(one => (one === link ? { ...link, units } : one)) })
            }
            onRemove={() => change({ links: links.filter(one => one !== link) })}
          />
        );
      })}
      <FieldMessage error={errors.links?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: corners.row, padding: 6, paddingLeft: space.md },
  controls: { flexDirection: 'row', alignItems: 'center' },
  units: { width: 136 },
});
