import type { DayKey } from '../../utils/days';
import { derivedId } from '../../utils/derivedId';
import type { Ledger } from '../model/ledger';
import { isLive, type StoredRecord } from '../model/records';
import { stamp, type Moment } from '../model/stamps';
import { countsWith, typedInBox, type BoxField } from '../reports/cashBox';

export interface BoxInput {
  dayKey: DayKey;
  field: BoxField;
  /** Null clears it. */
  cents: number | null;
}

/**
 * A day's float and its count are a record each, with the same id on every device. So one phone
 * can take the float and another the count, and a merge keeps both.
 */
export function saveBoxField(ledger: Ledger, input: BoxInput, moment: Moment): StoredRecord[] {
  const { dayKey, field, cents } = input;
  const day = ledger.days.get(dayKey);
  if (typedInBox(day, field) === cents) return [];
  const counts = countsWith(day, field);
  const ids = counts.length > 0 ? counts.map(each => each.id) : [derivedId(field, dayKey)];
  return ids.map(id => {
    const previous = day?.cashCounts.get(id);
    const kept = previous && isLive(previous) ? previous : { floatCents: null, countedCents: null };
    return ['cashCounts', { ...kept, ...stamp(id, previous, moment), dayKey, [field]: cents }];
  });
}
