import { FlashList } from '@shopify/flash-list';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Blank } from '../../../design-system/components/Blank';
import { Button, IconButton } from '../../../design-system/components/Button';
import { useLayout } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useHistoryReady, useLedger, useToday } from '../../../hooks/useLedger';
import { useOpenNew } from '../../../hooks/useOpenNew';
import { useAppNavigation } from '../../../navigation/routes';
import { countItems, listStock } from '../../../shared/ledger/reports/inventory';
import { Panes } from '../../elements/shell/Panes';
import { Screen, ScreenScroll, useScrollPadding } from '../../elements/shell/Screen';
import { WaitingNotice } from '../../elements/shell/StorageNotice';
import { ItemPane } from '../Item/ItemPane';
import { StockControls, wholeStock } from './StockControls';
import { StockRow } from './StockRow';

function StockList({ selectedId, onOpen }: { selectedId?: string; onOpen: (id: string) => void }) {
  const open = useOpenNew();
  const ledger = useLedger();
  const today = useToday();
  const [view, setView] = useState(wholeStock);
  const rows = useMemo(() => listStock(ledger, { ...view, today }), [ledger, view, today]);
  const empty = countItems(ledger) === 0;
  return (
    <FlashList
      data={rows}
      extraData={selectedId}
      keyExtractor={stock => stock.item.id}
      contentContainerStyle={useScrollPadding()}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        empty ? null : <StockControls view={view} onChange={setView} rows={rows} />
      }
      ListEmptyComponent={
        <Blank glyph={Layers} hint={empty ? 'No cards yet — tap Add card' : 'No cards match'}>
          {empty ? (
            <Button label="Add card" glyph={Plus} onPress={open.item} />
          ) : (
            <Button label="Show all" variant="outline" onPress={() => setView(wholeStock)} />
          )}
        </Blank>
      }
      renderItem={({ item: stock }) => (
        <View style={styles.row}>
          <StockRow stock={stock} selected={stock.item.id === selectedId} onOpen={onOpen} />
        </View>
      )}
    />
  );
}

export function InventoryScreen() {
  const navigation = useAppNavigation();
  const open = useOpenNew();
  const complete = useHistoryReady();
  const { tablet } = useLayout();
  const [shownId, setShownId] = useState<string>();
  const onOpen = tablet ? setShownId : (id: string) => navigation.navigate('Item', { id });
  return (
    <Screen
      wide
      title="Inventory"
      actions={<IconButton label="Add card" glyph={Plus} look="blue" onPress={open.item} />}
    >
      {complete ? (
        <Panes
          list={<StockList selectedId={tablet ? shownId : undefined} onOpen={onOpen} />}
          detail={
            shownId ? (
              <ItemPane key={shownId} id={shownId} onDeleted={() => setShownId(undefined)} />
            ) : (
              <ScreenScroll>
                <Blank glyph={Layers} hint="Tap a card to see it here" />
              </ScreenScroll>
            )
          }
        />
      ) : (
        <ScreenScroll>
          <WaitingNotice />
        </ScreenScroll>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: space.sm } });
