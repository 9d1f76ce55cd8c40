import type { Fabric } from './fabric';
import type { Host } from './host';
import { FRAME_MS } from './loop';
import type { Props } from './view';

/** What `__getNativeConfig` gives, for each sort of node. */
interface AnimatedNode {
  type: string;
  value: number;
  offset: number;
  input: number[];
  inputRange: number[];
  outputRange: number[];
  extrapolateLeft: string;
  extrapolateRight: string;
  style: Record<string, number>;
  props: Record<string, number>;
  transforms: { type: string; property: string; value: number; nodeTag: number }[];
  parent: number;
}

interface EventMapping {
  nativeEventPath: string[];
  animatedValueTag: number;
}

interface Animation {
  toValue: number;
  /** A timing's. */
  frames?: number[];
  /** A spring ends once it is this near. */
  restDisplacementThreshold?: number;
}

const SPRING_MS = 300;

function interpolate(input: number, node: AnimatedNode): number {
  const { inputRange, outputRange } = node;
  const past = inputRange.slice(1, -1).filter(stop => stop < input).length;
  const [from = 0, to = 0] = inputRange.slice(past);
  const [low = 0, high = 0] = outputRange.slice(past);
  if (input < from && node.extrapolateLeft === 'clamp') return low;
  if (input > to && node.extrapolateRight === 'clamp') return high;
  if (from === to) return input <= from ? low : high;
  return low + ((input - from) / (to - from)) * (high - low);
}

/** The native driver of `Animated`. A value keeps its place until its animation's time is up. */
export function nativeAnimations(host: Host, fabric: Fabric) {
  const nodes = new Map<number, AnimatedNode>();
  const running = new Map<number, () => void>();
  const listened = new Set<number>();
  const events = new Map<string, EventMapping[]>();

  function valueOf(tag: number): number {
    const node = nodes.get(tag);
    if (!node) return 0;
    const inputs = () => node.input.map(valueOf);
    if (node.type === 'value') return node.value + node.offset;
    if (node.type === 'interpolation') return interpolate(valueOf(node.parent), node);
    if (node.type === 'addition') return inputs().reduce((a, b) => a + b);
    if (node.type === 'subtraction') return inputs().reduce((a, b) => a - b);
    if (node.type === 'multiplication') return inputs().reduce((a, b) => a * b);
    if (node.type === 'division') return inputs().reduce((a, b) => a / b);
    throw new Error(`The stand-in has no animated node of type ${node.type}`);
  }

  function propsOf(tags: Record<string, number> = {}): Props {
    const props: Props = {};
    for (const [name, tag] of Object.entries(tags)) {
      const node = nodes.get(tag);
      if (node?.type === 'style') Object.assign(props, propsOf(node.style));
      else if (node?.type === 'transform') {
        props.transform = node.transforms.map(step => ({
          [step.property]: step.type === 'static' ? step.value : valueOf(step.nodeTag),
        }));
      } else if (node) props[name] = valueOf(tag);
    }
    return props;
  }

  function change(tag: number, changes: (node: AnimatedNode) => Partial<AnimatedNode>) {
    const node = nodes.get(tag);
    if (!node) return;
    Object.assign(node, changes(node));
    const { value, offset } = node;
    if (listened.has(tag)) host.emit('onAnimatedValueUpdate', { tag, value, offset });
  }

  const module = {
    createAnimatedNode: (tag: number, config: AnimatedNode) => nodes.set(tag, { ...config }),
    dropAnimatedNode: (tag: number) => nodes.delete(tag),
    connectAnimatedNodes: (parent: number, child: number) => change(child, () => ({ parent })),
    setAnimatedNodeValue: (tag: number, value: number) => change(tag, () => ({ value })),
    setAnimatedNodeOffset: (tag: number, offset: number) => change(tag, () => ({ offset })),
    getValue: (tag: number, report: (value: number) => void) =>
      host.loop.add(() => report(valueOf(tag))),
    startListeningToAnimatedNodeValue: (tag: number) => listened.add(tag),
    stopListeningToAnimatedNodeValue: (tag: number) => listened.delete(tag),
    startAnimatingNode(
      id: number,
      tag: number,
      { toValue, frames, restDisplacementThreshold = 0 }: Animation,
      onEnd: (result: object) => void,
    ) {
      function end(finished: boolean) {
        running.delete(id);
        cancel();
        if (finished) change(tag, () => ({ value: toValue }));
        const { value, offset } = nodes.get(tag) ?? {};
        host.loop.add(() => onEnd(host.copy({ finished, value, offset })));
      }
      const atRest = Math.abs(toValue - valueOf(tag)) <= restDisplacementThreshold;
      const delay = frames ? frames.length * FRAME_MS : atRest ? FRAME_MS : SPRING_MS;
      if (delay > FRAME_MS) host.device.animations += 1;
      const cancel = host.loop.add(() => end(true), { delay });
      running.set(id, () => end(false));
    },
    stopAnimation: (id: number) => running.get(id)?.(),
    connectAnimatedNodeToView(tag: number, viewTag: number) {
      const view = fabric.byTag.get(viewTag);
      if (view) view.animated = () => propsOf(nodes.get(tag)?.props);
    },
    addAnimatedEventToView(viewTag: number, name: string, mapping: EventMapping) {
      const key = `${viewTag} ${name}`;
      events.set(key, [...(events.get(key) ?? []), mapping]);
    },
    removeAnimatedEventFromView: (viewTag: number, name: string) =>
      events.delete(`${viewTag} ${name}`),
    disconnectAnimatedNodes() {},
    disconnectAnimatedNodeFromView() {},
    restoreDefaultValues() {},
    startOperationBatch() {},
    finishOperationBatch() {},
    addListener() {},
    removeListeners() {},
  };

  /** Sets the values that are tied to a view's event. */
  function drive(viewTag: number, name: string, event: Record<string, number>) {
    for (const { nativeEventPath, animatedValueTag } of events.get(`${viewTag} ${name}`) ?? []) {
      change(animatedValueTag, () => ({ value: event[nativeEventPath.join('.')] ?? 0 }));
    }
  }

  return { module, drive };
}

export type NativeAnimations = ReturnType<typeof nativeAnimations>;
