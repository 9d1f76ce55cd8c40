import Layers from 'lucide-react-native/icons/layers';
import { IconDisc } from '../../../design-system/components/Icon';
import { ListRow } from '../../../design-system/components/ListRow';
import { useDelete } from '../../../hooks/useDelete';
import { useMoney, useToday } from '../../../hooks/useLedger';
import type { Stock } from '../../../shared/ledger/costing/stock';
import { RowThumb, usePhotoWords } from '../../elements/photos/RowThumb';
import { stockFlags } from '../../elements/records/stockText';

interface Props {
  stock: Stock;
  selected: boolean;
  onOpen: (id: string) => void;
}

export function StockRow({ stock, selected, onOpen }: Props) {
  const money = useMoney();
  const remove = useDelete();
  const { item, left } = stock;
  const photos = usePhotoWords(item.id);
  const flags = stockFlags(stock, useToday());
  const prices = `Buy ${money.show(item.buyCents)} · Sell ${money.show(item.sellCents)}`;
  const potential = money.show(stock.potentialCents);
  return (
    <ListRow
      key={item.id}
      spoken={{ last: photos }}
      leading={<RowThumb ownerId={item.id} fallback={<IconDisc glyph={Layers} tone="blue" />} />}
      title={item.name}
      caption={[item.setName, prices].filter(Boolean).join('\n')}
      amount={left > 0 ? potential : '—'}
      amountShade={stock.potentialCents < 0 ? 'dangerInk' : left > 0 ? 'link' : 'inkSoft'}
      aside={left > 0 ? 'potential' : undefined}
      selected={selected}
      onPress={() => onOpen(item.id)}
      onDelete={() => remove.item(item)}
      flags={flags}
    />
  );
}
