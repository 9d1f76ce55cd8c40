import { StyleSheet, View } from 'react-native';
import { Hero, Rule } from '../../../design-system/components/Card';
import { HeroFigure } from '../../../design-system/components/Figures';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import type { Totals } from '../../../shared/ledger/totals';
import { useMoney } from '../useLedger';

interface Props {
  totals: Totals;
  /** More figures, after the cards sold. */
  figures?: { label: string; value: string }[];
  note?: string | null;
}

/** Revenue and cards sold, as the headline of a day or a range. */
export function TotalsHero({ totals, figures = [], note }: Props) {
  const money = useMoney();
  const spoken = (label: string, value: string) =>
    ({ accessible: true, role: 'group', 'aria-label': `${label}: ${value}` }) as const;
  const revenue = money.show(totals.revenueCents);
  const rest = [{ label: 'Cards sold', value: String(totals.cardsSold) }, ...figures];
  return (
    <Hero>
      <View {...spoken('Revenue', revenue)}>
        <HeroFigure main label="Revenue" value={revenue} />
      </View>
      <Rule onHero />
      <View style={styles.figures}>
        {rest.map(({ label, value }) => (
          <View key={label} {...spoken(label, value)} style={styles.figure}>
            <HeroFigure label={label} value={value} />
          </View>
        ))}
      </View>
      {!!note && (
        <Txt type="small" shade="gold">
          {note}
        </Txt>
      )}
    </Hero>
  );
}

const styles = StyleSheet.create({
  figures: { ...flow.wrap, columnGap: space.md },
  figure: { flexGrow: 1, flexShrink: 1 },
});
