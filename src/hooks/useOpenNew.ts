import { useAppNavigation } from '../navigation/routes';
import type { Limited } from '../shared/ledger/changes/limits';
import type { Deal } from '../shared/ledger/model/records';
import { useAppDispatch } from '../shared/redux/hooks';
import { hasRoomFor } from '../shared/redux/ledger/commit';
import { openEntry, type EntryRequest } from '../shared/redux/session/sessionSlice';
import { usePaywall } from './usePaywall';

/** Opens the form for a new record, by way of the Paywall where the free plan has no room. */
export function useOpenNew() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const offerPremium = usePaywall();

  async function ifRoomFor(what: Limited, open: () => void, saved?: string) {
    if ((await dispatch(hasRoomFor(what))) || (await offerPremium({ reason: what, saved }))) open();
  }

  return {
    ifRoomFor,
    entry: (request: Omit<EntryRequest, 'edit' | 'restored'>) =>
      ifRoomFor(request.kind, () => dispatch(openEntry(request))),
    item: () => ifRoomFor('item', () => navigation.navigate('ItemForm', {})),
    dealCards: ({ id, dayKey, kind }: Deal) =>
      ifRoomFor('item', () => dispatch(openEntry({ kind, edit: { id, dayKey }, stock: true }))),
  };
}
