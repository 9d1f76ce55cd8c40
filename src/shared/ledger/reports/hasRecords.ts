import { perObject } from '../../utils/memo';
import type { Ledger } from '../model/ledger';
import { lists, undatedLists } from '../model/lists';
import { recordsOn } from '../model/lookup';
import { isLive } from '../model/records';

/** Whether any record of any kind is live. It stops at the first. */
export const hasRecords = perObject((ledger: Ledger): boolean => {
  const onDay = (dayKey: string) => {
    const day = ledger.days.get(dayKey);
    return !!day && recordsOn(day).some(([, record]) => isLive(record));
  };
  return (
    ledger.dayKeys.some(onDay) ||
    undatedLists.some(list => ledger[lists[list].table].values().some(isLive))
  );
});
