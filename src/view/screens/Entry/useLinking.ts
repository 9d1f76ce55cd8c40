import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { linkableUnits } from '../../../shared/ledger/changes/transactions';
import { stockOf, type Stock } from '../../../shared/ledger/costing/stock';
import type { Ledger } from '../../../shared/ledger/model/ledger';
import { linkedLinesOf } from '../../../shared/ledger/model/lines';
import { findTransaction } from '../../../shared/ledger/model/lookup';
import type { TransactionRef } from '../../../shared/ledger/model/records';
import { searchKeyOf, suggestStock } from '../../../shared/ledger/reports/inventory';
import { stockAtPrice } from '../../../shared/ledger/reports/stickers';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectHistoryReady, selectLedger } from '../../../shared/redux/ledger/selectors';
import type { DayKey } from '../../../shared/utils/days';
import { searchFor } from '../../../shared/utils/search/search';
import { foldText, sameName } from '../../../shared/utils/text';
import type { EntryForm } from './entryForm';
import { withCard } from './followCards';

/** The ledger once stock can be told from it. Until then nothing redraws as history comes in. */
export const useWholeLedger = () =>
  useAppSelector(state => (selectHistoryReady(state) ? selectLedger(state) : null));

/** The cards that a record took when it was saved, which an edit may unlink and link again. */
export function storedStock(ledger: Ledger, ref: TransactionRef): Stock[] {
  const record = findTransaction(ledger, ref);
  return (record ? linkedLinesOf(ledger, record) : []).flatMap(({ itemId }) => {
    const item = ledger.items.get(itemId);
    return item ? stockOf(ledger, item) : [];
  });
}

function matching(stocks: Stock[], typed: string): Stock[] {
  const { words, matches } = searchFor(typed);
  if (words.length === 0) return stocks;
  return stocks.filter(({ item }) => matches(searchKeyOf(item)));
}

/** Finds cards in stock that this record can still take, and links them. */
export function useLinking({ form, change }: EntryForm, dayKey: DayKey) {
  const ledger = useWholeLedger();
  const [id, links] = useWatch({ control: form.control, name: ['id', 'links'] });
  return useMemo(() => {
    const record = { id, dayKey };
    function takeable(found: (whole: Ledger) => Stock[]): Stock[] {
      if (!ledger) return [];
      return found(ledger).flatMap(stock => {
        const linked = links.find(link => link.itemId === stock.item.id)?.units ?? 0;
        const left = linkableUnits(ledger, record, stock.item.id) - linked;
        return left > 0 ? { ...stock, left } : [];
      });
    }
    const browse = (typed: string) =>
      takeable(whole => [
        ...matching(storedStock(whole, record), typed).filter(stock => stock.left === 0),
        ...suggestStock(whole, typed, Infinity),
      ]);
    return {
      browse,
      suggest: (typed: string) => (foldText(typed).length < 2 ? [] : browse(typed)),
      atPrice: (cents: number, typed: string) =>
        takeable(whole => matching(stockAtPrice(whole, cents), typed)),
      /** The oldest copy in stock that has just this name. */
      named: (name: string) => browse(name).find(stock => sameName(stock.item.name, name)),
      link: ({ item }: Stock) => change(withCard(form.getValues(), item)),
    };
  }, [change, dayKey, form, id, ledger, links]);
}

export type Linking = ReturnType<typeof useLinking>;
