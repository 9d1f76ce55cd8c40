import sortBy from 'lodash-es/sortBy';
import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { Button } from '../../../design-system/components/Button';
import { Card } from '../../../design-system/components/Card';
import { FigureLine } from '../../../design-system/components/Figures';
import { MenuGroup, MenuLink } from '../../../design-system/components/Menu';
import { useHistoryReady, useLedger, useMoney } from '../../../hooks/useLedger';
import { useOpenNew } from '../../../hooks/useOpenNew';
import { HIDDEN, useProfitHidden } from '../../../hooks/useProfitHidden';
import { useAppNavigation } from '../../../navigation/routes';
import { itemsOfDeal } from '../../../shared/ledger/changes/dealCards';
import { untrackedOf } from '../../../shared/ledger/costing/profit';
import { stockOf } from '../../../shared/ledger/costing/stock/stock';
import type { Deal, InventoryItem } from '../../../shared/ledger/model/records';
import { CardOrIcon } from '../../elements/photos/CardPicture';
import { gradeText } from '../../elements/records/cardText';
import { WaitingNotice } from '../../elements/shell/StorageNotice';

/** A deal may have hundreds of items, and its detail must open at once. */
const FIRST_ITEMS = 30;

/** Where a deal's cost went: onto items, or onto stock that is not tracked. */
export function DealStock({ deal }: { deal: Deal }) {
  const navigation = useAppNavigation();
  const open = useOpenNew();
  const ledger = useLedger();
  const money = useMoney();
  const [shown, setShown] = useState(FIRST_ITEMS);
  const hidden = useProfitHidden();
  const show = (cents: number) => (hidden ? HIDDEN : money.show(cents));
  if (!useHistoryReady()) return <WaitingNotice />;
  const items = itemsOfDeal(ledger, deal);
  const untracked = untrackedOf(ledger, deal);
  function detailOf(item: InventoryItem) {
    const { left, acquired } = stockOf(ledger, item);
    return `${gradeText(item)} · ${left} of ${acquired} left · cost ${show(item.lotCents ?? 0)}`;
  }
  return (
    <>
      {items.some(item => item.unnamed) && (
        <Button
          label="Name the cards"
          variant="outline"
          onPress={() => navigation.navigate('NameCards', { id: deal.id })}
        />
      )}
      {items.length > 0 && (
        <MenuGroup title="Added to inventory">
          {sortBy(items, ['name', 'id'])
            .slice(0, shown)
            .map(item => (
              <MenuLink
                key={item.id}
                glyph={Layers}
                leading={<CardOrIcon itemId={item.id} />}
                label={item.name}
                detail={detailOf(item)}
                onPress={() => navigation.push('Item', { id: item.id })}
              />
            ))}
        </MenuGroup>
      )}
      {items.length > shown && (
        <Button
          label={`Show more of the ${items.length}`}
          variant="text"
          onPress={() => setShown(shown * 4)}
        />
      )}
      {untracked > 0 && (
        <Card>
          <FigureLine label="Spent on untracked stock" value={show(untracked)} />
        </Card>
      )}
      <Button
        label={items.length > 0 ? 'Add a forgotten card' : 'Add cards to inventory'}
        glyph={Layers}
        variant={items.length > 0 ? 'outline' : 'blue'}
        onPress={() => open.dealCards(deal)}
      />
    </>
  );
}
