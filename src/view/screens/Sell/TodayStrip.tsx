import { StyleSheet, View } from 'react-native';
import { Hero, Rule } from '../../../design-system/components/Card';
import { HeroFigure } from '../../../design-system/components/Figures';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectTodayReadable } from '../../../shared/redux/selectors';
import { dayTally, tally, unknownCostNote } from '../../../shared/ledger/totals';
import { ProfitCover } from '../../elements/ProfitCover';
import { useMoney } from '../../elements/useLedger';

export function TodayStrip() {
  const money = useMoney();
  const day = useAppSelector(state => state.records.ledger.days.get(state.session.today));
  const readable = useAppSelector(selectTodayReadable);
  const hidden = useAppSelector(state => state.settings.profitHidden);
  const sum = day ? dayTally(day) : tally([]);
  const shown = (figure: string) => (readable ? figure : '—');
  const note = readable && !hidden && unknownCostNote(sum, money.show);
  return (
    <Hero>
      <HeroFigure
        main
        label="Today’s revenue"
        value={shown(money.show(sum.revenueCents))}
        testID="today-revenue"
      />
      <Rule onHero />
      <View style={styles.pair}>
        <View style={styles.figure}>
          <HeroFigure
            label="Cards sold"
            value={shown(String(sum.cardsSold))}
            testID="today-cards"
          />
        </View>
        <View style={styles.figure}>
          <ProfitCover
            caption="Profit"
            profit={shown(money.show(sum.grossCents))}
            shade="onHeroSoft"
          >
            {value => <HeroFigure label="Profit" value={value} testID="today-profit" />}
          </ProfitCover>
        </View>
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
  pair: { ...flow.wrap, columnGap: space.xl },
  figure: { flexGrow: 1 },
});
