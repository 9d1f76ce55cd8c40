/** Remembers a result for as long as the immutable object that it came from is in use. */
export function perObject<K extends object, V>(compute: (key: K) => V): (key: K) => V {
  const results = new WeakMap<K, V>();
  return key => {
    let result = results.get(key);
    if (result === undefined) {
      result = compute(key);
      results.set(key, result);
    }
    return result;
  };
}

/** Remembers a result for each text, for as long as the function that it returns is in use. */
export function perText<V>(compute: (text: string) => V): (text: string) => V {
  const results = new Map<string, V>();
  return text => {
    let result = results.get(text);
    if (result === undefined && !results.has(text)) results.set(text, (result = compute(text)));
    return result as V;
  };
}
