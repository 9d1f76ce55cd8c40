import { useCallback, useMemo, useRef, useState } from 'react';
import { useCancelOnLeave } from '../../../hooks/useWork';
import { questionsAbout } from '../../../shared/ledger/exchange/stockList/reading/questions';
import type { StockList } from '../../../shared/ledger/exchange/stockList/reading/stockList';
import { useAppDispatch } from '../../../shared/redux/hooks';
import {
  chooseList,
  previewList,
  type ListPreview,
} from '../../../shared/redux/stock/importThunks';
import type { Thunk } from '../../../shared/redux/store';
import { Cancelled, deviceFailure } from '../../../shared/redux/work/tasks';
import { jobsCancelled } from '../../../shared/redux/work/workSlice';
import { rememberColumns } from '../../../shared/services/sync/columnChoices';
import { Refusal } from '../../../shared/utils/refusal';

export const READING = ['readList'] as const;

/** The list that is being looked at. Reading it again, or leaving, stops the reading before. */
export function useListPreview() {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<{ preview?: ListPreview; failure?: string }>({});
  /** The list as the seller has changed it, while it is being read again. */
  const [changed, setChanged] = useState<StockList>();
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

  const reread = useCallback(
    async (list: StockList) => {
      // If they cannot be stored, the seller is only asked again.
      rememberColumns(list).catch(() => undefined);
      setChanged(list);
      await read(previewList(list));
      setChanged(latest => (latest === list ? undefined : latest));
    },
    [read],
  );

  // A long list takes a while, and the seller's next answer has to build on the last.
  const preview = useMemo(() => {
    const last = state.preview;
    if (!last || !changed || last.list === changed) return last;
    return {
      ...last,
      list: changed,
      reading: { ...last.reading, questions: questionsAbout(changed) },
    };
  }, [changed, state.preview]);

  return {
    preview,
    failure: state.failure,
    async choose() {
      // A second picker would make the first one's file unwanted.
      if (choosing.current) return;
      choosing.current = true;
      await read(chooseList());
      choosing.current = false;
    },
    reread,
    close() {
      dispatch(jobsCancelled(READING));
      setState({});
    },
  };
}
