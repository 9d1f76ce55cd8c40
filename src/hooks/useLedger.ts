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

/** The ledger. What is out of sight, or has no use for it now, keeps the one that it had, and does no work. */
export function useLedger(wanted = true): Ledger {
  const following = useIsFocused() && wanted;
  return useAppSelector(selectLedger, (was, now) => !following || was === now);
}

/** All of history is in, so figures that depend on it are final. */
export const useHistoryReady = () => useAppSelector(selectHistoryReady);

export const useToday = () => useAppSelector(selectToday);

export const useMoney = () => useAppSelector(selectMoney);

export const useDates = () => useAppSelector(selectDates);
