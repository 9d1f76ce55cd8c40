import { InvalidExport } from '../../ledger/exchange/invalidExport';
import { textOfUtf8 } from '../../utils/utf8';
import { MEGABYTE } from './sizeLimit';

const MAX_VALUE_MB = 4;
const MAX_DEPTH = 32;
const NOT_UTF8 = 'It is not saved as UTF-8 text';
const NOT_JSON = 'Its JSON is damaged';

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = [
  ...'"\\,[]{}',
].map(char => char.charCodeAt(0));

function parse(bytes: string): unknown {
  try {
    return JSON.parse(textOfUtf8(bytes).replace(/^\ufeff/, ''));
  } catch (error) {
    throw new InvalidExport(error instanceof URIError ? NOT_UTF8 : NOT_JSON);
  }
}

/** Gives what to keep of each value of a list, or undefined to keep nothing of it. */
type ValueFilter = (value: unknown) => unknown;

interface OpenList {
  kept: unknown[];
  filter: ValueFilter;
  empty: boolean;
}

/** The name before the list that opens next. Only the end of the outline is searched. */
function nameAtEndOf(outline: string): string | undefined {
  const quoted = /[{,]\s*("(?:[^"\\]|\\.)*")\s*:\s*$/.exec(outline.slice(-1024))?.[1];
  return quoted && (parse(quoted) as string);
}

/**
 * Parses a JSON object whose bulk is in top-level lists, as its bytes arrive. It only finds where a
 * list can be cut; `JSON.parse` reads the pieces, and the outline that is left around the lists.
 */
export class ListParser {
  private readonly lists: unknown[][] = [];
  /** The text outside the lists, with `[n]` in place of list n. */
  private outline = '';
  /** The list that is open, and its text that is not yet parsed. */
  private list: OpenList | undefined;
  private pending = '';
  private depth = 0;
  private inString = false;
  private escaped = false;

  private readonly importFilter: (name: string) => ValueFilter;

  constructor(importFilter: (name: string) => ValueFilter) {
    this.importFilter = importFilter;
  }

  /** Takes the next bytes, one character each. */
  feed(bytes: string): void {
    if (this.depth === 0) this.checkStart(this.outline + bytes);
    let { depth, inString } = this;
    let from = 0;
    let lastComma = -1;
    let at = this.escaped ? 1 : 0;
    for (; at < bytes.length; at += 1) {
      const code = bytes.charCodeAt(at);
      if (inString) {
        if (code === QUOTE) inString = false;
        else if (code === BACKSLASH) at += 1;
      } else if (code === QUOTE) inString = true;
      else if (code === COMMA) {
        if (depth === 2) lastComma = at;
      } else if (code === OPEN_LIST || code === OPEN_OBJECT) {
        depth += 1;
        if (depth > MAX_DEPTH) throw new InvalidExport(`It is nested over ${MAX_DEPTH} deep`);
        if (depth !== 2 || code !== OPEN_LIST) continue;
        this.open(bytes.slice(from, at));
        from = at + 1;
      } else if (code === CLOSE_LIST || code === CLOSE_OBJECT) {
        depth -= 1;
        if (depth !== 1 || !this.list) continue;
        this.take(this.list, bytes.slice(from, at), this.list.empty);
        this.list = undefined;
        from = at;
      }
    }
    Object.assign(this, { depth, inString, escaped: at > bytes.length });

    if (this.list && lastComma >= from) {
      this.take(this.list, bytes.slice(from, lastComma), false);
      from = lastComma + 1;
    }
    this[this.list ? 'pending' : 'outline'] += bytes.slice(from);
    if (Math.max(this.pending.length, this.outline.length) > MAX_VALUE_MB * MEGABYTE) {
      throw new InvalidExport(`It is damaged, or holds one value of over ${MAX_VALUE_MB} MB`);
    }
  }

  finish(): Record<string, unknown> {
    if (!this.outline.includes('{')) throw new InvalidExport('It is empty');
    if (this.depth > 0) {
      throw new InvalidExport('It stops part-way, so it is damaged or was not copied whole');
    }
    return Object.fromEntries(
      Object.entries(parse(this.outline) as object).map(([key, value]) => [
        key,
        Array.isArray(value) ? this.lists[value[0]] : value,
      ]),
    );
  }

  /** Refuses a foreign file at its first bytes. UTF-8's byte-order mark may come first. */
  private checkStart(start: string) {
    if (/^(?:\xff\xfe|\xfe\xff|\0?\{\0)/.test(start)) throw new InvalidExport(NOT_UTF8);
    if (!/^[\xef\xbb\xbf]{0,3}\s*(?:\{|$)/.test(start)) {
      throw new InvalidExport('It is another kind of file. An export is a JSON object');
    }
  }

  private open(before: string) {
    const name = nameAtEndOf(this.outline.slice(-1024) + before);
    this.outline += `${before}[${this.lists.length}`;
    const filter = name === undefined ? (value: unknown) => value : this.importFilter(name);
    this.list = { kept: [], filter, empty: true };
    this.lists.push(this.list.kept);
  }

  private take(list: OpenList, rest: string, mayBeEmpty: boolean) {
    const values = parse(`[${this.pending}${rest}]`) as unknown[];
    // Nothing beside a comma.
    if (values.length === 0 && !mayBeEmpty) throw new InvalidExport(NOT_JSON);
    for (const value of values) {
      const kept = list.filter(value);
      if (kept !== undefined) list.kept.push(kept);
      list.empty = false;
    }
    this.pending = '';
  }
}
