import Check from 'lucide-react-native/icons/check';
import Coins from 'lucide-react-native/icons/coins';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import currencies from '../../../config/currencies.json';
import { Blank } from '../../../design-system/components/Blank';
import { Rule } from '../../../design-system/components/Card';
import { Icon } from '../../../design-system/components/Icon';
import { Notice } from '../../../design-system/components/Notice';
import { Overlay } from '../../../design-system/components/Overlay';
import { SearchBox } from '../../../design-system/components/SearchBox';
import { Sheet } from '../../../design-system/components/Sheet';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useSave } from '../../../hooks/useSave';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { changeCurrency } from '../../../shared/redux/currency/currency';
import { searchFor } from '../../../shared/utils/search/search';
import { searchKey } from '../../../shared/utils/search/searchKey';
import { LongList } from '../../elements/shell/LongList';

const TITLE = 'Currency';

/** Unicode CLDR's English names, the most used currencies first. Hermes's Intl has no such list. */
const names: Record<string, string> = currencies;

export const currencyName = (code: string) => (names[code] ? `${names[code]} (${code})` : code);

export function CurrencySheet({ current, onClose }: { current: string; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const { save, failure } = useSave();
  const [query, setQuery] = useState('');
  const codes = useMemo(() => {
    const { matches } = searchFor(query);
    return Object.keys(names).filter(code => matches(searchKey(names[code], code)));
  }, [query]);
  const pick = (code: string) => save(() => dispatch(changeCurrency(code)).then(onClose));
  return (
    <Overlay label={TITLE} onClose={onClose}>
      <Sheet title={TITLE} onClose={onClose} tall ownScroll>
        <Txt type="small" shade="inkSoft">
          Your books are kept in one currency. It is fixed once they hold a record. Changing it
          erases deleted records for good.
        </Txt>
        <SearchBox
          label="Search currencies"
          placeholder="Search by name or code"
          value={query}
          onChange={setQuery}
        />
        {failure !== undefined && <Notice tone="danger" message={failure} />}
        <LongList
          data={codes}
          keyExtractor={code => code}
          ItemSeparatorComponent={Rule}
          ListEmptyComponent={<Blank glyph={Coins} hint="No currency matches — try its code" />}
          renderItem={({ item: code }) => (
            <Touch
              label={code === current ? `${currencyName(code)}, in use` : currencyName(code)}
              onPress={() => pick(code)}
              style={styles.row}
            >
              <View style={flow.fill}>
                <Txt type="strong">{currencyName(code)}</Txt>
              </View>
              {code === current && <Icon glyph={Check} shade="link" size={20} />}
            </Touch>
          )}
        />
      </Sheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({ row: { ...flow.row, paddingVertical: space.md } });
