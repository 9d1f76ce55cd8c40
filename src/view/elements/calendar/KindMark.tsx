import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../../design-system/palette';
import type { Shade } from '../../../design-system/tokens/colors';
import type { DayKind } from '../../../shared/ledger/reports/dayBook';
import { kindLooks } from '../records/kindLooks';
import { refundLook } from '../records/RefundRow';

/** All five fit side by side under a day. */
export const MARK_SIZE = 6;

const shades: Record<DayKind, Shade> = {
  sale: `${kindLooks.sale.tone}Ink`,
  buyin: `${kindLooks.buyin.tone}Ink`,
  tradein: `${kindLooks.tradein.tone}Ink`,
  refund: `${refundLook.tone}Ink`,
  other: 'inkSoft',
};

/** A kind's dot: a disc, a square, a diamond, a dash or a ring, so that colour is not needed. */
export function KindMark({ kind, onFill }: { kind: DayKind; onFill?: boolean }) {
  const color = usePalette()[onFill ? 'onFill' : shades[kind]];
  const paint = kind === 'other' ? { borderColor: color } : { backgroundColor: color };
  return <View testID={`mark-${kind}`} style={[styles[kind], paint]} />;
}

const square = { width: MARK_SIZE, height: MARK_SIZE };

const styles = StyleSheet.create({
  sale: { ...square, borderRadius: MARK_SIZE },
  buyin: square,
  tradein: { ...square, transform: [{ rotate: '45deg' }, { scale: 0.9 }] },
  refund: { width: MARK_SIZE, height: 2.5 },
  other: { ...square, borderRadius: MARK_SIZE, borderWidth: 1.5 },
});
