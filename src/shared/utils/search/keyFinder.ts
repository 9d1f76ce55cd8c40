/* eslint-disable no-bitwise -- the index is a table of bits */
import type { Steps } from '../steps';
import type { Search, Tier } from './search';
import { KEY_START, keyFromSpaced, type SearchKey } from './searchKey';

const BLOCK_KEYS = 16;
const BUCKETS = 2 ** 14;
const SPACE = 32;

/** Letters are given by their codes. A pair is a triple that starts with 0. */
const bucketOf = (a: number, b: number, c: number) => (a * 1369 + b * 37 + c) & (BUCKETS - 1);

/** The buckets of runs that every key which holds this text has. */
function bucketsIn(text: string): number[] {
  const buckets: number[] = [];
  const add = (run: string, at: number) =>
    buckets.push(bucketOf(run.charCodeAt(at - 1), run.charCodeAt(at), run.charCodeAt(at + 1)));
  const letters = text.split(' ').join('');
  if (letters.length === 2) add(`\0${letters}`, 1);
  for (let at = 1; at < letters.length - 1; at += 1) add(letters, at);
  for (let at = 1; at < text.length - 1; at += 1) {
    if (text[at - 1] === ' ' || text[at + 1] === ' ') add(text, at);
  }
  return buckets;
}

/** The places of the first keys, up to `most`, that match a search in the way of this tier. */
export type KeyFinder = (search: Search, tier: Tier, most: number) => number[];

/**
 * Searches many trimmed spaced keys without reading them all. It keeps one bit for each block of
 * keys and each run: two or three letters, whatever gaps are between them, or three characters at a
 * word's edge. Only the blocks that have all of a search's runs are read.
 */
export function* keyFinder(keys: readonly string[]): Steps<KeyFinder> {
  const blockCount = Math.ceil(keys.length / BLOCK_KEYS);
  const rowLength = Math.ceil(blockCount / 32);
  const bits = new Int32Array(rowLength * BUCKETS);
  const blocks: SearchKey[] = [];

  function addBlock(block: number) {
    const part = keys.slice(block * BLOCK_KEYS, (block + 1) * BLOCK_KEYS);
    const text = `${KEY_START} ${part.join(` ${KEY_START} `)} `;
    blocks.push(keyFromSpaced(text));
    const column = block >>> 5;
    const bit = 1 << (block % 32);
    // `a` and `b` are the last two letters, and `gapAt` is the place of the last space.
    for (let at = 0, end = text.length, a = 0, b = 0, gapAt = 0; at < end; at += 1) {
      const c = text.charCodeAt(at);
      const afterFirstLetter = gapAt === at - 2;
      if (afterFirstLetter || c === SPACE) {
        const edge = bucketOf(afterFirstLetter ? SPACE : a, b, c) * rowLength + column;
        bits[edge] = (bits[edge] ?? 0) | bit;
      }
      if (c === SPACE) {
        gapAt = at;
        continue;
      }
      const pair = bucketOf(0, b, c) * rowLength + column;
      const triple = bucketOf(a, b, c) * rowLength + column;
      bits[pair] = (bits[pair] ?? 0) | bit;
      bits[triple] = (bits[triple] ?? 0) | bit;
      a = b;
      b = c;
    }
  }
  for (let block = 0; block < blockCount; block += 1) {
    if (block % 32 === 0) yield block / blockCount;
    addBlock(block);
  }

  return (search, tier, most) => {
    const rows = bucketsIn(tier.lead)
      .concat(...tier.rest.map(bucketsIn))
      .map(bucket => bucket * rowLength);
    const found: number[] = [];
    for (let column = 0; column < rowLength; column += 1) {
      let maybe = -1;
      for (let at = 0; at < rows.length && maybe !== 0; at += 1) {
        maybe &= bits[(rows[at] ?? 0) + column] ?? 0;
      }
      for (let block = column * 32; maybe !== 0; block += 1, maybe >>>= 1) {
        const list = maybe & 1 ? blocks[block] : undefined;
        if (list === undefined) continue;
        const places = search.placesIn(list, tier);
        for (let at = 0; at < places.length; at += 1) {
          if (found.push(block * BLOCK_KEYS + (places[at] ?? 0)) >= most) return found;
        }
      }
    }
    return found;
  };
}
