import { View } from 'react-native';
import { HeroAside, HeroFigure, HeroSummary } from '../../../design-system/components/Figures';
import { flow } from '../../../design-system/layout';
import { useMoney, useToday } from '../../../hooks/useLedger';
import { useProfitHidden } from '../../../hooks/useProfitHidden';
import { dayTally, tally, unknownCostNote } from '../../../shared/ledger/reports/totals';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectTodayReadable } from '../../../shared/redux/ledger/selectors';
import { NeedsCostLink } from '../../elements/records/NeedsCostLink';
import { ProfitCover } from '../../elements/records/ProfitCover';
import { dealFigures } from '../../elements/totals/dealFigures';

export function TodayStrip() {
  const money = useMoney();
  const today = useToday();
  const day = useAppSelector(state => state.records.ledger.days.get(today));
  const readable = useAppSelector(selectTodayReadable);
  const hidden = useProfitHidden();
  const sum = day ? dayTally(day) : tally([]);
  const deals = dealFigures(sum, money);
  const doubted = !hidden && unknownCostNote(sum, money.show) !== null;
  const shown = (figure: string) => (readable ? figure : '—');
  const revenue = shown(money.show(sum.revenueCents));
  return (
    <HeroSummary
      headline={<HeroFigure main label="Today’s revenue" value={revenue} testID="today-revenue" />}
      note={
        readable &&
        (deals.length > 0 || doubted) && (
          <View style={flow.tight}>
            <HeroAside figures={deals} />
            {doubted && <NeedsCostLink sum={sum} from={today} to={today} onHero snug />}
          </View>
        )
      }
    >
      <HeroFigure label="Cards sold" value={shown(String(sum.cardsSold))} testID="today-cards" />
      <ProfitCover caption="Profit" profit={shown(money.show(sum.grossCents))} shade="onHeroSoft">
        {value => <HeroFigure label="Profit" value={value} testID="today-profit" />}
      </ProfitCover>
    </HeroSummary>
  );
}
