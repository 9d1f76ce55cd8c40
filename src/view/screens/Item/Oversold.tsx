import { Button } from '../../../design-system/components/Button';
import { Notice } from '../../../design-system/components/Notice';
import { useSave } from '../../../hooks/useSave';
import { changeStock } from '../../../shared/ledger/changes/stock/stockChanges';
import type { Stock } from '../../../shared/ledger/costing/stock/stock';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { commitWithStock } from '../../../shared/redux/ledger/commit';
import { showToast } from '../../../shared/redux/session/toastSlice';
import { newId } from '../../../shared/services/ids';

/** More have left than there were: a sale is wrong, or the quantity was. */
export function Oversold({ stock: { item, oversold, acquired, dealDeleted } }: { stock: Stock }) {
  const dispatch = useAppDispatch();
  const { save, saving, failure } = useSave();

  async function recount() {
    const none = { id: newId(), kind: 'recount', units: 0 } as const;
    const change = await dispatch(
      commitWithStock((ledger, moment) => changeStock(ledger, item, none, moment)),
    );
    dispatch(showToast(`Recounted: there were ${acquired + oversold}`, change));
  }

  const orRecount = dealDeleted ? '' : `, or recount if there were ${acquired + oversold}`;
  return (
    <Notice
      tone="danger"
      message={
        failure ??
        `Oversold by ${oversold}: more have left than were in stock. Edit one of the sales below${orRecount}.`
      }
    >
      {!dealDeleted && (
        <Button
          label="Recount: none left"
          size="small"
          busy={saving}
          onPress={() => save(recount)}
        />
      )}
    </Notice>
  );
}
