import { measure } from './geometry';
import type { Host } from './host';
import type { Layout } from './layout';
import { checkProps } from './props';
import {
  ancestry,
  holdsChildren,
  isDrawn,
  within,
  type Fiber,
  type Props,
  type View,
} from './view';

/** One version of a view. React makes a new one for each change, and commits a whole tree. */
interface ShadowNode {
  view: View;
  props: Props;
  children: ShadowNode[];
}

/** What stands in for one sort of native view, or for all of them. */
export interface Behaviour {
  mounted?(view: View): void;
  updated?(view: View, before: Props): void;
  unmounted?(view: View): void;
  laidOut?(view: View): void;
  /** Returns true if it knows the command. */
  command?(view: View, name: string, args: unknown[]): boolean;
}

type Measured = (...numbers: number[]) => void;

export const ROOT_TAG = 1;
const [DEFAULT, DISCRETE, CONTINUOUS, IDLE] = [0, 1, 2, 3];

/** Every field is there from the start, which makes V8 quicker at reading them. */
const newView = (tag: number, name: string, fiber?: Fiber): View => ({
  tag,
  name,
  fiber,
  props: {},
  parent: undefined,
  children: [],
  mounted: false,
  holdsChildren: false,
  drawn: false,
  yoga: undefined,
  animated: undefined,
  frame: { x: NaN, y: NaN, width: NaN, height: NaN },
  scrolled: { x: 0, y: 0 },
  typed: '',
});

/** A null takes a prop away. */
function merged(props: Props, changes: Props | null): Props {
  const all = { ...props };
  for (const name in changes) {
    const value = changes[name];
    if (value !== null && value !== undefined) all[name] = value;
    else if (name in all) delete all[name];
  }
  return all;
}

/** The DOM's flags for where a view is beside another: before, after, around or inside it. */
function positionOf(view: View, other: View): number {
  if (view === other) return 0;
  if (!view.mounted || !other.mounted) return 1;
  if (ancestry(other).includes(view)) return 8 + 2;
  if (ancestry(view).includes(other)) return 16 + 4;
  const all = within(ancestry(view).pop() ?? view);
  return all.indexOf(view) < all.indexOf(other) ? 2 : 4;
}

/** Fabric's UI manager, as UIManagerBinding.cpp and NativeDOM.cpp show it to JavaScript. */
export class Fabric {
  readonly root = newView(ROOT_TAG, 'RootView');
  readonly byTag = new Map<number, View>();
  readonly behaviours: Behaviour[] = [];
  /** The trees that React has committed, its host components, and the native views made for them. */
  readonly counts = { commits: 0, nodes: 0, views: 0 };
  private readonly committed = new WeakMap<View, ShadowNode>();
  private readonly setDirectly = new WeakMap<View, Props>();
  private handleEvent?: (fiber: Fiber | null, type: string, payload: object) => void;
  private priority = DEFAULT;
  private touching = false;

  constructor(
    private readonly host: Host,
    private readonly layout: Layout,
  ) {}

  private setProps(view: View, props: Props) {
    const before = view.props;
    const direct = this.setDirectly.get(view);
    view.props = direct ? merged(props, direct) : props;
    view.holdsChildren = holdsChildren(view, this.host.device.platform);
    view.drawn = isDrawn(view, this.host.device.platform);
    this.layout.restyle(view, before);
    if (view.mounted) for (const each of this.behaviours) each.updated?.(view, before);
  }

  private unmount(top: View) {
    for (const view of within(top)) {
      view.mounted = false;
      this.byTag.delete(view.tag);
      this.layout.remove(view);
      for (const each of this.behaviours) each.unmounted?.(view);
    }
  }

  private mount(node: ShadowNode, added: View[]) {
    const { view } = node;
    const last = this.committed.get(view);
    if (last === node) return;
    this.committed.set(view, node);
    if (!last) this.layout.add(view);
    if (last?.props !== node.props) {
      this.setProps(view, node.props);
      checkProps(view, this.host);
    }
    if (!last) added.push(view);
    view.mounted = true;
    this.layout.remeasure(view);

    const before = view.children;
    view.children = node.children.map(child => child.view);
    for (const child of node.children) {
      child.view.parent = view;
      this.mount(child, added);
    }
    if (
      before.length === view.children.length &&
      before.every((v, at) => v === view.children[at])
    ) {
      return;
    }
    this.layout.rearrange(view, before);
    for (const child of before) if (!view.children.includes(child)) this.unmount(child);
  }

  commit(children: ShadowNode[]) {
    const added: View[] = [];
    this.mount({ view: this.root, props: {}, children }, added);
    this.layOut();
    this.counts.commits += 1;
    this.counts.nodes += added.length;
    for (const view of added) {
      this.byTag.set(view.tag, view);
      if (view.drawn) this.counts.views += 1;
      for (const each of this.behaviours) each.mounted?.(view);
    }
  }

