import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../design-system/components/Button';
import { Txt } from '../../../../design-system/components/Txt';
import { flow } from '../../../../design-system/layout';
import { space } from '../../../../design-system/tokens/space';
import type { Stock } from '../../../../shared/ledger/costing/stock/stock';
import { cardsToLink } from '../../../../shared/ledger/entry/chips';
import type { FormLine } from '../../../../shared/ledger/entry/state';
import { isEnoughTyped } from '../../../../shared/utils/search/catalogSearch';
import { sameName } from '../../../../shared/utils/text';
import { CardNameField } from '../../../elements/forms/CardNameField';
import { AmountField } from '../../../elements/forms/FormFields';
import { StockSheet } from '../../../elements/forms/StockSheet';
import { useEntryContext, useSheet, useSteps } from '../sheetStore';

function useStockFor(line: FormLine) {
  const { steps, getValues } = useSheet();
  const context = useEntryContext();
  const find = (typed: string) => cardsToLink(getValues(), context, typed);
  const matches = !line.itemId && isEnoughTyped(line.name) ? find(line.name) : [];
  return { find, matches, onPick: ({ item }: Stock) => steps.link(line.id, item) };
}

/** A typed name takes no stock and has no cost, so one that is in stock offers to link. */
export function LinkOffer({ line }: { line: FormLine }) {
  const { matches, onPick } = useStockFor(line);
  const stock = matches.find(({ item }) => sameName(item.name, line.name));
  if (!stock) return null;
  return (
    <View style={flow.row}>
      <Txt type="small" shade="inkSoft" style={flow.fill}>
        {`${stock.item.name} is in stock. This line is not linked to it`}
      </Txt>
      <Button
        label={`Link ${line.name}`}
        size="small"
        style={flow.shrink}
        onPress={() => onPick(stock)}
      />
    </View>
  );
}

/** Names one of my lines, links it, or gives it a value or a cost. */
export function LineEditor({ line, name }: { line: FormLine; name: string }) {
  const steps = useSteps();
  const { find, matches, onPick } = useStockFor(line);
  const [browsing, setBrowsing] = useState(false);
  const browse = () => setBrowsing(true);
  const edit = (changes: Partial<FormLine>) => steps.editLine('mine', line.id, changes);
  const several = line.units > 1;
  return (
    <View style={styles.editor}>
      {!line.itemId && (
        <CardNameField
          label="Name"
          value={line.name}
          onChangeText={text => edit({ name: text })}
          onPickName={text => edit({ name: text })}
          stock={{ matches, onPick, onShowAll: browse }}
        />
      )}
      <View style={flow.columns}>
        <View style={flow.fill}>
          <AmountField
            label={several ? 'Value each' : 'Value'}
            value={line.value}
            onChangeText={value => edit({ value })}
          />
        </View>
        {!line.itemId && (
          <View style={flow.fill}>
            <AmountField
              label={several ? 'Cost for all' : 'Cost'}
              value={line.cost}
              onChangeText={cost => edit({ cost })}
            />
          </View>
        )}
      </View>
      <View style={flow.wrap}>
        <Button
          label={line.itemId ? 'Link another card' : 'Link from stock'}
          glyph={Layers}
          variant="text"
          size="small"
          onPress={browse}
        />
        {!!line.itemId && (
          <Button
            label={`Unlink ${name}`}
            variant="text"
            size="small"
            style={flow.shrink}
            onPress={() => steps.unlink(line.id)}
          />
        )}
      </View>
      {browsing && (
        <StockSheet
          title="Browse stock"
          find={find}
          onPick={onPick}
          onClose={() => setBrowsing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ editor: { gap: space.sm, paddingRight: 6 } });
