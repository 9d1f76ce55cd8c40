import { createSelector } from '@reduxjs/toolkit';
import { pinnedIdsOf } from '../../ledger/reports/shopSettings';
import { deviceLocale } from '../../services/locale';
import { dayFile } from '../../services/storage/layout';
import { dateText } from '../../utils/dates/dateText';
import { moneyText } from '../../utils/moneyText';
import type { AppState } from '../store';

export const selectLedger = (state: AppState) => state.records.ledger;
export const selectToday = (state: AppState) => state.session.today;
/** Figures that depend on all of history may be shown as final. */
export const selectHistoryReady = ({ records, session }: AppState) =>
  records.loaded && (records.unreadable.length === 0 || session.gapsAccepted);

/** Damaged lines may have held records that the seller has not yet brought back. */
export const selectDamageOpen = ({ records, settings }: AppState) =>
  records.damagedLines > settings.damagedLinesSettled;

/** Some records may be missing, so a file made now is marked partial. */
export const selectPartial = (state: AppState) =>
  state.records.unreadable.length > 0 || selectDamageOpen(state);

export const selectTodayReadable = ({ records, session }: AppState) =>
  !records.unreadable.includes(dayFile(session.today));

/** A new one for each time zone, so that the times on screen are drawn again. */
export const selectDates = createSelector([(state: AppState) => state.session.zone], () =>
  dateText(deviceLocale()),
);

export const selectMoney = createSelector([(state: AppState) => state.records.currency], currency =>
  moneyText(deviceLocale(), currency),
);

export const selectPinnedIds = (state: AppState) => pinnedIdsOf(state.records.ledger);
