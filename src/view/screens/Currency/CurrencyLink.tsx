import Coins from 'lucide-react-native/icons/coins';
import { useState } from 'react';
import { MenuLink } from '../../../design-system/components/Menu';
import { useAppSelector } from '../../../shared/redux/hooks';
import { currencyName, CurrencySheet } from './CurrencySheet';

export function CurrencyLink() {
  const [choosing, setChoosing] = useState(false);
  const code = useAppSelector(state => state.records.currency.code);

  return (
    <>
      <MenuLink
        label="Currency"
        detail={currencyName(code)}
        glyph={Coins}
        onPress={() => setChoosing(true)}
      />

      {choosing && <CurrencySheet current={code} onClose={() => setChoosing(false)} />}
    </>
  );
}
