import Check from 'lucide-react-native/icons/check';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Blank } from '../../../design-system/components/Blank';
import { Button } from '../../../design-system/components/Button';
import { Card } from '../../../design-system/components/Card';
import { FigureLine } from '../../../design-system/components/Figures';
import { ListRow } from '../../../design-system/components/ListRow';
import { space } from '../../../design-system/tokens/space';
import { useDates, useLedger, useMoney } from '../../../hooks/useLedger';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import type { ScreenProps } from '../../../navigation/routes';
import type { Ledger } from '../../../shared/ledger/model/ledger';
import { figureLabels } from '../../../shared/ledger/reports/figureLabels';
import { daysOf } from '../../../shared/ledger/reports/periods';
import { recordsBehind, type Contribution } from '../../../shared/ledger/reports/recordsBehind';
import { titleOf } from '../../../shared/ledger/reports/recordText';
import { wordsOf } from '../../../shared/ledger/reports/recordWords';
import { totalsOf } from '../../../shared/ledger/reports/totals';
import { LongList } from '../../elements/shell/LongList';
import { Screen, useScrollPadding } from '../../elements/shell/Screen';

const PAGE = 40;

function Row({ ledger, stored, cents }: Contribution & { ledger: Ledger }) {
  const open = useOpenRecord();
  const day = useDates().short(stored[1].dayKey);
  const amount = useMoney().show(cents);
  const words = wordsOf(ledger, stored);
  if (!words) return null;
  const { kind, cards = [], notes, doubt } = words;
  const about =
    cards.length > 0
      ? titleOf({ cardNames: cards, cardCount: cards.length })
      : stored[0] === 'refunds'
        ? ''
        : notes;
  return (
    <View style={styles.row}>
      <ListRow
        dense
        leading={null}
        title={about || kind}
        caption={[about && kind, day, doubt].filter(Boolean).join(' · ')}
        amount={amount}
        onPress={() => open(stored)}
      />
    </View>
  );
}

/** The records that add up to one figure of a period. */
export function BehindScreen({ route, navigation }: ScreenProps<'Behind'>) {
  const { figure, period } = route.params;
  const ledger = useLedger();
  const dates = useDates();
  const { show } = useMoney();
  const [enough, setEnough] = useState(PAGE);
  const total = useMemo(
    () => totalsOf(ledger, daysOf(ledger, period))[figure],
    [ledger, period, figure],
  );
  const { rows, more } = recordsBehind(ledger, period, figure, enough);
  const label = figureLabels[figure];
  return (
    <Screen
      title={label}
      subtitle={ledger.shows.get(period.showId ?? '')?.name ?? dates.span(period)}
    >
      <LongList
        data={rows}
        keyExtractor={({ stored }) => stored[1].id}
        renderItem={({ item }) => <Row ledger={ledger} {...item} />}
        onEndReached={() => more && setEnough(rows.length + PAGE)}
        ListHeaderComponent={
          rows.length > 0 ? (
            <Card style={styles.total}>
              <FigureLine total label="Total" value={show(total)} />
            </Card>
          ) : null
        }
        ListEmptyComponent={
          <Blank glyph={Check} hint="No record adds to this figure on these days">
            <Button label="Go back" variant="outline" onPress={navigation.goBack} />
          </Blank>
        }
        contentContainerStyle={useScrollPadding()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: 6 }, total: { marginBottom: space.md } });
