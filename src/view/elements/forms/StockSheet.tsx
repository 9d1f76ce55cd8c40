import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { Blank } from '../../../design-system/components/Blank';
import { Button } from '../../../design-system/components/Button';
import { Rule } from '../../../design-system/components/Card';
import { Overlay } from '../../../design-system/components/Overlay';
import { SearchBox } from '../../../design-system/components/SearchBox';
import { Sheet } from '../../../design-system/components/Sheet';
import { useHistoryReady } from '../../../hooks/useLedger';
import type { Stock } from '../../../shared/ledger/costing/stock/stock';
import { LongList } from '../shell/LongList';
import { WaitingNotice } from '../shell/StorageNotice';
import { StockSuggestion } from './Suggestion';

interface Props {
  title: string;
  /** What the search starts with. */
  typed?: string;
  find: (typed: string) => Stock[];
  onPick: (stock: Stock) => void;
  onClose: () => void;
}

/** A list of stock over the sheet, to search and pick one card from. */
export function StockSheet({ title, typed = '', find, onPick, onClose }: Props) {
  const complete = useHistoryReady();
  const [query, setQuery] = useState(typed);
  const matches = find(query);
  const hint =
    query === '' ? 'No cards in stock — add them in Inventory' : 'No card in stock matches';
  return (
    <Overlay label={title} onClose={onClose}>
      <Sheet title={title} onClose={onClose} tall ownScroll>
        <SearchBox
          label="Search stock"
          placeholder="Search by name or set"
          value={query}
          onChange={setQuery}
        />
        {complete ? (
          <LongList
            data={matches}
            keyExtractor={stock => stock.item.id}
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
                  onPick(stock);
                  onClose();
                }}
              />
            )}
          />
        ) : (
          <WaitingNotice />
        )}
      </Sheet>
    </Overlay>
  );
}
