import { perObject } from '../../utils/memo';
import type { Ledger } from '../model/ledger';
import { recordsOn } from '../model/lookup';
import { isLive } from '../model/records';

/** Whether any record but a setting is live. It stops at the first. */
export const hasRecords = perObject((ledger: Ledger): boolean => {
  const onDay = (dayKey: string) => {
    const day = ledger.days.get(dayKey);
    return !!day && recordsOn(day).some(([, record]) => isLive(record));
  };
  return (
    ledger.dayKeys.some(onDay) ||
    [ledger.items, ledger.shows].some(table => table.values().some(isLive))
  );
});
