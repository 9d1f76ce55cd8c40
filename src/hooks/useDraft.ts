import { useRoute } from '@react-navigation/native';
import isEqual from 'lodash-es/isEqual';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useAsk } from '../design-system/components/Dialog';
import { useAppNavigation } from '../navigation/routes';
import { storedDraft, type DraftTarget } from '../shared/services/drafts';
import { usePhotoDraft, type PhotoOwner } from './usePhotoDraft';

interface Options<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** Names the form in the question asked on closing it: "sale", "card". */
  noun: string;
  /** The record that saving will store. */
  target: (values: Values) => DraftTarget;
  photoOwner?: PhotoOwner;
}

/** Keeps what is typed in a sheet across a kill, and asks before closing throws it away. */
export function useDraft<Values extends FieldValues>(options: Options<Values>) {
  const { form, noun, target } = options;
  const photos = usePhotoDraft(options.photoOwner);
  const navigation = useAppNavigation();
  const route = useRoute();
  const ask = useAsk();
  const { restored, ...params }: { restored?: object } = route.params ?? {};
  const opened = useRef(JSON.stringify(form.getValues()));
  const finished = useRef(false);

  const hasContent = () =>
    restored !== undefined ||
    photos.hasChanges() ||
    !isEqual(form.getValues(), JSON.parse(opened.current));

  /** Stores the draft now. The record itself is what matters, so a failure here is not shown. */
  async function keep() {
    if (finished.current) return;
    const values = form.getValues();
    await storedDraft
      .write({ route: { name: route.name, params }, values, target: target(values) })
      .catch(() => undefined);
  }

  function forget() {
    storedDraft.remove().catch(() => undefined);
  }

  function close() {
    finished.current = true;
    navigation.goBack();
    forget();
  }

  /** Closes the sheet once its record is stored. */
  function finish() {
    photos.saved();
    close();
  }

  const onChange = useEffectEvent(() => (hasContent() ? keep() : forget()));
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => onChange() }),
    [form],
  );

  const onLeave = useEffectEvent(async (stay: () => void) => {
    if (finished.current) return;
    if (!hasContent()) return forget();
    stay();
    const discard = await ask({
      title: `Discard this ${noun}?`,
      message: 'What you entered has not been saved.',
      answers: [{ label: 'Discard', variant: 'danger' }],
      cancel: 'Keep editing',
    });
    if (!discard) return;
    photos.discarded();
    close();
  });
  useEffect(
    () => navigation.addListener('beforeRemove', event => onLeave(() => event.preventDefault())),
    [navigation],
  );

  return { keep, finish };
}
