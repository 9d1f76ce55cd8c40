import * as v from 'valibot';
import { InvalidExport } from '../../ledger/exchange/invalidExport';
import { day, integer } from '../../ledger/model/fields';
import { kinds } from '../../ledger/model/records';
import type { Addition } from '../../ledger/photos/photoChanges';
import { fileNameOf } from '../../ledger/photos/photos';
import type { MoneyText } from '../../utils/moneyText';
import { draftShape, versioned, type Draft, type VersionedDraft } from '../drafts';
import { ENTRY_FORM, upgradeDraft } from '../draftUpgrade';

/** A sale or deal on hold, with the photos that wait for its Done. */
export interface ParkedEntry {
  draft: Draft;
  photos: Addition[];
}

const photoShape = v.object({
  id: v.pipe(v.string(), v.uuid()),
  ownerType: v.picklist(['order', 'deal']),
  size: v.object({ width: integer(0), height: integer(0) }),
  pickedAt: integer(0, Date.UTC(9000, 0)),
  dayKey: day,
});

/** Only a new record can be put on hold. */
const requestShape = v.strictObject({
  kind: v.picklist(kinds),
  forDay: v.optional(day),
  itemId: v.optional(v.string()),
});

const entryShape = v.object({ ...draftShape.entries, photos: v.array(photoShape) });

/** As the list `held` in a backup's export has it. */
export const asHeld = ({ draft, photos }: ParkedEntry) => ({
  ...versioned(draft),
  photos: photos.map(photo => v.parse(photoShape, photo)),
});

export function readHeld(values: readonly unknown[], money: MoneyText): ParkedEntry[] {
  return values.map((value, at) => {
    const result = v.safeParse(entryShape, value);
    const { photos = [], ...stored } = result.success ? result.output : {};
    const draft = result.success && upgradeDraft(stored as VersionedDraft, money);
    if (!draft || draft.route.name !== ENTRY_FORM || !v.is(requestShape, draft.route.params)) {
      throw new InvalidExport(`Entry ${at + 1} of those on hold is damaged`);
    }
    return {
      draft: { ...draft, backedUp: true },
      photos: photos.map(photo => ({
        ...photo,
        action: 'add',
        ownerId: draft.target.id,
        confirmed: false,
        ready: true,
        label: 'A photo',
        source: '',
      })),
    };
  });
}

export const picturesOf = (entries: readonly ParkedEntry[]) =>
  entries.flatMap(({ photos }) => photos.map(photo => fileNameOf(photo.id)));
