import { useEffect, useState } from 'react';
import { useMoney } from '../../../hooks/useLedger';
import { isCard, readRows, type CardRow, type ReadRows } from './cardRows';

/** What each card would cost, in order. Empty while that is not known, or is not to be shown. */
export type CostsOf = (cards: ReadRows['cards']) => readonly number[];

const PAUSE_MS = 200;

/** Each row's cost, by its index. One value moves them all, so they wait for a pause in the typing. */
export function useRowCosts(rows: readonly CardRow[], costsOf: CostsOf) {
  const money = useMoney();
  const [costs, setCosts] = useState<(number | undefined)[]>([]);
  useEffect(() => {
    const timer = setTimeout(() => {
      const inTurn = [...costsOf(readRows(rows, money).cards)].reverse();
      setCosts(rows.map(row => (isCard(row) ? inTurn.pop() : undefined)));
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [costsOf, money, rows]);
  return costs;
}
