import { graders } from '../../../../utils/graders';
import { foldText } from '../../../../utils/text';
import { withoutCurrency } from './cells/currencies';
import { grades, words, type Role } from './layouts';

// Understands a header that no table has, such as "Variant Inventory Qty", by its words.

const family = (list: string) => new Set(words(list));

const FILLER = family(`a an the of in on at to as for per is my our card cards item product variant
  default current each ea unit single copy string d de`);
const COUNT = family(`quantity quantities qty qnty qtty qte count counts copies units pcs pieces
  stock inventory onhand hand available avail owned have anzahl menge bestand stuck quantite cantidad
  quantita quantidade aantal antal ilosc 数量 枚数 在庫`);
/** With one of these, a count is of what is there now. */
const HELD = family(`current available avail stock inventory onhand hand remaining left owned have
  instock bestand 在庫`);
const COST = family(`cost costs cogs paid buy buying bought purchase purchased spent wholesale
  acquisition ek einkauf einkaufspreis kosten achat cout costo coste compra`);
const SELL = family(
  'sell selling sale ask asking list listed listing retail sticker regular vk vente venta',
);
const MARKET = family(`market mkt low lowest mid high avg average median trend value worth est
  estimated estimate comp comps msrp rrp tcg tcgplayer cardmarket direct wert valeur valor`);
const PRICE = family('price prices preis prix precio prezzo preco prijs pris cena 価格');
const TOTAL = family('total totals lot line ext extended all sum subtotal gesamt');
const CENTS = family('cents pennies pence');
const FOIL = family('foil foils holo holos holofoil reverse rev etched');
const SOLD = family('sold verkauft vendu vendido venduto verkocht');
const DATE = family('date day datum fecha');
const ACQUIRED = family('acquired added entered received obtained');
const CONDITION = family('condition conditions cond cnd zustand etat estado condizione 状態');
const GRADE = family(`grade graded grading grader slab ${graders.join(' ')}`);
const LANGUAGE = family('language lang sprache langue idioma');
const VARIANT = family(`variant variation option finish printing parallel treatment signed auto
  autograph altered first 1st ed`);
const SET = family('set expansion exp edition series erweiterung');
const NUMBER = family('number num no nr #');
const NAME = family('name title');
const STATUS = family('status state availability');
const CURRENCY = family('currency curr ccy wahrung devise moneda');
const NOTES = family('notes note comments comment remarks memo');

/** These make a count or an amount into one that is neither stock nor its price. */
const ELSEWHERE = family(`trade tradelist reorder min minimum max maximum alert incoming committed
  compare reserve code sku policy tracker track currency page`);
/** With these, a header is about no count or amount, whatever its other words. */
const UNRELATED = family(`mana energy ink retreat casting change profit margin gain loss roi percent
  id onsale url link`);
/** What lists often have, and a shop's books do not need. */
const UNNEEDED = family(`upc ean isbn gtin barcode token handle uuid multiverse multiverseid
  image photo position rarity year released weight grams width height length cmc power toughness
  attack atk def defense defence level lore dex pokedex artist type color colour game category categories tags
  binder folder portfolio box bin row slot shelf location cert certification serial pop population
  watchers bids views published taxable tax requires gift enabled visible visibility modified updated`);

/** Headers that only a list of the game's own figures has, in which Cost is not money. */
export const GAME_STATS = family('power toughness lore ink inkable willpower strength attack atk');

