import { useCallback, useEffect, useRef, useState } from 'react';
import type { StockList } from '../../../shared/ledger/exchange/stockList/reading/readCards';
import { useAppDispatch } from '../../../shared/redux/hooks';
import {
  chooseList,
  previewList,
  type ListPreview,
} from '../../../shared/redux/stock/importThunks';
import type { OnProgress } from '../../../shared/services/pace';
import { Refusal } from '../../../shared/utils/refusal';

interface State {
  preview?: ListPreview;
  /** How far the reading is, while there is one. */
  fraction?: number;
  failure?: string;
}

/** The list that is being looked at. Reading it again, or leaving, stops the reading before. */
export function useListPreview() {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<State>({});
  const turn = useRef(0);
  const choosing = useRef(false);
  useEffect(
    () => () => {
      turn.current += 1;
    },
    [],
  );

  const read = useCallback(
    async (work: (onProgress: OnProgress) => Promise<ListPreview | null>) => {
      turn.current += 1;
      const mine = turn.current;
      const onProgress: OnProgress = fraction => {
        if (turn.current !== mine) throw new Error('No longer wanted');
        setState(({ preview }) => ({ preview, fraction }));
      };
      const outcome = await work(onProgress).then(
        (preview): State => ({ preview: preview ?? undefined }),
        (error: unknown): State => ({
          failure:
            error instanceof Refusal
              ? error.message
              : 'The file could not be read. Choose it again',
        }),
      );
      if (turn.current === mine) setState(outcome);
    },
    [],
  );
  const reread = useCallback(
    (list: StockList) => read(onProgress => dispatch(previewList(list, onProgress))),
    [dispatch, read],
  );

  return {
    ...state,
    async choose() {
      // A second picker would make the first one's file unwanted.
      if (choosing.current) return;
      choosing.current = true;
      await read(onProgress => dispatch(chooseList(onProgress)));
      choosing.current = false;
    },
    reread,
    close() {
      turn.current += 1;
      setState({});
    },
  };
}
