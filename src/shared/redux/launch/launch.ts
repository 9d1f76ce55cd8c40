import noop from 'lodash-es/noop';
import { adoptSettings, type SettingInput } from '../../ledger/changes/shopSettings';
import { mendText } from '../../ledger/changes/stock/oldRestocks';
import type { Ledger } from '../../ledger/model/ledger';
import { datedLists, lists, undatedLists } from '../../ledger/model/lists';
import { storedDraft, type OpenedVersion } from '../../services/drafts';
import { deviceCurrency } from '../../services/locale';
import { loadSettings } from '../../services/settings';
import { claimStorage } from '../../services/storage/claim';
import { CurrencyLost } from '../../services/storage/header';
import { zoneToFollow } from '../../services/timeZone';
import { dayKeyAt } from '../../utils/dates/days';
import { followZone } from '../../utils/dates/zone';
import type { Currency } from '../../utils/money';
import { Refusal } from '../../utils/refusal';
import { keepSpareCurrency } from '../currency/currency';
import { momentOf } from '../ledger/commit';
import { loadHistory, reportDamage } from '../ledger/history';
import { selectLedger, selectMoney } from '../ledger/selectors';
import { restoreForms } from '../session/keptForms';
import { clockRead, launchBegan, launchEnded, launchHalted } from '../session/sessionSlice';
import { applySettings, noteSettings } from '../session/settingsSlice';
import { reportDamagedValues, showProblem } from '../session/toastSlice';
import type { Thunk } from '../store';
import { resumeWork } from '../work/runner';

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

/** Turns the pins and the rate that format 2 kept on the device into records. It is tried until it works. */
const adoptOldSettings = (): Thunk<Promise<void>> => async (dispatch, getState, store) => {
  const { pinnedIds = [], ownRate } = getState().settings;
  const inputs: SettingInput[] = pinnedIds.map(itemId => ({ kind: 'pin', itemId }));
  if (ownRate) inputs.push({ kind: 'offerRate', rate: ownRate });
  if (inputs.length === 0) return;
  await store
    .commit(ledger => adoptSettings(ledger, inputs, momentOf(getState())))
    .then(() => dispatch(noteSettings({ pinnedIds: undefined, ownRate: undefined })), noop);
};

/**
 * Reads just enough to sell: the settings, today, and any form that was left open. It runs again,
 * on the same store, each time that the screens are mounted. `chosen` is the seller's answer when
 * the currency was lost.
 */
export const launch =
  (chosen?: Currency): Thunk<Promise<void>> =>
  async (dispatch, getState, store) => {
    dispatch(launchBegan());
    try {
      await claimStorage(() => dispatch(launchHalted({ phase: 'otherTab' })));
      const [settings, found] = await Promise.all([loadSettings(), storedDraft.read()]);
      dispatch(applySettings(settings));
      const { zone, today } = readClock();
      const targets = found ? [found.target, ...(found.target.besides ?? [])] : [];
      await store.open(
        { today, also: targets.map(target => target.dayKey ?? 'inventory') },
        deviceCurrency,
        { spare: settings.currency, chosen },
      );
      const saved = targets.some(target => wasSaved(selectLedger(getState()), target));
      await dispatch(restoreForms(found, saved, selectMoney(getState())));
      dispatch(reportDamagedValues());
      dispatch(clockRead({ today, zone }));
      dispatch(launchEnded());
      await dispatch(keepSpareCurrency());
      await dispatch(adoptOldSettings());
    } catch (error) {
      const failure =
        error instanceof Refusal
          ? error.message
          : 'The device could not read its storage. Nothing was changed. Retry, or restart the device';
      dispatch(
        launchHalted({ phase: error instanceof CurrencyLost ? 'noCurrency' : 'failed', failure }),
      );
    }
  };

export const refreshToday = () => clockRead(readClock());

/** Reads the rest of history, ends any work that was cut off, and says what it found. */
export const finishLaunch = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  await dispatch(loadHistory());
  dispatch(reportDamage());
  for (const mend of getState().records.mended ?? []) {
    dispatch(showProblem(mendText(mend, selectMoney(getState()).show)));
  }
  await dispatch(resumeWork());
};
