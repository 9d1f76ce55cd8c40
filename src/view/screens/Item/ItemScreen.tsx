import type { ScreenProps } from '../../../navigation/routes';
import { Screen, ScreenScroll } from '../../elements/Screen';
import { WaitingNotice } from '../../elements/StorageNotice';
import { useComplete } from '../../elements/useLedger';
import { ItemPane } from './ItemPane';

export function ItemScreen({ route, navigation }: ScreenProps<'Item'>) {
  return (
    <Screen title="Card">
      {useComplete() ? (
        <ItemPane id={route.params.id} onDeleted={navigation.goBack} />
      ) : (
        <ScreenScroll>
          <WaitingNotice />
        </ScreenScroll>
      )}
    </Screen>
  );
}
