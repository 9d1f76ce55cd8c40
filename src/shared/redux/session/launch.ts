import isEqual from 'lodash-es/isEqual';
import type { Ledger } from '../../ledger/model/ledger';
import { datedLists, lists, undatedLists } from '../../ledger/model/lists';
import { prepareSearch } from '../../ledger/reports/history';
import { storedDraft, type OpenedVersion } from '../../services/drafts';
import { takeDamageMessages } from '../../services/keyValue';
import { deviceCurrency } from '../../services/locale';
import { paced } from '../../services/pace';
import { loadSettings } from '../../services/settings';
import { claimStorage } from '../../services/storage/claim';
import { CurrencyLost } from '../../services/storage/header';
import { zoneToFollow } from '../../services/timeZone';
import { dayKeyAt } from '../../utils/days';
import type { Currency } from '../../utils/money';
import { Refusal } from '../../utils/refusal';
import { counted } from '../../utils/text';
import { followZone } from '../../utils/zone';
import { selectLedger } from '../ledger/selectors';
import type { Thunk } from '../store';
import { restoreForms } from './keptForms';
import { sessionChanged } from './sessionSlice';
import { applySettings, changeSettings, noteSettings } from './settingsSlice';
import { showProblem } from './toastSlice';

/** A form whose record has changed since it opened was saved just before the app stopped. */
function wasSaved(ledger: Ledger, { id, dayKey, updatedAt }: OpenedVersion): boolean {
  const day = dayKey && ledger.days.get(dayKey);
  const tables = day
    ? datedLists.map(list => day[lists[list].table])
    : undatedLists.map(list => ledger[lists[list].table]);
  const record = tables.map(table => table.get(id)).find(Boolean);
  return (record?.updatedAt ?? null) !== updatedAt;
}

/** Takes up the device's time zone, and gives the day there. */
function readClock() {
  const zone = zoneToFollow();
  followZone(zone);
  return { zone, today: dayKeyAt(Date.now()) };
}

/** Tells the seller of each small stored value that was found damaged and dropped. */
export const reportDamagedValues = (): Thunk<void> => dispatch => {
  for (const message of takeDamageMessages()) dispatch(showProblem(message));
};

/** Keeps the currency with the settings too, so that a torn header does not lose it. */
export const keepSpareCurrency = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const { currency } = getState().records;
  if (!isEqual(currency, getState().settings.currency)) await dispatch(noteSettings({ currency }));
};

/**
 * Reads just enough to sell: the settings, today, and any form that was left open. It runs again,
 * on the same store, each time that the screens are mounted. `chosen` is the seller's answer when
 * the currency was lost.
 */
export const launch =
  (chosen?: Currency): Thunk<Promise<void>> =>
  async (dispatch, getState, store) => {
    dispatch(sessionChanged({ phase: 'opening' }));
    try {
      await claimStorage(() => dispatch(sessionChanged({ phase: 'otherTab' })));
      const [settings, found] = await Promise.all([loadSettings(), storedDraft.read()]);
      dispatch(applySettings(settings));
      const { zone, today } = readClock();
      const targets = found ? [found.target, ...(found.target.besides ?? [])] : [];
      await store.open(
        {
          days: [today, ...targets.flatMap(target => target.dayKey ?? [])],
          inventory: targets.some(target => !target.dayKey),
        },
        deviceCurrency,
        { spare: settings.currency, chosen },
      );
      const saved = targets.some(target => wasSaved(selectLedger(getState()), target));
      await dispatch(restoreForms(found, saved));
      dispatch(reportDamagedValues());
      dispatch(sessionChanged({ phase: 'open', today, zone }));
      await dispatch(keepSpareCurrency());
    } catch (error) {
      const failure =
        error instanceof Refusal
          ? error.message
          : 'The device could not read its storage. Nothing was changed. Retry, or restart the device';
      dispatch(
        sessionChanged({ phase: error instanceof CurrencyLost ? 'noCurrency' : 'failed', failure }),
      );
    }
  };

/** Starts reading the rest of history, if that has not begun, and resolves when it is done. */
export const loadHistory = (): Thunk<Promise<void>> => (_, __, store) => store.loadAll();

/** Tells the seller of damaged lines, once each time that their number grows. */
export const reportDamage = (): Thunk<void> => (dispatch, getState) => {
  const { damagedLines } = getState().records;
  if (damagedLines <= getState().settings.damagedLinesReported) return;
  const lines = counted(damagedLines, 'damaged line');
  dispatch(showProblem(`Storage holds ${lines}, so a record may be missing. See More, Sync`));
  dispatch(changeSettings({ damagedLinesReported: damagedLines }));
};

export const retryUnreadable = (): Thunk<Promise<void>> => (_, __, store) => store.reload();

export const refreshToday = () => sessionChanged(readClock());

/** Readies search in short slices. Days that are already indexed cost nothing. */
export const indexHistory = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  await dispatch(loadHistory());
  await paced(prepareSearch(selectLedger(getState())));
};
