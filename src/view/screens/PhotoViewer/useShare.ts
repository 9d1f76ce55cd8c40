import { useRef, useState } from 'react';
import type { Photo } from '../../../shared/ledger/model/records';
import { failureMessage } from '../../../shared/redux/ledger/commit';
import { sharePicture } from '../../../shared/services/backup/sharePicture';

/** Shares the photo in sight, one at a time, and says why if that photo was not shared. */
export function useShare(photo: Photo) {
  const running = useRef(false);
  const [failure, setFailure] = useState<{ id: string; message: string }>();

  async function share() {
    if (running.current) return;
    running.current = true;
    setFailure(undefined);
    await sharePicture(photo).catch(error =>
      setFailure({ id: photo.id, message: failureMessage(error) }),
    );
    running.current = false;
  }

  return { share, failure: failure?.id === photo.id ? failure.message : undefined };
}
