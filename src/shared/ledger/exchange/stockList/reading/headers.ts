import { bare, meaningOf, type Meaning } from './headerWords';
import {
  productIdHeaders,
  roleHeaders,
  sources,
  variantHeaders,
  wordKey,
  type Role,
  type Source,
} from './layouts';
import { MAX_COLUMNS } from './samples';

const MOST_HEADER_CHARS = 60;

const headerKey = (header: string) => wordKey(bare(header));

export function sourceOf(header: readonly string[]): Source | undefined {
  const keys = header.map(headerKey);
  return sources.find(({ marks }) => marks.every(mark => keys.includes(mark)));
}

const usual = new Map<string, Role>([
  ...variantHeaders.map(key => [key, 'variant'] as const),
  ...[...roleHeaders].reverse().flatMap(([role, keys]) => keys.map(key => [key, role] as const)),
]);

export interface Header extends Meaning {
  title: string;
  key: string;
  /** The tables have it, so its words were not needed. */
  usual: boolean;
}

/** What a header says of its column, before any cell is seen. */
export function readHeader(title: string, source?: Source): Header {
  const key = headerKey(title);
  const own = new Map(Object.entries(source?.headers ?? {})).get(key);
  if (own === null || productIdHeaders.includes(key)) {
    return { title, key, usual: false, certainty: 'aside' };
  }
  if (own) return { title, key, usual: false, certainty: 'sure', role: own };
  const role = usual.get(key);
  if (role) return { title, key, usual: true, certainty: 'sure', role };
  return { title, key, usual: false, ...meaningOf(title) };
}

/** How much a row looks like a header. One known word may be a card's, unless it means "name". */
export function headerScore(cells: readonly string[]): number {
  const roles = new Set<Role | undefined>();
  for (const cell of cells.slice(0, MAX_COLUMNS)) {
    // Most rows that are tried are cards, whose long texts and figures need no closer look.
    if (cell.length > MOST_HEADER_CHARS || /^\s*[\d$]/.test(cell)) continue;
    const { role, certainty } = readHeader(cell);
    // A card's row may well say "Foil" or "Sold".
    if (certainty === 'sure' && role !== 'variant' && role !== 'sold') roles.add(role);
  }
  return roles.size > 1 || roles.has('name') ? roles.size : 0;
}
