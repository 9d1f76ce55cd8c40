import Banknote from 'lucide-react-native/icons/banknote';
import { View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { ShopMark } from '../../../design-system/components/CardShapes';
import { Heading, Txt } from '../../../design-system/components/Txt';
import { flow, useLayout } from '../../../design-system/layout';
import { useDates, useToday } from '../../../hooks/useLedger';
import { useAppNavigation } from '../../../navigation/routes';
import { listedOn } from '../../../shared/ledger/reports/dayRecords';
import { useAppSelector } from '../../../shared/redux/hooks';
import { BackupReminder } from '../../elements/backup/BackupReminder';
import { ListedRow } from '../../elements/records/ListedRow';
import { Screen, ScreenScroll } from '../../elements/shell/Screen';
import { ActionTiles } from './ActionTiles';
import { ParkedChips } from './ParkedChips';
import { TodayStrip } from './TodayStrip';

function Latest({ count }: { count: number }) {
  const day = useAppSelector(state => state.records.ledger.days.get(state.session.today));
  const records = day ? listedOn(day).slice(-count).reverse() : [];
  return (
    <View style={flow.tight}>
      <Heading type="action">Latest</Heading>
      {records.length === 0 && <Txt shade="inkSoft">Today’s sales and deals will show here.</Txt>}
      {records.map(record => (
        <ListedRow key={record.id} record={record} hideProfit />
      ))}
    </View>
  );
}

export function SellScreen() {
  const { tablet, roomy } = useLayout();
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
      wide={tablet}
      actions={cashBox}
    >
      <ScreenScroll>
        <View style={tablet ? flow.columns : flow.stack}>
          <View style={[flow.stack, tablet && flow.fill]}>
            <ActionTiles />
            {!tablet && <ParkedChips />}
            <TodayStrip />
            <BackupReminder />
          </View>
          <View style={tablet && [flow.stack, flow.fill]}>
            {tablet && <ParkedChips />}
            <Latest count={tablet ? 6 : 3} />
          </View>
        </View>
      </ScreenScroll>
    </Screen>
  );
}
