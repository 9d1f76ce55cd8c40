import { useHistoryReady } from '../../../hooks/useLedger';
import type { ScreenProps } from '../../../navigation/routes';
import { ShowProfitButton } from '../../elements/records/ProfitCover';
import { Screen, ScreenScroll } from '../../elements/shell/Screen';
import { WaitingNotice } from '../../elements/shell/StorageNotice';
import { ItemPane } from './ItemPane';

export function ItemScreen({ route, navigation }: ScreenProps<'Item'>) {
  return (
    <Screen title="Card" actions={<ShowProfitButton />}>
      {useHistoryReady() ? (
        <ItemPane id={route.params.id} onDeleted={navigation.goBack} />
      ) : (
        <ScreenScroll>
          <WaitingNotice />
        </ScreenScroll>
      )}
    </Screen>
  );
}
