import { useAsk } from '../../../design-system/components/Dialog';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { selectLastRemoved, undoFormRemoval } from '../../../shared/redux/photos/photoForms';
import type { AttachedPhoto } from '../../../shared/redux/photos/photoSlice';
import { removePhoto, type PhotoPlace } from '../../../shared/redux/photos/photoThunks';
import { photoFiles } from '../../../shared/services/photos/files';

const ELSEWHERE =
  'Its picture is not on this device. At the next sync this also deletes it from the device that has it, which may hold the only copy.';

/** Removes a photo, asking first where it should. In a form, where no toast shows, it gives Undo. */
export function usePhotoRemoval(place: PhotoPlace) {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const inForm = place.keepForm !== undefined;
  const undoable = useAppSelector(state => inForm && !!selectLastRemoved(state, place.ownerId));

  async function remove({ id, fileName, copying }: AttachedPhoto) {
    const here = copying || (await photoFiles.has(fileName).catch(() => false));
    const sure =
      (here && inForm) ||
      (await ask({
        title: here ? 'Remove this photo?' : 'Remove this photo from every device?',
        message: here ? 'The record and its other photos stay.' : ELSEWHERE,
        answers: [{ label: 'Remove', variant: 'danger' }],
      }));
    if (sure) dispatch(removePhoto(place, id));
  }

  return { remove, undo: undoable ? () => dispatch(undoFormRemoval(place.ownerId)) : undefined };
}
