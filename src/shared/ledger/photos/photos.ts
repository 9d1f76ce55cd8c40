import sumBy from 'lodash-es/sumBy';
import type { DayKey } from '../../utils/dates/days';
import { perObject } from '../../utils/memo';
import type { Table } from '../../utils/table';
import { stockOf } from '../costing/stock/stock';
import type { Day, Ledger } from '../model/ledger';
import { inTimeOrder } from '../model/lookup';
import { isLive, type InventoryItem, type Photo, type Transaction } from '../model/records';

export const MAX_PHOTOS = 50;
export const RECORD_FULL = `A record holds up to ${MAX_PHOTOS} photos`;
export const NO_ROOM_TO_RETURN = `${RECORD_FULL}, so there is no room to bring that one back`;

export type PhotoOwner = Pick<Photo, 'ownerType' | 'ownerId'>;
export type PhotoSize = Pick<Photo, 'width' | 'height'>;
export type OwnerRecord = Transaction | InventoryItem;

export interface PhotoDay {
  dayKey: DayKey;
  photos: Photo[];
}

export const fileNameOf = (photoId: string) => `${photoId}.jpg`;

/** Whether the app could have chosen this name. No other name, as from an import, reaches a path. */
export const isPhotoFile = (name: string) => /^[0-9a-f-]{36}\.jpg$/.test(name);

/** The record that photos are being added to, deleted or not. It is nearly always a recent one. */
export function findOwner(ledger: Ledger, owner: PhotoOwner): OwnerRecord | undefined {
  const { ownerType, ownerId } = owner;
  if (ownerType === 'inventory') return ledger.items.get(ownerId);
  const on = (dayKey = '') => ledger.days.get(dayKey)?.transactions.get(ownerId);
  return ledger.deals.get(ownerId) ?? on(ledger.dayKeys.findLast(on));
}

const transactionsById = perObject((days: Table<Day>) => {
  const all = new Map<string, Transaction>();
  for (const day of days.values()) day.transactions.forEach(record => all.set(record.id, record));
  return all;
});

/** A photo's record, deleted or not. Only an imported photo can be on another day than its sale. */
export function ownerOf(ledger: Ledger, photo: Photo): OwnerRecord | undefined {
  const { ownerType, ownerId, dayKey } = photo;
  if (ownerType === 'inventory') return ledger.items.get(ownerId);
  return (
    ledger.days.get(dayKey)?.transactions.get(ownerId) ??
    ledger.deals.get(ownerId) ??
    transactionsById(ledger.days).get(ownerId)
  );
}

export function isShown(ledger: Ledger, owner: OwnerRecord): boolean {
  return 'kind' in owner ? isLive(owner) : stockOf(ledger, owner).listed;
}

/** The photos that a backup is for: those that are not deleted, of records that are not either. */
export function keptPhotos(ledger: Ledger): Photo[] {
  return ledger.dayKeys.flatMap(dayKey =>
    [...(ledger.days.get(dayKey)?.photos.values() ?? [])].filter(photo => {
      if (!isLive(photo)) return false;
      const owner = ownerOf(ledger, photo);
      return !owner || isShown(ledger, owner);
    }),
  );
}

const NONE: Photo[] = [];
const ordered = perObject((photos: Photo[]) => inTimeOrder(photos));

/** A record's photos, oldest first. The list stays the same object until they change. */
export function photosOf(ledger: Ledger, ownerId: string): Photo[] {
  return ordered(ledger.ownerPhotos.get(ownerId) ?? NONE);
}

/** A card's own picture: its first photo, for as long as the card is in inventory. */
export function pictureOfCard(ledger: Ledger, itemId: string): Photo | undefined {
  const [first] = photosOf(ledger, itemId);
  const item = first && ledger.items.get(itemId);
  return item && isShown(ledger, item) ? first : undefined;
}

/** The picture that stands for a record: its own first, or else that of a card that it sold. */
export function coverOf(ledger: Ledger, record: Transaction): Photo | undefined {
  const sold = record.kind === 'sale' ? record.inventoryItemIds : [];
  const pictured = () => sold.find(itemId => pictureOfCard(ledger, itemId)) ?? '';
  return photosOf(ledger, record.id)[0] ?? pictureOfCard(ledger, pictured());
}

/** A day's photos that are on the wall: those of records that are shown. */
function shownOn(ledger: Ledger, day: Day | undefined): Photo[] {
  const shown: Photo[] = [];
  day?.photos.forEach(photo => {
    const owner = isLive(photo) && ownerOf(ledger, photo);
    if (owner && isShown(ledger, owner)) shown.push(photo);
  });
  return shown;
}

export const countPhotos = perObject((ledger: Ledger) =>
  sumBy(ledger.days.values(), day => shownOn(ledger, day).length),
);

/** The newest days that have photos, stopping once `enough` are found. Photos are newest first too. */
export function photosByDay(ledger: Ledger, enough = Infinity): PhotoDay[] {
  const days: PhotoDay[] = [];
  let found = 0;
  for (const dayKey of [...ledger.dayKeys].reverse()) {
    if (found >= enough) break;
    const photos = inTimeOrder(shownOn(ledger, ledger.days.get(dayKey))).reverse();
    if (photos.length > 0) days.push({ dayKey, photos });
    found += photos.length;
  }
  return days;
}
