import { useCallback, useRef, useState } from 'react';
import { useCancelOnLeave } from '../../../hooks/useWork';
import { useAppDispatch } from '../../../shared/redux/hooks';
import {
  chooseList,
  previewList,
  type ListPreview,
} from '../../../shared/redux/stock/importThunks';
import type { Thunk } from '../../../shared/redux/store';
import { Cancelled, deviceFailure } from '../../../shared/redux/work/tasks';
import { jobsCancelled } from '../../../shared/redux/work/workSlice';
import { Refusal } from '../../../shared/utils/refusal';
import type { StockList } from '../../../shared/ledger/exchange/stockList/reading/readCards';

export const READING = ['readList'] as const;

/** The list that is being looked at. Reading it again, or leaving, stops the reading before. */
export function useListPreview() {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<{ preview?: ListPreview; failure?: string }>({});
  const choosing = useRef(false);
  useCancelOnLeave(READING);

  const read = useCallback(
    async (reading: Thunk<Promise<ListPreview | null>>) => {
      dispatch(jobsCancelled(READING));
      try {
        setState({ preview: (await dispatch(reading)) ?? undefined });
      } catch (error) {
        if (error instanceof Cancelled) return;
        setState({ failure: error instanceof Refusal ? error.message : deviceFailure('readList') });
      }
    },
    [dispatch],
  );

  return {
    ...state,
    async choose() {
      // A second picker would make the first one's file unwanted.
      if (choosing.current) return;
      choosing.current = true;
      await read(chooseList());
      choosing.current = false;
    },
    reread: useCallback((list: StockList) => read(previewList(list)), [read]),
    close() {
      dispatch(jobsCancelled(READING));
      setState({});
    },
  };
}
