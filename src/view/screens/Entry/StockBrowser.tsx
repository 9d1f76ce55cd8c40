import { FlashList } from '@shopify/flash-list';
import Layers from 'lucide-react-native/icons/layers';
import { useMemo, useState } from 'react';
import { Blank } from '../../../design-system/components/Blank';
import { Button, IconButton } from '../../../design-system/components/Button';
import { Rule } from '../../../design-system/components/Card';
import { Overlay } from '../../../design-system/components/Overlay';
import { SearchBox } from '../../../design-system/components/SearchBox';
import { Sheet } from '../../../design-system/components/Sheet';
import { useHistoryReady } from '../../../hooks/useLedger';
import { StockSuggestion } from '../../elements/forms/Suggestion';
import { WaitingNotice } from '../../elements/shell/StorageNotice';
import type { Linking } from './useLinking';

const TITLE = 'Browse stock';

function StockSheet({ linking, onClose }: { linking: Linking; onClose: () => void }) {
  const complete = useHistoryReady();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => linking.browse(query), [linking, query]);
  const hint =
    query === '' ? 'No cards in stock — add them in Inventory' : 'No card in stock matches';
  return (
    <Sheet title={TITLE} onClose={onClose} tall ownScroll>
      <SearchBox
        label="Search stock"
        placeholder="Search by name"
        value={query}
        onChange={setQuery}
      />
      {complete ? (
        <FlashList
          data={matches}
          keyExtractor={stock => stock.item.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ItemSeparatorComponent={Rule}
          ListEmptyComponent={
            <Blank glyph={Layers} hint={hint}>
              <Button label="Back to the sheet" variant="outline" onPress={onClose} />
            </Blank>
          }
          renderItem={({ item }) => (
            <StockSuggestion
              role="button"
              stock={item}
              onPick={stock => {
                linking.link(stock);
                onClose();
              }}
            />
          )}
        />
      ) : (
        <WaitingNotice />
      )}
    </Sheet>
  );
}

/** A button that opens all of stock, to link a card without typing its name. */
export function StockBrowser({ linking }: { linking: Linking }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <IconButton
        label={TITLE}
        glyph={Layers}
        look="bare"
        shade="link"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Overlay label={TITLE} onClose={close}>
          <StockSheet linking={linking} onClose={close} />
        </Overlay>
      )}
    </>
  );
}
