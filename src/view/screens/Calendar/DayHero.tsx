import StepBack from 'lucide-react-native/icons/chevrons-left';
import StepOn from 'lucide-react-native/icons/chevrons-right';
import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../design-system/components/Button';
import { HeroAside, Spoken } from '../../../design-system/components/Figures';
import { Icon } from '../../../design-system/components/Icon';
import { Touch } from '../../../design-system/components/Touch';
import { Heading, Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { usePalette } from '../../../design-system/palette';
import { corners } from '../../../design-system/tokens/corners';
import { sizes, space } from '../../../design-system/tokens/space';
import { useDates, useHistoryReady, useMoney } from '../../../hooks/useLedger';
import { HIDDEN, useProfitHidden } from '../../../hooks/useProfitHidden';
import { useAppNavigation } from '../../../navigation/routes';
import type { Ledger } from '../../../shared/ledger/model/ledger';
import type { Show } from '../../../shared/ledger/model/records';
import { nearestRecordedDay } from '../../../shared/ledger/reports/calendarDays';
import { showsIn } from '../../../shared/ledger/reports/shows';
import type { Totals } from '../../../shared/ledger/reports/totals';
import type { DayKey } from '../../../shared/utils/dates/days';
import { NeedsCostLink } from '../../elements/records/NeedsCostLink';
import { dealFigures } from '../../elements/totals/dealFigures';
import type { DayStory } from './useDay';

function ShowLink({ show: { id, name } }: { show: Show }) {
  const navigation = useAppNavigation();
  return (
    <Touch label={name} onPress={() => navigation.push('Show', { id })} style={styles.show}>
      <Icon glyph={Flag} shade="gold" size={14} />
      <Txt type="label" shade="gold" numberOfLines={1} maxScale={1.3} style={flow.shrink}>
        {name}
      </Txt>
    </Touch>
  );
}

function Figures({ dayKey, totals }: { dayKey: DayKey; totals: Totals }) {
  const money = useMoney();
  const { show } = money;
  const hidden = useProfitHidden();
  const figures = {
    Revenue: show(totals.revenueCents),
    'Cards sold': String(totals.cardsSold),
    'Gross profit': hidden ? HIDDEN : show(totals.grossCents),
    'Net cash': show(totals.netCashCents),
  };
  const outgoings = { Costs: totals.costsCents, Losses: hidden ? 0 : totals.lossCents };
  const others = Object.entries(outgoings).flatMap(([label, cents]) =>
    cents > 0 ? { label, value: money.signed(-cents) } : [],
  );
  return (
    <View style={styles.body}>
      <View style={styles.figures}>
        {Object.entries(figures).map(([label, value], at) => (
          <Spoken key={label} label={label} value={value}>
            <Txt type="caption" shade="onHeroSoft">
              {label}
            </Txt>
            <Txt
              type={at === 0 ? 'heading' : 'strong'}
              shade="onHero"
              maxScale={1.4}
              style={at > 0 && styles.lesser}
            >
              {value}
            </Txt>
          </Spoken>
        ))}
      </View>
      <HeroAside figures={[...dealFigures(totals, money), ...others]} />
      {!hidden && <NeedsCostLink onHero snug sum={totals} from={dayKey} to={dayKey} />}
    </View>
  );
}

interface Props {
  ledger: Ledger;
  day: DayStory;
  onSelect: (dayKey: DayKey) => void;
}

/** The chosen day with its shows and its figures, between the steps to the nearest days that have records. */
export function DayHero({ ledger, day: { dayKey, totals }, onSelect }: Props) {
  const dates = useDates();
  const { hero, heroLine } = usePalette();
  // With part of history unread, a step could pass over a day.
  const complete = useHistoryReady();
  const shows = showsIn(ledger, { from: dayKey, to: dayKey });

  function step(by: 1 | -1) {
    const target = complete ? nearestRecordedDay(ledger, dayKey, by) : undefined;
    const onPress = () => target && onSelect(target);
    return { disabled: !target, look: 'bare', shade: 'onHero', onPress } as const;
  }

  return (
    <View style={[styles.hero, { backgroundColor: hero, borderColor: heroLine }]}>
      <View style={styles.top}>
        <IconButton label="Previous day with records" glyph={StepBack} {...step(-1)} />
        <View aria-live="polite" style={styles.date}>
          <Heading type="action" shade="onHero" align="center" maxScale={1.5}>
            {dates.withWeekday(dayKey)}
          </Heading>
          {shows.length > 0 && (
            <View style={styles.shows}>
              {shows.map(show => (
                <ShowLink key={show.id} show={show} />
              ))}
            </View>
          )}
        </View>
        <IconButton label="Next day with records" glyph={StepOn} {...step(1)} />
      </View>
      {totals && <Figures dayKey={dayKey} totals={totals} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: corners.card, borderWidth: sizes.border },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  date: { ...flow.fill, paddingTop: 11 },
  // A link is thumb-sized, so it brings its own space.
  shows: { flexDirection: 'row', justifyContent: 'center', gap: space.md, marginTop: -10 },
  show: { ...flow.row, flexShrink: 1, gap: space.xs },
  body: { gap: space.xs, paddingHorizontal: 14, paddingBottom: space.md },
  figures: {
    ...flow.wrap,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    rowGap: space.xs,
  },
  lesser: { marginTop: 6 },
});
