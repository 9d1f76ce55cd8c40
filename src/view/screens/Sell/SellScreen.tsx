import Banknote from 'lucide-react-native/icons/banknote';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { StyleSheet, View } from 'react-native';
import { Blank } from '../../../design-system/components/Blank';
import { Button } from '../../../design-system/components/Button';
import { ShopMark } from '../../../design-system/components/CardShapes';
import { Heading } from '../../../design-system/components/Txt';
import { flow, useLayout } from '../../../design-system/layout';
import { useDates, useToday } from '../../../hooks/useLedger';
import { useTrailing } from '../../../hooks/useTrailing';
import { useAppNavigation } from '../../../navigation/routes';
import { listedOn } from '../../../shared/ledger/reports/dayRecords';
import { useAppSelector } from '../../../shared/redux/hooks';
import { BackupReminder } from '../../elements/backup/BackupReminder';
import { ListedRow } from '../../elements/records/ListedRow';
import { Screen, ScreenScroll } from '../../elements/shell/Screen';
import { ActionTiles } from './ActionTiles';
import { ParkedChips } from './ParkedChips';
import { TodayStrip } from './TodayStrip';

/** It follows a frame behind, so that neither launch nor a sale's confirmation waits for its rows. */
function Latest({ count }: { count: number }) {
  const day = useTrailing(
    useAppSelector(state => state.records.ledger.days.get(state.session.today)),
    null,
  );
  const records = day ? listedOn(day).slice(-count).reverse() : [];
  const { tablet, low } = useLayout();
  if (day === null) return null;
  if (records.length === 0) {
    return (
      tablet && !low && <Blank glyph={ReceiptText} hint="Today’s sales and deals will show here" />
    );
  }
  return (
    <View style={flow.tight}>
      <Heading type="action">Latest</Heading>
      {records.map(record => (
        <ListedRow key={record.id} record={record} hideProfit />
      ))}
    </View>
  );
}

export function SellScreen() {
  const { tablet, low, roomy, width, height, margin } = useLayout();
  // Held on its side, the tiles have one half to themselves and the day has the other.
  const halves = low || (tablet && width > height);
  const navigation = useAppNavigation();
  const dayKey = useToday();
  const today = useDates().withWeekday(dayKey);
  const cashBox = (
    <Button
      label="Cash box"
      glyph={Banknote}
      variant="text"
      size="small"
      onPress={() => navigation.navigate('CashBox', { dayKey })}
    />
  );
  return (
    <Screen
      title="Card Shop Point"
      subtitle={today}
      mark={roomy && <ShopMark />}
      wide={tablet || low}
      actions={cashBox}
      toastsOnRight={halves}
    >
      <View style={[flow.fill, halves && styles.halves]}>
        {halves && (
          <View style={[flow.fill, { marginRight: -margin }]}>
            <ScreenScroll fill>
              <ActionTiles size={low ? 'low' : 'full'} />
            </ScreenScroll>
          </View>
        )}
        <View style={flow.fill}>
          <ScreenScroll>
            {!halves && <ActionTiles size={tablet ? 'wide' : 'phone'} />}
            <ParkedChips />
            <TodayStrip />
            <BackupReminder />
            <Latest count={tablet && !low ? 7 : 3} />
          </ScreenScroll>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ halves: { flexDirection: 'row' } });
