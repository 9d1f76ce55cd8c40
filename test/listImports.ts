import { planImport, type ImportChoices } from '../src/shared/ledger/exchange/stockList/importing';
import { matchList } from '../src/shared/ledger/exchange/stockList/match';
import { readCards } from '../src/shared/ledger/exchange/stockList/reading/readCards';
import { stockListOf } from '../src/shared/ledger/exchange/stockList/reading/stockList';
import { TableReader } from '../src/shared/ledger/exchange/stockList/reading/table';
import { runSteps, Shop } from './shop';

export const books = { code: 'USD', symbol: '$', digits: 2, decimalMark: '.' };

/** Import cards, then Apply. */
export function importList(shop: Shop, text: string, choices: Partial<ImportChoices> = {}) {
  const reader = new TableReader();
  reader.feed(text, true);
  const { cards } = runSteps(readCards(stockListOf(reader.finish()), books, shop.today));
  const match = runSteps(matchList(shop.ledger, cards));
  const { receipt, change } = planImport(
    match,
    { costRule: { by: 'nothing' }, updatePrices: true, recount: false, ...choices },
    { id: shop.newId(), now: shop.now, today: shop.today },
  );
  return { match, receipt, stored: shop.bulk(change) };
}
