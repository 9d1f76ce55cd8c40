import type { PhotoChange } from '../../ledger/photoChanges';
import { storedValue } from '../keyValue';

export const storedPhotoChanges = storedValue<PhotoChange[]>('photoChanges');
