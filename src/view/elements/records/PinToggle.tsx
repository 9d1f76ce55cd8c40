import { Toggle } from '../../../design-system/components/Toggle';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { failureMessage } from '../../../shared/redux/ledger/commit';
import { storeSetting } from '../../../shared/redux/ledger/dayThunks';
import { selectPinnedIds } from '../../../shared/redux/ledger/selectors';
import { showProblem } from '../../../shared/redux/session/toastSlice';

/** Offers an item in every new sale, on every device. */
export function PinToggle({ itemId }: { itemId: string }) {
  const dispatch = useAppDispatch();
  const pinned = useAppSelector(state => selectPinnedIds(state).includes(itemId));
  const pin = (on: boolean) =>
    dispatch(storeSetting({ kind: 'pin', itemId }, on)).catch(error =>
      dispatch(showProblem(failureMessage(error))),
    );
  return <Toggle label="Pin to the sale sheet" value={pinned} onChange={pin} />;
}
