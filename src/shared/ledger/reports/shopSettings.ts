import { perObject } from '../../utils/memo';
import type { Ledger } from '../model/ledger';
import { inTimeOrder } from '../model/lookup';
import type { ShopSetting } from '../model/records';

const oldestFirst = perObject((settings: Ledger['settings']) => inTimeOrder(settings.values()));

/** The live settings of one kind, oldest first. */
function settingsOf<Kind extends ShopSetting['kind']>(
  ledger: Pick<Ledger, 'settings'>,
  kind: Kind,
) {
  return oldestFirst(ledger.settings).filter(
    (setting): setting is Extract<ShopSetting, { kind: Kind }> => setting.kind === kind,
  );
}

const pinsIn = perObject((settings: Ledger['settings']) =>
  settingsOf({ settings }, 'pin').map(pin => pin.itemId),
);

/** The ids of the pinned cards. The list stays the same object until a setting changes. */
export const pinnedIdsOf = (ledger: Ledger) => pinsIn(ledger.settings);

export const offerRateOf = (ledger: Ledger) => settingsOf(ledger, 'offerRate')[0]?.rate ?? null;
