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

export function ActionTiles() {
  const open = useOpenNew();
  const surface = useSurface();
  const { gold, goldRim, hero } = usePalette();
  const { sale } = kindLooks;
  const start = (kind: Kind) => () => open.entry({ kind });
  return (
    <View style={flow.stack}>
      <Touch
        label={sale.action}
        quick
        onPress={start('sale')}
        style={[styles.tile, styles.sale, surface, { backgroundColor: gold, borderColor: goldRim }]}
      >
        <View style={[styles.disc, { backgroundColor: hero }]}>
          <Icon glyph={sale.glyph} shade="gold" size={26} />
        </View>
        <Txt type="figure" shade="onGold" align="center" maxScale={1.4}>
          {sale.action}
        </Txt>
      </Touch>
      <View style={styles.pair}>
        {(['buyin', 'tradein'] as const).map(kind => (
          <Touch
            key={kind}
            label={kindLooks[kind].action}
            quick
            onPress={start(kind)}
            style={[styles.tile, flow.fill, surface]}
          >
            <IconDisc glyph={kindLooks[kind].glyph} tone={kindLooks[kind].tone} size={44} />
            <Txt type="amount" align="center" maxScale={1.5}>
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
  sale: { minHeight: 136, borderRadius: corners.hero },
  disc: { ...flow.center, width: 52, height: 52, borderRadius: corners.pill },
  pair: { flexDirection: 'row', gap: space.md },
});
