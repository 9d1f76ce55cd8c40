/* eslint-disable no-bitwise -- the index is a table of bits */
import type { Steps } from '../steps';

const BLOCK_LINES = 16;
const BUCKET_BITS = 13;
/** Starts a line, so a word that begins with it is found only there. */
export const LINE_START = '\n';

/** Letters are given by their codes. A pair is a triple that starts with 0. */
const bucketOf = (a: number, b: number, c: number) =>
  Math.imul(a * 16381 + b * 127 + c, 0x9e3779b1) >>> (32 - BUCKET_BITS);

/** The first lines, up to `most`, that hold every word. */
export type LineFinder = (words: readonly string[], most: number) => number[];

/**
 * Finds words in many short lines without reading them all. For each run of two or three letters it
 * keeps one bit for each block of lines, and only blocks that have all of a word's runs are read.
 */
export function* lineFinder(lines: readonly string[]): Steps<LineFinder> {
  const blockCount = Math.ceil(lines.length / BLOCK_LINES);
  const rowLength = Math.ceil(blockCount / 32);
  const bits = new Int32Array(rowLength << BUCKET_BITS);
  const blocks: string[] = [];

  function addBlock(block: number) {
    const first = block * BLOCK_LINES;
    const text = LINE_START + lines.slice(first, first + BLOCK_LINES).join(LINE_START);
    blocks.push(text);
    const column = block >>> 5;
    const bit = 1 << (block % 32);
    for (let at = 1, a = 0, b = text.charCodeAt(0); at < text.length; at += 1) {
      const c = text.charCodeAt(at);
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

  function rowsOf(word: string): number[] {
    const rows: number[] = [];
    for (let at = word.length === 2 ? 1 : 2; at < word.length; at += 1) {
      const a = at > 1 ? word.charCodeAt(at - 2) : 0;
      rows.push(bucketOf(a, word.charCodeAt(at - 1), word.charCodeAt(at)) * rowLength);
    }
    return rows;
  }

  return (words, most) => {
    const rows = words.flatMap(rowsOf);
    const longestFirst = [...words].sort((a, b) => b.length - a.length);
    const holdsAll = (text: string) => longestFirst.every(word => text.includes(word));
    const lead = longestFirst[0] ?? '';
    const found: number[] = [];
    for (let column = 0; column < rowLength; column += 1) {
      let maybe = -1;
      for (let at = 0; at < rows.length; at += 1) maybe &= bits[(rows[at] ?? 0) + column] ?? 0;
      for (let block = column * 32; maybe !== 0; block += 1, maybe >>>= 1) {
        const text = maybe & 1 ? blocks[block] : undefined;
        if (text === undefined || !holdsAll(text)) continue;
        for (let at = text.indexOf(lead); at >= 0;) {
          const start = text.lastIndexOf(LINE_START, at);
          const end = text.indexOf(LINE_START, at + 1);
          if (holdsAll(text.slice(start, end < 0 ? text.length : end))) {
            const before = text.slice(0, start).split(LINE_START).length - 1;
            if (found.push(block * BLOCK_LINES + before) >= most) return found;
          }
          at = end < 0 ? -1 : text.indexOf(lead, end);
        }
      }
    }
    return found;
  };
}
