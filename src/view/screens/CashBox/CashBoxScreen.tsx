import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Receipt from 'lucide-react-native/icons/receipt';
import { View } from 'react-native';
import { Card } from '../../../design-system/components/Card';
import { FigureLine } from '../../../design-system/components/Figures';
import { MenuGroup, MenuLink } from '../../../design-system/components/Menu';
import { Txt } from '../../../design-system/components/Txt';
import { useDates, useLedger, useMoney } from '../../../hooks/useLedger';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { methodLabels } from '../../../shared/ledger/model/records';
import { salesNeedingCost } from '../../../shared/ledger/reports/stock/needsCost';
import {
  countedKind,
  otherMethodsUsed,
  totalsIn,
  type Totals,
} from '../../../shared/ledger/reports/totals';
import type { DayKey } from '../../../shared/utils/dates/days';
import { BackupLink } from '../../elements/backup/BackupLink';
import { Screen, ScreenScroll } from '../../elements/shell/Screen';
import { WaitingNotice } from '../../elements/shell/StorageNotice';
import { useDayKnown } from '../../elements/totals/useDayKnown';
import { BoxCount } from './BoxCount';

/** What each payment app should show for the day. */
function OtherMethods({ totals }: { totals: Totals }) {
  const { show } = useMoney();
  const used = otherMethodsUsed(totals);
  if (used.length === 0) return null;
  return (
    <Card title="Other methods">
      {used.map(method => {
        const { inCents, outCents } = totals.byMethod[method];
        return (
          <View key={method}>
            <FigureLine
              label={methodLabels[method]}
              value={show(totals.byMethod[method].netCents)}
            />
            {outCents > 0 && (
              <Txt type="small" shade="inkSoft">
                {show(inCents)} in, {show(outCents)} out
              </Txt>
            )}
          </View>
        );
      })}
    </Card>
  );
}

function LooseEnds({ dayKey, totals }: { dayKey: DayKey; totals: Totals }) {
  const navigation = useAppNavigation();
  const { show } = useMoney();
  const { costsCents } = totals;
  const boxCostsCents = 0 - totals.cash.cost;
  const uncosted = salesNeedingCost(useLedger(), dayKey, dayKey).sales.length;
  const costs = `${show(costsCents)}, with ${show(boxCostsCents)} from the box`;
  return (
    <MenuGroup title="Before you pack up">
      <MenuLink
        glyph={Receipt}
        tone="gold"
        label="Daily costs"
        detail={costsCents > 0 ? costs : 'Add what you paid from the box'}
        onPress={() =>
          navigation.navigate(costsCents > 0 ? 'DailyCosts' : 'CostForm', { dayKey, fromBox: true })
        }
      />
      {uncosted > 0 && (
        <MenuLink
          glyph={CircleQuestionMark}
          tone="warning"
          label="Needs cost"
          detail={countedKind(uncosted, 'sale')}
          onPress={() => navigation.navigate('NeedsCost', { from: dayKey, to: dayKey })}
        />
      )}
      <BackupLink />
    </MenuGroup>
  );
}

export function CashBoxScreen({ route }: ScreenProps<'CashBox'>) {
  const { dayKey } = route.params;
  const ledger = useLedger();
  const known = useDayKnown(dayKey);
  const totals = totalsIn(ledger, dayKey, dayKey);
  return (
    <Screen title="Cash box" subtitle={useDates().withWeekday(dayKey)}>
      <ScreenScroll>
        {known ? (
          <>
            <BoxCount ledger={ledger} dayKey={dayKey} totals={totals} />
            <OtherMethods totals={totals} />
            <LooseEnds dayKey={dayKey} totals={totals} />
          </>
        ) : (
          <WaitingNotice />
        )}
      </ScreenScroll>
    </Screen>
  );
}
