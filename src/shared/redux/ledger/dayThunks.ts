import { saveBoxField, type BoxInput } from '../../ledger/changes/cashCounts';
import { saveMoney, type MoneyRecord } from '../../ledger/changes/dayMoney';
import { clearSetting, saveSetting, type SettingInput } from '../../ledger/changes/shopSettings';
import { saveShow, type ShowInput } from '../../ledger/changes/shows';
import { commit } from './commit';

export const storeBoxField = (input: BoxInput) =>
  commit((ledger, moment) => saveBoxField(ledger, input, moment));

export const storeShow = (input: ShowInput) =>
  commit((ledger, moment) => saveShow(ledger, input, moment));

export const storeSetting = (input: SettingInput, on = true) =>
  commit((ledger, moment) => (on ? saveSetting : clearSetting)(ledger, input, moment));

export const storeMoney = (record: MoneyRecord) =>
  commit((ledger, moment) => saveMoney(ledger, record, moment));
