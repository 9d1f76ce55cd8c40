import Coins from 'lucide-react-native/icons/coins';
import { useState } from 'react';
import { MenuGroup, MenuLink } from '../../../design-system/components/Menu';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectCurrencyOpen } from '../../../shared/redux/ledger/currency';
import { CurrencySheet, currencyName } from './CurrencySheet';

/** On More until the first record, which fixes the currency. */
export function CurrencyGroup() {
  const [choosing, setChoosing] = useState(false);
  const code = useAppSelector(state => state.records.currency.code);
  if (!useAppSelector(selectCurrencyOpen)) return null;
  return (
    <>
      <MenuGroup title="Before your first record">
        <MenuLink
          label="Currency"
          detail={currencyName(code)}
          glyph={Coins}
          onPress={() => setChoosing(true)}
        />
      </MenuGroup>
      {choosing && <CurrencySheet current={code} onClose={() => setChoosing(false)} />}
    </>
  );
}
