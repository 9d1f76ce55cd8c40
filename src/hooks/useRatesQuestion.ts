import { useAsk } from '../design-system/components/Dialog';
import { costSentences } from '../shared/ledger/changes/consequences';
import { useAppDispatch } from '../shared/redux/hooks';
import type { Build } from '../shared/redux/ledger/commit';
import { preview } from '../shared/redux/ledger/recordThunks';
import { useMoney } from './useLedger';

/** Asks before a new rate moves the figures of what is already rung. Resolves with whether to go on. */
export function useRatesQuestion() {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const money = useMoney();
  return async (build: Build) => {
    const message = costSentences(await dispatch(preview(build)), money.show).join(' ');
    const question = { title: 'Change past sales?', message, answers: [{ label: 'Change' }] };
    return message === '' || !!(await ask(question));
  };
}
