import Coins from 'lucide-react-native/icons/coins';
import { useState } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { Field } from '../../../design-system/components/Field';
import { flow } from '../../../design-system/layout';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { launch } from '../../../shared/redux/launch/launch';
import { deviceLocale } from '../../../shared/services/locale';
import { currencyOf, moneyText } from '../../../shared/utils/moneyText';
import { FullMessage } from '../../elements/shell/FullMessage';

/** Asked when records exist and every stored copy of their currency is damaged. */
export function CurrencyQuestion() {
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState(false);
  const code = typed.trim().toUpperCase();
  const currency = /^[A-Z]{3}$/.test(code) ? currencyOf(code) : undefined;
  const sample = currency && moneyText(deviceLocale(), currency).show(4500);
  const open = () => (currency ? dispatch(launch(currency)) : setRefused(true));
  return (
    <KeyboardAvoidingView behavior="padding" style={flow.fill}>
      <FullMessage
        glyph={Coins}
        title="Which currency are your books in?"
        message="Your records are intact, but the stored note of their currency is damaged. Every amount depends on it, so the app will not guess."
      >
        <Field
          label="Currency code"
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={open}
          autoCapitalize="characters"
          autoCorrect={false}
          hint={sample ? `Amounts will look like ${sample}` : 'Such as USD, EUR or JPY'}
          error={refused && !currency ? 'Enter three letters, such as USD' : undefined}
        />
        <Button label="Open my records" variant="gold" onPress={open} />
      </FullMessage>
    </KeyboardAvoidingView>
  );
}