/** A header without its currency, or the day of its prices: "Market Price (As of 2026-03-15)". */
export function bare(header: string): string {
  const start = header.slice(0, 200);
  const plain = /[^ -~]/.test(start) ? start.normalize('NFKC') : start;
  return withoutCurrency(plain.replace(/[([]\s*(?:as of|\d+\D\d+\D\d)[^]*/i, ''));
}

export function wordsIn(header: string): string[] {
  const spaced = bare(header.replace(/[_'’]/g, ' '))
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/%/g, ' percent ');
  return foldText(spaced).match(/1st|\p{L}+|\d+|#/gu) ?? [];
}

const having =
  (kind: Set<string>) =>
  (header: string): boolean =>
    wordsIn(header).some(word => kind.has(word));

export const countsWhatIsHeld = having(HELD);
export const namesCount = having(COUNT);
export const namesCost = having(COST);
export const namesPrice = having(new Set([...PRICE, ...SELL]));
export const isInCents = having(CENTS);
export const namesFoil = having(FOIL);
export const namesGrade = having(GRADE);
export const namesLanguage = having(LANGUAGE);
export const namesSale = having(new Set([...SOLD, 'sale']));
export const namesTotal = having(
  family('total totals subtotal sum summe gesamt totale totaal 合計'),
);

/** Whether a text has only words that a header of counts or amounts might: "Total paid". */
export const hasOnlyFigureWords = (text: string) =>
  wordsIn(text).every(
    word =>
      [FILLER, COUNT, COST, SELL, MARKET, PRICE, TOTAL, SOLD].some(kind => kind.has(word)) ||
      /^\d/.test(word) ||
      ['grand', 'sub', 'collection', 'amount', 'profit'].includes(word) ||
      namesTotal(word),
  );

/** Which copies a column counts, where its header says: the "foil" of "Foil Count". */
export function copiesNamedBy(header: string): string {
  const rest = wordsIn(header).filter(word => !COUNT.has(word) && !FILLER.has(word));
  if (grades.has(rest.join(''))) return rest.join(' ');
  if (rest.includes('non')) return '';
  const foil = rest.filter(word => FOIL.has(word)).map(word => word.replace(/s$/, ''));
  return foil.join(' ').replace(/\b[a-z]/g, letter => letter.toUpperCase());
}

export interface Meaning {
  role?: Role;
  /**
   * `sure` when every word is known, `unsure` when one is not, and `aside` when the column is about
   * something else. "Trade Quantity" is a quantity that is set aside.
   */
  certainty: 'sure' | 'unsure' | 'aside';
}

export function meaningOf(header: string): Meaning {
  const all = wordsIn(header);
  const has = (...kinds: Set<string>[]) => all.some(word => kinds.some(kind => kind.has(word)));
  const only = (kinds: Set<string>[], extra = '') =>
    all.every(
      word => [FILLER, ...kinds].some(kind => kind.has(word)) || words(extra).includes(word),
    );
  // What follows "Current Quantity" or "In stock" is a place, whatever that is called.
  const [first = '', second = ''] = all;
  const placed = (HELD.has(first) || first === 'in' || first === 'on') && COUNT.has(second);
  if (placed && !has(PRICE, COST, FOIL, SOLD, TOTAL) && !all.includes('value')) {
    return { role: 'quantity', certainty: 'sure' };
  }
  if (has(CURRENCY) && only([CURRENCY, PRICE, COST, SELL], 'code')) {
    return { role: 'currency', certainty: 'sure' };
  }
  if (has(UNRELATED) || UNRELATED.has(all.join(''))) return { certainty: 'aside' };
  const aside = has(ELSEWHERE) || (has(COUNT) && all[0] === 'low');
  const as = (role: Role, sure: boolean): Meaning => ({
    role,
    certainty: aside ? 'aside' : sure ? 'sure' : 'unsure',
  });

  function amount(): Meaning {
    const known = only(
      [COST, SELL, MARKET, PRICE, TOTAL, CENTS, FOIL, HELD],
      'amount with shipping',
    );
    if (has(COST)) return as(has(TOTAL) ? 'totalCost' : 'cost', known && !has(SELL, FOIL, HELD));
    // The value of an inventory is that of all its copies.
    if (has(TOTAL) || has(COUNT)) return as('totalPrice', known);
    if (has(FOIL) && !all.includes('non')) return as('foilPrice', known);
    return as(has(MARKET) ? 'marketPrice' : 'price', known);
  }

  function count(): Meaning {
    if (has(FOIL) && !all.includes('non')) return as('addedQuantity', false);
    const known = only([COUNT, HELD, NUMBER], 'total reg regular normal non foil');
    return as('quantity', known);
  }

  if (has(SOLD) || (has(DATE) && all.includes('sale'))) {
    if (has(MARKET) || all.includes('last')) return as('marketPrice', false);
    if (has(COUNT, NUMBER, TOTAL)) return as('soldQuantity', false);
    return as('sold', only([SOLD, DATE, PRICE, STATUS], 'sale amount'));
  }
  if (has(DATE)) {
    return has(COST, ACQUIRED) ? as('acquired', true) : { certainty: 'aside' };
  }
  if (all.includes('option')) {
    return has(NAME) ? { certainty: 'aside' } : as('variant', only([VARIANT], 'value 1 2 3'));
  }
  if (has(STATUS) && !has(CONDITION)) return as('sold', only([STATUS, HELD, SELL]));
  // "Qty bought" and "Qty High St" are counts, but "Stock value" is not.
  const worth = has(PRICE) || all.some(word => /^(?:costs?|value|worth)$/.test(word));
  if (has(COUNT) && !worth) return count();
  if (has(PRICE, COST, MARKET) || (has(SELL) && only([SELL]))) return amount();
  if (has(HELD) && only([HELD]) && !only([])) return count();
  if (has(NUMBER) && all.includes('cards')) return as('quantity', false);
  if (aside || has(UNNEEDED)) return { certainty: 'aside' };
  if (has(CONDITION)) return as('condition', only([CONDITION, GRADE, STATUS]));
  if (has(NUMBER)) {
    return all.includes('item')
      ? { certainty: 'aside' }
      : as('number', only([NUMBER, SET], 'collector'));
  }
  const described = [VARIANT, FOIL, GRADE, LANGUAGE, NAME];
  if (has(VARIANT, FOIL, GRADE, LANGUAGE) && only(described, 'details company co edition')) {
    return as('variant', true);
  }
  if (has(SET)) return as('set', only([SET, NAME]));
  if (has(NAME)) return as('name', only([NAME], 'english en full player pokemon'));
  return has(NOTES) ? as('notes', only([NOTES])) : { certainty: 'unsure' };
}
