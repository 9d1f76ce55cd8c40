import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as yup from 'yup';
import { Button } from '../../../design-system/components/Button';
import { Sheet } from '../../../design-system/components/Sheet';
import { useDraft } from '../../../hooks/useDraft';
import { useLedger, useMoney, useToday } from '../../../hooks/useLedger';
import { useRatesQuestion } from '../../../hooks/useRatesQuestion';
import { useSave } from '../../../hooks/useSave';
import type { ScreenProps } from '../../../navigation/routes';
import { saveShow } from '../../../shared/ledger/changes/shows';
import { shopTaxOn } from '../../../shared/ledger/costing/rates';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { storeShow } from '../../../shared/redux/ledger/dayThunks';
import { showToast } from '../../../shared/redux/session/toastSlice';
import { newId } from '../../../shared/services/ids';
import type { Span } from '../../../shared/utils/dates/monthGrid';
import { tidyText } from '../../../shared/utils/text';
import {
  optionalPercentProblem,
  percentAsTyped,
  typedPercent,
} from '../../../shared/utils/typedText';
import { TextField, useBoundText } from '../../elements/forms/FormFields';
import { nameRule, resolverOf, textRule } from '../../elements/forms/formRules';
import { SaveFooter } from '../../elements/forms/SaveFooter';
import { SpanFields } from '../../elements/forms/SpanFields';
import { TaxFields } from '../../elements/forms/TaxFields';
import { percentText } from '../../elements/records/percentText';

/** It is the title of the show's page. */
const LONGEST_NAME = 60;

interface ShowValues {
  id: string;
  /** The version being edited; null for a new show. */
  updatedAt: string | null;
  name: string;
  span: Span;
  /** Empty for the shop's own rate. */
  taxRate: string;
  taxAdded: boolean;
}

export function ShowSheet({ navigation, route: { params } }: ScreenProps<'ShowForm'>) {
  const dispatch = useAppDispatch();
  const ledger = useLedger();
  const today = useToday();
  const money = useMoney();
  const agrees = useRatesQuestion();
  const [start] = useState((): ShowValues => {
    const id = params.id ?? newId();
    const day = params.dayKey ?? today;
    const stored = ledger.shows.get(id);
    const { name = '', from = day, to = day, updatedAt = null } = stored ?? {};
    const own = stored?.taxRate;
    const taxRate = own === undefined ? '' : percentAsTyped(own, money);
    const taxAdded = own === undefined ? shopTaxOn(ledger, from).added : stored?.taxAdded === true;
    return { id, updatedAt, name, span: { from, to }, taxRate, taxAdded, ...params.restored };
  });
  const { id, updatedAt } = start;
  const form = useForm<ShowValues>({
    defaultValues: start,
    resolver: resolverOf(() =>
      yup.object({
        name: nameRule('Enter the show’s name'),
        taxRate: textRule(optionalPercentProblem),
      }),
    ),
  });
  const [span, taxAdded] = useWatch({ control: form.control, name: ['span', 'taxAdded'] });
  const tax = useBoundText({ control: form.control, name: 'taxRate' });
  const shopRate = shopTaxOn(ledger, span.from).rate;
  const [taxing, setTaxing] = useState(start.taxRate !== '' || shopRate > 0);
  const noun = updatedAt ? 'change' : 'show';
  const { finish } = useDraft<ShowValues>({ form, noun, target: () => ({ id, updatedAt }) });
  const { save, saving, failure } = useSave(form);

  const submit = form.handleSubmit(values =>
    save(async () => {
      const taxRate = typedPercent(values.taxRate);
      const input = {
        id,
        name: tidyText(values.name),
        ...values.span,
        taxRate,
        taxAdded: (!!taxRate && values.taxAdded) || undefined,
      };
      const taxes = taxRate !== undefined || ledger.shows.get(id)?.taxRate !== undefined;
      if (taxes && !(await agrees((now, moment) => saveShow(now, input, moment)))) return;

      const change = await dispatch(storeShow(input));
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
      {taxing ? (
        <TaxFields
          rate={tax.value}
          onRate={tax.onChangeText}
          error={tax.error}
          added={taxAdded}
          onAdded={added => form.setValue('taxAdded', added)}
          hint={`For this show alone. Left empty, it is the shop’s ${percentText(shopRate)}`}
        />
      ) : (
        <Button
          label="Its own sales tax"
          variant="text"
          size="small"
          onPress={() => setTaxing(true)}
        />
      )}
    </Sheet>
  );
}
