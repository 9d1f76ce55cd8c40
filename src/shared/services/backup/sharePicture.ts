import type { Photo } from '../../ledger/model/records';
import { Refusal } from '../../utils/refusal';
import { photoFiles } from '../photos/files';
import { transfer } from '../sync/transfer';
import { cleanCopyOf } from './cleanCopy';
import { formatOfPicture } from './withoutLocation';

/** Offers a copy of a photo that has no location. It rejects with words for the seller. */
export async function sharePicture({ fileName, dayKey }: Photo): Promise<void> {
  const size = await photoFiles.sizeOf(fileName).catch(() => {
    throw new Refusal('Not shared: this picture is not on this device');
  });
  const copy = await cleanCopyOf(fileName, size);
  if (!copy) throw new Refusal('Not shared: it could not be read, or not cleared of location data');
  // Another app may read it late, so two photos never share a name.
  const name = `photo-${dayKey}-${fileName.slice(0, 8)}.${formatOfPicture(copy)}`;
  const offer = await transfer
    .make(name, (_, appendBytes) => appendBytes(copy))
    .catch(() => {
      throw new Refusal(
        'Not shared: the device could not store a copy. Free some space and try again',
      );
    });
  await offer('share');
}
