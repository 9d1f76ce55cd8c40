import { useMemo } from 'react';
import { useMoney } from '../../../hooks/useLedger';
import { useProfitHidden } from '../../../hooks/useProfitHidden';
import { spreadRows } from '../../../shared/ledger/changes/dealCards';
import { buildTransaction } from '../../../shared/ledger/changes/transactions';
import type { Kind } from '../../../shared/ledger/model/records';
import { useAppStore } from '../../../shared/redux/hooks';
import { momentOf } from '../../../shared/redux/ledger/commit';
import type { DayKey } from '../../../shared/utils/days';
import { Refusal } from '../../../shared/utils/refusal';
import { inputOf, isEven, type EntryValues } from '../Entry/entryForm';
import { useWholeLedger } from '../Entry/useLinking';
import type { CostsOf } from './useRowCosts';

/** A trade's costs tell what the seller paid for the cards given. A buy-in's the customer knows. */
export const useCostsHidden = (kind: Kind) => useProfitHidden() && kind === 'tradein';

/** What the cards of a deal that is not yet stored will cost, by the code that stores them. */
export function useNewDealCosts(values: EntryValues, dayKey: DayKey): CostsOf {
  const store = useAppStore();
  const ledger = useWholeLedger();
  const money = useMoney();
  const hidden = useCostsHidden(values.kind);
  return useMemo(
    () => cards => {
      if (hidden || !ledger || (values.amount === '' && !isEven(values))) return [];
      const input = inputOf(values, dayKey, money);
      try {
        const deal = buildTransaction(ledger, input, momentOf(store.getState()));
        return deal.kind === 'sale' ? [] : spreadRows(ledger, deal, cards).costs;
      } catch (error) {
        if (error instanceof Refusal) return [];
        throw error;
      }
    },
    [dayKey, hidden, ledger, money, store, values],
  );
}
