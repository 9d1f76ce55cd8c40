import { foldText } from '../../../../utils/text';
import type { Condition } from '../../../model/records';

// What other apps and sellers call things. Headers and words are written as `wordKey` gives them.

/** What a column can hold. */
export const roleLabels = {
  name: 'Name',
  set: 'Set',
  number: 'Number',
  variant: 'Variant',
  condition: 'Condition',
  quantity: 'Quantity',
  addedQuantity: 'Copies to add',
  amongQuantity: 'Among the count',
  soldQuantity: 'Copies sold',
  price: 'Sell price',
  marketPrice: 'Market price',
  foilPrice: 'Foil price',
  totalPrice: 'Total price',
  cost: 'Buy price',
  totalCost: 'Total cost',
  currency: 'Currency',
  acquired: 'Acquired date',
  notes: 'Notes',
  sold: 'Sold mark',
  wished: 'Wish list',
  id: 'This app’s id',
} as const;

export type Role = keyof typeof roleLabels;

/** What each column holds; undefined for one that is not used. */
export type Roles = readonly (Role | undefined)[];

const oneOf =
  (...roles: Roles) =>
  (role: Role | undefined) =>
    roles.includes(role);

export const isCount = oneOf('quantity', 'addedQuantity', 'amongQuantity', 'soldQuantity');
export const isPrice = oneOf('price', 'marketPrice', 'foilPrice', 'totalPrice');
export const isCost = oneOf('cost', 'totalCost');
export const isMoney = (role: Role | undefined) => isPrice(role) || isCost(role);
/** Several columns can have one of these roles. */
export const isRepeatable = oneOf('variant', 'addedQuantity', 'amongQuantity', 'sold');

