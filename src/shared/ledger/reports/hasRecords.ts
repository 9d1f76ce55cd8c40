import { perObject } from '../../utils/memo';
import { magnitudeOfValue } from '../model/describe';
import type { Ledger } from '../model/ledger';
import { lists } from '../model/lists';
import { recordsOn, undatedRecords } from '../model/lookup';
import { isLive, type StoredRecord } from '../model/records';

function counts([list, record]: StoredRecord): boolean {
  // A photo counts only through its record.
  if (!isLive(record) || list === 'photos') return false;
  const needsAmount = list === 'shopSettings' || list === 'cashCounts';
  return !needsAmount || magnitudeOfValue(lists[list].schema.about, record) > 0;
}

/** Whether anything is live that fixes the currency: a record, or a setting that has an amount. */
export const hasRecords = perObject((ledger: Ledger): boolean => {
  const onDay = (dayKey: string) => {
    const day = ledger.days.get(dayKey);
    return !!day && recordsOn(day).some(counts);
  };
  return ledger.dayKeys.some(onDay) || undatedRecords(ledger).some(counts);
});
