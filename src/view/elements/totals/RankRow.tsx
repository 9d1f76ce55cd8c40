import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../design-system/components/Badge';
import { useSurface } from '../../../design-system/components/Card';
import { Txt } from '../../../design-system/components/Txt';
import { flow, useLayout } from '../../../design-system/layout';
import { corners } from '../../../design-system/tokens/corners';
import { space } from '../../../design-system/tokens/space';
import { useMoney } from '../../../hooks/useLedger';
import type { CardEarnings } from '../../../shared/ledger/reports/ranking';

const DOUBT = 'includes cost unknown';

export function RankRow({ card, place }: { card: CardEarnings; place: number }) {
  const { cramped } = useLayout();
  const profit = useMoney().show(card.profitCents);
  const name = card.name || 'Sales with no card names';
  return (
    <View
      accessible
      role="group"
      aria-label={`${place}. ${name}: ${profit}${card.uncertain ? `, ${DOUBT}` : ''}`}
      style={[styles.row, useSurface()]}
    >
      <Txt type="strong" shade="inkSoft" align="center" style={styles.place}>
        {place}
      </Txt>
      <View style={[flow.fill, !cramped && flow.row]}>
        <View style={[styles.text, !cramped && flow.fill]}>
          <Txt type="title" shade={card.name ? 'ink' : 'inkSoft'} numberOfLines={2}>
            {name}
          </Txt>
          {card.uncertain && (
            <View style={flow.wrap}>
              <Badge text={DOUBT} tone="blue" />
            </View>
          )}
        </View>
        <Txt type="action" shade={card.profitCents < 0 ? 'dangerInk' : 'successInk'}>
          {profit}
        </Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...flow.row, marginBottom: space.sm, padding: space.md, borderRadius: corners.row },
  place: { minWidth: space.xl },
  text: { gap: 2 },
});
