import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../../design-system/components/Button';
import { KeptInSight } from '../../../../design-system/components/FormScroll';
import { keepsFocus } from '../../../../design-system/keys';
import type { Stock } from '../../../../shared/ledger/costing/stock/stock';
import { cardsToLink, isGivenInDoubt } from '../../../../shared/ledger/entry/chips';
import { countedSide, type Side } from '../../../../shared/ledger/entry/state';
import { isEnoughTyped } from '../../../../shared/utils/search/catalogSearch';
import { CardNameField } from '../../../elements/forms/CardNameField';
import { StockSheet } from '../../../elements/forms/StockSheet';
import { WaitingNotice } from '../../../elements/shell/StorageNotice';
import { useEntry, useEntryContext, useSheet } from '../sheetStore';

const BROWSE = 'Browse stock';

/** Adds a line by its name. On my side, typing offers stock first, and a button browses it. */
export function CardNames({ side }: { side: Side }) {
  const { steps, getValues } = useSheet();
  const context = useEntryContext();
  const text = useEntry(entry => entry.nameText[side]);
  const given = useEntry(entry => side !== countedSide(entry));
  const inDoubt = useEntry(entry => given && entry.checked && isGivenInDoubt(entry, context));
  const [browsing, setBrowsing] = useState(false);
  const fromStock = side === 'mine';
  const find = (typed: string) => cardsToLink(getValues(), context, typed);
  const matches = fromStock && isEnoughTyped(text) ? find(text) : [];
  const add = (name: string) => steps.addName(side, name);

  function onPick({ item }: Stock) {
    steps.nameTyped(side, '');
    steps.pick(item);
  }

  return (
    <KeptInSight whenGrowing>
      <CardNameField
        label={given ? 'Cards given' : 'Card names'}
        placeholder={fromStock ? 'Type a name, or browse stock' : 'The cards coming in'}
        value={text}
        error={inDoubt ? 'Tap the card to link it, or + for one that is not in stock' : undefined}
        onChangeText={typed => steps.nameTyped(side, typed)}
        onSubmitEditing={() => add(getValues().nameText[side])}
        submitBehavior="submit"
        enterKeyHint="next"
        onPickName={add}
        stock={fromStock ? { matches, onPick, onShowAll: () => setBrowsing(true) } : undefined}
        after={
          text.trim() === '' ? (
            fromStock && (
              <IconButton
                label={BROWSE}
                glyph={Layers}
                look="bare"
                shade="link"
                onPress={() => setBrowsing(true)}
              />
            )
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
      {fromStock && !context.ledger && text !== '' && <WaitingNotice />}
      {browsing && (
        <StockSheet
          title={BROWSE}
          typed={text}
          find={find}
          onPick={onPick}
          onClose={() => setBrowsing(false)}
        />
      )}
    </KeptInSight>
  );
}
