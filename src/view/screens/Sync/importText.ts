import type { Imported } from '../../../shared/redux/backup/incoming';
import { many } from '../../elements/records/countText';

/** What a backup's import could not bring. */
export function pictureWarnings({ pictures }: Imported): string[] {
  const { damaged = 0, absent = 0 } = pictures ?? {};
  return [
    damaged > 0 &&
      `Damaged in the file, and not restored: ${many(damaged, 'picture')}. Try another copy of the backup.`,
    absent > 0 &&
      `Still not on this device: ${many(absent, 'picture')}. Import the backup’s other parts, if it has any, or a backup from the device that has them.`,
  ].flatMap(warning => warning || []);
}
