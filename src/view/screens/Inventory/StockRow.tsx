import Layers from 'lucide-react-native/icons/layers';
import { View } from 'react-native';
import { Badge } from '../../../design-system/components/Badge';
import { IconDisc } from '../../../design-system/components/Icon';
import { ListRow } from '../../../design-system/components/ListRow';
import { flow } from '../../../design-system/layout';
import type { Stock } from '../../../shared/ledger/stock';
import { counted } from '../../../shared/ledger/text';
import { RowThumb, usePhotoCount } from '../../elements/photos/RowThumb';
import { stockFlags } from '../../elements/stockText';
import { useDelete } from '../../elements/useDelete';
import { useMoney, useToday } from '../../elements/useLedger';

interface Props {
  stock: Stock;
  selected: boolean;
  onOpen: (id: string) => void;
}

export function StockRow({ stock, selected, onOpen }: Props) {
  const money = useMoney();
  const remove = useDelete();
  const { item, left } = stock;
  const photos = usePhotoCount(item.id);
  const flags = stockFlags(stock, useToday());
  const prices = `Buy ${money.show(item.buyCents)} · Sell ${money.show(item.sellCents)}`;
  const potential = money.show(stock.potentialCents);
  const spoken = [
    item.name,
    item.setName,
    ...flags.map(flag => flag.text),
    prices,
    left > 0 && `Potential profit ${potential}`,
    photos > 0 && counted(photos, 'photo'),
  ];
  return (
    <ListRow
      key={item.id}
      label={spoken.filter(Boolean).join(', ')}
      leading={<RowThumb ownerId={item.id} fallback={<IconDisc glyph={Layers} tone="blue" />} />}
      title={item.name}
      caption={[item.setName, prices].filter(Boolean).join('\n')}
      amount={left > 0 ? potential : '—'}
      amountShade={stock.potentialCents < 0 ? 'dangerInk' : left > 0 ? 'link' : 'inkSoft'}
      aside={left > 0 ? 'potential' : undefined}
      selected={selected}
      onPress={() => onOpen(item.id)}
      onDelete={() => remove.item(item)}
    >
      <View style={flow.badges}>
        {flags.map(flag => (
          <Badge key={flag.text} {...flag} />
        ))}
      </View>
    </ListRow>
  );
}
