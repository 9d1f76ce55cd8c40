import { StyleSheet, View } from 'react-native';
import { useSurface } from '../../../design-system/components/Card';
import { Icon, IconDisc } from '../../../design-system/components/Icon';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { usePalette } from '../../../design-system/palette';
import { corners } from '../../../design-system/tokens/corners';
import { shadows } from '../../../design-system/tokens/shadows';
import { space } from '../../../design-system/tokens/space';
import { useOpenNew } from '../../../hooks/useOpenNew';
import type { Kind } from '../../../shared/ledger/model/records';
import { kindLooks } from '../../elements/records/kindLooks';

/** On a phone they take their own height, and otherwise that of their half or of a wide row. */
export function ActionTiles({ size }: { size: 'phone' | 'low' | 'full' | 'wide' }) {
  const large = size === 'full' || size === 'wide';
  const open = useOpenNew();
  const surface = useSurface();
  const { gold, goldRim, hero } = usePalette();
  const { sale } = kindLooks;
  const start = (kind: Kind) => () => open.entry({ kind });
  return (
    <View style={[flow.stack, size === 'wide' ? styles.wide : size !== 'phone' && flow.grow]}>
      <Touch
        label={sale.action}
        quick
        onPress={start('sale')}
        style={[
          styles.tile,
          styles.sale,
          size === 'wide' && styles.wideSale,
          surface,
          { backgroundColor: gold, borderColor: goldRim },
        ]}
      >
        <View style={[styles.disc, large && styles.largeDisc, { backgroundColor: hero }]}>
          <Icon glyph={sale.glyph} shade="gold" size={large ? 44 : 26} />
        </View>
        <Txt type={large ? 'metric' : 'figure'} shade="onGold" align="center" maxScale={1.4}>
          {sale.action}
        </Txt>
      </Touch>
      <View style={[styles.pair, size === 'wide' && styles.widePair]}>
        {(['buyin', 'tradein'] as const).map(kind => (
          <Touch
            key={kind}
            label={kindLooks[kind].action}
            quick
            onPress={start(kind)}
            style={[styles.tile, flow.fill, surface]}
          >
            <IconDisc
              glyph={kindLooks[kind].glyph}
              tone={kindLooks[kind].tone}
              size={large ? 64 : 44}
            />
            <Txt type={large ? 'heading' : 'amount'} align="center" maxScale={1.5}>
              {kindLooks[kind].action}
            </Txt>
          </Touch>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...flow.center,
    gap: 6,
    padding: space.md,
    borderRadius: corners.card,
    boxShadow: shadows.card,
  },
  sale: { flexGrow: 3, minHeight: 136, borderRadius: corners.hero },
  disc: { ...flow.center, width: 52, height: 52, borderRadius: corners.pill },
  largeDisc: { width: 88, height: 88 },
  pair: { flexGrow: 1, flexDirection: 'row', gap: space.md },
  wide: { flexDirection: 'row', minHeight: 320 },
  wideSale: { flexGrow: 2, flexBasis: 0 },
  widePair: { flexBasis: 0, flexDirection: 'column' },
});
