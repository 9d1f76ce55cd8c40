import Layers from 'lucide-react-native/icons/layers';
import { Card, Rule } from '../../../design-system/components/Card';
import { FigureLine } from '../../../design-system/components/Figures';
import { MenuGroup, MenuLink } from '../../../design-system/components/Menu';
import { useLedger, useMoney } from '../../../hooks/useLedger';
import { useAppNavigation } from '../../../navigation/routes';
import { profitOf } from '../../../shared/ledger/costing/bookEntries';
import { costOfLines } from '../../../shared/ledger/costing/lineCosts';
import {
  certaintyOf,
  costToPlace,
  tradeGainOf,
  type Certainty,
} from '../../../shared/ledger/costing/profit';
import { linkedLinesOf } from '../../../shared/ledger/model/lines';
import {
  isLive,
  type Deal,
  type Order,
  type Transaction,
} from '../../../shared/ledger/model/records';
import { directionLabels, directionOf } from '../../../shared/ledger/reports/recordText';
import { cardDetails } from '../../elements/records/cardText';
import { percentText } from '../../elements/records/percentText';

const doubts: Record<Certainty, string | null> = {
  known: null,
  partly: 'Cost partly unknown. Edit to link more cards, or to enter Other cost.',
  unknown: 'Cost unknown. Edit to link cards, or to enter Other cost.',
};

/** The cost of each card that left, as a deduction on a sale and an addition on a trade. */
function CostLines({ record, show }: { record: Transaction; show: (cents: number) => string }) {
  const other = record.otherCostCents;
  return (
    <>
      {linkedLinesOf(useLedger(), record).map(line => (
        <FigureLine
          key={line.itemId}
          label={`Cost of ${line.units} × ${line.name}`}
          value={show(line.costCents)}
          note={line.costUnknown ? 'From a trade whose cost is unknown' : null}
        />
      ))}
      {record.kind === 'sale' && record.estimate && (
        <FigureLine
          label={`Estimated at ${percentText(record.estimate.rate)}`}
          value={show(record.costBasisCents - costOfLines(record.lines ?? []) - (other ?? 0))}
        />
      )}
      {other !== undefined && <FigureLine label="Other cost" value={show(other)} />}
    </>
  );
}

export function SaleWorking({ order }: { order: Order }) {
  const money = useMoney();
  return (
    <Card title="How the profit was reached">
      <FigureLine label="Total price" value={money.show(order.totalCents)} />
      <CostLines record={order} show={cents => money.show(-cents)} />
      <Rule />
      <FigureLine
        total
        label="Profit"
        value={money.show(profitOf(order))}
        note={doubts[certaintyOf(order)]}
      />
    </Card>
  );
}

export function TradeWorking({ deal }: { deal: Deal }) {
  const money = useMoney();
  const gain = tradeGainOf(deal);
  const note = doubts[certaintyOf(deal)];
  return (
    <Card title="How the cost was reached">
      <CostLines record={deal} show={money.show} />
      <FigureLine
        label={directionLabels[directionOf(deal.tradeDiffCents)]}
        value={money.show(-deal.tradeDiffCents)}
      />
      <Rule />
      <FigureLine
        total
        label="New cards cost"
        value={money.show(costToPlace(deal))}
        note={gain > 0 ? null : note}
      />
      {gain > 0 && <FigureLine total label="Trade gain" value={money.show(gain)} note={note} />}
    </Card>
  );
}

/** Links to the items that a sale or trade took. */
export function ItemsTaken({ record }: { record: Transaction }) {
  const navigation = useAppNavigation();
  const ledger = useLedger();
  const taken = linkedLinesOf(ledger, record).flatMap(({ itemId, units }) => {
    const item = ledger.items.get(itemId);
    return item && isLive(item) ? { item, units } : [];
  });
  if (taken.length === 0) return null;
  return (
    <MenuGroup title={record.kind === 'sale' ? 'Sold from inventory' : 'Given from inventory'}>
      {taken.map(({ item, units }) => (
        <MenuLink
          key={item.id}
          glyph={Layers}
          label={item.name}
          detail={[units > 1 && `${units} copies`, item.condition, cardDetails(item)]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => navigation.push('Item', { id: item.id })}
        />
      ))}
    </MenuGroup>
  );
}
