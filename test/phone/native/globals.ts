import type { Host } from './host';
import { FRAME_MS, NOW } from './loop';

type Callback = (...args: unknown[]) => unknown;

/** The lowest level of `nativeLoggingHook` that fails a test. */
const WARNING = 2;

/** TimerManager.cpp, where an animation frame is a timer too. */
function timers({ loop }: Host) {
  const cancels = new Map<number, () => void>();
  let lastId = 0;
  function start(callback: Callback, ms: number, args: unknown[], repeats = false, id = ++lastId) {
    function run() {
      cancels.delete(id);
      if (repeats) start(callback, ms, args, repeats, id);
      callback(...args);
    }
    cancels.set(id, loop.add(run, { delay: Math.max(ms || 0, 1), timer: true }));
    return id;
  }
  function clear(id: number) {
    cancels.get(id)?.();
    cancels.delete(id);
  }
  return {
    setTimeout: (callback: Callback, ms = 0, ...args: unknown[]) => start(callback, ms, args),
    setInterval: (callback: Callback, ms = 0, ...args: unknown[]) =>
      start(callback, ms, args, true),
    requestAnimationFrame: (callback: Callback) => start(() => callback(loop.now), FRAME_MS, []),
    clearTimeout: clear,
    clearInterval: clear,
    cancelAnimationFrame: clear,
  };
}

/** RuntimeSchedulerBinding.cpp. A task may return the rest of its work. */
function scheduler({ loop }: Host) {
  function schedule(priority: number, callback: Callback, task = { cancel() {} }) {
    const run = () => {
      const rest = callback(false);
      if (typeof rest === 'function') schedule(priority, rest as Callback, task);
    };
    task.cancel = loop.add(run, { priority });
    return task;
  }
  return {
    unstable_scheduleCallback: (priority: number, work: Callback) => schedule(priority, work),
    unstable_cancelCallback: (task: { cancel(): void }) => task.cancel(),
    unstable_shouldYield: () => false,
    unstable_requestPaint() {},
    unstable_now: () => loop.now,
    unstable_getCurrentPriorityLevel: () => 3,
    unstable_ImmediatePriority: NOW,
    unstable_UserBlockingPriority: 2,
    unstable_NormalPriority: 3,
    unstable_LowPriority: 4,
    unstable_IdlePriority: 5,
  };
}

/** `Date`, on the loop's clock. */
function clock({ loop, device, engine }: Host) {
  const now = () => device.startedAt + loop.now;
  const { Date: EngineDate } = engine.realm;
  function LoopDate(...args: [number] | []) {
    return new EngineDate(...(args.length === 0 ? ([now()] as const) : args));
  }
  const { prototype, parse, UTC } = EngineDate;
  return Object.assign(LoopDate, { prototype, parse, UTC, now });
}

/** What ReactInstance.cpp and its parts put in place before the bundle runs. */
export function runtimeGlobals(host: Host) {
  const { loop, fault } = host;
  return {
    ...timers(host),
    Date: clock(host),
    nativeRuntimeScheduler: scheduler(host),
    nativePerformanceNow: () => loop.now,
    nativeLoggingHook(message: string, level: number) {
      if (level >= WARNING) fault(`Logged: ${message}`);
    },
    RN$Bridgeless: true,
    RN$registerCallableModule: (name: string, make: () => never) => host.callable.set(name, make),
    RN$handleException(error: Error | undefined) {
      fault(`Uncaught: ${error?.stack ?? error}`);
      return true;
    },
    // The app has no view of the old architecture, whose props JavaScript would ask for here.
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    __nativeComponentRegistry__hasComponent: () => true,
  };
}
