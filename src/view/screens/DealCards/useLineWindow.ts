import clamp from 'lodash-es/clamp';
import range from 'lodash-es/range';
import sortBy from 'lodash-es/sortBy';
import union from 'lodash-es/union';
import { useEffect, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useLayout } from '../../../design-system/layout';

/** The least of the screen's height that a sheet's header and footer take. */
const CHROME = 240;

/**
 * Which lines of a long list to draw: those in sight, and those beside the `cursor`, wherever it
 * is. A list library mounts rows a moment late or hands their inputs to other rows, and either
 * would lose the keys typed straight after Enter.
 */
export function useLineWindow(count: number, lineHeight: number, cursor: number, inUse: boolean) {
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);
  const { height } = useLayout();
  const [room, setRoom] = useState<number>();
  const inSight = Math.ceil((room ?? height - CHROME) / lineHeight);
  const [first, setFirst] = useState(() => Math.max(0, cursor + 2 - inSight));
  // A finger can outrun a redraw, so lines are drawn ahead of it once it has moved the list.
  const [spare, setSpare] = useState(0);

  // The cursor's line stays in sight with the one below it, also as the keyboard rises.
  useEffect(() => {
    if (room === undefined || !inUse) return;
    const top = cursor * lineHeight;
    const y = Math.min(top, Math.max(offset.current, top + 2 * lineHeight - room));
    if (y !== offset.current) scroll.current?.scrollTo({ y, animated: false });
  }, [cursor, inUse, lineHeight, room]);

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onLayout: event => setRoom(event.nativeEvent.layout.height),
    onScroll(event) {
      offset.current = event.nativeEvent.contentOffset.y;
      setFirst(Math.floor(offset.current / lineHeight));
      setSpare(inSight);
    },
  };
  const between = (from: number, to: number) => range(clamp(from, 0, count), clamp(to, 0, count));
  const lines = union(
    between(first - spare, first + inSight + spare),
    between(cursor - 1, cursor + 2),
  );
  return { scroll, scrollProps, lines: sortBy(lines) };
}