  /** Lays the tree out again, after a change to the size of `resized` if one is given. */
  layOut(resized?: View) {
    if (resized) this.layout.remeasure(resized);
    for (const view of this.layout.run(this.root)) {
      if (view.props.onLayout) this.emit(view, 'topLayout', { layout: view.frame });
      for (const each of this.behaviours) each.laidOut?.(view);
    }
  }

  /** Frees Yoga's memory. */
  destroy() {
    for (const view of within(this.root)) this.layout.remove(view);
  }

  /** Sends a view's event to React, with the priority that EventQueueProcessor.cpp gives it. */
  emit(view: View, type: string, payload: object = {}) {
    const event = this.host.copy({ ...payload, target: view.tag });
    this.host.loop.add(() => {
      if (type === 'topTouchEnd' || type === 'topTouchCancel') this.touching = false;
      this.priority = this.touching ? DEFAULT : DISCRETE;
      if (type === 'topTouchStart') this.touching = true;
      try {
        // An event for a view that has gone reaches no handler.
        this.handleEvent?.((view.mounted && view.fiber) || null, type, event);
      } finally {
        this.priority = DEFAULT;
      }
    });
  }

  /** `nativeFabricUIManager`. */
  uiManager() {
    const restyled = ({ view, props }: ShadowNode, changes: Props) => {
      for (const name in changes) delete this.setDirectly.get(view)?.[name];
      return merged(props, changes);
    };
    return {
      createNode: (
        tag: number,
        name: string,
        _root: number,
        props: Props | null,
        fiber: Fiber,
      ) => ({
        view: newView(tag, name, fiber),
        props: merged({}, props),
        children: [],
      }),
      cloneNodeWithNewChildren: (node: ShadowNode) => ({ ...node, children: [] }),
      cloneNodeWithNewProps: (node: ShadowNode, changes: Props) => ({
        ...node,
        props: restyled(node, changes),
      }),
      cloneNodeWithNewChildrenAndProps: (node: ShadowNode, changes: Props) => ({
        view: node.view,
        props: restyled(node, changes),
        children: [],
      }),
      appendChild: (parent: ShadowNode, child: ShadowNode) => {
        // A debug build throws on this. A release build draws nothing, and says nothing.
        if (child.view.name === 'RCTRawText' && !parent.view.name.includes('Text')) {
          this.host.fault(`"${child.props.text}" is in ${parent.view.name}, and not in a Text`);
        }
        parent.children.push(child);
      },
      createChildSet: () => [],
      appendChildToSet: (set: ShadowNode[], child: ShadowNode) => set.push(child),
      completeRoot: (_root: number, children: ShadowNode[]) => this.commit(children),
      registerEventHandler: (handler: Fabric['handleEvent']) => (this.handleEvent = handler),
      dispatchCommand: ({ view }: ShadowNode, name: string, args: unknown[]) =>
        this.host.loop.add(() => {
          if (!view.mounted || this.behaviours.some(each => each.command?.(view, name, args))) {
            return;
          }
          this.host.fault(`${view.name} has no command ${name}`);
        }),
      findShadowNodeByTag_DEPRECATED: (tag: number) => {
        const view = this.byTag.get(tag);
        return view ? this.committed.get(view) : null;
      },
      setIsJSResponder() {},
      sendAccessibilityEvent() {},
      configureNextLayoutAnimation() {},
      unstable_getCurrentEventPriority: () => this.priority,
      unstable_DefaultEventPriority: DEFAULT,
      unstable_DiscreteEventPriority: DISCRETE,
      unstable_ContinuousEventPriority: CONTINUOUS,
      unstable_IdleEventPriority: IDLE,
    };
  }

  /** `NativeDOMCxx`, whose measurements call back at once. */
  dom() {
    return {
      linkRootNode: () => ({ view: this.root }),
      isConnected: ({ view }: ShadowNode) => view.mounted,
      compareDocumentPosition: (a: ShadowNode, b: ShadowNode) => positionOf(b.view, a.view),
      measure({ view }: ShadowNode, report: Measured) {
        const { x, y, width, height } = measure(view);
        report(view.frame.x || 0, view.frame.y || 0, width, height, x, y);
      },
      measureInWindow({ view }: ShadowNode, report: Measured) {
        const { x, y, width, height } = measure(view);
        report(x, y, width, height);
      },
      measureLayout(node: ShadowNode, outer: ShadowNode, fail: () => void, report: Measured) {
        let [x, y] = [0, 0];
        for (let at: View | undefined = node.view; at !== outer.view; at = at.parent) {
          if (!at?.mounted) return fail();
          [x, y] = [x + at.frame.x, y + at.frame.y];
        }
        report(x, y, node.view.frame.width, node.view.frame.height);
      },
      setNativeProps: ({ view }: ShadowNode, changes: Props) => {
        this.setDirectly.set(view, { ...this.setDirectly.get(view), ...changes });
        if (!view.mounted) return;
        this.setProps(view, view.props);
        this.layOut();
      },
    };
  }
}
