import { Choices } from '../../../design-system/components/Choices';
import type { FieldProps } from '../../../design-system/components/Field';
import { typedPercent } from '../../../shared/utils/typedText';
import { PercentField } from './FormFields';

const ways = [
  { value: 'inside', label: 'Inside prices' },
  { value: 'added', label: 'Added at the register' },
] as const;

interface Props extends Pick<FieldProps, 'hint' | 'error' | 'placeholder'> {
  rate: string;
  added: boolean;
  onRate: (rate: string) => void;
  onAdded: (added: boolean) => void;
}

/** A sales tax rate, and once there is one, how it is charged. */
export function TaxFields({ rate, added, onRate, onAdded, ...field }: Props) {
  return (
    <>
      <PercentField label="Sales tax" value={rate} onChangeText={onRate} {...field} />
      {!!typedPercent(rate) && (
        <Choices
          label="How the tax is charged"
          look="segments"
          choices={ways}
          value={added ? 'added' : 'inside'}
          onChange={way => onAdded(way === 'added')}
        />
      )}
    </>
  );
}
