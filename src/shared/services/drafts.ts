import type { DayKey } from '../utils/days';
import { storedValue } from './keyValue';

/** The record that saving a form stores, and its version when the form opened. */
export interface DraftTarget {
  id: string;
  /** Absent for an inventory item. */
  dayKey?: DayKey;
  updatedAt: string | null;
}

/** The form that is open, as far as it has been filled in. */
export interface Draft {
  route: { name: string; params?: object };
  values: object;
  target: DraftTarget;
}

export const storedDraft = storedValue<Draft>('draft');
