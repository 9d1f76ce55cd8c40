import { useRef } from 'react';
import { dayKeyAt, type DayKey } from '../shared/utils/dates/days';

/** The day of a record that takes the day of its Done, or else has a fixed one. */
export function useSaveDay(fixed?: DayKey) {
  const tried = useRef<DayKey>(undefined);
  const now = () => fixed ?? dayKeyAt(Date.now());
  return {
    now,
    /** For Done: the day, and that of the try before, on which a write that seemed to fail may have landed. */
    forSave() {
      const [triedOn, dayKey] = [tried.current, now()];
      tried.current ??= dayKey;
      return { dayKey, triedOn };
    },
  };
}
