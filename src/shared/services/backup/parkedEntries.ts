import * as v from 'valibot';
import { InvalidExport } from '../../ledger/exchange/invalidExport';
import type { Addition } from '../../ledger/photos/photoChanges';
import { day, integer } from '../../ledger/model/fields';
import { fileNameOf } from '../../ledger/photos/photos';
import { draftShape, ENTRY_FORM, versioned, type Draft, type VersionedDraft } from '../drafts';
import { upgradeDraft } from '../draftUpgrade';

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

const entryShape = v.object({ ...draftShape.entries, photos: v.array(photoShape) });

/** As the list `held` in a backup's export has it. */
export const asHeld = ({ draft, photos }: ParkedEntry) => ({
  ...versioned(draft),
  photos: photos.map(photo => v.parse(photoShape, photo)),
});

export function readHeld(values: readonly unknown[]): ParkedEntry[] {
  return values.map((value, at) => {
    const result = v.safeParse(entryShape, value);
    const { photos = [], ...stored } = result.success ? result.output : {};
    const draft = result.success && upgradeDraft(stored as VersionedDraft);
    if (!draft || draft.route.name !== ENTRY_FORM) {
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
