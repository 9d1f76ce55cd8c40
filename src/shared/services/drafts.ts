import * as v from 'valibot';
import type { DayKey } from '../utils/dates/days';
import type { MoneyText } from '../utils/moneyText';
import { DRAFT_VERSION, upgradeDraft } from './draftUpgrade';
import { storedValue } from './keyValue';

/** A record, and its version when a form opened. */
export interface OpenedVersion {
  id: string;
  /** Absent for a record that is on no day, such as an inventory item. */
  dayKey?: DayKey;
  updatedAt: string | null;
}

/** The record that saving a form stores. */
export interface DraftTarget extends OpenedVersion {
  /** What saving may store while it leaves that record as it was. */
  besides?: OpenedVersion[];
}

/** A form, as far as it has been filled in. */
export interface Draft {
  route: { name: string; params?: object };
  values: object;
  target: DraftTarget;
  /** It is on hold, and a backup has it as it is. */
  backedUp?: boolean;
}

/** The first release stored no version. */
export type VersionedDraft = Draft & { version?: number };

const openedVersion = v.object({
  id: v.string(),
  dayKey: v.optional(v.string()),
  updatedAt: v.nullable(v.string()),
});

export const draftShape = v.object({
  version: v.optional(v.pipe(v.number(), v.integer(), v.minValue(1))),
  route: v.object({ name: v.string(), params: v.optional(v.looseObject({})) }),
  values: v.looseObject({}),
  target: v.object({ ...openedVersion.entries, besides: v.optional(v.array(openedVersion)) }),
  backedUp: v.optional(v.boolean()),
});

const open = storedValue<VersionedDraft>('draft', {
  check: stored => v.parse(draftShape, stored),
  whenDamaged:
    'The form that was open was damaged in storage, and could not be brought back. Your records are intact',
});
const parked = storedValue<VersionedDraft[]>('held', {
  check: stored => v.parse(v.array(draftShape), stored),
  whenDamaged:
    'What was on hold was damaged in storage, and could not be brought back. Your records are intact',
});

export const versioned = (draft: Draft): VersionedDraft => ({ ...draft, version: DRAFT_VERSION });

/** The form that is open. */
export const storedDraft = {
  /** As it was stored. `upgradeDraft` needs the books' currency, which is read after it. */
  read: open.read,
  write: (draft: Draft) => open.write(versioned(draft)),
  remove: open.remove,
};

/** The sales and deals that are on hold, oldest first. */
export const storedParked = {
  read: async (money: MoneyText) =>
    ((await parked.read()) ?? []).flatMap(one => upgradeDraft(one, money) ?? []),
  write: (drafts: readonly Draft[]) => parked.write(drafts.map(versioned)),
};
