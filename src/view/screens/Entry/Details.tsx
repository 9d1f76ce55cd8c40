import { useRef, useState, type RefObject } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { Toggle } from '../../../design-system/components/Toggle';
import { flow } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import type { PhotoOwner } from '../../../hooks/usePhotoDraft';
import { useAppStore } from '../../../shared/redux/hooks';
import { changeSettings } from '../../../shared/redux/session/settingsSlice';
import type { DayKey } from '../../../shared/utils/days';
import { NotesField } from '../../elements/forms/FormFields';
import { PhotoField } from '../../elements/photos/PhotoField';
import { CardNames, CardsGiven, OtherCost } from './CardSections';
import type { EntryForm } from './entryForm';

interface Props extends EntryForm, PhotoOwner {
  dayKey: DayKey;
  scroll: RefObject<ScrollView | null>;
  keepDraft: () => Promise<void>;
}

/** Everything below or beside the keypad, out of the fast path. */
export function Details(props: Props) {
  const { form, change, dayKey, scroll, keepDraft, ownerType, ownerId } = props;
  const store = useAppStore();
  const { control } = form;
  const [kind, updatedAt, addToInventory] = useWatch({
    control,
    name: ['kind', 'updatedAt', 'addToInventory'],
  });
  const tops = useRef<Record<string, number>>({});
  const [roomy, setRoomy] = useState(false);

  /** A section that moves to the top when typed in, so the keyboard hides no suggestion. */
  const section = (name: string) => ({
    frame: {
      style: flow.tight,
      onLayout: (event: LayoutChangeEvent) => {
        tops.current[name] = event.nativeEvent.layout.y;
      },
    },
    content: {
      form,
      change,
      dayKey,
      onFocus() {
        setRoomy(true);
        requestAnimationFrame(() =>
          scroll.current?.scrollTo({ y: (tops.current[name] ?? 0) - space.xs, animated: false }),
        );
      },
    },
  });
  const names = section('names');
  const given = section('given');

  return (
    <>
      {kind !== 'sale' && updatedAt === null && (
        <Toggle
          label="Add cards to inventory"
          value={addToInventory}
          onChange={value => {
            change({ addToInventory: value });
            const remembered = store.getState().settings.addToInventory;
            store.dispatch(changeSettings({ addToInventory: { ...remembered, [kind]: value } }));
          }}
        />
      )}
      <View {...names.frame}>
        <CardNames {...names.content} />
      </View>
      {kind === 'tradein' && (
        <View {...given.frame}>
          <CardsGiven {...given.content} />
        </View>
      )}
      <PhotoField ownerType={ownerType} ownerId={ownerId} beforeLeaving={keepDraft} />
      {kind !== 'buyin' && <OtherCost form={form} kind={kind} />}
      <NotesField control={control} name="notes" />
      {roomy && <View style={styles.room} />}
    </>
  );
}

const styles = StyleSheet.create({ room: { height: 160 } });
