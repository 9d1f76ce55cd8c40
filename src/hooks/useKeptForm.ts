import debounce from 'lodash-es/debounce';
import isEqual from 'lodash-es/isEqual';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { AppState } from 'react-native';
import { useAsk } from '../design-system/components/Dialog';
import type { Saved } from '../shared/redux/photos/photoForms';
import { storedDraft, type Draft, type DraftTarget } from '../shared/services/drafts';
import { sameJson } from '../shared/utils/json';
import { usePhotoDraft, type PhotoOwner } from './usePhotoDraft';
import type { WatchedForm } from './watchedForm';

/** The draft is stored at a pause in the typing, and this often during a run of it. */
const PAUSE_MS = 200;
const LONGEST_MS = 1000;

export interface KeptFormOptions<Values extends FieldValues> {
  form: WatchedForm<NoInfer<Values>>;
  /** Names the form in the question asked on closing it: "sale", "card". */
  noun: string;
  /** The record that saving will store. */
  target: (values: Values) => DraftTarget;
  photoOwner?: PhotoOwner;
  /** Values that are kept with the draft, but are no loss when the form is closed. */
  incidental?: readonly (keyof Values)[];
}

interface Place {
  name: string;
  params: { restored?: object };
  leave: () => void;
}

/** Keeps what is typed in a form across a kill, wherever the form is shown. */
export function useKeptForm<Values extends FieldValues>(
  options: KeptFormOptions<Values>,
  { name, params: { restored, ...params }, leave }: Place,
) {
  const { form, noun, target, incidental = [] } = options;
  const photos = usePhotoDraft(options.photoOwner);
  const ask = useAsk();
  const [opened] = useState(() => JSON.stringify(form.getValues()));
  const state = useRef({
    closed: false,
    stored: restored !== undefined,
    /** What the stored draft takes its record to be. Unknown for one of an earlier launch. */
    target: undefined as DraftTarget | undefined,
    flush() {},
  }).current;

  function hasContent() {
    if (restored !== undefined || photos.hasChanges()) return true;
    const now: Values = JSON.parse(JSON.stringify(form.getValues()));
    const was: Values = JSON.parse(opened);
    for (const key of incidental) was[key] = now[key];
    return !isEqual(now, was);
  }

  function current(): Draft {
    const values = form.getValues();
    return { route: { name, params }, values, target: target(values) };
  }

  /** Stores the draft now. The record itself is what matters, so a failure here is not shown. */
  async function keep() {
    if (state.closed) return;
    const draft = current();
    state.stored = true;
    state.target = draft.target;
    await storedDraft.write(draft).catch(() => undefined);
  }

  /**
   * For Done. The next launch tells from a draft's target whether it was saved, so a stored draft
   * that names another one is put right first. Otherwise nothing is waited for.
   */
  async function beforeSave() {
    if (state.stored && !sameJson(state.target, current().target)) await keep();
    else state.flush();
  }

  function forget() {
    if (state.stored) storedDraft.remove().catch(() => undefined);
    state.stored = false;
  }

  const onPause = useEffectEvent(() => !state.closed && (hasContent() ? keep() : forget()));
  useEffect(() => {
    const later = debounce(() => onPause(), PAUSE_MS, { maxWait: LONGEST_MS });
    state.flush = later.flush;
    const stopWatching = form.subscribe({ formState: { values: true }, callback: later });
    const app = AppState.addEventListener('change', now => now !== 'active' && later.flush());
    return () => {
      stopWatching();
      app.remove();
      later.flush();
      later.cancel();
    };
  }, [form, state]);

  function close() {
    state.closed = true;
    leave();
    forget();
  }

  return {
    current,
    keep,
    beforeSave,
    forget,
    hasContent,
    isClosed: () => state.closed,
    close,
    /** Closes the form once it is on hold, where its photos wait with it. */
    setAside() {
      photos.parked();
      close();
    },
    /** Closes the form once its record is stored. A form with photos confirms its save here. */
    finish(saved?: Saved) {
      photos.saved(saved);
      close();
    },
    /** Closes the form if the seller chooses to lose it. Resolves with the answer's label. */
    async askToDiscard(otherAnswers: { label: string }[] = []) {
      const answer = await ask({
        title: `Discard this ${noun}?`,
        message: 'What you entered has not been saved.',
        answers: [...otherAnswers, { label: 'Discard', variant: 'danger' }],
        cancel: 'Keep editing',
      });
      if (answer === 'Discard') {
        photos.discarded();
        close();
      }
      return answer;
    },
  };
}
