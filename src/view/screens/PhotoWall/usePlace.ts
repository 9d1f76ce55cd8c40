import { useLayoutEffect, useRef, useState } from 'react';
import type { LongListRef } from '../../elements/shell/LongList';
import type { WallRow } from './WallRows';

/** Whether a row has the heading, or the first photo, of one that was laid out at another width. */
function holds(row: WallRow, other: WallRow): boolean {
  if (!('tiles' in row && 'tiles' in other)) return row.key === other.key;
  return row.tiles.some(photo => photo.id === other.tiles[0]?.id);
}

/** Props that make the wall's list anew for another width, with the same photo at its top. */
export function usePlace(rows: readonly WallRow[], width: number) {
  const ref = useRef<LongListRef<WallRow>>(null);
  const top = useRef<WallRow>(undefined);
  const [start, setStart] = useState({ width, index: 0 });
  useLayoutEffect(() => {
    if (start.width === width) return;
    setStart({ width, index: rows.findIndex(row => top.current && holds(row, top.current)) });
  }, [rows, start, width]);
  return {
    key: start.width,
    ref,
    initialScrollIndex: start.index > 0 ? start.index : undefined,
    onScroll() {
      top.current = rows[ref.current?.getFirstVisibleIndex() ?? 0];
    },
  };
}
