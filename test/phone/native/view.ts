import type { Node as YogaNode } from 'yoga-layout/load';
import type { Platform } from './device';

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

/** A view's props as they reach native code, with its style spread among them. */
export interface Props {
  [name: string]: unknown;
  accessibilityLabel?: string;
  accessibilityState?: Record<string, boolean | undefined>;
  fontSize?: number;
  lineHeight?: number;
  maxLength?: number;
  numberOfLines?: number;
  opacity?: number;
  source?: { uri: string }[];
  text?: string;
  transform?: Record<string, number | string>[];
  zIndex?: number;
}

/** React's own record of a view, which Fabric holds on to for its events. */
export interface Fiber {
  stateNode: {
    canonical?: {
      currentProps: Record<string, unknown>;
      viewConfig: {
        validAttributes: Record<string, unknown> & { style: object };
        bubblingEventTypes?: Record<string, { phasedRegistrationNames: Record<string, string> }>;
        directEventTypes?: Record<string, { registrationName: string }>;
      };
    };
  } | null;
}

/** One of React's host components, from its first commit to its last. */
export interface View {
  tag: number;
  name: string;
  fiber?: Fiber;
  props: Props;
  parent?: View;
  children: View[];
  mounted: boolean;
  /** What `holdsChildren` and `isDrawn` say of its props. */
  holdsChildren: boolean;
  drawn: boolean;
  yoga?: YogaNode;
  /** Its place in its parent. */
  frame: Box;
  /** How far a scroll view has scrolled. */
  scrolled: Point;
  /** The props that a native animation sets, which JavaScript's measurements do not see. */
  animated?: () => Props;
  /** What a text box holds. */
  typed: string;
}

export const isField = ({ name }: View) => name.includes('TextInput');
export const isText = ({ name }: View) => name === 'RCTText';
export const isScroller = ({ name }: View) => name.endsWith('ScrollView');
/** It is drawn over the whole screen, wherever it is among the views. */
export const isWindow = ({ name }: View) =>
  name === 'RCTModalHostView' || name === 'RNSFullWindowOverlay';

/** react-native-screens takes a screen with no activity out of the window. */
export const isGone = ({ props }: View) => props.display === 'none' || props.activityState === 0;

/** A view and all that it is in, from the inside out. */
export function ancestry(view: View): View[] {
  const line: View[] = [];
  for (let each: View | undefined = view; each; each = each.parent) line.push(each);
  return line;
}

/** A view and all within it, in reading order, without the branches that `skip` names. */
export function within(view: View, skip: (view: View) => boolean = () => false): View[] {
  const found: View[] = [];
  (function visit(each: View) {
    found.push(each);
    for (const child of each.children) if (!skip(child)) visit(child);
  })(view);
  return found;
}

export const textOf = (view: View): string =>
  view.name === 'RCTRawText' ? (view.props.text ?? '') : view.children.map(textOf).join('');

/** The handlers that iOS is told of, in BaseViewConfig.ios.js. */
const IOS_HANDLER = /^on(Touch|Pointer|Responder|(Start|Move)ShouldSet|Click)/;

/** Whether its children stay inside it once Fabric has flattened the tree (ViewShadowNode.cpp). */
export function holdsChildren({ name, props }: View, platform: Platform): boolean {
  return Boolean(
    name !== 'RCTView' ||
    props.collapsable === false ||
    props.pointerEvents === 'none' ||
    props.pointerEvents === 'box-only' ||
    props.nativeID ||
    props.accessible ||
    (props.opacity ?? 1) !== 1 ||
    props.transform?.length ||
    props.zIndex !== undefined ||
    (props.overflow ?? 'visible') !== 'visible' ||
    props.accessibilityElementsHidden ||
    props.accessibilityViewIsModal ||
    (props.importantForAccessibility ?? 'auto') !== 'auto' ||
    (platform === 'ios' && Object.keys(props).some(prop => IOS_HANDLER.test(prop))),
  );
}

/** Whether the platform makes a view for it. One that only arranges others is left out. */
export function isDrawn(view: View, platform: Platform): boolean {
  const { name, props } = view;
  if (name === 'RCTRawText' || name === 'RCTVirtualText') return false;
  return Boolean(
    view.holdsChildren ||
    props.backgroundColor ||
    props.testID ||
    props.boxShadow ||
    Object.keys(props).some(prop => /^border.*Width$/.test(prop)) ||
    (platform === 'android' && props.focusable),
  );
}
