import { useIsFocused } from '@react-navigation/native';
import once from 'lodash-es/once';
import type { Ledger } from '../shared/ledger/model/ledger';
import { useAppSelector } from '../shared/redux/hooks';
import {
  selectHistoryReady,
  selectLedger,
  selectMoney,
  selectToday,
} from '../shared/redux/ledger/selectors';
import { deviceLocale } from '../shared/services/locale';
import { dateText } from '../shared/utils/dateText';

/** The ledger. A screen that is out of sight keeps the one that it had, and so does no work. */
export function useLedger(): Ledger {
  const focused = useIsFocused();
  return useAppSelector(selectLedger, (was, now) => !focused || was === now);
}

/** All of history is in, so figures that depend on it are final. */
export const useHistoryReady = () => useAppSelector(selectHistoryReady);

export const useToday = () => useAppSelector(selectToday);

export const useMoney = () => useAppSelector(selectMoney);

export const useDates = once(() => dateText(deviceLocale()));
