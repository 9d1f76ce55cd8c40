import type { DayKey } from '../../utils/dates/days';
import { derivedId } from '../../utils/derivedId';
import type { Ledger } from '../model/ledger';
import { isLive, type StoredRecord } from '../model/records';
import { stamp, type Moment } from '../model/stamps';
import { countsWith, type BoxField } from '../reports/cashBox';

export interface BoxInput {
  dayKey: DayKey;
  field: BoxField;
  /** Null clears it. */
  cents: number | null;
}

/**
 * A day's float and its count are a record each, so one phone can take the float and another the
 * count. Two phones that each type one make two, and both stand until the seller saves one figure.
 */
export function saveBoxField(ledger: Ledger, input: BoxInput, moment: Moment): StoredRecord[] {
  const { dayKey, field, cents } = input;
  const day = ledger.days.get(dayKey);
  const ids = countsWith(day, field)
    .map(each => each.id)
    .sort();
  if (ids.length === 0 && cents !== null) ids.push(derivedId(field, dayKey, moment.deviceId));
  return ids.map((id, at) => {
    const previous = day?.cashCounts.get(id);
    const kept = previous && isLive(previous) ? previous : { floatCents: null, countedCents: null };
    return [
      'cashCounts',
      { ...kept, ...stamp(id, previous, moment), dayKey, [field]: at === 0 ? cents : null },
    ];
  });
}
