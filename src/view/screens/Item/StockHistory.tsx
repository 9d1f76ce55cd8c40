import { useState } from 'react';
import { Button } from '../../../design-system/components/Button';
import { MenuGroup } from '../../../design-system/components/Menu';
import { useLedger } from '../../../hooks/useLedger';
import type { InventoryItem } from '../../../shared/ledger/model/records';
import { stockHistory } from '../../../shared/ledger/reports/stock/stockHistory';
import { StockChangeRow } from '../../elements/records/StockChangeRow';

const PAGE = 10;

/** What has changed an item's quantity or cost, newest first. */
export function StockHistory({ item }: { item: InventoryItem }) {
  const [shown, setShown] = useState(PAGE);
  const history = stockHistory(useLedger(), item);
  if (history.length === 0) return null;
  return (
    <MenuGroup title="Stock changes">
      {history.slice(0, shown).map(row => (
        <StockChangeRow key={row.stored[1].id} {...row} />
      ))}
      {history.length > shown && (
        <Button label="Show more" variant="text" onPress={() => setShown(shown + PAGE)} />
      )}
    </MenuGroup>
  );
}
