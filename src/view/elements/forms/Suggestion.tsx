import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type Role } from 'react-native';
import { useSurface } from '../../../design-system/components/Card';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { keepsFocus } from '../../../design-system/keys';
import { flow } from '../../../design-system/layout';
import { corners } from '../../../design-system/tokens/corners';
import { space } from '../../../design-system/tokens/space';
import { useMoney } from '../../../hooks/useLedger';
import type { Stock } from '../../../shared/ledger/costing/stock/stock';
import { CardPicture } from '../photos/CardPicture';
import { cardDetails, gradeText, priceText } from '../records/cardText';

/** Browsers want options inside a listbox, a role that phones do not have. */
const LIST_ROLE = (Platform.OS === 'web' ? 'listbox' : 'list') as Role;

export function SuggestionList({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View
      role={LIST_ROLE}
      aria-label={label}
      {...keepsFocus}
      style={[styles.list, useSurface('raised')]}
    >
      {children}
    </View>
  );
}

interface TextProps {
  text: string;
  /** It leads to more, and fills nothing in. */
  link?: boolean;
  onPick: (text: string) => void;
}

export function TextSuggestion({ text, link, onPick }: TextProps) {
  return (
    <Touch role="option" label={text} onPress={() => onPick(text)} style={styles.option}>
      <Txt type={link ? 'action' : 'input'} shade={link ? 'link' : 'ink'} style={flow.fill}>
        {text}
      </Txt>
    </Touch>
  );
}

interface StockProps {
  stock: Stock;
  role?: 'option' | 'button';
  onPick: (stock: Stock) => void;
}

/** A card in stock, with what a seller needs to tell one copy from another. */
export function StockSuggestion({ stock, role = 'option', onPick }: StockProps) {
  const { name, sellCents } = stock.item;
  const price = priceText(sellCents, useMoney());
  const detail = [gradeText(stock.item), cardDetails(stock.item), `${stock.left} left`].filter(
    Boolean,
  );
  return (
    <Touch
      role={role}
      label={[name, ...detail, price].join(', ')}
      onPress={() => onPick(stock)}
      style={styles.option}
    >
      <CardPicture itemId={stock.item.id} />
      <View style={flow.fill}>
        <Txt type="title">{name}</Txt>
        <Txt type="small" shade="inkSoft">
          {detail.join(' · ')}
        </Txt>
      </View>
      <Txt type="action" shade="link" maxScale={1.3}>
        {price}
      </Txt>
    </Touch>
  );
}

const styles = StyleSheet.create({
  list: { borderRadius: corners.control },
  option: { ...flow.row, paddingVertical: 6, paddingHorizontal: space.md },
});
