import { useState } from 'react';
import { useMoney } from '../../../hooks/useLedger';
import type { Ledger } from '../../../shared/ledger/model/ledger';
import { typedInBox, type BoxField } from '../../../shared/ledger/reports/cashBox';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { failureMessage } from '../../../shared/redux/ledger/commit';
import { storeBoxField } from '../../../shared/redux/ledger/dayThunks';
import type { DayKey } from '../../../shared/utils/dates/days';
import { optionalMoneyProblem, typedCents } from '../../../shared/utils/typedText';

/** The float or the count of a day, stored as it is typed. */
export function useBoxField(ledger: Ledger, dayKey: DayKey, field: BoxField) {
  const dispatch = useAppDispatch();
  const money = useMoney();
  const stored = typedInBox(ledger.days.get(dayKey), field);
  const [typed, setTyped] = useState<string>();
  /** What was stored before this typing began. */
  const [lastGood, setLastGood] = useState(stored);
  const [focused, setFocused] = useState(false);
  const [failure, setFailure] = useState<string>();
  const text = typed ?? (stored === null ? '' : money.typed(stored));
  const problem = optionalMoneyProblem(money, text);
  const cents = typedCents(money, text) ?? null;

  // Once typing is over and stored, the field follows the ledger, which an import may change.
  if (typed !== undefined && !focused && !problem && cents === stored) setTyped(undefined);

  function change(next: string) {
    setTyped(next);
    // The first digits of a refused entry were stored as they were typed, and were never meant.
    const good = typed === undefined ? stored : lastGood;
    setLastGood(good);
    const wrong = optionalMoneyProblem(money, next) !== undefined;
    dispatch(
      storeBoxField({ dayKey, field, cents: wrong ? good : (typedCents(money, next) ?? null) }),
    ).then(
      () => setFailure(undefined),
      error => setFailure(failureMessage(error)),
    );
  }

  return {
    /** Null while it is empty or wrong. */
    cents,
    wrong: problem !== undefined,
    failure,
    retry: () => change(text),
    input: {
      value: text,
      error: problem,
      onChangeText: change,
      onFocus: () => setFocused(true),
      onBlur: () => setFocused(false),
    },
  };
}
