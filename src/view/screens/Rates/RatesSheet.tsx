import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Sheet } from '../../../design-system/components/Sheet';
import { Heading, Txt } from '../../../design-system/components/Txt';
import { flow, useLayout } from '../../../design-system/layout';
import { useDraft } from '../../../hooks/useDraft';
import { useLedger, useMoney, useToday } from '../../../hooks/useLedger';
import { useRatesQuestion } from '../../../hooks/useRatesQuestion';
import { useSave } from '../../../hooks/useSave';
import type { ScreenProps } from '../../../navigation/routes';
import {
  hasWrongRate,
  saveRates,
  shownRates,
  type RatesValues,
} from '../../../shared/ledger/changes/rates';
import { ratesIn } from '../../../shared/ledger/costing/rates';
import { methodLabels, type Method } from '../../../shared/ledger/model/records';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { commitWithStock, type Build } from '../../../shared/redux/ledger/commit';
import { showToast } from '../../../shared/redux/session/toastSlice';
import { newId } from '../../../shared/services/ids';
import { optionalMoneyProblem, optionalPercentProblem } from '../../../shared/utils/typedText';
import { DateField } from '../../elements/forms/DateField';
import { AmountField, PercentField } from '../../elements/forms/FormFields';
import { SaveFooter } from '../../elements/forms/SaveFooter';
import { TaxFields } from '../../elements/forms/TaxFields';
import { RateHistory } from './RateHistory';

interface FeeProps {
  method: Method;
  fee: { rate: string; fixed: string };
  onChange: (fee: FeeProps['fee']) => void;
}

function FeeFields({ method, fee, onChange }: FeeProps) {
  const money = useMoney();
  const { cramped } = useLayout();
  const name = methodLabels[method];
  return (
    <View style={cramped ? flow.stack : flow.columns}>
      <View style={!cramped && flow.fill}>
        <PercentField
          label={`${name} percentage`}
          value={fee.rate}
          onChangeText={rate => onChange({ ...fee, rate })}
          error={optionalPercentProblem(fee.rate)}
        />
      </View>
      <View style={!cramped && flow.fill}>
        <AmountField
          label={`${name} fixed fee`}
          value={fee.fixed}
          onChangeText={fixed => onChange({ ...fee, fixed })}
          error={optionalMoneyProblem(money, fee.fixed)}
        />
      </View>
    </View>
  );
}

/** The sales tax and the payment fees that hold from a day. */
export function RatesSheet({ navigation, route: { params } }: ScreenProps<'Rates'>) {
  const dispatch = useAppDispatch();
  const ledger = useLedger();
  const money = useMoney();
  const today = useToday();
  const [id] = useState(newId);
  const form = useForm<RatesValues>({
    defaultValues: { from: today, fees: {}, ...params?.restored },
  });
  const values = useWatch({ control: form.control }) as RatesValues;
  // Saving the same rates again changes nothing, so the draft names no stored record.
  const { finish } = useDraft<RatesValues>({
    form,
    noun: 'change',
    target: () => ({ id, updatedAt: null }),
    incidental: ['from'],
  });
  const { save, saving, failure } = useSave(form);
  const agrees = useRatesQuestion();
  const { tax, fees } = shownRates(ledger, values, money, today);

  async function store() {
    const typed = form.getValues();
    if (hasWrongRate(typed, money)) return;
    const build: Build = (now, moment) => saveRates(now, typed, money, moment);
    if (!(await agrees(build))) return;
    const change = await dispatch(commitWithStock(build));
    if (change.steps.length > 0) dispatch(showToast('Rates saved', change));
    finish();
  }

  return (
    <Sheet
      title="Tax and fees"
      tall
      onClose={navigation.goBack}
      footer={<SaveFooter saving={saving} failure={failure} onDone={() => save(store)} />}
    >
      <DateField label="From" value={values.from} onChange={from => form.setValue('from', from)} />
      <Txt type="small" shade="inkSoft">
        A rate holds from this day until you set another. Choose an earlier day to cover sales that
        are already rung.
      </Txt>
      <TaxFields
        rate={tax.rate}
        added={tax.added}
        onRate={rate => form.setValue('tax', { rate, added: tax.added })}
        onAdded={added => form.setValue('tax', { rate: tax.rate, added })}
        error={optionalPercentProblem(tax.rate)}
      />
      <Heading type="action">Fees on payments that you receive</Heading>
      {fees.map(({ method, fee }) => (
        <FeeFields
          key={method}
          method={method}
          fee={fee}
          onChange={typed => form.setValue(`fees.${method}`, typed)}
        />
      ))}
      <RateHistory rates={ratesIn(ledger.settings)} />
    </Sheet>
  );
}
