import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Blank } from '../../../design-system/components/Blank';
import { Button, IconButton } from '../../../design-system/components/Button';
import { IconDisc } from '../../../design-system/components/Icon';
import { ListRow } from '../../../design-system/components/ListRow';
import { space } from '../../../design-system/tokens/space';
import { useDates, useHistoryReady, useLedger, useMoney, useToday } from '../../../hooks/useLedger';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import type { Ledger } from '../../../shared/ledger/model/ledger';
import type { Show } from '../../../shared/ledger/model/records';
import { showsOf } from '../../../shared/ledger/reports/shows';
import { totalsIn } from '../../../shared/ledger/reports/totals';
import { LongList } from '../../elements/shell/LongList';
import { Screen, useScrollPadding } from '../../elements/shell/Screen';
import { WaitingNotice } from '../../elements/shell/StorageNotice';
import { useRangeLock } from '../../elements/totals/useRangeLock';
import { profitRowFigures } from './profitRowFigures';
import { useDeleteShow } from './useDeleteShow';

const NAME_ONE = 'Name a show';

function ShowRow({ ledger, show }: { ledger: Ledger; show: Show }) {
  const navigation = useAppNavigation();
  const dates = useDates();
  const money = useMoney();
  const remove = useDeleteShow();
  const locked = useRangeLock()(show);
  const coming = show.from > useToday();
  const figures =
    locked || coming
      ? { amount: '—', aside: locked ? 'Needs Premium' : 'Still to come' }
      : profitRowFigures(totalsIn(ledger, show.from, show.to), money);
  return (
    <View style={styles.row}>
      <ListRow
        key={show.id}
        leading={<IconDisc glyph={Flag} tone="gold" />}
        title={show.name}
        caption={dates.span(show)}
        {...figures}
        onPress={() => navigation.navigate('Show', { id: show.id })}
        onDelete={() => remove(show)}
      />
    </View>
  );
}

export function ShowsScreen({ navigation, route }: ScreenProps<'Shows'>) {
  const ledger = useLedger();
  const complete = useHistoryReady();
  const shows = complete ? showsOf(ledger) : [];
  const add = () => navigation.navigate('ShowForm', { dayKey: route.params?.dayKey });
  const blank = (
    <Blank glyph={Flag} hint="Name a run of days to see how it went">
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
        keyExtractor={show => show.id}
        renderItem={({ item }) => <ShowRow ledger={ledger} show={item} />}
        ListEmptyComponent={complete ? blank : <WaitingNotice />}
        contentContainerStyle={useScrollPadding()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: space.sm } });
