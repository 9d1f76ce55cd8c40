import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as yup from 'yup';
import { Sheet } from '../../../design-system/components/Sheet';
import { useDraft } from '../../../hooks/useDraft';
import { useLedger, useToday } from '../../../hooks/useLedger';
import { useSave } from '../../../hooks/useSave';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { storeShow } from '../../../shared/redux/ledger/dayThunks';
import { showToast } from '../../../shared/redux/session/toastSlice';
import { newId } from '../../../shared/services/ids';
import type { Span } from '../../../shared/utils/monthGrid';
import { tidyText } from '../../../shared/utils/text';
import { TextField } from '../../elements/forms/FormFields';
import { nameRule, resolverOf } from '../../elements/forms/formRules';
import { SaveFooter } from '../../elements/forms/SaveFooter';
import { SpanFields } from '../../elements/forms/SpanFields';

/** It is the title of the show's page. */
const LONGEST_NAME = 60;

interface ShowValues {
  id: string;
  /** The version being edited; null for a new show. */
  updatedAt: string | null;
  name: string;
  span: Span;
}

export function ShowSheet({ navigation, route: { params } }: ScreenProps<'ShowForm'>) {
  const dispatch = useAppDispatch();
  const ledger = useLedger();
  const today = useToday();
  const [start] = useState((): ShowValues => {
    const id = params.id ?? newId();
    const day = params.dayKey ?? today;
    const { name = '', from = day, to = day, updatedAt = null } = ledger.shows.get(id) ?? {};
    return { id, updatedAt, name, span: { from, to }, ...params.restored };
  });
  const { id, updatedAt } = start;
  const form = useForm<ShowValues>({
    defaultValues: start,
    resolver: resolverOf(() => yup.object({ name: nameRule('Enter the show’s name') })),
  });
  const span = useWatch({ control: form.control, name: 'span' });
  const noun = updatedAt ? 'change' : 'show';
  const { finish } = useDraft<ShowValues>({ form, noun, target: () => ({ id, updatedAt }) });
  const { save, saving, failure } = useSave(form);

  const submit = form.handleSubmit(values =>
    save(async () => {
      const change = await dispatch(storeShow({ id, name: tidyText(values.name), ...values.span }));
      dispatch(showToast('Show saved', change));
      finish();
    }),
  );

  return (
    <Sheet
      title={updatedAt ? 'Edit show' : 'Name a show'}
      onClose={navigation.goBack}
      footer={<SaveFooter saving={saving} failure={failure} onDone={submit} />}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Dallas Card Show"
        maxLength={LONGEST_NAME}
        autoCapitalize="words"
        autoFocus={!updatedAt}
      />
      <SpanFields value={span} onChange={next => form.setValue('span', next)} />
    </Sheet>
  );
}