/** A header or keyword as the tables spell it: folded, with no spaces or punctuation. */
export const wordKey = (text: string) => foldText(text).replace(/[^\p{L}\d#]/gu, '');

export const words = (list: string) => list.trim().split(/\s+/);

/**
 * The usual headers. Roles take columns in this order, each the first of its headers that is still
 * free. Any other header is understood by its words, in `headerWords.ts`.
 */
export const roleHeaders: [Role, string[]][] = [
  [
    'name',
    words(`cardname productname name itemname card cards product item simplename title description
      nom nombre nome karte kartenname carte carta player pokemon subject`),
  ],
  ['set', words('setname set expansionname expansion editionname edition series')],
  ['set', words('setcode editioncode expansioncode')],
  [
    'number',
    words(`collectornumber cardnumber number collectorno cardno collector# card# setnumber num no #
      nummer`),
  ],
  ['condition', words('cardcondition condition cond zustand etat estado')],
  [
    'quantity',
    words(`totalquantity quantity qty count copies instock stock onhand quantityonhand have owned
      units amount anzahl menge quantite cantidad`),
  ],
  ['addedQuantity', words('addtoquantity')],
  [
    'price',
    words(`myprice priceoverride tcgmarketplaceprice sellprice sellingprice saleprice sell
      askingprice asking listprice retailprice retail stickerprice price priceeach unitprice
      verkaufspreis preis prix precio`),
  ],
  [
    'marketPrice',
    words(`tcgmarketprice marketprice marketvalue market currentvalue price value trend mid avg`),
  ],
  [
    'cost',
    words(`buyprice purchaseprice pricebought pricepaid averagecostpaid costprice unitcost costeach
      costpercard mycost cost paid buy boughtfor buyingprice acquiredprice einkaufspreis`),
  ],
  ['totalCost', words('totalcost totalpaid')],
  ['currency', words('purchasepricecurrency currency')],
  [
    'acquired',
    words(`acquireddate acquired dateacquired datebought purchasedate datepurchased purchased
      dateadded added date datum`),
  ],
  ['notes', words('notes note comments comment remarks')],
  ['wished', words('bindertype watchlist wishlist')],
  ['id', words('cardshoppointid')],
];

/** Every column with one of these headers adds to the variant. */
export const variantHeaders = words(`variant variance printing finish foil holo reverseholo edition
  1stedition firstedition language lang gradingcompany grader grade graded sealed signed altered
  alter alteredart misprint artistproof proxy promo playset`);

/** Columns that name a product only to the app that wrote them. */
export const productIdHeaders = words(
  'idproduct idarticle productid tcgplayerid scryfallid sku manaboxid',
);

/** Columns that the rows of one product share, where only the first has its name. */
export const parentHeaders = words('handle urlhandle parent parentid parentsku productid itemid');

/** A grade, and the seller's word for it where HP alone would say too little. */
export type Grade = [condition: Condition, word?: string];

const graded = (list: string, grade: Grade) => words(list).map(word => [word, grade] as const);

export const grades = new Map([
  ...graded('nm m mt mint nearmint nmm nmmint nearmintmint nearmintorbetter new', ['NM']),
  ...graded('brandnew likenew packfresh', ['NM']),
  ...graded('unopened sealed factorysealed newfactorysealed', ['NM', 'Sealed']),
  ...graded('lp sp ex gd excellent good lightlyplayed slightlyplayed goodlightlyplayed', ['LP']),
  ...graded('lightplayed lightplay verygood vg', ['LP']),
  ...graded('mp pl played moderatelyplayed moderateplay mediumplayed', ['MP']),
  ...graded('hp heavilyplayed heavyplay', ['HP']),
  ...graded('damaged dmg dm d', ['HP', 'Damaged']),
  ...graded('poor po', ['HP', 'Poor']),
]);

/** Cardmarket's scale, on which these two are a step worse. */
const europeanGrades = new Map([
  ...graded('lightplayed', ['MP']),
  ...graded('played', ['HP', 'Played']),
]);

const europeanCodes = new Map([
  ...europeanGrades,
  ...graded('lp', ['MP']),
  ...graded('pl', ['HP', 'Played']),
]);

const spelled = (names: Record<string, string>) =>
  Object.entries(names).flatMap(([name, list]) => words(list).map(word => [word, name] as const));

/** How variants are spelled here. What an ordinary card has needs no word. */
export const variantWords = new Map(
  spelled({
    '': `normal regular standard nonfoil nonholo ungraded notgraded raw loose none na normalwear
      default defaulttitle english en eng`,
    Foil: 'foil',
    Etched: 'etched etchedfoil foiletched',
    Holofoil: 'holofoil',
    'Reverse Holofoil': 'reverseholofoil',
    '1st Edition': '1stedition firstedition 1sted',
    Altered: 'alter altered alteredart',
    Signed: 'signed',
    Japanese: 'japanese ja jp',
    German: 'german de',
    French: 'french fr',
    Spanish: 'spanish es',
    Italian: 'italian it',
    Portuguese: 'portuguese pt',
    Korean: 'korean ko kr',
    Russian: 'russian ru',
    Chinese: 'chinese simplifiedchinese chinesesimplified zhcn zhs',
    'Traditional Chinese': 'traditionalchinese chinesetraditional zhtw zht',
  }),
);

export const wishWords = new Set(words('list wishlist'));

/** An app whose files are known by their headers, and what is peculiar to them. */
export interface Source {
  name: string;
  marks: string[];
  grades?: ReadonlyMap<string, Grade>;
  /** Headers that mean something of their own here, or nothing of use. */
  headers?: Record<string, Role | null>;
  /** Its languages, which it writes as numbers from 1. */
  languages?: string[];
  /** It writes a cost of zero where it has none. */
  zeroCostIsUnknown?: boolean;
  /** It fills in the market price where no cost was typed. */
  costMayBeMarket?: boolean;
  /** It lists products that are not held, with no quantity. */
  blankQuantityIsNone?: boolean;
  setIsCode?: boolean;
  monthFirst?: boolean;
  /** The currency of amounts, which the file does not name. */
  currency?: string;
  /** Its variants are already as the seller wants them. */
  verbatim?: boolean;
}

export const sources: Source[] = [
  { name: 'Card Shop Point', marks: ['cardshoppointid'], verbatim: true },
  {
    name: 'TCGplayer',
    marks: ['tcgplayerid', 'addtoquantity'],
    blankQuantityIsNone: true,
    currency: 'USD',
  },
  { name: 'TCGplayer', marks: ['simplename', 'productid'], currency: 'USD' },
  { name: 'Collectr', marks: ['averagecostpaid'], zeroCostIsUnknown: true },
  {
    name: 'ManaBox',
    marks: ['manaboxid'],
    grades: europeanGrades,
    zeroCostIsUnknown: true,
    costMayBeMarket: true,
  },
  {
    name: 'Dragon Shield',
    marks: ['tradequantity', 'pricebought'],
    grades: europeanGrades,
    zeroCostIsUnknown: true,
    monthFirst: true,
  },
  // Its Cost is the mana cost.
  { name: 'Deckbox', marks: ['tradelistcount', 'myprice'], headers: { cost: null } },
  {
    name: 'Moxfield',
    marks: ['tradelistcount', 'collectornumber'],
    zeroCostIsUnknown: true,
    setIsCode: true,
  },
  {
    name: 'Cardmarket',
    marks: ['idarticle', 'idproduct'],
    grades: europeanCodes,
    languages: words('en fr de es it zhs ja pt ru ko zht'),
  },
  {
    name: 'PriceCharting',
    marks: ['consolename', 'includestring'],
    headers: { consolename: 'set', includestring: 'variant', costbasisinpennies: 'cost' },
    zeroCostIsUnknown: true,
    currency: 'USD',
  },
];
