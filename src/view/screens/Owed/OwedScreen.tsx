import HandCoins from 'lucide-react-native/icons/hand-coins';
import { StyleSheet, View } from 'react-native';
import { Blank } from '../../../design-system/components/Blank';
import { Button } from '../../../design-system/components/Button';
import { IconDisc } from '../../../design-system/components/Icon';
import { ListRow } from '../../../design-system/components/ListRow';
import { space } from '../../../design-system/tokens/space';
import { useHistoryReady, useLedger, useMoney } from '../../../hooks/useLedger';
import type { ScreenProps } from '../../../navigation/routes';
import { ownersOf, type Owner } from '../../../shared/ledger/reports/owed';
import { counted } from '../../../shared/utils/text';
import { LongList } from '../../elements/shell/LongList';
import { Screen, useScrollPadding } from '../../elements/shell/Screen';
import { WaitingNotice } from '../../elements/shell/StorageNotice';

export const balanceLabel = ({ balanceCents }: Owner) => (balanceCents < 0 ? 'Paid ahead' : 'Owed');

/** The owners of consigned cards, each with a balance. */
export function OwedScreen({ navigation }: ScreenProps<'Owed'>) {
  const ledger = useLedger();
  const complete = useHistoryReady();
  const { show } = useMoney();
  const owners = complete ? ownersOf(ledger) : [];
  const nobody = (
    <Blank glyph={HandCoins} hint="Give a card an owner in Inventory, and its sales will show here">
      <Button label="Go back" variant="outline" onPress={navigation.goBack} />
    </Blank>
  );
  return (
    <Screen title="Owed">
      <LongList
        data={owners}
        keyExtractor={owner => owner.key}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ListRow
              leading={<IconDisc glyph={HandCoins} tone="gold" />}
              title={item.name}
              caption={`${counted(item.held, 'card')} in stock`}
              amount={show(Math.abs(item.balanceCents))}
              aside={balanceLabel(item)}
              onPress={() => navigation.navigate('Owner', { owner: item.key })}
            />
          </View>
        )}
        ListEmptyComponent={complete ? nobody : <WaitingNotice />}
        contentContainerStyle={useScrollPadding()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: space.sm } });
