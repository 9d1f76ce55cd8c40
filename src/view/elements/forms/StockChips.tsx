import times from 'lodash-es/times';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../design-system/components/Button';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { keepsFocus } from '../../../design-system/keys';
import { flow } from '../../../design-system/layout';
import { usePalette } from '../../../design-system/palette';
import { corners } from '../../../design-system/tokens/corners';
import { sizes, space } from '../../../design-system/tokens/space';
import { useMoney } from '../../../hooks/useLedger';
import type { InventoryItem } from '../../../shared/ledger/model/records';
import { cardDetails, gradeText, priceText } from '../records/cardText';
import { SideScroll } from '../shell/SideScroll';

interface ChipProps {
  /** Absent in a place that is empty for now. */
  item: InventoryItem | undefined;
  /** It is tapped once for each copy, so a quick second tap counts. */
  pinned?: boolean;
  onPick: (item: InventoryItem) => void;
}

const Chip = memo(function Card({ item, pinned, onPick }: ChipProps) {
  const { goldTint, goldRim, control, controlLine } = usePalette();
  const money = useMoney();
  // The view stays, since Android drops every finger once the one that the first landed on has gone.
  if (!item) return <Touch label="" disabled aria-hidden style={styles.empty} />;
  const price = priceText(item.sellCents, money);
  const detail = [price, gradeText(item), cardDetails(item)].filter(Boolean);
  const colors = pinned
    ? { backgroundColor: control, borderColor: controlLine }
    : { backgroundColor: goldTint, borderColor: goldRim };
  return (
    <Touch
      label={[item.name, ...detail].join(', ')}
      identity={pinned ? item.id : undefined}
      onPress={() => onPick(item)}
      style={[styles.chip, pinned ? styles.pinned : styles.found, colors]}
    >
      <Txt type="label" numberOfLines={1} maxScale={1.2}>
        {item.name}
      </Txt>
      <Txt type="small" shade="inkSoft" numberOfLines={1} maxScale={1.2}>
        {pinned ? price : detail.join(' · ')}
      </Txt>
    </Touch>
  );
});

/** The least width at which a chip still says which card it is. */
const NARROWEST = 88;
const GAP = 6;

interface Props {
  /** They keep their places, whatever else is offered. */
  pinned?: readonly InventoryItem[];
  /** The pins have a row of their own. */
  stacked?: boolean;
  found: readonly InventoryItem[];
  /** So many places for them are kept, filled or not. */
  places?: number;
  /** There are more cards than `found`. */
  more?: boolean;
  onShowAll: () => void;
  /** Stands in while there is no chip. */
  hint: string;
  /** Takes the place of the last row. */
  instead?: ReactNode;
  onPick: (item: InventoryItem) => void;
}

/** As many whole chips as fit, and a way to the others. */
function Found({ found, places = 0, more, onShowAll, hint, onPick }: Props) {
  const [width, setWidth] = useState(Infinity);
  const fitting = (room: number) => Math.max(1, Math.floor((room + GAP) / (NARROWEST + GAP)));
  const overflows = more || found.length > fitting(width);
  const shown = overflows ? found.slice(0, fitting(width - sizes.target - GAP)) : found;
  return (
    <View
      style={[styles.row, flow.fill]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {times(Math.max(places, shown.length), at => (
        // By place, so that each key of a price redraws the chips and does not rebuild them.
        <Chip key={at} item={shown[at]} onPick={onPick} />
      ))}
      {overflows && (
        <IconButton label="Show all" glyph={Ellipsis} shade="link" onPress={onShowAll} />
      )}
      {found.length === 0 && (
        <Txt type="small" shade="inkSoft" maxScale={1.3} numberOfLines={2} style={styles.hint}>
          {hint}
        </Txt>
      )}
    </View>
  );
}

/** Cards in stock, each a tap from being linked. The height does not change as they come and go. */
export function StockChips(props: Props) {
  const { pinned = [], stacked, found, hint, instead, onPick } = props;
  const pins = pinned.length > 0 && (
    <SideScroll style={[flow.shrink, !stacked && found.length > 0 && styles.beside]}>
      {pinned.map(item => (
        <Chip key={item.id} item={item} pinned onPick={onPick} />
      ))}
    </SideScroll>
  );
  return (
    <View role="group" aria-label="Stock" {...keepsFocus} style={flow.tight}>
      {stacked && pins}
      {instead || (
        <View style={styles.row}>
          {!stacked && pins}
          <Found {...props} hint={pins && !stacked ? '' : hint} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...flow.row, gap: GAP, height: sizes.target },
  beside: { maxWidth: '55%' },
  chip: {
    pointerEvents: 'box-only',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: corners.control,
    borderWidth: 1,
  },
  empty: { position: 'absolute', pointerEvents: 'none' },
  pinned: { maxWidth: 96 },
  found: { flex: 1, maxWidth: 220 },
  hint: { ...flow.fill, paddingLeft: space.xs },
});
