import { newId } from './ids';
import { storedValue } from './keyValue';

export type AppearanceChoice = 'system' | 'light' | 'dark';

export interface Settings {
  appearance: AppearanceChoice;
  deviceId: string;
  catalogVersion: string | null;
  premiumActive: boolean;
  premiumCheckedAt: string;
  /** First-launch setup has been finished or skipped. */
  setupDone: boolean;
  profitHidden: boolean;
  lastExportAt: string | null;
  damagedLinesReported: number;
}

export const defaultSettings: Settings = {
  appearance: 'system',
  deviceId: '',
  catalogVersion: null,
  premiumActive: false,
  premiumCheckedAt: new Date(0).toISOString(),
  setupDone: false,
  profitHidden: false,
  lastExportAt: null,
  damagedLinesReported: 0,
};

const row = storedValue<Settings>('settings');

export const saveSettings = row.write;

export async function loadSettings(): Promise<Settings> {
  const settings = { ...defaultSettings, ...(await row.read()) };
  if (settings.deviceId) return settings;
  const first = { ...settings, deviceId: newId() };
  await saveSettings(first);
  return first;
}
