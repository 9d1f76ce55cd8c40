import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../../design-system/palette';
import type { Kind } from '../../../shared/ledger/model/records';
import { kindLooks } from '../records/transactionText';

export const MARK_SIZE = 7;

/** A kind's dot: a disc, a square or a hollow diamond, so that colour is not needed to tell. */
export function KindMark({ kind, onFill }: { kind: Kind; onFill?: boolean }) {
  const color = usePalette()[onFill ? 'onFill' : (`${kindLooks[kind].tone}Ink` as const)];
  const paint = kind === 'tradein' ? { borderColor: color } : { backgroundColor: color };
  return <View testID={`mark-${kind}`} style={[styles[kind], paint]} />;
}

const styles = StyleSheet.create({
  sale: { width: MARK_SIZE, height: MARK_SIZE, borderRadius: MARK_SIZE },
  buyin: { width: MARK_SIZE, height: MARK_SIZE },
  tradein: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderWidth: 2,
    transform: [{ rotate: '45deg' }],
  },
});
