import { View } from 'react-native';
import { HeroFigure, HeroSummary } from '../../../design-system/components/Figures';
import { useMoney } from '../../../hooks/useLedger';
import type { Totals } from '../../../shared/ledger/reports/totals';

interface Props {
  totals: Totals;
  /** More figures, after the cards sold. */
  figures?: { label: string; value: string }[];
}

function SpokenFigure(figure: { label: string; value: string; main?: boolean }) {
  return (
    <View accessible role="group" aria-label={`${figure.label}: ${figure.value}`}>
      <HeroFigure {...figure} />
    </View>
  );
}

/** Revenue and cards sold, as the headline of a day or a range. */
export function TotalsHero({ totals, figures = [] }: Props) {
  const { show } = useMoney();
  const revenue = show(totals.revenueCents);
  const refunded =
    totals.refunds > 0 ? [{ label: 'Refunded', value: show(totals.refundCents) }] : [];
  return (
    <HeroSummary headline={<SpokenFigure main label="Revenue" value={revenue} />}>
      <SpokenFigure label="Cards sold" value={String(totals.cardsSold)} />
      {[...refunded, ...figures].map(figure => (
        <SpokenFigure key={figure.label} {...figure} />
      ))}
    </HeroSummary>
  );
}
