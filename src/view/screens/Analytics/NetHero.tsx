import { HeroFigure, HeroSummary, Spoken } from '../../../design-system/components/Figures';
import { Txt } from '../../../design-system/components/Txt';
import { useMoney } from '../../../hooks/useLedger';
import type { Period } from '../../../shared/ledger/reports/periods';
import type { Totals } from '../../../shared/ledger/reports/totals';
import { counted } from '../../../shared/utils/text';
import { NeedsCostLink } from '../../elements/records/NeedsCostLink';
import { marginText } from '../../elements/totals/ProfitCard';

function SpokenFigure(figure: { label: string; value: string; main?: boolean }) {
  return (
    <Spoken {...figure}>
      <HeroFigure {...figure} />
    </Spoken>
  );
}

/** Net profit, as the headline of a period, and what is not known of it. */
export function NetHero({ totals, period }: { totals: Totals; period: Period }) {
  const { show } = useMoney();
  const { unknownCardsLost, unknownGainCents } = totals;
  const doubts = [
    unknownCardsLost > 0 && `Includes ${counted(unknownCardsLost, 'lost card')} with cost unknown`,
    unknownGainCents > 0 && `Leaves out ${show(unknownGainCents)} from trades with cost unknown`,
  ].filter(doubt => doubt !== false);
  const note = (
    <>
      <NeedsCostLink sum={totals} from={period.from} to={period.to} onHero />
      {doubts.map(doubt => (
        <Txt key={doubt} type="small" shade="onHeroSoft">
          {doubt}
        </Txt>
      ))}
    </>
  );
  return (
    <HeroSummary
      headline={<SpokenFigure main label="Net profit" value={show(totals.netCents)} />}
      note={note}
    >
      <SpokenFigure label="Cards sold" value={String(totals.cardsSold)} />
      <SpokenFigure label="Margin" value={marginText(totals)} />
      {period.showId !== undefined && (
        <SpokenFigure label="Spent on stock" value={show(totals.stockSpendCents)} />
      )}
    </HeroSummary>
  );
}
