import { useAppSelector } from '../shared/redux/hooks';

/** What stands for a hidden figure. */
export const HIDDEN = '••••';

/** The seller has hidden profit, and with it any cost from which a customer could work it out. */
export const useProfitHidden = () => useAppSelector(state => state.settings.profitHidden);
