import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState } from 'react';
import { View } from 'react-native';
import { Badges } from '../../../design-system/components/Badge';
import { Button } from '../../../design-system/components/Button';
import { Card, Rule } from '../../../design-system/components/Card';
import { FigureLine } from '../../../design-system/components/Figures';
import { Heading, Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { useDelete } from '../../../hooks/useDelete';
import { useDates, useLedger, useMoney, useToday } from '../../../hooks/useLedger';
import { useOpenNew } from '../../../hooks/useOpenNew';
import { HIDDEN, useProfitHidden } from '../../../hooks/useProfitHidden';
import { useAppNavigation } from '../../../navigation/routes';
import { copiesToCost } from '../../../shared/ledger/changes/stock/purchases';
import { sourceDealOf } from '../../../shared/ledger/costing/stock/ancestry';
import { stockOf } from '../../../shared/ledger/costing/stock/stock';
import { isLive, type Transaction } from '../../../shared/ledger/model/records';
import { salesAndTrades } from '../../../shared/ledger/reports/stock/stockHistory';
import { daysBetween } from '../../../shared/utils/dates/days';
import { counted } from '../../../shared/utils/text';
import { DealPhotos } from '../../elements/photos/DealPhotos';
import { PhotoStrip } from '../../elements/photos/PhotoStrip';
import { cardDetails, priceText } from '../../elements/records/cardText';
import { DeletedBlank, EditAndDelete, NotesText } from '../../elements/records/DetailParts';
import { percentText } from '../../elements/records/percentText';
import { PinToggle } from '../../elements/records/PinToggle';
import { stockFlags } from '../../elements/records/stockText';
import { TransactionRow } from '../../elements/records/TransactionRow';
import { ScreenScroll } from '../../elements/shell/Screen';
import { Oversold } from './Oversold';
import { StockHistory } from './StockHistory';

const PAGE = 20;

function Records({ title, records }: { title: string; records: Transaction[] }) {
  const [shown, setShown] = useState(PAGE);
  if (records.length === 0) return null;
  return (
    <View style={flow.tight}>
      <Heading type="action">{title}</Heading>
      {records.slice(0, shown).map(record => (
        <TransactionRow key={record.id} record={record} dated />
      ))}
      {records.length > shown && (
        <Button label="Show more" variant="text" onPress={() => setShown(shown + PAGE)} />
      )}
    </View>
  );
}

export function ItemPane({ id, onDeleted }: { id: string; onDeleted: () => void }) {
  const navigation = useAppNavigation();
  const open = useOpenNew();
  const remove = useDelete();
  const ledger = useLedger();
  const money = useMoney();
  const dates = useDates();
  const today = useToday();
  const hidden = useProfitHidden();
  const item = ledger.items.get(id);
  const stock = item && stockOf(ledger, item);
  if (!item || !stock?.listed) {
    // Its losses and what it took from the cash box still count, and can be undone.
    return (
      <DeletedBlank noun="card" onLeave={onDeleted}>
        {item && <StockHistory item={item} />}
      </DeletedBlank>
    );
  }

  const source = sourceDealOf(ledger, item);
  const { heldSince, addedCents } = stock;
  const cost = (cents: number) =>
    stock.costUnknown ? 'Unknown' : hidden ? HIDDEN : money.show(cents);
  const age = stock.left > 0 ? ` (${counted(daysBetween(heldSince, today), 'day')} ago)` : '';
  return (
    <ScreenScroll>
      <Card>
        <View style={flow.tight}>
          <Heading type="heading">{item.name}</Heading>
          {cardDetails(item) !== '' && <Txt shade="inkSoft">{cardDetails(item)}</Txt>}
          <Badges flags={stockFlags(stock, today)} />
        </View>
        {item.owner === undefined ? (
          <FigureLine label="Buy price" value={cost(stock.buyCents)} />
        ) : (
          <FigureLine
            label="Owner"
            value={item.owner}
            note={hidden ? null : `Gets ${percentText(item.ownerRate ?? 0)} of what it sells for`}
          />
        )}
        <FigureLine label="Sell price" value={priceText(item.sellCents, money)} />
        <FigureLine label="Left" value={`${stock.left} of ${stock.acquired}`} />
        <FigureLine
          label="Cost of those left"
          value={cost(stock.leftCents)}
          note={
            addedCents > 0 && !hidden ? `Includes ${money.show(addedCents)} of added costs` : null
          }
        />
        <FigureLine
          label="Acquired"
          value={dates.short(heldSince) + (heldSince < today ? age : '')}
        />
        <NotesText notes={item.notes} />
        <Rule />
        <FigureLine
          total
          label="Potential profit"
          value={item.sellCents === 0 && stock.left > 0 ? 'Unknown' : cost(stock.potentialCents)}
        />
      </Card>
      {stock.oversold > 0 && <Oversold stock={stock} />}
      {stock.left > 0 && (
        <Button
          label="Sell"
          variant="gold"
          size="large"
          glyph={ShoppingBag}
          onPress={() => open.entry({ kind: 'sale', itemId: id })}
        />
      )}
      <View style={flow.wrap}>
        <Button
          label="Bought more"
          variant="outline"
          style={flow.grow}
          onPress={() => navigation.navigate('BuyMore', { id })}
        />
        {copiesToCost(stock) > 0 && (
          <Button
            label="Add a cost"
            variant="outline"
            style={flow.grow}
            onPress={() => navigation.navigate('AddCost', { id })}
          />
        )}
      </View>
      <EditAndDelete
        onEdit={() => navigation.navigate('ItemForm', { id })}
        onDelete={async () => (await remove.item(item)) && onDeleted()}
      />
      <PhotoStrip ownerType="inventory" ownerId={id} />
      <DealPhotos item={item} />
      {stock.left > 0 && <PinToggle itemId={id} />}
      <StockHistory item={item} />
      <Records title="Came from" records={source && isLive(source) ? [source] : []} />
      <Records title="Sold or traded in" records={salesAndTrades(ledger, item)} />
    </ScreenScroll>
  );
}
