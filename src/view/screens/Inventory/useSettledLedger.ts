import { useIsFocused } from '@react-navigation/native';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectLedger } from '../../../shared/redux/ledger/selectors';
import { useStockBusy } from '../../elements/shell/Progress';

/** As `useLedger`, but it also waits out work on many cards, or each slice would sort them all again. */
export function useSettledLedger() {
  const busy = useStockBusy();
  const waiting = !useIsFocused() || busy;
  return useAppSelector(selectLedger, (was, now) => waiting || was === now);
}
