import { useMemo, useState } from 'react';
import { dayKindOf, type DayKind } from '../../../shared/ledger/reports/dayBook';
import type { DayStory } from './useDay';

export type KindFilter = DayKind | 'all';

/**
 * Narrows a day's records to one kind. The choice is about the records that were there to see: it
 * ends when another joins them, as on a new day, or when the last of its kind has gone.
 */
export function useKindFilter({ records, kinds }: DayStory) {
  const [chosen, setChosen] = useState<{ kind: DayKind; among: Set<string> }>();
  const holds =
    chosen && kinds.includes(chosen.kind) && records.every(([, { id }]) => chosen.among.has(id));
  if (chosen && !holds) setChosen(undefined);
  const filter: KindFilter = holds ? chosen.kind : 'all';
  const shown = useMemo(
    () => (filter === 'all' ? records : records.filter(stored => dayKindOf(stored) === filter)),
    [records, filter],
  );

  function choose(kind: KindFilter) {
    setChosen(
      kind === 'all' ? undefined : { kind, among: new Set(records.map(([, { id }]) => id)) },
    );
  }

  return { filter, choose, shown };
}
