import { readFileSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import vm from 'node:vm';
import type { Platform } from './native/device';
import type { Engine, Realm } from './native/host';

/** What V8 has and Hermes lacks. */
const MISSING = `
  console WebAssembly SharedArrayBuffer Atomics Iterator Object.groupBy Map.groupBy
  Array.prototype.toSorted Array.prototype.toSpliced Array.prototype.toReversed
  Intl.PluralRules Intl.RelativeTimeFormat Intl.ListFormat Intl.Segmenter Intl.Locale
  Intl.DisplayNames`;

/** On iOS, Hermes has no `formatToParts` for numbers, and takes the calendar from the tag alone. */
const ON_IOS = `
  delete Intl.NumberFormat.prototype.formatToParts;
  Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
    construct: (Format, [tag, options]) => new Format(tag, { ...options, calendar: undefined }),
  });`;

/** Compiles a bundle once, and gives a function that makes a bare context for each launch. */
export function nodeEngines(bundle: string, platform: Platform): () => Engine {
  const script = new vm.Script(readFileSync(bundle, 'utf8'), { filename: bundle });
  const likeHermes = new vm.Script(
    MISSING.replace(/\S+/g, 'delete globalThis.$&;') + (platform === 'ios' ? ON_IOS : ''),
  );
  return () => {
    const realm = vm.createContext(vm.constants.DONT_CONTEXTIFY) as Realm;
    likeHermes.runInContext(realm);
    Object.assign(realm, { atob, btoa, TextEncoder, HermesInternal: { hasPromise: () => true } });
    return { realm, runBundle: () => script.runInContext(realm), microtasks: () => setImmediate() };
  };
}
