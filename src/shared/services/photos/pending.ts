import type { PhotoChange } from '../../ledger/photos/photoChanges';
import { storedValue } from '../keyValue';

export const storedPhotoChanges = storedValue<PhotoChange[]>('photoChanges');
