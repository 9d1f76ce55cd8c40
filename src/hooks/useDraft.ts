import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useAppNavigation } from '../navigation/routes';
import { useKeptForm, type KeptFormOptions } from './useKeptForm';

/** Keeps what is typed in a route's sheet across a kill, and asks before closing throws it away. */
export function useDraft<Values extends FieldValues>(options: KeptFormOptions<Values>) {
  const navigation = useAppNavigation();
  const { name, params = {} } = useRoute();
  const draft = useKeptForm(options, { name, params, leave: navigation.goBack });

  const onLeave = useEffectEvent((stay: () => void) => {
    if (draft.isClosed()) return;
    if (!draft.hasContent()) return draft.forget();
    stay();
    draft.askToDiscard();
  });
  useEffect(
    () => navigation.addListener('beforeRemove', event => onLeave(() => event.preventDefault())),
    [navigation],
  );

  return { keep: draft.keep, beforeSave: draft.beforeSave, finish: draft.finish };
}
