import sortBy from 'lodash-es/sortBy';
import Layers from 'lucide-react-native/icons/layers';
import { Button } from '../../../design-system/components/Button';
import { Card } from '../../../design-system/components/Card';
import { FigureLine } from '../../../design-system/components/Figures';
import { MenuGroup, MenuLink } from '../../../design-system/components/Menu';
import { Notice } from '../../../design-system/components/Notice';
import { useHistoryReady, useLedger, useMoney } from '../../../hooks/useLedger';
import { useOpenNew } from '../../../hooks/useOpenNew';
import { useAppNavigation } from '../../../navigation/routes';
import { itemsOfDeal } from '../../../shared/ledger/changes/items';
import { untrackedOf } from '../../../shared/ledger/costing/profit';
import { stockOf } from '../../../shared/ledger/costing/stock';
import type { Deal } from '../../../shared/ledger/model/records';
import { WaitingNotice } from '../../elements/shell/StorageNotice';

/** Where a deal's cost went: onto items, or onto stock that is not tracked. */
export function DealStock({ deal }: { deal: Deal }) {
  const navigation = useAppNavigation();
  const open = useOpenNew();
  const ledger = useLedger();
  const money = useMoney();
  if (!useHistoryReady()) return <WaitingNotice />;
  const { items, addedTwice } = itemsOfDeal(ledger, deal);
  const untracked = untrackedOf(ledger, deal);
  return (
    <>
      {addedTwice && (
        <Notice
          tone="warning"
          message="Two devices each added these cards to inventory, so they are there twice. Delete one set."
        />
      )}
      {items.length > 0 && (
        <MenuGroup title="Added to inventory">
          {sortBy(items, ['name', 'id']).map(item => (
            <MenuLink
              key={item.id}
              glyph={Layers}
              label={item.name}
              detail={`${item.condition} · ${stockOf(ledger, item).left} of ${item.quantity} left · cost ${money.show(item.lotCents ?? 0)}`}
              onPress={() => navigation.push('Item', { id: item.id })}
            />
          ))}
        </MenuGroup>
      )}
      {(untracked > 0 || items.length === 0) && (
        <Card>
          {untracked > 0 && (
            <FigureLine label="Spent on untracked stock" value={money.show(untracked)} />
          )}
          {items.length === 0 && (
            <Button
              label="Add cards to inventory"
              glyph={Layers}
              onPress={() => open.dealCards(deal)}
            />
          )}
        </Card>
      )}
    </>
  );
}
