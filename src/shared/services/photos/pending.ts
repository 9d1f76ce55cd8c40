import * as v from 'valibot';
import type { PhotoChange } from '../../ledger/photos/photoChanges';
import { storedValue } from '../keyValue';

const changes = v.array(v.looseObject({ id: v.string(), ownerId: v.string() }));

export const storedPhotoChanges = storedValue('photoChanges', {
  check: stored => v.parse(changes, stored) as unknown[] as PhotoChange[],
  whenDamaged: 'The photos that were being added last time were not kept. Add them again',
});

/** Present while the camera or the library is open, so that a kill behind it is known. */
export const storedChoosing = storedValue<true>('choosingPhotos');

/** By file name: when a picture was first found with no row. */
export const storedStrays = storedValue('strayPictures', {
  check: stored => v.parse(v.record(v.string(), v.number()), stored),
});
