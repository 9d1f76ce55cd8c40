import type { NativeAnimations } from './animated';
import type { Host } from './host';
import { ancestry, type Point, type View } from './view';

interface Handler {
  name: string;
  tag: number;
  config: Record<string, number | undefined> & { enabled?: boolean };
  viewTag?: number;
  actionType?: number;
}

const [UNDETERMINED, BEGAN, ACTIVE, END] = [0, 2, 4, 5];
const NATIVE_ANIMATED_EVENT = 2;
/** How far a finger goes before a pan with no limits of its own takes it. */
const SLOP = 10;

function takes({ config }: Handler, { x, y }: Point): boolean {
  const passed = (kind: string) =>
    Object.entries({ X: x, Y: y }).some(
      ([axis, by]) =>
        by < (config[`${kind}${axis}Start`] ?? -Infinity) ||
        by > (config[`${kind}${axis}End`] ?? Infinity),
    );
  if (config.enabled === false || passed('failOffset')) return false;
  const limited = Object.keys(config).some(name => /^(activeOffset|minOffset|hitSlop)/.test(name));
  return limited ? passed('activeOffset') : Math.hypot(x, y) > SLOP;
}

/** react-native-gesture-handler. Of its gestures, only a pan by one finger is recognized. */
export function nativeGestures(host: Host, animations: NativeAnimations) {
  const handlers = new Map<number, Handler>();
  const update = (tag: number, changes: Partial<Handler>) =>
    Object.assign(handlers.get(tag) ?? {}, changes);

  const module = {
    createGestureHandler: (name: string, tag: number, config: Handler['config']) =>
      handlers.set(tag, { name, tag, config }),
    attachGestureHandler: (tag: number, viewTag: number, actionType: number) =>
      update(tag, { viewTag, actionType }),
    updateGestureHandler: (tag: number, config: Handler['config']) => update(tag, { config }),
    dropGestureHandler: (tag: number) => handlers.delete(tag),
    install: () => true,
    flushOperations() {},
  };

  /** The innermost pan that takes a finger which landed on `target` and has moved `by`. */
  function panFor(target: View, from: Point, by: Point) {
    const pans = [...handlers.values()].filter(({ name }) => name === 'PanGestureHandler');
    const handler = ancestry(target)
      .flatMap(view => pans.filter(pan => pan.viewTag === view.tag))
      .find(pan => takes(pan, by));
    if (!handler) return undefined;
    const { tag, viewTag = 0, actionType } = handler;
    const eventAt = ({ x, y }: Point, state: number) => ({
      handlerTag: tag,
      state,
      numberOfPointers: 1,
      x,
      y,
      absoluteX: x,
      absoluteY: y,
      translationX: x - from.x,
      translationY: y - from.y,
      velocityX: 0,
      velocityY: 0,
    });
    const enter = (point: Point, oldState: number, state: number) =>
      host.emit('onGestureHandlerStateChange', { ...eventAt(point, state), oldState });

    enter(from, UNDETERMINED, BEGAN);
    enter({ x: from.x + by.x, y: from.y + by.y }, BEGAN, ACTIVE);
    return {
      move(point: Point) {
        const event = eventAt(point, ACTIVE);
        if (actionType !== NATIVE_ANIMATED_EVENT) host.emit('onGestureHandlerEvent', event);
        else animations.drive(viewTag, 'onGestureHandlerEvent', event);
      },
      end: (point: Point) => enter(point, ACTIVE, END),
    };
  }

  return { module, panFor };
}

export type NativeGestures = ReturnType<typeof nativeGestures>;
