import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { flow, useLayout } from '../layout';
import { usePalette } from '../palette';
import type { Shade } from '../tokens/colors';
import { corners } from '../tokens/corners';
import { space } from '../tokens/space';
import { Badges, type Flag } from './Badge';
import { useSurface } from './Card';
import { SwipeRow } from './SwipeRow';
import { Touch } from './Touch';
import { Txt } from './Txt';

interface Props {
  /** The record that it shows, where it can be deleted. */
  id?: string;
  /** What `leading` shows, in words for a screen reader: before the row's text, and after it. */
  spoken?: { first?: string; last?: string };
  leading: ReactNode;
  title: string;
  caption?: string;
  flags?: readonly Flag[];
  amount: string;
  amountShade?: Shade;
  /** Small text under the amount, of one line or more. */
  aside?: string;
  /** Its detail is open beside the list. */
  selected?: boolean;
  /** For a long list: tighter, and at the usual text size one line each of title and caption. */
  dense?: boolean;
  /** The caption may take more lines even in a dense row. */
  longCaption?: boolean;
  onPress: () => void;
  onDelete?: () => void;
}

/** A ledger row. */
export function ListRow(props: Props) {
  const {
    id,
    onDelete,
    spoken,
    leading,
    title,
    caption,
    flags = [],
    amount,
    amountShade,
    aside,
    selected,
  } = props;
  const shown = [
    title,
    caption,
    ...flags.map(flag => flag.text),
    amount,
    ...(aside?.split('\n') ?? []),
  ];
  const { cramped, textScale } = useLayout();
  const oneLine = props.dense && textScale <= 1.2;
  const { link } = usePalette();
  const side = cramped ? 'left' : 'right';
  const row = {
    label: [spoken?.first, ...shown, spoken?.last].filter(Boolean).join(', '),
    style: [
      styles.row,
      props.dense && styles.dense,
      useSurface(),
      selected && { borderColor: link },
    ],
    onPress: props.onPress,
  };
  const face = (
    <>
      <View style={[flow.fill, !cramped && flow.row]}>
        <View style={[styles.text, !cramped && flow.fill]}>
          <Txt type={props.dense ? 'strong' : 'title'} numberOfLines={oneLine ? 1 : 2}>
            {title}
          </Txt>
          {!!caption && (
            <Txt type="small" shade="inkSoft" numberOfLines={oneLine && !props.longCaption ? 1 : 3}>
              {caption}
            </Txt>
          )}
          <Badges flags={flags} />
        </View>
        <View style={!cramped && styles.amounts}>
          <Txt type="amount" shade={amountShade} align={side}>
            {amount}
          </Txt>
          {!!aside && (
            <Txt type="small" shade="inkSoft" align={side}>
              {aside}
            </Txt>
          )}
        </View>
      </View>
      {/* Last in reading order, so that a photo's count is not heard as part of the title. */}
      {leading}
    </>
  );
  return onDelete ? (
    <SwipeRow {...row} id={id} onDelete={onDelete}>
      {face}
    </SwipeRow>
  ) : (
    <Touch {...row}>{face}</Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    ...flow.row,
    flexDirection: 'row-reverse',
    gap: space.md,
    padding: space.md,
    borderRadius: corners.row,
  },
  dense: { gap: space.sm, paddingVertical: 6 },
  text: { gap: 2 },
  amounts: { maxWidth: '62%' },
});
