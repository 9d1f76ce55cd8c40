/** What the phones' Hermes has built in, and the older one on npm lacks. */
import { Buffer } from 'buffer';
import { WebAssembly } from 'polywasm';
import { englishIntl } from './intl';

function at<Item>(this: ArrayLike<Item>, index: number) {
  return this[index < 0 ? this.length + index : index];
}

for (const { prototype } of [Array, String]) {
  Object.defineProperty(prototype, 'at', { value: at, configurable: true, writable: true });
}

Object.assign(globalThis, {
  atob: (text: string) => Buffer.from(text, 'base64').toString('latin1'),
  btoa: (bytes: string) => Buffer.from(bytes, 'latin1').toString('base64'),
  Intl: englishIntl,
  // The rest is for the stand-in, whose Yoga is compiled to WebAssembly.
  WebAssembly,
  Buffer,
  console: { log: print, warn: print, error: print },
});

declare function print(text: string): void;
