import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useHistoryReady, useLedger } from '../../../hooks/useLedger';
import { linkableUnits } from '../../../shared/ledger/changes/transactions';
import type { Stock } from '../../../shared/ledger/costing/stock';
import { suggestStock } from '../../../shared/ledger/reports/inventory';
import type { DayKey } from '../../../shared/utils/days';
import { foldText, sameName } from '../../../shared/utils/text';
import { withUnitOf, type EntryForm } from './entryForm';

const MOST_SUGGESTIONS = 5;

/** Finds cards in stock that this record can still take, and links them. */
export function useLinking({ form, change }: EntryForm, dayKey: DayKey) {
  const ledger = useLedger();
  const complete = useHistoryReady();
  const [id, links] = useWatch({ control: form.control, name: ['id', 'links'] });
  return useMemo(() => {
    function find(typed: string, limit: number): Stock[] {
      if (!complete) return [];
      return suggestStock(ledger, typed, limit + links.length)
        .map(stock => {
          const linked = links.find(link => link.itemId === stock.item.id)?.units ?? 0;
          return { ...stock, left: linkableUnits(ledger, { id, dayKey }, stock.item.id) - linked };
        })
        .filter(stock => stock.left > 0)
        .slice(0, limit);
    }
    return {
      browse: (typed: string) => find(typed, Infinity),
      suggest: (typed: string) => (foldText(typed).length < 2 ? [] : find(typed, MOST_SUGGESTIONS)),
      /** The oldest copy in stock that has just this name. */
      named: (name: string) => find(name, 1).find(stock => sameName(stock.item.name, name)),
      /** On a sale, the linked card takes the place of its name if that was typed before. */
      link({ item }: Stock) {
        const { kind, names } = form.getValues();
        const typed = kind === 'sale' ? names.findIndex(name => sameName(name, item.name)) : -1;
        change({ links: withUnitOf(links, item), names: names.filter((_, at) => at !== typed) });
      },
    };
  }, [change, complete, dayKey, form, id, ledger, links]);
}

export type Linking = ReturnType<typeof useLinking>;
