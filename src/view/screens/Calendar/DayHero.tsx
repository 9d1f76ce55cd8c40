import { StyleSheet, View } from 'react-native';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { usePalette } from '../../../design-system/palette';
import { corners } from '../../../design-system/tokens/corners';
import { sizes, space } from '../../../design-system/tokens/space';
import { useMoney } from '../../../hooks/useLedger';
import { HIDDEN, useProfitHidden } from '../../../hooks/useProfitHidden';
import { unknownCostNote, type Totals } from '../../../shared/ledger/reports/totals';
import type { DayKey } from '../../../shared/utils/days';
import { NeedsCostLink } from '../../elements/records/NeedsCostLink';
import { dealFigures } from '../../elements/totals/dealFigures';

/** A day's figures in one low strip, which leaves room for its records on a small phone. */
export function DayHero({ dayKey, totals }: { dayKey: DayKey; totals: Totals }) {
  const money = useMoney();
  const { show } = money;
  const { hero, heroLine } = usePalette();
  const hidden = useProfitHidden();
  const figures = {
    Revenue: show(totals.revenueCents),
    'Cards sold': String(totals.cardsSold),
    'Gross profit': hidden ? HIDDEN : show(totals.grossCents),
    'Net cash': show(totals.netCashCents),
    ...Object.fromEntries(dealFigures(totals, money).map(({ label, value }) => [label, value])),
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
      {!hidden && unknownCostNote(totals, show) !== null && (
        <View style={styles.note}>
          <NeedsCostLink onHero sum={totals} from={dayKey} to={dayKey} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: corners.card,
    borderWidth: sizes.border,
  },
  // The link is thumb-sized, so it brings its own space.
  note: { marginTop: -6, marginBottom: -space.sm },
  figures: { ...flow.wrap, justifyContent: 'space-between', columnGap: 10, rowGap: space.xs },
});
