import { foldText } from '../../../../utils/text';
import { withoutCurrency } from './currencies';
import {
  productIdHeaders,
  roleHeaders,
  sources,
  variantHeaders,
  type Role,
  type Source,
} from './layouts';

/** What each column holds; undefined for one that is not used. */
export type Roles = readonly (Role | undefined)[];

/** A header or keyword as the tables spell it: folded, with no spaces or punctuation. */
export const wordKey = (text: string) => foldText(text).replace(/[^\p{L}\d#]/gu, '');

/** "Market Price (As of 2026-03-15)" and "Price USD" are still prices. */
export const headerKey = (header: string) =>
  wordKey(withoutCurrency(foldText(header).replace(/[([].*/, '')));

export function recognise(header: readonly string[]): { roles: Roles; source?: Source } {
  const keys = header.map(headerKey);
  const source = sources.find(({ marks }) => marks.every(mark => keys.includes(mark)));
  const roles: (Role | undefined)[] = keys.map(() => undefined);
  const free = new Set(keys.filter(key => !source?.ignored?.includes(key)));
  for (const [role, headers] of roleHeaders) {
    const key = roles.includes(role) ? undefined : headers.find(wanted => free.has(wanted));
    if (key === undefined) continue;
    free.delete(key);
    roles[keys.indexOf(key)] = role;
  }
  return {
    source,
    roles: roles.map(
      (role, at) => role ?? (variantHeaders.includes(keys[at] ?? '') ? 'variant' : undefined),
    ),
  };
}

/** How much a row looks like a header. One known word may be a card's, unless it means "name". */
export function headerScore(cells: readonly string[]): number {
  const known = recognise(cells).roles.filter(Boolean);
  return known.length > 1 || known[0] === 'name' ? known.length : 0;
}

export const isProductId = (header: string) => productIdHeaders.includes(headerKey(header));

/** The roles after the seller gives one to a column. Only a variant can come from several. */
export function withRole(roles: Roles, column: number, role: Role | undefined): Roles {
  return roles.map((held, at) =>
    at === column ? role : held === role && role !== 'variant' ? undefined : held,
  );
}

const moneyRoles: Roles = ['price', 'marketPrice', 'cost', 'totalCost'];

export const isMoney = (role: Role | undefined) => moneyRoles.includes(role);
