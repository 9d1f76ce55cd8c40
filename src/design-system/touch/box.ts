export interface Point {
  x: number;
  y: number;
}

/** An area of the window, in the coordinates of a touch's `pageX` and `pageY`. */
export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export const pointOf = (touch: { pageX: number; pageY: number }): Point => ({
  x: touch.pageX,
  y: touch.pageY,
});

export function around({ x, y }: Point, reach: number): Box {
  return { left: x - reach, top: y - reach, width: 2 * reach, height: 2 * reach };
}

export function contains({ left, top, width, height }: Box, { x, y }: Point): boolean {
  return x >= left && x <= left + width && y >= top && y <= top + height;
}

/** What two boxes share, if that is more than an edge. */
export function overlap(a: Box, b: Box): Box | null {
  const left = Math.max(a.left, b.left);
  const top = Math.max(a.top, b.top);
  const width = Math.min(a.left + a.width, b.left + b.width) - left;
  const height = Math.min(a.top + a.height, b.top + b.height) - top;
  return width >= 1 && height >= 1 ? { left, top, width, height } : null;
}
