import mapValues from 'lodash-es/mapValues';
import pickBy from 'lodash-es/pickBy';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ScrollView, View, type TextInput } from 'react-native';
import { FormScroll, KeptInSight } from '../../../design-system/components/FormScroll';
import { Sheet } from '../../../design-system/components/Sheet';
import { Txt } from '../../../design-system/components/Txt';
import { flow, useLayout } from '../../../design-system/layout';
import { sizes } from '../../../design-system/tokens/space';
import { useDraft } from '../../../hooks/useDraft';
import { useHistoryReady, useLedger, useMoney } from '../../../hooks/useLedger';
import { useSave } from '../../../hooks/useSave';
import type { ScreenProps } from '../../../navigation/routes';
import { unnamedItemsOf } from '../../../shared/ledger/changes/dealCards';
import { nameItems } from '../../../shared/ledger/changes/stock/items';
import { photosOf } from '../../../shared/ledger/photos/photos';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { commitWithStock } from '../../../shared/redux/ledger/commit';
import { showToast } from '../../../shared/redux/session/toastSlice';
import { counted } from '../../../shared/utils/text';
import { CardNameField } from '../../elements/forms/CardNameField';
import { SaveFooter } from '../../elements/forms/SaveFooter';
import { Picture } from '../../elements/photos/Picture';
import { priceText } from '../../elements/records/cardText';
import { WaitingNotice } from '../../elements/shell/StorageNotice';

/** A longer list is named a page at a time. */
const MOST_SHOWN = 30;

/** The deal's photos, side by side, which stay in sight as the names scroll. */
function Photos({ dealId }: { dealId: string }) {
  const photos = photosOf(useLedger(), dealId);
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

interface Values {
  /** By item id. */
  names: Record<string, string>;
}

const typedNames = ({ names }: Values) => pickBy(mapValues(names, name => name.trim()));

export function NameCardsSheet({ navigation, route: { params } }: ScreenProps<'NameCards'>) {
  const dispatch = useAppDispatch();
  const ledger = useLedger();
  const money = useMoney();
  const ready = useHistoryReady();
  const form = useForm<Values>({ defaultValues: { names: {}, ...params.restored } });
  const typed = useWatch({ control: form.control, name: 'names' });
  const { save, saving, failure } = useSave(form);
  const [inputs] = useState<(TextInput | null)[]>([]);
  const items = unnamedItemsOf(ledger, params);
  // The names are saved together, so the first card that has one tells whether they were.
  const draft = useDraft<Values>({
    form,
    noun: 'change',
    target(values) {
      const [id = ''] = Object.keys(typedNames(values));
      return { id, updatedAt: ledger.items.get(id)?.updatedAt ?? null };
    },
  });

  async function store() {
    const names = typedNames(form.getValues());
    await draft.beforeSave();
    const change = await dispatch(commitWithStock((now, moment) => nameItems(now, names, moment)));
    const count = change.steps.length;
    if (count > 0) dispatch(showToast(`Named ${counted(count, 'card')}`, change));
    draft.finish();
  }

  const footer = <SaveFooter saving={saving} failure={failure} onDone={() => save(store)} />;
  return (
    <Sheet title="Name the cards" tall ownScroll onClose={navigation.goBack} footer={footer}>
      {!ready && <WaitingNotice />}
      <Photos dealId={params.id} />
      <FormScroll>
        {items.slice(0, MOST_SHOWN).map((item, at) => {
          const setName = (name: string) => form.setValue('names', { ...typed, [item.id]: name });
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
  );
}
