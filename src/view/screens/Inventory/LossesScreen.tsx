import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { Blank } from '../../../design-system/components/Blank';
import { Button } from '../../../design-system/components/Button';
import { Card } from '../../../design-system/components/Card';
import { space } from '../../../design-system/tokens/space';
import { useDates, useHistoryReady, useLedger } from '../../../hooks/useLedger';
import type { ScreenProps } from '../../../navigation/routes';
import { lossesIn } from '../../../shared/ledger/reports/stock/stockHistory';
import { allDays } from '../../../shared/utils/dates/monthGrid';
import { StockChangeRow } from '../../elements/records/StockChangeRow';
import { LongList } from '../../elements/shell/LongList';
import { Screen, useScrollPadding } from '../../elements/shell/Screen';
import { WaitingNotice } from '../../elements/shell/StorageNotice';

/** The cards that were lost or damaged in a run of days, deleted ones included. */
export function LossesScreen({ route, navigation }: ScreenProps<'Losses'>) {
  const { from, to } = route.params;
  const ledger = useLedger();
  const complete = useHistoryReady();
  const dates = useDates();
  const losses = lossesIn(ledger, from, to);
  const span = from === to ? dates.long(from) : `${dates.short(from)} to ${dates.short(to)}`;
  const nothing = (
    <Blank glyph={Check} hint="No card was lost or damaged">
      <Button label="Go back" variant="outline" onPress={navigation.goBack} />
    </Blank>
  );
  return (
    <Screen title="Losses" subtitle={from === allDays.from ? undefined : span}>
      <LongList
        data={complete ? losses : []}
        keyExtractor={loss => loss.id}
        contentContainerStyle={useScrollPadding()}
        ListEmptyComponent={complete ? nothing : <WaitingNotice />}
        renderItem={({ item: loss }) => (
          <Card style={styles.loss}>
            <StockChangeRow
              stored={['stockChanges', loss]}
              dayKey={loss.dayKey}
              title={ledger.items.get(loss.itemId)?.name ?? 'Card not on this device'}
            />
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ loss: { padding: 0, marginBottom: space.sm } });
