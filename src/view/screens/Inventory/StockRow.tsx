import { useMemo } from 'react';
import { ListRow } from '../../../design-system/components/ListRow';
import { useDelete } from '../../../hooks/useDelete';
import { useDates, useLedger, useMoney, useToday } from '../../../hooks/useLedger';
import { useProfitHidden } from '../../../hooks/useProfitHidden';
import type { Stock } from '../../../shared/ledger/costing/stock/stock';
import { lastSaleOf } from '../../../shared/ledger/reports/stock/stockHistory';
import type { MoneyText } from '../../../shared/utils/moneyText';
import { RowThumb, usePhotoWords } from '../../elements/photos/RowThumb';
import { cardDetails, priceText } from '../../elements/records/cardText';
import { stockFlags } from '../../elements/records/stockText';

/** A longer variant may not fit a small phone's line, and its end can be the grade. */
const SHORT_VARIANT = 14;

interface Props {
  stock: Stock;
  selected: boolean;
  onOpen: (id: string) => void;
}

function costAndProfit(
  { item, costUnknown, buyCents, left, potentialCents }: Stock,
  money: MoneyText,
) {
  if (costUnknown) return left > 0 ? 'cost unknown\nprofit unknown' : 'cost unknown';
  const buy = item.owner === undefined ? `Buy ${money.show(buyCents)}` : 'Consigned';
  return left > 0 && item.sellCents > 0 ? `${buy}\n${money.show(potentialCents)} potential` : buy;
}

/** A card, led by the price that a customer asks for or, once it is sold, by what it went for. */
export function StockRow({ stock, selected, onOpen }: Props) {
  const money = useMoney();
  const remove = useDelete();
  const hidden = useProfitHidden();
  const dates = useDates();
  const { item, left, sold } = stock;
  const soldOut = left === 0 && sold > 0;
  const ledger = useLedger(soldOut);
  const sale = useMemo(
    () => (soldOut ? lastSaleOf(ledger, item) : undefined),
    [item, ledger, soldOut],
  );
  const aside = [
    sale && `${sold > 1 ? 'Last sold' : 'Sold'} ${dates.short(sale.dayKey)}`,
    !hidden && costAndProfit(stock, money),
  ];
  return (
    <ListRow
      id={item.id}
      dense
      spoken={{ last: usePhotoWords(item.id) }}
      leading={<RowThumb ownerId={item.id} upright fallback={null} />}
      title={item.name}
      caption={cardDetails(item)}
      longCaption={(item.variant?.length ?? 0) > SHORT_VARIANT}
      amount={sale ? money.show(sale.eachCents) : priceText(item.sellCents, money)}
      amountShade={left > 0 && item.sellCents > 0 ? 'link' : 'inkSoft'}
      aside={aside.filter(Boolean).join('\n')}
      selected={selected}
      onPress={() => onOpen(item.id)}
      onDelete={() => remove.item(item)}
      flags={stockFlags(stock, useToday())}
    />
  );
}
