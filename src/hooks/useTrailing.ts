import { useEffect, useState } from 'react';

/**
 * The value, one frame late, so that a tap or a key is answered before what it changes is drawn.
 * Unlike `useDeferredValue`, that later render is never abandoned halfway, which breaks a list,
 * nor set back by each slice of history that comes in.
 */
export function useTrailing<Value, First = Value>(value: Value, first: Value | First = value) {
  const [trailing, setTrailing] = useState(first);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setTrailing(value))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return trailing;
}
