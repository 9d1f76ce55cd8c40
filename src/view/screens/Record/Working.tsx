import groupBy from 'lodash-es/groupBy';
import sumBy from 'lodash-es/sumBy';
import Layers from 'lucide-react-native/icons/layers';
import Trash from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import { IconButton } from '../../../design-system/components/Button';
import { Card, Rule } from '../../../design-system/components/Card';
import { FigureLine } from '../../../design-system/components/Figures';
import { MenuGroup, MenuLink } from '../../../design-system/components/Menu';
import { flow } from '../../../design-system/layout';
import { useDelete } from '../../../hooks/useDelete';
import { useLedger, useMoney } from '../../../hooks/useLedger';
import { useAppNavigation } from '../../../navigation/routes';
import { movementOf, profitOf } from '../../../shared/ledger/costing/bookEntries';
import { costedLines } from '../../../shared/ledger/costing/lineCosts';
import {
  certaintyOf,
  costToPlace,
  tradeGainOf,
  type Certainty,
} from '../../../shared/ledger/costing/profit';
import { stockOf } from '../../../shared/ledger/costing/stock/stock';
import type { Ledger } from '../../../shared/ledger/model/ledger';
import { idOfLinked, linkedLinesOf, unitsOf, unlistedOf } from '../../../shared/ledger/model/lines';
import { estimateOf } from '../../../shared/ledger/model/lookup';
import {
  asStored,
  type Deal,
  type LinkedLine,
  type Order,
  type Transaction,
} from '../../../shared/ledger/model/records';
import { directionLabels, directionOf, linesText } from '../../../shared/ledger/reports/recordText';
import { CardOrIcon } from '../../elements/photos/CardPicture';
import { cardDetails, gradeText } from '../../elements/records/cardText';
import { amountLabelOf } from '../../elements/records/kindLooks';
import { percentText } from '../../elements/records/percentText';

const doubts: Record<Certainty, string | null> = {
  known: null,
  partly: 'Cost partly unknown. Edit to link more cards, or to enter Other cost.',
  unknown: 'Cost unknown. Edit to link cards, or to enter Other cost.',
};

function linkedNote(ledger: Ledger, line: LinkedLine): string | null {
  if (line.owner !== undefined) return `${percentText(line.ownerRate ?? 0)} goes to ${line.owner}`;
  if (!line.costUnknown) return null;
  return ledger.items.get(line.itemId)?.dealId
    ? 'From a trade whose cost is unknown'
    : 'It has no buy price';
}

/** The cost of each card that left, as a deduction on a sale and an addition on a trade. */
function CostLines({ record, show }: { record: Transaction; show: (cents: number) => string }) {
  const ledger = useLedger();
  const linked = linkedLinesOf(ledger, record);
  const costs = record.kind === 'sale' ? costedLines(record, linked) : linked;
  const unlisted = unlistedOf(record, linked);
  // One Other cost for several cards stays one line.
  const typed = record.unlisted ? unlisted.filter(line => line.typedCents !== undefined) : [];
  const other = record.unlisted ? undefined : record.otherCostCents;
  return (
    <>
      {linked.map((line, at) => (
        <FigureLine
          key={idOfLinked(line)}
          label={`Cost of ${line.units} × ${line.name}`}
          value={show(costs[at]?.costCents ?? 0)}
          note={linkedNote(ledger, line)}
        />
      ))}
      {typed.map(line => (
        <FigureLine
          key={line.id}
          label={line.units > 0 ? `Cost of ${linesText([line]).join()}` : 'Other cost'}
          value={show(line.typedCents ?? 0)}
        />
      ))}
      {other !== undefined && <FigureLine label="Other cost" value={show(other)} />}
    </>
  );
}

/** What Cost as % gave the sale's unlisted cards, and the way to take that off. */
function Estimated({ order }: { order: Order }) {
  const ledger = useLedger();
  const remove = useDelete();
  const { show } = useMoney();
  const estimate = estimateOf(ledger, order);
  const lines = costedLines(order).filter(line => line.source === 'estimated');
  if (!estimate || lines.length === 0) return null;
  const label = `Estimated at ${percentText(estimate.rate)}`;
  return (
    <View style={flow.row}>
      <View style={flow.fill}>
        <FigureLine
          label={label}
          value={show(0 - sumBy(lines, 'costCents'))}
          note={linesText(lines).join(', ')}
        />
      </View>
      <IconButton
        label="Remove the estimate"
        glyph={Trash}
        shade="dangerInk"
        onPress={() => remove.record(['estimates', estimate], 'The sale will need a cost again.')}
      />
    </View>
  );
}

/** The tax and the fee that came off a record's profit, where it bore any. */
function Charged({ record }: { record: Transaction }) {
  const { show } = useMoney();
  const { taxCents = 0, feeCents = 0, netCents = 0 } = movementOf(asStored(record))?.figures ?? {};
  const sale = record.kind === 'sale' ? record : undefined;
  const how = sale?.addedRate === undefined ? 'inside the total' : 'added at the register';
  return (
    <>
      {sale?.taxRate !== undefined && (
        <FigureLine
          label="Sales tax"
          value={show(0 - taxCents)}
          note={`${percentText(sale.taxRate)}, ${how}`}
        />
      )}
      {feeCents > 0 && <FigureLine label="Payment fee" value={show(0 - feeCents)} />}
      {sale && taxCents + feeCents > 0 && (
        <FigureLine total label="Net profit" value={show(netCents)} />
      )}
    </>
  );
}

export function SaleWorking({ order }: { order: Order }) {
  const money = useMoney();
  return (
    <Card title="How the profit was reached">
      <FigureLine label={amountLabelOf(order)} value={money.show(order.totalCents)} />
      <CostLines record={order} show={cents => money.show(-cents)} />
      <Estimated order={order} />
      <Rule />
      <FigureLine
        total
        label="Profit"
        value={money.show(profitOf(order))}
        note={doubts[certaintyOf(order)]}
      />
      <Charged record={order} />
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
      <Charged record={deal} />
    </Card>
  );
}

/** Links to the items that a sale or trade took. */
export function ItemsTaken({ record }: { record: Transaction }) {
  const navigation = useAppNavigation();
  const ledger = useLedger();
  const taken = Object.entries(groupBy(linkedLinesOf(ledger, record), 'itemId')).flatMap(
    ([itemId, lines]) => {
      const item = ledger.items.get(itemId);
      return item && stockOf(ledger, item).listed ? { item, units: unitsOf(lines) } : [];
    },
  );
  if (taken.length === 0) return null;
  return (
    <MenuGroup title={record.kind === 'sale' ? 'Sold from inventory' : 'Given from inventory'}>
      {taken.map(({ item, units }) => (
        <MenuLink
          key={item.id}
          glyph={Layers}
          leading={<CardOrIcon itemId={item.id} />}
          label={item.name}
          detail={[units > 1 && `${units} copies`, gradeText(item), cardDetails(item)]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => navigation.push('Item', { id: item.id })}
        />
      ))}
    </MenuGroup>
  );
}
