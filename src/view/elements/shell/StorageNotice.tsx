import { View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { Notice } from '../../../design-system/components/Notice';
import { useLayout } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useHistoryReady } from '../../../hooks/useLedger';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { retryUnreadable } from '../../../shared/redux/ledger/history';
import { gapsAccepted } from '../../../shared/redux/session/sessionSlice';
import { fileNamesText } from './fileNamesText';

/** Says, on every screen, that part of the ledger cannot be read. */
export function StorageNotice() {
  const dispatch = useAppDispatch();
  const { margin } = useLayout();
  const complete = useHistoryReady();
  const missing = useAppSelector(({ records }) => fileNamesText(records.unreadable));
  if (missing === '') return null;
  return (
    <View style={{ marginHorizontal: margin, marginTop: space.md }}>
      <Notice
        tone="danger"
        message={`Some records cannot be read (${missing}), so totals and stock leave them out. Nothing was erased, and you can keep selling.`}
      >
        <Button label="Retry" size="small" onPress={() => dispatch(retryUnreadable())} />
        {!complete && (
          <Button
            label="Go on without them"
            size="small"
            variant="outline"
            onPress={() => dispatch(gapsAccepted())}
          />
        )}
      </Notice>
    </View>
  );
}

/** Stands where a figure or list that needs all of history will be. */
export function WaitingNotice() {
  const loaded = useAppSelector(state => state.records.loaded);
  return (
    <Notice
      busy={!loaded}
      message={loaded ? 'This needs the records that cannot be read' : 'Reading older records…'}
    />
  );
}
