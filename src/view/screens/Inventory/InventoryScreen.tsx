import FileUp from 'lucide-react-native/icons/file-up';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Blank } from '../../../design-system/components/Blank';
import { Button, IconButton } from '../../../design-system/components/Button';
import { useLayout } from '../../../design-system/layout';
import { useHistoryReady, useLedger } from '../../../hooks/useLedger';
import { useOpenNew } from '../../../hooks/useOpenNew';
import { useProfitHidden } from '../../../hooks/useProfitHidden';
import { useAppNavigation } from '../../../navigation/routes';
import { countItems } from '../../../shared/ledger/reports/stock/inventory';
import { ShowProfitButton } from '../../elements/records/ProfitCover';
import { Panes } from '../../elements/shell/Panes';
import { Screen, ScreenScroll } from '../../elements/shell/Screen';
import { WaitingNotice } from '../../elements/shell/StorageNotice';
import { ItemPane } from '../Item/ItemPane';
import { NoStock, StockList } from './StockList';

function ImportButton() {
  const navigation = useAppNavigation();
  const button = { label: 'Import cards', onPress: () => navigation.navigate('ImportCards') };
  const { cramped } = useLayout();
  // The button that shows profit again takes the room of this one's words.
  return useProfitHidden() || cramped ? (
    <IconButton {...button} glyph={FileUp} />
  ) : (
    <Button {...button} variant="outline" size="small" />
  );
}

export function InventoryScreen() {
  const navigation = useAppNavigation();
  const open = useOpenNew();
  const complete = useHistoryReady();
  const ledger = useLedger();
  const { tablet } = useLayout();
  const [shownId, setShownId] = useState<string>();
  const onOpen = tablet ? setShownId : (id: string) => navigation.navigate('Item', { id });
  const stocked = complete && countItems(ledger) > 0;
  return (
    <Screen
      wide
      title="Inventory"
      actions={
        <>
          <ShowProfitButton />
          {stocked && <ImportButton />}
          <IconButton label="Add card" glyph={Plus} look="blue" onPress={open.item} />
        </>
      }
    >
      {stocked ? (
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
      ) : complete ? (
        <NoStock />
      ) : (
        <ScreenScroll>
          <WaitingNotice />
        </ScreenScroll>
      )}
    </Screen>
  );
}
