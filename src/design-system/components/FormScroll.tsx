import minBy from 'lodash-es/minBy';
import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { flow } from '../layout';
import { space } from '../tokens/space';

/** The height of a label and its field, which are shown with their error. */
const FIELD_ABOVE = 88;

type Measured = Pick<View, 'measureInWindow'>;

interface Scroller {
  scroll: RefObject<ScrollView | null>;
  frame: RefObject<View | null>;
  content: RefObject<View | null>;
}

type Spot = Scroller & { view: RefObject<View | null> };

const spanOf = (view: Measured | null) =>
  new Promise<{ top: number; bottom: number }>(resolve =>
    view?.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );

async function scrollToFirst(spots: Iterable<Spot>) {
  const places = await Promise.all(
    Array.from(spots, async spot => ({ spot, ...(await spanOf(spot.view.current)) })),
  );
  const first = minBy(places, place => place.top);
  if (!first) return;
  const { scroll, ...views } = first.spot;
  const [frame, content] = await Promise.all([
    spanOf(views.frame.current),
    spanOf(views.content.current),
  ]);
  const below = first.bottom + space.md - frame.bottom;
  const above = Math.min(0, first.top - FIELD_ABOVE - frame.top);
  const by = Math.max(below, above);
  if (by !== 0) scroll.current?.scrollTo({ y: frame.top - content.top + by, animated: false });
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
  return <ErrorsContext value={errors}>{children}</ErrorsContext>;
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
  ref?: Ref<ScrollView | null>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The scrolling part of a form. */
export function FormScroll({ ref, contentStyle, children }: Props) {
  const [scroller] = useState<Scroller>(() => ({
    scroll: { current: null },
    frame: { current: null },
    content: { current: null },
  }));
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroller.scroll.current, [
    scroller,
  ]);
  return (
    <View ref={scroller.frame} collapsable={false} style={styles.frame}>
      <ScrollView ref={scroller.scroll} keyboardShouldPersistTaps="handled">
        <View ref={scroller.content} collapsable={false} style={[styles.content, contentStyle]}>
          <ScrollerContext value={scroller}>{children}</ScrollerContext>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1 },
  content: { ...flow.stack, paddingTop: space.xs, paddingBottom: space.lg },
});
