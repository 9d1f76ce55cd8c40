import uniq from 'lodash-es/uniq';
import { Refusal } from '../../utils/refusal';
import { withSplitRows } from '../costing/stock/ancestry';
import { isArrival } from '../costing/stock/sinceDeletion';
import { stockOf } from '../costing/stock/stock';
import { changesAnything } from '../costing/versions';
import { eventsOn } from '../model/itemEvents';
import type { Ledger } from '../model/ledger';
import { storedVersion } from '../model/lookup';
import { isLive, type StoredRecord } from '../model/records';
import { revised, stamp, tombstone, type Moment } from '../model/stamps';

interface Step {
  now: StoredRecord;
  was: StoredRecord | undefined;
}

/** What a seller's action stored, and what each record replaced. A class, so Redux leaves it be. */
export class Change {
  readonly steps: readonly Step[];

  constructor(steps: Change['steps']) {
    this.steps = steps;
  }

  /** Leaves out each record that would be saved just as it is stored, so that it keeps its stamp. */
  static to(ledger: Ledger, records: readonly StoredRecord[]): Change {
    const steps = records.map(now => ({ now, was: storedVersion(ledger, now) }));
    return new Change(steps.filter(({ now, was }) => !was || changesAnything(ledger, now, was)));
  }

  get records(): StoredRecord[] {
    return this.steps.map(step => step.now);
  }
}

/** The refunds and purchases of the cards that go with a card or a deal. */
function arrivalsSeenBy(ledger: Ledger, [list, record]: StoredRecord) {
  if (list !== 'inventory' && list !== 'deals') return {};
  const items = list === 'inventory' ? [record] : (ledger.dealItems.get(record.id) ?? []);
  const events = withSplitRows(ledger, items).flatMap(item =>
    eventsOn(ledger.itemEvents.get(item.id)),
  );
  return { arrivalsSeen: uniq(events.filter(isArrival).map(event => event.id)).sort() };
}

/** Deletes a record of any list. Stock and cost follow from the tombstone. */
export function deleteRecord(ledger: Ledger, stored: StoredRecord, moment: Moment): StoredRecord[] {
  const current = storedVersion(ledger, stored);
  if (!current) return [];
  const [list, record] = current;
  // A deleted card whose copy has come back can be deleted again.
  if (!isLive(record) && !(list === 'inventory' && stockOf(ledger, record).left > 0)) return [];
  return [
    [list, { ...tombstone(record, moment), ...arrivalsSeenBy(ledger, current) }] as StoredRecord,
  ];
}

/** A record as it was before a change, saved again. So an Undo syncs, and can be undone. */
export function undoStep(ledger: Ledger, { now, was }: Step, moment: Moment): StoredRecord[] {
  const current = storedVersion(ledger, now)?.[1];
  if (current?.updatedAt !== now[1].updatedAt) {
    throw new Refusal('It has been changed since, so it cannot be undone');
  }
  if (!was) return deleteRecord(ledger, now, moment);
  const stamps = stamp(current.id, current, moment);
  return [[was[0], { ...was[1], ...stamps, deletedAt: was[1].deletedAt }] as StoredRecord];
}

export function undoChange(ledger: Ledger, { steps }: Change, moment: Moment): StoredRecord[] {
  return steps.flatMap(step => undoStep(ledger, step, moment));
}

/** A deleted record, saved again as it last was. */
export function bringBack(ledger: Ledger, stored: StoredRecord, moment: Moment): StoredRecord[] {
  const [list, record] = storedVersion(ledger, stored) ?? [];
  if (!record || isLive(record)) return [];
  return [[list, revised(record, {}, moment)] as StoredRecord];
}
