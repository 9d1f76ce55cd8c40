import { useIsFocused } from '@react-navigation/native';
import type { Ledger } from '../shared/ledger/model/ledger';
import { useAppSelector } from '../shared/redux/hooks';
import {
  selectDates,
  selectHistoryReady,
  selectLedger,
  selectMoney,
  selectToday,
} from '../shared/redux/ledger/selectors';

/** The ledger. A screen that is out of sight keeps the one that it had, and so does no work. */
export function useLedger(): Ledger {
  const focused = useIsFocused();
  return useAppSelector(selectLedger, (was, now) => !focused || was === now);
}

/** All of history is in, so figures that depend on it are final. */
export const useHistoryReady = () => useAppSelector(selectHistoryReady);

export const useToday = () => useAppSelector(selectToday);

export const useMoney = () => useAppSelector(selectMoney);

export const useDates = () => useAppSelector(selectDates);
