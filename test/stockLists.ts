import { seededRandom } from './generate';

// Small lists of made-up stock, in the layouts that sellers' other apps export.

const TCGPLAYER =
  'TCGplayer Id,Product Line,Set Name,Product Name,Title,Number,Rarity,Condition,TCG Market Price,TCG Direct Low,TCG Low Price With Shipping,TCG Low Price,Total Quantity,Add to Quantity,TCG Marketplace Price,Photo URL';
const MANABOX =
  'Binder Name,Binder Type,Name,Set code,Set name,Collector number,Foil,Rarity,Quantity,ManaBox ID,Scryfall ID,Purchase price,Misprint,Altered,Condition,Language,Purchase price currency';

export const stockLists = {
  tcgplayerSeller: `${TCGPLAYER}
"1","Pokemon","Jungle","Jungle Booster Box","","","","Unopened","900.00","","","","1","0","950.0000",""
"2","Pokemon Japan","Shiny Treasure","Mew ex","","076/190","RR","Near Mint Holofoil - Japanese","2.10","","","","3","-1","2.2500",""
"3","Magic","Alpha","Shock","","12","C","Lightly Played","0.06","","","","0","0","0.0300",""
"4","Magic","Alpha","Opt","","13","C","Damaged Foil","0.50","","","","4","0","0.2000",""
`,
  tcgplayerApp: `${TCGPLAYER}
5,Lorcana,Origins,Old Bridge,,9/204,Common,Near Mint,0.035,,,,,6,,
6,Lorcana,Origins,New Bridge,,10/204,Common,Near Mint,1.005,,,,,,,
`,
  tcgplayerAppOld: `Quantity,Name,Simple Name,Set,Card Number,Set Code,Printing,Condition,Language,Rarity,Product ID,SKU
2,Opt (Borderless),Opt,Ixalan,65,XLN,Foil,Moderately Played,English,Common,1,2
`,
  collectr: `Portfolio Name,Category,Set,Product Name,Card Number,Rarity,Variance,Grade,Card Condition,Average Cost Paid,Quantity,Market Price (As of 2026-01-02),Price Override,Watchlist,Date Added,Notes
Main,Pokemon,Fossil,Gengar,5,Holo Rare,1st Edition,PSA 9,Near Mint,0.0000,1,310.50,0,false,2026-01-02,; 
Main,Pokemon,Fossil,Ditto,18,Rare,Normal,Ungraded,Heavily Played,2.5000,2,6.10,7,false,2026-01-01,top loader
Main,Pokemon,Fossil,Lapras,10,Rare,Normal,Ungraded,Near Mint,0,1,20,0,true,2026-01-01,
`,
  manaBox: `${MANABOX}
Wants,list,Black Lotus,LEA,Alpha,232,normal,rare,1,1,a,9000.0,false,false,near_mint,en,USD
Red,binder,"Krenko, Mob Boss",M13,Magic 2013,138,foil,rare,2,2,b,4.5,false,false,near_mint,de,USD
Deck,deck,"Krenko, Mob Boss",M13,Magic 2013,138,foil,rare,1,2,b,4.5,false,false,mint,de,USD
Red,binder,Séance,DKA,Dark Ascension,20,normal,rare,1,3,c,0.25,false,true,light_played,en,USD
Red,binder,+2 Mace,AFR,Forgotten Realms,1,normal,common,4,4,d,0.0,false,false,played,en,USD
`,
  dragonShield: `"sep=,"
Folder Name,Quantity,Trade Quantity,Card Name,Set Code,Set Name,Card Number,Condition,Printing,Language,Price Bought,Date Bought,AVG,LOW,TREND
Box,2,0,Fog,M10,Magic 2010,182,LightPlayed,Normal,French,0.10,3/4/2021,0.20,0.02,0.15
`,
  moxfield: `"Count","Tradelist Count","Name","Edition","Condition","Language","Foil","Tags","Last Modified","Collector Number","Alter","Proxy","Purchase Price"
"1","1","Fog","m10","Played","English","etched","","2026-05-15 13:52:30.943000","182","False","True",""
`,
  deckbox: `Count,Tradelist Count,Name,Edition,Edition Code,Card Number,Condition,Language,Foil,Signed,My Price,Cost,Price,Scryfall ID
1,0,Sol Ring,Commander,cmd,261,Good (Lightly Played),English,,signed,$0.00,1,$1.54,a
3,0,Fog,Magic 2010,m10,182,Poor,Japanese,foil,,$2.00,{G},$0.13,b
`,
  square: `Token,Item Name,Variation Name,SKU,Category,Price,Default Unit Cost,Archived,Current Quantity High St
T1,Fossil Pack,Regular,P,Sealed,5.00,3.25,N,48
T2,Ditto,Lightly Played,S,Singles,8.00,4.00,N,2
T3,Grab bag,Regular,,,variable,,N,
`,
  shopify: `Handle,Title,Option1 Name,Option1 Value,Variant Grams,Variant Inventory Qty,Variant Price,Variant Compare At Price,Image Src,Cost per item,Status
fog,Fog,Condition,Near Mint,2,5,0.50,0.75,a.jpg,0.10,active
fog,,,Heavily Played Foil,2,3,0.25,,,0.05,
fog,,,,,,,,b.jpg,,
`,
  ebay: `Item number,Title,Available quantity,Format,Currency,Start price,Current price,Sold quantity,Watchers,Start date,Condition
200000000001,Onix Base Set,6,FIXED_PRICE,USD,1.5,1.5,3,12,Jan-02-26 10:00:00 PST,Ungraded
`,
  priceCharting: `id,product-name,console-name,price-in-pennies,include-string,condition-string,cost-basis-in-pennies,quantity,grading-company,grading-cert-id
7,Lapras #10,Pokemon Fossil,9950,CGC 9,Normal wear,4000,1,CGC,123
7,Lapras #10,Pokemon Fossil,700,Ungraded,Normal wear,0,3,,
`,
  cardmarket: `idArticle;idProduct;English Name;Local Name;Exp.;Exp. Name;Price;Language;Condition;Foil?;Amount;onSale
8;9;Fog;Brouillard;M10;Magic 2010;0.40;2;LP;X;3;1
9;9;Fog;Fog;M10;Magic 2010;0.10;1;PL;;5;1
`,
  cardmarketIds: `idProduct;groupCount;price;idLanguage;condition;isFoil
100001;1;12.00;1;2;
`,
};

/** A ManaBox collection of so many different cards, "Card 1" first, each of two copies. */
export function manaBoxList(rows: number): string {
  const random = seededRandom(rows);
  const pick = (...options: string[]) => options[Math.floor(random() ** 3 * options.length)];
  const lines = [MANABOX];
  for (let row = 1; row <= rows; row += 1) {
    const name = row % 9 === 0 ? `"Card ${row}, the Séer"` : `Card ${row}`;
    const set = `S${row % 130},The Set of Year ${row % 130},${row % 420}`;
    const ids = `${row},e98d5321-ec09-456c-a9ea-${String(row).padStart(12, '0')}`;
    const cost = (1 + Math.floor(random() ** 4 * 2000)) / 100;
    const state = `false,false,${pick('near_mint', 'excellent', 'played')},${pick('en', 'de')}`;
    lines.push(
      `Box,binder,${name},${set},${pick('normal', 'foil')},rare,2,${ids},${cost},${state},USD`,
    );
  }
  return `${lines.join('\n')}\n`;
}
