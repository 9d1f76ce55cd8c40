import type { Yoga } from 'yoga-layout/load';
import { name as appName } from '../../../app.json';
import { nativeAnimations } from './animated';
import { coreModules, featureFlags, type Modules } from './coreModules';
import { Fabric, ROOT_TAG, type Behaviour } from './fabric';
import { nativeGestures } from './gestures';
import { runtimeGlobals } from './globals';
import type { Host } from './host';
import { images } from './images';
import { Keyboard } from './keyboard';
import { Layout } from './layout';
import { libraryModules, safeArea } from './libraryModules';
import { Scrolling } from './scrolling';
import { Touches } from './touches';
import { Windows } from './windows';

/** `nativeModuleProxy` (TurboModuleBinding.cpp), where a name that is not listed is a fault. */
function moduleProxy(host: Host, modules: Modules) {
  const known: Record<string, unknown> = {
    __esModule: false,
    NativeReactNativeFeatureFlagsCxx: featureFlags,
  };
  for (const [name, methods] of Object.entries(modules)) {
    known[name] = methods && host.strict(name, methods);
  }
  return new Proxy(known, {
    get(_, name: string) {
      if (name in known) return known[name];
      host.fault(`The stand-in has no native module ${name}`);
      return null;
    },
  });
}

/** One run of the app, from its launch until it is killed. */
export function startProcess(host: Host, yoga: Yoga) {
  const { device, engine, loop } = host;
  const fabric = new Fabric(host, new Layout(yoga, device.screen));
  const windows = new Windows(host, fabric);
  const keyboard = new Keyboard(host, fabric, windows);
  const scrolling = new Scrolling(host, fabric);
  const animations = nativeAnimations(host, fabric);
  const gestures = nativeGestures(host, animations);
  const touches = new Touches(host, fabric, windows, keyboard, gestures);
  const insets: Behaviour = {
    mounted: view =>
      view.name === 'RNCSafeAreaProvider' &&
      fabric.emit(view, 'topInsetsChange', safeArea(device.screen)),
  };
  fabric.behaviours.push(windows, keyboard, scrolling, images(host, fabric), insets);

  let appState = 'active';
  /** Android stops the timers in the background (JavaTimerManager.kt). iOS soon stops much more. */
  function setAppState(state: 'active' | 'background') {
    appState = state;
    loop.timersStopped = state === 'background';
    host.emit('appStateDidChange', { app_state: state });
  }

  const animatedModule =
    device.platform === 'ios' ? 'NativeAnimatedTurboModule' : 'NativeAnimatedModule';
  const modules = {
    ...coreModules(
      host,
      () => appState,
      () => setAppState('background'),
    ),
    ...libraryModules(host),
    NativeDOMCxx: fabric.dom(),
    RNGestureHandlerModule: gestures.module,
    NativeAnimatedTurboModule: null,
    [animatedModule]: animations.module,
  };
  Object.assign(engine.realm, runtimeGlobals(host), {
    nativeFabricUIManager: host.strict('UIManager', fabric.uiManager()),
    nativeModuleProxy: moduleProxy(host, modules),
  });

  /** Makes the app's root view. Android may do so again while JavaScript runs on. */
  const openSurface = () =>
    loop.add(() => {
      const registry = engine.realm.RN$AppRegistry as { runApplication(...args: unknown[]): void };
      registry.runApplication(appName, { rootTag: ROOT_TAG, initialProps: {}, fabric: true });
    });
  const closeSurface = () =>
    loop.add(() => (engine.realm.RN$stopSurface as (tag: number) => void)(ROOT_TAG));

  loop.add(() => engine.runBundle());
  openSurface();
  return {
    host,
    fabric,
    windows,
    keyboard,
    scrolling,
    touches,
    inFront: () => appState === 'active',
    setAppState,
    openSurface,
    closeSurface,
  };
}

export type AppProcess = ReturnType<typeof startProcess>;
