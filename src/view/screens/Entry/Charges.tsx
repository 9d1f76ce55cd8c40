import { Choices, type Choice } from '../../../design-system/components/Choices';
import { Labelled } from '../../../design-system/components/Field';
import { Toggle } from '../../../design-system/components/Toggle';
import {
  bearsFee,
  rateFor,
  taxChoiceOf,
  withDaysTax,
  type TaxChoice,
} from '../../../shared/ledger/entry/tax';
import { percentText } from '../../elements/records/percentText';
import { useEntry, useEntryContext, useSteps } from './sheetStore';

const taxChoices: Choice<TaxChoice>[] = [
  { value: 'added', label: 'Added' },
  { value: 'included', label: 'Included' },
  { value: 'none', label: 'No tax' },
];

/** One record's tax and fee. Each shows only where a rate applies. */
export function Charges() {
  const steps = useSteps();
  const context = useEntryContext();
  const rate = useEntry(entry => (entry.kind === 'sale' ? rateFor(entry, context) : 0));
  const choice = useEntry(entry => taxChoiceOf(withDaysTax(entry, context)));
  const fee = useEntry(entry => bearsFee(entry, context));
  const feeOff = useEntry(entry => entry.feeOff);
  return (
    <>
      {rate > 0 && (
        <Labelled label={`Sales tax, ${percentText(rate)}`}>
          <Choices
            label="Sales tax"
            look="segments"
            choices={taxChoices}
            value={choice}
            onChange={steps.setTax}
          />
        </Labelled>
      )}
      {fee && <Toggle label="Payment fee" value={!feeOff} onChange={on => steps.setFeeOff(!on)} />}
    </>
  );
}
