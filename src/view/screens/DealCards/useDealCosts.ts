import { useMemo } from 'react';
import { useMoney } from '../../../hooks/useLedger';
import { spreadRows } from '../../../shared/ledger/changes/dealCards';
import { buildTransaction } from '../../../shared/ledger/changes/transactions';
import { useAppStore } from '../../../shared/redux/hooks';
import { momentOf } from '../../../shared/redux/ledger/commit';
import type { DayKey } from '../../../shared/utils/days';
import { Refusal } from '../../../shared/utils/refusal';
import { inputOf, isEven, type EntryValues } from '../Entry/entryForm';
import { useWholeLedger } from '../Entry/useLinking';
import type { CostsOf } from './CardList';

/** What the cards of a deal that is not yet stored will cost, by the code that stores them. */
export function useNewDealCosts(values: EntryValues, dayKey: DayKey): CostsOf {
  const store = useAppStore();
  const ledger = useWholeLedger();
  const money = useMoney();
  return useMemo(
    () => cards => {
      if (!ledger || (values.amount === '' && !isEven(values))) return [];
      const input = inputOf(values, dayKey, money);
      try {
        const deal = buildTransaction(ledger, input, momentOf(store.getState()));
        return deal.kind === 'sale' ? [] : spreadRows(ledger, deal, cards).costs;
      } catch (error) {
        if (error instanceof Refusal) return [];
        throw error;
      }
    },
    [dayKey, ledger, money, store, values],
  );
}
