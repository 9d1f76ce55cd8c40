import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { Field, FieldMessage } from '../../../design-system/components/Field';
import { flow, useLayout } from '../../../design-system/layout';
import { useLedger, useMoney } from '../../../hooks/useLedger';
import { knownTerms } from '../../../shared/ledger/reports/owed';
import { typedTerms, type TermsValues } from '../../../shared/ledger/stockForms/termsForm';
import { percentText } from '../records/percentText';
import { PercentField } from './FormFields';
import { maxLengths } from './formRules';

const MOST_OFFERED = 4;

interface Props {
  /** On the button that unfolds the fields. */
  offer: string;
  values: TermsValues;
  error: string | undefined;
  onChange: (values: TermsValues) => void;
}

/** A consigned card's owner and their percentage. It stays folded away until it is wanted. */
export function OwnerFields({ offer, values, error, onChange }: Props) {
  const ledger = useLedger();
  const money = useMoney();
  const { cramped } = useLayout();
  const [open, setOpen] = useState(values.owner !== '');
  if (!open) {
    return <Button label={offer} variant="text" size="small" onPress={() => setOpen(true)} />;
  }
  const known = values.owner === '' ? knownTerms(ledger).slice(0, MOST_OFFERED) : [];
  return (
    <View style={flow.tight}>
      <View style={cramped ? flow.stack : flow.columns}>
        <View style={!cramped && flow.fill}>
          <Field
            label="Owner"
            placeholder="Me"
            autoCapitalize="words"
            maxLength={maxLengths.name}
            value={values.owner}
            onChangeText={owner => onChange({ ...values, owner })}
          />
        </View>
        <View style={!cramped && flow.fill}>
          <PercentField
            label="Owner’s percentage"
            value={values.ownerRate}
            error={error}
            onChangeText={ownerRate => onChange({ ...values, ownerRate })}
          />
        </View>
      </View>
      {known.length > 0 && (
        <View style={flow.wrap}>
          {known.map(terms => (
            <Button
              key={terms.owner}
              label={`${terms.owner}, ${percentText(terms.ownerRate)}`}
              variant="outline"
              size="small"
              style={flow.shrink}
              onPress={() => onChange(typedTerms(terms, money))}
            />
          ))}
        </View>
      )}
      <FieldMessage hint="A consigned card costs you nothing. Once it sells, this part of its price is owed: see More, Owed." />
    </View>
  );
}
