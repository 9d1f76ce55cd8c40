import { createSelector } from '@reduxjs/toolkit';
import { Change } from '../../ledger/changes/change';
import type { RateBook } from '../../ledger/costing/rates';
import { saleAfterStep } from '../../ledger/entry/missingCosts';
import type { EntryContext } from '../../ledger/entry/state';
import type { StepArguments, StepName } from '../../ledger/entry/steps';
import type { TransactionRef } from '../../ledger/model/records';
import type { AppState, Thunk } from '../store';
import { commitWithStock } from './commit';
import {
  selectDates,
  selectHistoryReady,
  selectLedger,
  selectMoney,
  selectToday,
} from './selectors';

/** The ledger once stock can be told from it. Until then nothing redraws as history comes in. */
const selectWholeLedger = (state: AppState) =>
  selectHistoryReady(state) ? selectLedger(state) : null;

const selectRates = createSelector(
  [
    (state: AppState) => selectLedger(state).settings,
    (state: AppState) => selectLedger(state).shows,
  ],
  (settings, shows): RateBook => ({ settings, shows }),
);

/** What the entry sheet's steps need to know, for a record of today. */
export const selectEntryContext = createSelector(
  [
    selectWholeLedger,
    selectRates,
    selectMoney,
    selectToday,
    selectDates,
    (state: AppState) => state.settings.addToInventory,
  ],
  (ledger, rates, money, dayKey, dates, addsToInventory): EntryContext => ({
    ledger,
    rates,
    money,
    dayKey,
    addsToInventory,
    dayText: dates.monthDay,
  }),
);

/** Stores a sale as it is after one step of its sheet. */
export const storeSaleStep =
  <Name extends StepName>(
    sale: TransactionRef,
    name: Name,
    ...rest: StepArguments<Name>
  ): Thunk<Promise<Change>> =>
  (dispatch, getState) =>
    dispatch(
      commitWithStock((ledger, moment) =>
        saleAfterStep({ ...selectEntryContext(getState()), ledger }, sale, moment, name, ...rest),
      ),
    );
