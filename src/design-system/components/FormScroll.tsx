import minBy from 'lodash-es/minBy';
import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { flow } from '../layout';
import { space } from '../tokens/space';
import { ScrollFrame } from '../touch/ScrollFrame';

/** The height of a label and its field, which are shown with their error. */
const FIELD_ABOVE = 88;
const LABEL_ABOVE = 24;

type Measured = Pick<View, 'measureInWindow'>;

interface Scroller {
  scroll: RefObject<ScrollView | null>;
  frame: RefObject<View | null>;
  content: RefObject<View | null>;
  /** The field that is being typed in. */
  typedIn: RefObject<RefObject<View | null> | null>;
}

type Spot = Scroller & { view: RefObject<View | null> };

const spanOf = (view: Measured | null) =>
  new Promise<{ top: number; bottom: number }>(resolve =>
    view?.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );

interface Room {
  above?: number;
  below?: number;
  /** Where all of it does not fit, its top is shown and not its bottom. */
  topFirst?: boolean;
}

/** Scrolls as little as shows a view and some room around it. */
async function reveal({ scroll, ...views }: Scroller, view: Measured | null, room: Room) {
  const [span, frame, content] = await Promise.all([
    spanOf(view),
    spanOf(views.frame.current),
    spanOf(views.content.current),
  ]);
  const toBottom = span.bottom + space.md + (room.below ?? 0) - frame.bottom;
  const toTop = span.top - (room.above ?? 0) - frame.top;
  const by = room.topFirst
    ? Math.min(toTop, Math.max(0, toBottom))
    : Math.max(toBottom, Math.min(0, toTop));
  if (by !== 0) scroll.current?.scrollTo({ y: frame.top - content.top + by, animated: false });
}

async function scrollToFirst(spots: Iterable<Spot>) {
  const places = await Promise.all(
    Array.from(spots, async spot => ({ spot, ...(await spanOf(spot.view.current)) })),
  );
  const first = minBy(places, place => place.top);
  if (first) await reveal(first.spot, first.spot.view.current, { above: FIELD_ABOVE });
}

/** A browser does this by itself. iOS does it for no field of several lines. */
function revealTypedIn(scroller: Scroller | null) {
  const field = scroller?.typedIn.current?.current;
  if (field && Platform.OS !== 'web') reveal(scroller, field, { above: LABEL_ABOVE });
}

function errorList() {
  const spots = new Set<Spot>();
  let frame = 0;
  function show() {
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(() => scrollToFirst(spots));
  }
  return { spots, show };
}

const ErrorsContext = createContext<ReturnType<typeof errorList> | null>(null);
const ScrollerContext = createContext<Scroller | null>(null);

/** Around one form, whose first error is kept in sight. */
export function ErrorScope({ children }: { children: ReactNode }) {
  const [errors] = useState(errorList);
  return (
    <ErrorsContext value={errors}>
      {/* A sheet that opens from within another is no part of what scrolls there. */}
      <ScrollerContext value={null}>{children}</ScrollerContext>
    </ErrorsContext>
  );
}

/** Keeps a field in sight while it has the focus: as the keyboard rises, and as the field grows. */
export function useKeptInSight(view: RefObject<View | null>) {
  const scroller = useContext(ScrollerContext);
  return {
    focused() {
      if (scroller) scroller.typedIn.current = view;
      revealTypedIn(scroller);
    },
    blurred() {
      if (scroller?.typedIn.current === view) scroller.typedIn.current = null;
    },
    resized() {
      if (scroller?.typedIn.current === view) revealTypedIn(scroller);
    },
  };
}

interface SightProps {
  /** It is brought into sight as this changes, unless it is undefined. */
  place?: number;
  /** The height of what follows it and is shown with it, if there is room. */
  below?: number;
  /** It is brought into sight as it grows, as it does when suggestions appear. */
  whenGrowing?: boolean;
  children: ReactNode;
}

/** Around a part of a form that is being worked on. */
export function KeptInSight({ place, below, whenGrowing, children }: SightProps) {
  const scroller = useContext(ScrollerContext);
  const view = useRef<View>(null);
  const height = useRef(Infinity);
  useEffect(() => {
    if (place === undefined || !scroller) return;
    const show = () => reveal(scroller, view.current, { below, topFirst: true });
    const frame = requestAnimationFrame(show);
    return () => cancelAnimationFrame(frame);
  }, [below, place, scroller]);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const grew = layout.height > height.current + 1;
    height.current = layout.height;
    if (grew && whenGrowing && scroller) reveal(scroller, view.current, { topFirst: true });
  }

  return (
    <View
      ref={view}
      collapsable={false}
      onLayout={whenGrowing === undefined ? undefined : onLayout}
    >
      {children}
    </View>
  );
}

/** Gives a function that scrolls the form's first error, if it has one, fully into view. */
export function useShowErrors(): () => void {
  const errors = useContext(ErrorsContext);
  return () => errors?.spots.size && errors.show();
}

/** Around an error, which is scrolled into view when it appears. */
export function ErrorSpot({ children }: { children: ReactNode }) {
  const errors = useContext(ErrorsContext);
  const scroller = useContext(ScrollerContext);
  const view = useRef<View>(null);
  useEffect(() => {
    if (!errors || !scroller) return;
    const spot = { ...scroller, view };
    if (errors.spots.size === 0) errors.show();
    errors.spots.add(spot);
    return () => {
      errors.spots.delete(spot);
    };
  }, [errors, scroller]);
  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}

interface Props {
  /** Lets a keyboard scroll a page that has no field. */
  tabIndex?: 0;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The scrolling part of a form. */
export function FormScroll({ tabIndex, contentStyle, children }: Props) {
  const [scroller] = useState<Scroller>(() => ({
    scroll: { current: null },
    frame: { current: null },
    content: { current: null },
    typedIn: { current: null },
  }));
  return (
    <View
      ref={scroller.frame}
      collapsable={false}
      onLayout={() => revealTypedIn(scroller)}
      style={styles.frame}
    >
      <ScrollView ref={scroller.scroll} tabIndex={tabIndex} keyboardShouldPersistTaps="handled">
        <View ref={scroller.content} collapsable={false} style={[styles.content, contentStyle]}>
          <ScrollerContext value={scroller}>
            <ScrollFrame frame={scroller.frame}>{children}</ScrollFrame>
          </ScrollerContext>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1 },
  content: { ...flow.stack, paddingTop: space.xs, paddingBottom: space.lg },
});
