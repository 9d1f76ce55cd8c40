import { StyleSheet, View } from 'react-native';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { usePalette } from '../../../design-system/palette';
import { corners } from '../../../design-system/tokens/corners';
import { sizes, space } from '../../../design-system/tokens/space';
import { useMoney } from '../../../hooks/useLedger';
import { unknownCostNote, type Totals } from '../../../shared/ledger/reports/totals';

/** A day's four figures in one low strip, which leaves room for its records on a small phone. */
export function DayHero({ totals }: { totals: Totals }) {
  const { show } = useMoney();
  const { hero, heroLine } = usePalette();
  const note = unknownCostNote(totals, show);
  const figures = {
    Revenue: show(totals.revenueCents),
    'Cards sold': String(totals.cardsSold),
    'Gross profit': show(totals.grossCents),
    'Net cash': show(totals.netCashCents),
  };
  return (
    <View style={[styles.hero, { backgroundColor: hero, borderColor: heroLine }]}>
      <View style={styles.figures}>
        {Object.entries(figures).map(([label, value]) => (
          <View key={label} accessible role="group" aria-label={`${label}: ${value}`}>
            <Txt type="caption" shade="onHeroSoft">
              {label}
            </Txt>
            <Txt type="action" shade="onHero" maxScale={1.4}>
              {value}
            </Txt>
          </View>
        ))}
      </View>
      {!!note && (
        <Txt type="small" shade="gold">
          {note}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.xs, padding: space.md, borderRadius: corners.card, borderWidth: sizes.border },
  figures: { ...flow.wrap, justifyContent: 'space-between', columnGap: 6, rowGap: space.xs },
});
