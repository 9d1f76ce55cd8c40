import { useEffect, useState } from 'react';

/**
 * The value, one render late, so that a tap or a key is answered before the rows that it changes.
 * Unlike `useDeferredValue`, that later render is never abandoned halfway, which breaks a list.
 */
export function useTrailing<Value>(value: Value): Value {
  const [trailing, setTrailing] = useState(value);
  useEffect(() => setTrailing(value), [value]);
  return trailing;
}
