import X from 'lucide-react-native/icons/x';
import { memo, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../../../design-system/components/Icon';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { keepsFocus } from '../../../design-system/keys';
import { flow } from '../../../design-system/layout';
import { usePalette } from '../../../design-system/palette';
import { corners } from '../../../design-system/tokens/corners';
import { sizes, space } from '../../../design-system/tokens/space';
import { useMoney } from '../../../hooks/useLedger';
import type { InventoryItem } from '../../../shared/ledger/model/records';
import { cardDetails } from '../records/cardText';

interface StockChip {
  item: InventoryItem;
  /** The copies that the record has taken, if any. */
  linked?: number;
  /** It is tapped once for each copy, so a quick second tap counts, and it never changes size. */
  pinned?: boolean;
}

interface Actions {
  onPick: (item: InventoryItem) => void;
  /** Takes a linked card off the record. */
  onDrop?: (item: InventoryItem) => void;
}

const Chip = memo(function Card(props: StockChip & Actions) {
  const { item, linked, pinned, onPick, onDrop } = props;
  const { fill, goldTint, goldRim } = usePalette();
  const money = useMoney();
  const state = linked ? `${linked} linked` : pinned && money.show(item.sellCents);
  const detail = [state, item.condition, cardDetails(item)].filter(Boolean);
  const colors = linked
    ? { backgroundColor: fill, borderColor: fill }
    : { backgroundColor: goldTint, borderColor: goldRim };
  return (
    <>
      <Touch
        label={[item.name, ...detail].join(', ')}
        identity={pinned ? item.id : undefined}
        onPress={() => onPick(item)}
        style={[
          styles.chip,
          colors,
          pinned && styles.pinned,
          linked ? styles.joined : pinned && styles.roomToJoin,
        ]}
      >
        <Txt type="label" shade={linked ? 'onFill' : 'ink'} numberOfLines={1} maxScale={1.2}>
          {item.name}
        </Txt>
        <Txt type="small" shade={linked ? 'onFill' : 'inkSoft'} numberOfLines={1} maxScale={1.2}>
          {detail.join(' · ')}
        </Txt>
      </Touch>
      {!!linked && (
        <Touch
          label={`Take off ${item.name}`}
          onPress={() => onDrop?.(item)}
          style={[styles.drop, colors]}
        >
          <Icon glyph={X} shade="onFill" size={18} />
        </Touch>
      )}
    </>
  );
});

interface Props extends Actions {
  chips: readonly StockChip[];
  /** Where there are more cards than chips. */
  all?: { count: number; onPress: () => void };
  /** Stands in while there is no chip. */
  hint?: string;
}

/** One row of cards in stock, each a tap from being linked. It is always the same height. */
export function StockChips({ chips, all, hint, onPick, onDrop }: Props) {
  const scroll = useRef<ScrollView>(null);
  const scrolled = useRef(false);
  const first = chips[0]?.item;
  useEffect(() => {
    if (scrolled.current) scroll.current?.scrollTo({ x: 0, animated: false });
  }, [first]);
  return (
    <View role="group" aria-label="Stock" {...keepsFocus} style={styles.row}>
      <ScrollView
        ref={scroll}
        horizontal
        onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.x > 0)}
        scrollEventThrottle={100}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {chips.map((chip, at) => (
          // By place, so that each key of a price redraws the chips and does not rebuild them.
          <Chip key={at} {...chip} onPick={onPick} onDrop={onDrop} />
        ))}
      </ScrollView>
      {chips.length === 0 && (
        <Txt type="small" shade="inkSoft" maxScale={1.3} style={styles.hint}>
          {hint}
        </Txt>
      )}
      {all && (
        <Touch label={`Show all ${all.count}`} onPress={all.onPress} style={styles.all}>
          <Txt type="label" shade="link" align="center" maxScale={1.2}>
            {`Show all\n${all.count}`}
          </Txt>
        </Touch>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...flow.row, height: sizes.target },
  chips: { gap: 6 },
  chip: {
    justifyContent: 'center',
    maxWidth: 200,
    paddingHorizontal: 10,
    borderRadius: corners.control,
    borderWidth: 1,
  },
  pinned: { width: 120 },
  roomToJoin: { marginRight: sizes.target + 1 },
  joined: { borderTopRightRadius: 0, borderBottomRightRadius: 0, marginRight: -5 },
  drop: {
    ...flow.center,
    borderTopRightRadius: corners.control,
    borderBottomRightRadius: corners.control,
  },
  hint: { position: 'absolute', left: space.xs, right: 0 },
  all: flow.center,
});
