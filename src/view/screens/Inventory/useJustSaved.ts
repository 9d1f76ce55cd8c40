import { useIsFocused } from '@react-navigation/native';
import partition from 'lodash-es/partition';
import { useEffect, useState, type RefObject } from 'react';
import { motionReduced } from '../../../design-system/glide';
import type { Stock } from '../../../shared/ledger/costing/stock/stock';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { savedCardShown } from '../../../shared/redux/stock/stockSlice';
import type { LongListRef } from '../../elements/shell/LongList';

interface Options {
  list: RefObject<LongListRef<Stock> | null>;
  /** The rows are those of the filter and the search as they now stand. */
  current: boolean;
  /** Takes off the filter and the search, if there are any. */
  unfilter?: () => void;
}

/**
 * Marks the card just saved, and brings it into view. One that sorts out of sight leads the list
 * for now, because a far jump goes by guessed row heights and can land screens away.
 */
export function useJustSaved(sorted: Stock[], { list, current, unfilter }: Options) {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const savedId = useAppSelector(state => state.stock.savedId);
  const [marked, setMarked] = useState<{ id: string; leading: boolean }>();

  useEffect(() => {
    if (!focused) return setMarked(undefined);
    if (savedId === null || !current) return;
    const index = sorted.findIndex(stock => stock.item.id === savedId);
    if (index < 0 && unfilter) return unfilter();
    dispatch(savedCardShown());
    if (index < 0) return;
    const { startIndex = 0, endIndex = 0 } = list.current?.computeVisibleIndices() ?? {};
    const leading = index < startIndex || index > endIndex;
    setMarked({ id: savedId, leading });
    // The first row may be cut off, and the last two are behind the toast and the tab bar.
    const atEdge = index === startIndex || index >= endIndex - 2;
    if (leading) list.current?.scrollToOffset({ offset: 0, animated: false });
    else if (atEdge) {
      list.current?.scrollToIndex({ index, viewPosition: 0.4, animated: !motionReduced() });
    }
  }, [current, dispatch, focused, list, savedId, sorted, unfilter]);

  const rows = marked?.leading
    ? partition(sorted, ({ item }) => item.id === marked.id).flat()
    : sorted;
  return { rows, markedId: marked?.id, unmark: () => setMarked(undefined) };
}
