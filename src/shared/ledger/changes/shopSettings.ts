import { derivedId } from '../../utils/derivedId';
import type { Ledger } from '../model/ledger';
import type { ShopSetting, Stamped, StoredRecord } from '../model/records';
import { stamp, type Moment } from '../model/stamps';
import { deleteRecord } from './change';

type Typed<Setting> = Setting extends unknown ? Omit<Setting, keyof Stamped> : never;

/** What the seller chose. */
export type SettingInput = Typed<ShopSetting>;

/** What tells one setting from another. Each is a record, so the later choice of each one wins. */
function keyOf(setting: SettingInput): string[] {
  switch (setting.kind) {
    case 'pin':
      return [setting.itemId];
    case 'offerRate':
      return [];
    case 'tax':
      return [setting.from];
    case 'fee':
      return [setting.method, setting.from];
  }
}

const idOf = (setting: SettingInput) => derivedId('setting', setting.kind, ...keyOf(setting));

export function saveSetting(ledger: Ledger, input: SettingInput, moment: Moment): StoredRecord[] {
  const id = idOf(input);
  const previous = ledger.settings.get(id);
  return [['shopSettings', { ...previous, ...stamp(id, previous, moment), ...input }]];
}

/** Deletes the setting that has this one's key. */
export function clearSetting(ledger: Ledger, input: SettingInput, moment: Moment): StoredRecord[] {
  const setting = ledger.settings.get(idOf(input));
  return setting ? deleteRecord(ledger, ['shopSettings', setting], moment) : [];
}

/** Any choice that the seller makes, on any device, is later than this. */
const LONG_AGO = Date.UTC(2000, 0);

/** Records for the choices that format 2 kept on the device, where the shop has none yet. */
export function adoptSettings(ledger: Ledger, inputs: SettingInput[], moment: Moment) {
  return inputs.flatMap((input, at) =>
    ledger.settings.get(idOf(input))
      ? []
      : saveSetting(ledger, input, { ...moment, now: LONG_AGO + at }),
  );
}
