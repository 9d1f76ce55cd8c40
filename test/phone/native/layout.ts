import type { Config, Node as YogaNode, Yoga } from 'yoga-layout/load';
import { PIXELS_PER_POINT, type Screen } from './device';
import { isField, isText, isWindow, textOf, type Props, type View } from './view';

type Setter = (node: YogaNode, value: never) => void;

/** Each layout style, and how Yoga is told of it. An undefined value gives the default. */
function settersOf(yoga: Yoga): Record<string, Setter> {
  const constant = (group: string, word: string) =>
    yoga[`${group}_${word.toUpperCase().replace('-', '_')}` as keyof Yoga] as never;
  const setters: Record<string, Setter> = {
    flexDirection: (node, to = 'column') => node.setFlexDirection(constant('FLEX_DIRECTION', to)),
    justifyContent: (node, to = 'flex-start') => node.setJustifyContent(constant('JUSTIFY', to)),
    alignContent: (node, to = 'flex-start') => node.setAlignContent(constant('ALIGN', to)),
    alignItems: (node, to = 'stretch') => node.setAlignItems(constant('ALIGN', to)),
    alignSelf: (node, to = 'auto') => node.setAlignSelf(constant('ALIGN', to)),
    position: (node, to = 'relative') => node.setPositionType(constant('POSITION_TYPE', to)),
    overflow: (node, to = 'visible') => node.setOverflow(constant('OVERFLOW', to)),
    display: (node, to = 'flex') => node.setDisplay(constant('DISPLAY', to)),
    flexWrap: (node, to = 'nowrap') =>
      node.setFlexWrap(constant('WRAP', to.replace('nowrap', 'no-wrap'))),
    flex: (node, to) => node.setFlex(to),
    flexGrow: (node, to) => node.setFlexGrow(to),
    flexShrink: (node, to) => node.setFlexShrink(to),
    flexBasis: (node, to = 'auto') => node.setFlexBasis(to as 'auto'),
    width: (node, to = 'auto') => node.setWidth(to as 'auto'),
    height: (node, to = 'auto') => node.setHeight(to as 'auto'),
    minWidth: (node, to) => node.setMinWidth(to),
    minHeight: (node, to) => node.setMinHeight(to),
    maxWidth: (node, to) => node.setMaxWidth(to),
    maxHeight: (node, to) => node.setMaxHeight(to),
    aspectRatio: (node, to) => node.setAspectRatio(to),
    gap: (node, to) => node.setGap(yoga.GUTTER_ALL, to),
    rowGap: (node, to) => node.setGap(yoga.GUTTER_ROW, to),
    columnGap: (node, to) => node.setGap(yoga.GUTTER_COLUMN, to),
  };
  const sides = ['', 'Left', 'Top', 'Right', 'Bottom', 'Start', 'End', 'Horizontal', 'Vertical'];
  for (const side of sides) {
    const edge = constant('EDGE', side || 'all');
    setters[`margin${side}`] = (node, to) => node.setMargin(edge, to);
    setters[`padding${side}`] = (node, to) => node.setPadding(edge, to);
    setters[`border${side}Width`] = (node, to) => node.setBorder(edge, to);
    if (side !== 'Horizontal' && side !== 'Vertical') {
      setters[side.toLowerCase() || 'inset'] = (node, to) => node.setPosition(edge, to);
    }
  }
  return setters;
}

/** No font is read. Each character is taken to be this much of the font's size wide. */
const CHARACTER_WIDTH = 0.53;

/** The size of a text or a text box, with lines broken between words. */
function sizeOfText(view: View, room: number) {
  const { fontSize = 14, lineHeight = fontSize * 1.3, numberOfLines, multiline } = view.props;
  const character = fontSize * CHARACTER_WIDTH;
  const wraps = !Number.isNaN(room) && (isText(view) || multiline);
  const perLine = wraps ? Math.max(1, Math.floor(room / character + 0.1)) : Infinity;
  let [lines, longest] = [0, 0];
  for (const paragraph of (isText(view) ? textOf(view) : view.typed).split('\n')) {
    let used = -1;
    lines += 1;
    for (const { length } of paragraph.split(' ')) {
      if (used >= 0 && used + 1 + length > perLine) [lines, used] = [lines + 1, -1];
      for (used += 1 + length; used > perLine; used -= perLine) {
        [lines, longest] = [lines + 1, perLine];
      }
      longest = Math.max(longest, used);
    }
  }
  return {
    width: longest * character,
    height: Math.min(lines, numberOfLines || Infinity) * lineHeight,
  };
}

/** Keeps a Yoga node for each view, as YogaLayoutableShadowNode.cpp does. */
export class Layout {
  private readonly setters: Record<string, Setter>;
  private readonly config: Config;

  constructor(
    private readonly yoga: Yoga,
    private readonly screen: Screen,
  ) {
    this.setters = settersOf(yoga);
    this.config = yoga.Config.create();
    this.config.setErrata(yoga.ERRATA_ALL);
    this.config.setPointScaleFactor(PIXELS_PER_POINT);
  }

  add(view: View) {
    // A text places its own pieces, and a drawing its own shapes.
    if (view.parent && (!view.parent.yoga || isText(view.parent))) return;
    if (view.name.startsWith('RNSVG') && !view.name.startsWith('RNSVGSvgView')) return;
    view.yoga = this.yoga.Node.create(this.config);
    if (isText(view) || isField(view)) view.yoga.setMeasureFunc(room => sizeOfText(view, room));
    if (isWindow(view)) {
      view.yoga.setWidth(this.screen.width);
      view.yoga.setHeight(this.screen.height);
    }
  }

  remove(view: View) {
    view.yoga?.free();
    view.yoga = undefined;
  }

  restyle({ yoga, props }: View, before: Props) {
    if (!yoga) return;
    for (const name in before) if (!(name in props)) this.setters[name]?.(yoga, undefined as never);
    for (const name in props) {
      if (props[name] !== before[name]) this.setters[name]?.(yoga, props[name] as never);
    }
  }

  remeasure(view: View) {
    if (isText(view) || isField(view)) view.yoga?.markDirty();
  }

  rearrange({ yoga, children }: View, before: View[]) {
    if (!yoga) return;
    for (const child of before) if (child.yoga) yoga.removeChild(child.yoga);
    children.flatMap(child => child.yoga ?? []).forEach((node, at) => yoga.insertChild(node, at));
  }

  /** Gives each view its frame, and returns those whose frame changed. */
  run(root: View): View[] {
    const moved: View[] = [];
    root.yoga?.calculateLayout(this.screen.width, this.screen.height);
    (function read(view: View) {
      const { yoga, frame } = view;
      if (!yoga?.hasNewLayout()) return;
      yoga.markLayoutSeen();
      const { left: x, top: y, width, height } = yoga.getComputedLayout();
      if (x !== frame.x || y !== frame.y || width !== frame.width || height !== frame.height) {
        view.frame = { x, y, width, height };
        moved.push(view);
      }
      view.children.forEach(read);
    })(root);
    return moved;
  }
}
