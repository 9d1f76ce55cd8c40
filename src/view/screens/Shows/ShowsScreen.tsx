import orderBy from 'lodash-es/orderBy';
import FlagGlyph from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Flag } from '../../../design-system/components/Badge';
import { Blank } from '../../../design-system/components/Blank';
import { Button, IconButton } from '../../../design-system/components/Button';
import { Choices } from '../../../design-system/components/Choices';
import { IconDisc } from '../../../design-system/components/Icon';
import { ListRow } from '../../../design-system/components/ListRow';
import { space } from '../../../design-system/tokens/space';
import { useDeleteShow } from '../../../hooks/useDeleteShow';
import { useDates, useHistoryReady, useLedger, useMoney, useToday } from '../../../hooks/useLedger';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import type { Show } from '../../../shared/ledger/model/records';
import { daysOf, periodOfShow } from '../../../shared/ledger/reports/periods';
import { showsOf } from '../../../shared/ledger/reports/shows';
import { totalsOf, type Totals } from '../../../shared/ledger/reports/totals';
import { LongList } from '../../elements/shell/LongList';
import { Screen, useScrollPadding } from '../../elements/shell/Screen';
import { WaitingNotice } from '../../elements/shell/StorageNotice';
import { useRangeLock } from '../../elements/totals/useRangeLock';

const NAME_ONE = 'Name a show';

const doubt: Flag[] = [{ text: 'includes cost unknown', tone: 'blue' }];

const orders = [
  { value: 'latest', label: 'Latest' },
  { value: 'net', label: 'By net profit' },
] as const;

interface Row {
  show: Show;
  /** Absent where the plan does not add the show up. */
  totals?: Totals;
}

function ShowRow({ show, totals }: Row) {
  const navigation = useAppNavigation();
  const dates = useDates();
  const money = useMoney();
  const remove = useDeleteShow();
  const coming = show.from > useToday();
  const revenue = totals && `Revenue ${money.show(totals.revenueCents)}`;
  return (
    <View style={styles.row}>
      <ListRow
        key={show.id}
        id={show.id}
        leading={<IconDisc glyph={FlagGlyph} tone="gold" />}
        title={show.name}
        caption={[dates.span(show), coming ? 'Still to come' : revenue].filter(Boolean).join('\n')}
        amount={totals ? money.show(totals.netCents) : '—'}
        amountShade={totals && totals.netCents < 0 ? 'dangerInk' : undefined}
        aside={totals ? 'Net profit' : 'Needs Premium'}
        flags={totals?.unknownRevenueCents ? doubt : undefined}
        onPress={() => navigation.navigate('Show', { id: show.id })}
        onDelete={() => remove(show)}
      />
    </View>
  );
}

export function ShowsScreen({ navigation, route }: ScreenProps<'Shows'>) {
  const ledger = useLedger();
  const complete = useHistoryReady();
  const isLocked = useRangeLock();
  const [order, setOrder] = useState<'latest' | 'net'>('latest');
  const latestFirst = (complete ? showsOf(ledger) : []).map((show): Row => ({
    show,
    totals: isLocked(show) ? undefined : totalsOf(ledger, daysOf(ledger, periodOfShow(show))),
  }));
  const shows =
    order === 'net'
      ? orderBy(latestFirst, row => row.totals?.netCents ?? -Infinity, 'desc')
      : latestFirst;
  const add = () => navigation.navigate('ShowForm', { dayKey: route.params?.dayKey });
  const blank = (
    <Blank glyph={FlagGlyph} hint="Name a run of days to see how it went">
      <Button label={NAME_ONE} glyph={Plus} onPress={add} />
    </Blank>
  );
  return (
    <Screen
      title="Shows"
      actions={
        shows.length > 0 && <IconButton label={NAME_ONE} glyph={Plus} look="blue" onPress={add} />
      }
    >
      <LongList
        data={shows}
        keyExtractor={row => row.show.id}
        renderItem={({ item }) => <ShowRow {...item} />}
        ListHeaderComponent={
          shows.length > 1 ? (
            <View style={styles.row}>
              <Choices
                label="Order"
                look="segments"
                choices={orders}
                value={order}
                onChange={setOrder}
              />
            </View>
          ) : null
        }
        ListEmptyComponent={complete ? blank : <WaitingNotice />}
        contentContainerStyle={useScrollPadding()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: space.sm } });
