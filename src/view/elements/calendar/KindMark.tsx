import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../../design-system/palette';
import type { ListedKind } from '../../../shared/ledger/reports/dayRecords';
import { refundLook } from '../records/RefundRow';
import { kindLooks } from '../records/kindLooks';

export const MARK_SIZE = 7;

/** A kind's dot: a disc, a square, a hollow diamond or a dash, so that colour is not needed. */
export function KindMark({ kind, onFill }: { kind: ListedKind; onFill?: boolean }) {
  const { tone } = kind === 'refund' ? refundLook : kindLooks[kind];
  const color = usePalette()[onFill ? 'onFill' : (`${tone}Ink` as const)];
  const paint = kind === 'tradein' ? { borderColor: color } : { backgroundColor: color };
  return <View testID={`mark-${kind}`} style={[styles[kind], paint]} />;
}

const styles = StyleSheet.create({
  sale: { width: MARK_SIZE, height: MARK_SIZE, borderRadius: MARK_SIZE },
  buyin: { width: MARK_SIZE, height: MARK_SIZE },
  refund: { width: MARK_SIZE, height: 3 },
  tradein: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderWidth: 2,
    transform: [{ rotate: '45deg' }],
  },
});
