import { useDelete } from './useDelete';
import type { Show } from '../shared/ledger/model/records';

/** Deletes a show after a confirmation, and resolves with whether it is gone. */
export function useDeleteShow() {
  const remove = useDelete();
  return (show: Show) =>
    remove.record(['shows', show], `${show.name}. The records of its days stay.`);
}
