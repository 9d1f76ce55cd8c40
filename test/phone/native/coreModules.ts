/** React Native's own modules, after their specs in `src/private/specs_DEPRECATED/modules`. */
import { PIXELS_PER_POINT } from './device';
import type { Host } from './host';

/** A null is a module that JavaScript asks for and does without. */
export type Modules = Record<string, object | null>;

const emitter = { addListener() {}, removeListeners() {} };
const constants = (host: Host, values: object) => ({ getConstants: () => host.copy(values) });

/** Those of ReactNativeFeatureFlagsOverridesOSSStable.h. JavaScript knows the others' defaults. */
const FLAGS_ON = [
  'enableBridgelessArchitecture',
  'enableFabricRenderer',
  'useTurboModules',
  'useNativeViewConfigsInBridgelessMode',
];

export const featureFlags = new Proxy(
  {},
  { get: (_, name) => (FLAGS_ON.includes(String(name)) ? () => true : undefined) },
);

/** The phone is in airplane mode. */
function networking(host: Host) {
  let lastId = 0;
  const fail = (id: number) =>
    host.emit('didCompleteNetworkResponse', [id, 'The network is offline', false]);
  const sendOnIos = (_query: object, started: (id: number) => void) =>
    host.loop.add(() => {
      started((lastId += 1));
      fail(lastId);
    });
  const sendOnAndroid = (_method: string, _url: string, id: number) => fail(id);
  return {
    ...emitter,
    sendRequest: host.device.platform === 'ios' ? sendOnIos : sendOnAndroid,
    abortRequest() {},
  };
}

function appearance(host: Host) {
  let chosen = 'unspecified';
  const getColorScheme = () => (chosen === 'unspecified' ? host.device.appearance : chosen);
  return {
    ...emitter,
    getColorScheme,
    setColorScheme(scheme: string) {
      chosen = scheme;
      host.emit('appearanceChanged', { colorScheme: getColorScheme() });
    },
  };
}

const reduceMotion = (host: Host) => (answer: (on: boolean) => void) =>
  host.loop.add(() => answer(host.device.reduceMotion));

function iosModules(host: Host, linking: object, off: unknown): Modules {
  const { width, height, top } = host.device.screen;
  return {
    PlatformConstants: constants(host, {
      isTesting: false,
      osVersion: '18.0',
      systemName: 'iOS',
      interfaceIdiom: Math.min(width, height) >= 600 ? 'pad' : 'phone',
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    }),
    AccessibilityManager: {
      getCurrentReduceMotionState: reduceMotion(host),
      getCurrentVoiceOverState: off,
      announceForAccessibility() {},
    },
    StatusBarManager: {
      ...emitter,
      ...constants(host, { HEIGHT: top }),
      setStyle() {},
      setHidden() {},
      setNetworkActivityIndicatorVisible() {},
    },
    KeyboardObserver: emitter,
    LinkingManager: { ...emitter, ...linking },
    AccessibilityInfo: null,
    IntentAndroid: null,
    ModalManager: null,
    SoundManager: null,
    NativeAnimatedModule: null,
  };
}

function androidModules(host: Host, linking: object, off: unknown, leave: () => void): Modules {
  return {
    PlatformConstants: constants(host, {
      isTesting: false,
      Version: 36,
      Release: '16',
      uiMode: 'normal',
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    }),
    AccessibilityInfo: {
      isReduceMotionEnabled: reduceMotion(host),
      isTouchExplorationEnabled: off,
      announceForAccessibility() {},
    },
    StatusBarManager: {
      ...constants(host, { HEIGHT: host.device.screen.top, DEFAULT_BACKGROUND_COLOR: 0 }),
      setStyle() {},
      setHidden() {},
      setColor() {},
      setTranslucent() {},
    },
    DeviceEventManager: { invokeDefaultBackPressHandler: leave },
    IntentAndroid: linking,
    SoundManager: { playTouchSound() {} },
    AccessibilityManager: null,
    KeyboardObserver: null,
    LinkingManager: null,
    ModalManager: null,
  };
}

/** `leave` sends the app to the background. */
export function coreModules(host: Host, appState: () => string, leave: () => void): Modules {
  const { device, loop, engine } = host;
  const { width, height } = device.screen;
  const size = { width, height, scale: PIXELS_PER_POINT, fontScale: 1 };
  const off = (report: (on: boolean) => void) => loop.add(() => report(false));
  const linking = {
    getInitialURL: () => host.promise(() => null),
    openURL: (url: string) => host.promise(() => device.opened.push(url)),
    openSettings: () => host.promise(() => device.opened.push('settings')),
  };
  return {
    AppState: {
      ...emitter,
      ...constants(host, { initialAppState: 'active' }),
      getCurrentAppState: (report: (state: object) => void) =>
        loop.add(() => report({ app_state: appState() })),
    },
    Appearance: appearance(host),
    DeviceInfo: constants(host, { Dimensions: { window: size, screen: size }, isEdgeToEdge: true }),
    ExceptionsManager: {
      reportException: ({ message }: { message: string }) => host.fault(`Reported: ${message}`),
    },
    I18nManager: constants(host, { isRTL: false, doLeftAndRightSwapInRTL: true }),
    ImageLoader: {},
    NativeMicrotasksCxx: {
      queueMicrotask(callback: () => void) {
        engine.realm.Promise.resolve()
          .then(callback)
          .catch(error => host.fault(`Uncaught: ${error?.stack ?? error}`));
      },
    },
    Networking: networking(host),
    BlobModule: null,
    FrameRateLogger: null,
    NativePerformanceCxx: null,
    SourceCode: constants(host, { scriptURL: 'file:///app/main.jsbundle' }),
    ...(device.platform === 'ios'
      ? iosModules(host, linking, off)
      : androidModules(host, linking, off, leave)),
  };
}
