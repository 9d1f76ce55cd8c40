import mapValues from 'lodash-es/mapValues';
import pickBy from 'lodash-es/pickBy';
import { useState } from 'react';
import { ScrollView, View, type TextInput } from 'react-native';
import { useAsk } from '../../../design-system/components/Dialog';
import { FormScroll, KeptInSight } from '../../../design-system/components/FormScroll';
import { Overlay } from '../../../design-system/components/Overlay';
import { Sheet } from '../../../design-system/components/Sheet';
import { Txt } from '../../../design-system/components/Txt';
import { flow, useLayout } from '../../../design-system/layout';
import { sizes } from '../../../design-system/tokens/space';
import { discardQuestion } from '../../../hooks/useKeptForm';
import { useLedger, useMoney } from '../../../hooks/useLedger';
import { useSave } from '../../../hooks/useSave';
import { nameItems } from '../../../shared/ledger/changes/stock/items';
import type { Deal, InventoryItem } from '../../../shared/ledger/model/records';
import { photosOf } from '../../../shared/ledger/photos/photos';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { commitWithStock } from '../../../shared/redux/ledger/commit';
import { showToast } from '../../../shared/redux/session/toastSlice';
import { counted } from '../../../shared/utils/text';
import { CardNameField } from '../../elements/forms/CardNameField';
import { SaveFooter } from '../../elements/forms/SaveFooter';
import { Picture } from '../../elements/photos/Picture';
import { priceText } from '../../elements/records/cardText';

/** A longer list is named a page at a time. */
const MOST_SHOWN = 30;
export const NAME_THE_CARDS = 'Name the cards';

/** The deal's photos, side by side, which stay in sight as the names scroll. */
function Photos({ deal }: { deal: Deal }) {
  const photos = photosOf(useLedger(), deal.id);
  const { width, height } = useLayout();
  const frame = { width: 0.8 * Math.min(width, sizes.sheet), height: height / 4 };
  return (
    <View>
      <ScrollView horizontal keyboardShouldPersistTaps="always" contentContainerStyle={flow.row}>
        {photos.map((photo, at) => (
          <View key={photo.id} accessible role="img" aria-label={`Photo ${at + 1}`} style={frame}>
            <Picture photo={photo} rendition="full" />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

interface Props {
  deal: Deal;
  /** The deal's cards that were stocked by their values alone. */
  items: InventoryItem[];
  onClose: () => void;
}

export function NameCards({ deal, items, onClose }: Props) {
  const dispatch = useAppDispatch();
  const money = useMoney();
  const ask = useAsk();
  const { save, saving, failure } = useSave();
  const [typed, setTyped] = useState<Record<string, string>>({});
  const [inputs] = useState<(TextInput | null)[]>([]);
  const names = pickBy(mapValues(typed, name => name.trim()));
  const count = Object.keys(names).length;

  async function store() {
    if (count > 0) {
      const change = await dispatch(
        commitWithStock((ledger, moment) => nameItems(ledger, names, moment)),
      );
      dispatch(showToast(`Named ${counted(count, 'card')}`, change));
    }
    onClose();
  }

  async function close() {
    if (count === 0 || (await ask(discardQuestion('these names')))) onClose();
  }

  const footer = <SaveFooter saving={saving} failure={failure} onDone={() => save(store)} />;
  return (
    <Overlay label={NAME_THE_CARDS} onClose={close}>
      <Sheet title={NAME_THE_CARDS} tall ownScroll onClose={close} footer={footer}>
        <Photos deal={deal} />
        <FormScroll>
          {items.slice(0, MOST_SHOWN).map((item, at) => {
            const setName = (name: string) => setTyped({ ...typed, [item.id]: name });
            return (
              <KeptInSight key={item.id} whenGrowing>
                <CardNameField
                  label={`${item.name}, ${priceText(item.sellCents, money)}`}
                  value={typed[item.id] ?? ''}
                  onChangeText={setName}
                  onPickName={setName}
                  ref={input => {
                    inputs[at] = input;
                  }}
                  enterKeyHint="next"
                  submitBehavior="submit"
                  onSubmitEditing={() => inputs[at + 1]?.focus()}
                />
              </KeptInSight>
            );
          })}
          {items.length > MOST_SHOWN && (
            <Txt shade="inkSoft">{`${items.length - MOST_SHOWN} more follow once these have names.`}</Txt>
          )}
        </FormScroll>
      </Sheet>
    </Overlay>
  );
}
