import type { Imported } from '../../../shared/redux/ledger/syncThunks';
import { counted } from '../../../shared/utils/text';

/** What a backup's import could not bring. */
export function pictureWarnings({ pictures }: Imported): string[] {
  const { damaged = 0, absent = 0 } = pictures ?? {};
  return [
    damaged > 0 &&
      `Damaged in the file, and not restored: ${counted(damaged, 'picture')}. Try another copy of the backup.`,
    absent > 0 &&
      `Still not on this device: ${counted(absent, 'picture')}. Import the backup’s other parts, if it has any, or a backup from the device that has them.`,
  ].flatMap(warning => warning || []);
}
