import { useAppNavigation } from '../navigation/routes';
import type { DatedRecord } from '../shared/ledger/model/lists';
import { saleRefOf } from '../shared/ledger/model/lookup';

/** Opens the page or the form where a day's record can be seen and changed. */
export function useOpenRecord() {
  const navigation = useAppNavigation();
  return ([list, record]: DatedRecord): void => {
    const ref = { id: record.id, dayKey: record.dayKey };
    switch (list) {
      case 'orders':
      case 'deals':
        return navigation.push('Record', ref);
      case 'refunds':
        return navigation.push('Record', saleRefOf(record));
      case 'stockChanges':
        return navigation.push('Item', { id: record.itemId });
      case 'dailyCosts':
        return navigation.navigate('CostForm', ref);
      case 'cashMoves':
        return navigation.navigate('CashMoveForm', { ...ref, kind: record.kind });
      case 'payouts':
        return navigation.navigate('PayoutForm', { ...ref, owner: record.owner });
    }
  };
}
