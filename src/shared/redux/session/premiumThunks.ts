import { billing } from '../../services/billing/billing';
import type { PremiumStatus } from '../../services/billing/types';
import type { Thunk } from '../store';
import { changeSettings, selectPremium } from './settingsSlice';
import { showToast } from './toastSlice';

/** How a visit to the store ended. 'none' is a Restore that found no subscription. */
export type StoreOutcome = 'active' | 'pending' | 'cancelled' | 'none' | 'unavailable';

/** Keeps a definite answer. Without one, the last answer stands, which is how offline works. */
const notePremium =
  (status: PremiumStatus): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (status === 'unknown') return;
    const premiumActive = status === 'active';
    if (premiumActive !== selectPremium(getState())) {
      dispatch(showToast(premiumActive ? 'Premium is active' : 'Premium ended. Your records stay'));
    }
    await dispatch(changeSettings({ premiumActive, premiumCheckedAt: new Date().toISOString() }));
  };

export const checkPremium = (): Thunk<Promise<void>> => async dispatch =>
  dispatch(notePremium(await billing.isActive()));

/** Follows renewals, refunds and purchases that complete later. Returns the undo. */
export const watchPremium = (): Thunk<() => void> => dispatch =>
  billing.onChange(status => dispatch(notePremium(status)));

export const buyPremium = (): Thunk<Promise<StoreOutcome>> => async dispatch => {
  const outcome = await billing.subscribe().catch(() => 'unavailable' as const);
  if (outcome === 'active') await dispatch(notePremium(outcome));
  return outcome;
};

export const restorePremium = (): Thunk<Promise<StoreOutcome>> => async dispatch => {
  const status = await billing.restore();
  await dispatch(notePremium(status));
  return ({ active: 'active', inactive: 'none', unknown: 'unavailable' } as const)[status];
};
