import { useMemo, useState } from 'react';
import {
  listedKinds,
  type Listed,
  type ListedKind,
} from '../../../shared/ledger/reports/dayRecords';

export type KindFilter = ListedKind | 'all';

/**
 * Narrows a day's records to one kind. The choice is about the records that were there to see: it
 * ends when another joins them, as on a new day, or when the last of its kind has gone.
 */
export function useKindFilter(records: Listed[]) {
  const [chosen, setChosen] = useState<{ kind: ListedKind; among: Set<string> }>();
  const present = useMemo(
    () => listedKinds.filter(kind => records.some(record => record.kind === kind)),
    [records],
  );
  const holds =
    chosen && present.includes(chosen.kind) && records.every(({ id }) => chosen.among.has(id));
  if (chosen && !holds) setChosen(undefined);
  const filter: KindFilter = holds ? chosen.kind : 'all';
  const shown = useMemo(
    () => (filter === 'all' ? records : records.filter(record => record.kind === filter)),
    [records, filter],
  );

  function choose(kind: KindFilter) {
    setChosen(kind === 'all' ? undefined : { kind, among: new Set(records.map(({ id }) => id)) });
  }

  return { filter, choose, present, shown };
}
