import Archive from 'lucide-react-native/icons/archive';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../design-system/components/Icon';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useAppNavigation } from '../../../navigation/routes';
import { selectReminder } from '../../../shared/redux/backup/backupSlice';
import { useAppSelector } from '../../../shared/redux/hooks';

const messages = {
  overdue: 'Some records or photos have been in no backup for over a day',
  atRisk: 'This browser may clear its storage, and some records or photos are in no backup',
};

/** One quiet line for Sell. It gives no figures, so a sale has nothing to count. */
export function BackupReminder() {
  const navigation = useAppNavigation();
  const reason = useAppSelector(selectReminder);
  if (!reason) return null;
  return (
    <Touch
      label={`${messages[reason]}. Back up`}
      onPress={() => navigation.navigate('Sync')}
      style={styles.line}
    >
      <Icon glyph={Archive} shade="inkSoft" size={16} />
      <Txt type="small" shade="inkSoft" style={flow.fill}>
        {messages[reason]}.
      </Txt>
      <Txt type="label" shade="link">
        Back up
      </Txt>
    </Touch>
  );
}

const styles = StyleSheet.create({
  line: { ...flow.row, paddingHorizontal: space.sm },
});
