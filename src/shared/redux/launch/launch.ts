import type { Ledger } from '../../ledger/model/ledger';
import { datedLists, lists, undatedLists } from '../../ledger/model/lists';
import { storedDraft, type OpenedVersion } from '../../services/drafts';
import { deviceCurrency } from '../../services/locale';
import { loadSettings } from '../../services/settings';
import { claimStorage } from '../../services/storage/claim';
import { CurrencyLost } from '../../services/storage/header';
import { zoneToFollow } from '../../services/timeZone';
import { dayKeyAt } from '../../utils/days';
import type { Currency } from '../../utils/money';
import { Refusal } from '../../utils/refusal';
import { followZone } from '../../utils/zone';
import { keepSpareCurrency } from '../ledger/currency';
import { selectLedger } from '../ledger/selectors';
import { restoreForms } from '../session/keptForms';
import { sessionChanged } from '../session/sessionSlice';
import { applySettings } from '../session/settingsSlice';
import { reportDamagedValues } from '../session/toastSlice';
import type { Thunk } from '../store';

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

export const refreshToday = () => sessionChanged(readClock());
