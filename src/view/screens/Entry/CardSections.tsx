import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../design-system/components/Button';
import { Icon } from '../../../design-system/components/Icon';
import { Notice } from '../../../design-system/components/Notice';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { keepsFocus } from '../../../design-system/keys';
import { flow } from '../../../design-system/layout';
import { usePalette } from '../../../design-system/palette';
import { corners } from '../../../design-system/tokens/corners';
import { useHistoryReady } from '../../../hooks/useLedger';
import type { DayKey } from '../../../shared/utils/days';
import { CardNameField } from '../../elements/forms/CardNameField';
import { MoneyField, useBoundText } from '../../elements/forms/FormFields';
import { WaitingNotice } from '../../elements/shell/StorageNotice';
import { withName, type EntryForm } from './entryForm';
import { LinkedCards } from './LinkedCards';
import { useStockBrowser } from './StockBrowser';
import { useLinking, type Linking } from './useLinking';

type Props = EntryForm & { dayKey: DayKey; onFocus?: () => void };

function NameChips({ form, change }: EntryForm) {
  const { well, outline } = usePalette();
  const names = useWatch({ control: form.control, name: 'names' });
  if (names.length === 0) return null;
  return (
    <View style={flow.wrap}>
      {names.map((name, index) => (
        <Touch
          key={index}
          label={`Remove ${name}`}
          onPress={() => change({ names: names.filter((_, at) => at !== index) })}
          style={[styles.chip, { backgroundColor: well, borderColor: outline }]}
        >
          <Txt type="label" style={flow.shrink}>
            {name}
          </Txt>
          <Icon glyph={X} shade="inkSoft" size={16} />
        </Touch>
      ))}
    </View>
  );
}

/** A typed name takes no stock and has no cost, so one that is in stock offers to link. */
function UnlinkedNames({ form, linking }: EntryForm & { linking: Linking }) {
  const names = useWatch({ control: form.control, name: 'names' });
  return [...new Set(names)].map(name => {
    const stock = linking.named(name);
    if (!stock) return null;
    return (
      <Notice key={name} tone="gold" message={`${name} is in stock, and is not linked`}>
        <Button label={`Link ${name}`} size="small" onPress={() => linking.link(stock)} />
      </Notice>
    );
  });
}

/** The cards sold, or the cards coming in. On a sale, typing offers stock first. */
export function CardNames({ dayKey, onFocus, ...entry }: Props) {
  const { form, change } = entry;
  const complete = useHistoryReady();
  const linking = useLinking(entry, dayKey);
  const [kind, text] = useWatch({ control: form.control, name: ['kind', 'nameText'] });
  const selling = kind === 'sale';
  const browser = useStockBrowser(linking, selling ? text : '', () => change({ nameText: '' }));
  const add = (name: string) => change(withName(form.getValues(), name));
  return (
    <>
      <CardNameField
        label="Card names"
        placeholder={selling ? 'Type a name, or browse stock' : 'The cards coming in'}
        value={text}
        onChangeText={nameText => change({ nameText })}
        onFocus={onFocus}
        onSubmitEditing={() => add(form.getValues('nameText'))}
        blurOnSubmit={false}
        enterKeyHint="next"
        onPickName={add}
        stock={selling ? browser.stock : undefined}
        after={
          text.trim() === '' ? (
            selling && browser.button
          ) : (
            <View {...keepsFocus}>
              <IconButton
                label="Add this name"
                glyph={Plus}
                look="bare"
                shade="link"
                onPress={() => add(text)}
              />
            </View>
          )
        }
      />
      {browser.list}
      {selling && !complete && text !== '' && <WaitingNotice />}
      {selling && <LinkedCards {...entry} dayKey={dayKey} />}
      <NameChips {...entry} />
      {selling && <UnlinkedNames {...entry} linking={linking} />}
    </>
  );
}

/** The cards that a trade gives away, which can only come from stock. */
export function CardsGiven({ dayKey, onFocus, ...entry }: Props) {
  const complete = useHistoryReady();
  const linking = useLinking(entry, dayKey);
  const {
    value: text,
    ref,
    error,
  } = useBoundText({ control: entry.form.control, name: 'givenText' });
  const setText = (givenText: string) => entry.change({ givenText });
  const browser = useStockBrowser(linking, text, () => setText(''));
  const unmatched = complete && text.trim().length > 1 && browser.stock.matches.length === 0;
  return (
    <>
      <CardNameField
        label="Cards given"
        ref={ref}
        error={error}
        placeholder="Type a name, or browse stock"
        value={text}
        onChangeText={setText}
        onFocus={onFocus}
        warning={unmatched ? 'Not in stock. Put what it cost you under Other cost' : undefined}
        stock={browser.stock}
        after={browser.button}
      />
      {browser.list}
      {!complete && text !== '' && <WaitingNotice />}
      <LinkedCards {...entry} dayKey={dayKey} />
    </>
  );
}

export function OtherCost({ form, kind }: Pick<EntryForm, 'form'> & { kind: 'sale' | 'tradein' }) {
  return (
    <MoneyField
      control={form.control}
      name="otherCost"
      label="Other cost"
      hint={`What you paid for cards ${kind === 'sale' ? 'sold' : 'given'} that are not in inventory`}
    />
  );
}

const styles = StyleSheet.create({
  chip: {
    ...flow.row,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: corners.pill,
    borderWidth: 1,
  },
});
