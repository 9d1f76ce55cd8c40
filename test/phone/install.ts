import { camera } from '../fakes/phoneCamera';
import { phone } from '../fakes/phoneFiles';
import { sheets } from '../fakes/phoneTransfer';
import { newDevice, type Device, type Platform } from './native/device';

export interface Scene extends Partial<Device> {
  /** Stored settings. Setup is done unless they say otherwise. */
  settings?: object;
  /** Files in the app's Documents folder, by their paths in it. */
  files?: Record<string, string | Buffer>;
}

/** Resets the fakes to a phone that has the app, with Premium unless `subscribed` is false. */
export function install(platform: Platform, scene: Scene = {}): Device {
  const { settings, files = {}, subscribed = true, ...rest } = scene;
  phone.reset(platform);
  camera.reset();
  sheets.reset();
  for (const [path, text] of Object.entries(files)) phone.put(`${phone.documents}/${path}`, text);
  const device = { ...newDevice(platform), subscribed, ...rest };
  const stored = { setupDone: true, premiumActive: subscribed, ...settings };
  device.values.set('settings', JSON.stringify(stored));
  return device;
}
