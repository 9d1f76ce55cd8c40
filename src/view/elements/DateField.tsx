import { Field } from '../../design-system/components/Field';
import type { DayKey } from '../../shared/ledger/records';

interface Props {
  label: string;
  value: DayKey;
  onChange: (dayKey: DayKey) => void;
  /** The first and last day that can be chosen. */
  min?: DayKey;
  max?: DayKey;
}

export function DateField({ label, value, onChange }: Props) {
  return <Field label={label} value={value} onChangeText={onChange} />;
}
