export type Platform = 'ios' | 'android';

export interface Screen {
  width: number;
  height: number;
  /** The status bar's height. */
  top: number;
  /** The home bar's height. */
  bottom: number;
  /** The keyboard's height, down to the screen's edge. */
  keyboard: number;
}

export const screens = {
  small: { width: 360, height: 640, top: 24, bottom: 24, keyboard: 290 },
  phone: { width: 390, height: 844, top: 47, bottom: 34, keyboard: 336 },
  tablet: { width: 1180, height: 820, top: 24, bottom: 20, keyboard: 420 },
  uprightTablet: { width: 744, height: 1133, top: 24, bottom: 20, keyboard: 340 },
} satisfies Record<string, Screen>;

export const PIXELS_PER_POINT = 3;

/** What outlasts the app's process, beside the files, the camera and the sheets of `test/fakes`. */
export interface Device {
  platform: Platform;
  screen: Screen;
  /** What the clock showed when the app last started. */
  startedAt: number;
  timeZone: string;
  locale: string;
  appearance: 'light' | 'dark';
  reduceMotion: boolean;
  /** How many animations have been started that last more than a frame. */
  animations: number;
  /** AsyncStorage, by key. */
  values: Map<string, string>;
  /** The store account has Premium. */
  subscribed: boolean;
  /** How long a native module takes to answer. */
  answerMs: number;
  /** The addresses that the app has opened elsewhere, and `settings` for the Settings app. */
  opened: string[];
}

export const newDevice = (platform: Platform): Device => ({
  platform,
  screen: screens.phone,
  startedAt: Date.parse('2027-01-06T15:00:00Z'),
  timeZone: 'America/New_York',
  locale: 'en-US',
  appearance: 'light',
  reduceMotion: false,
  animations: 0,
  values: new Map(),
  subscribed: false,
  answerMs: 1,
  opened: [],
});
