import { indexCards, type CatalogCard, type CatalogIndex } from '../../utils/search/catalogIndex';
import { Refusal } from '../../utils/refusal';
import { paced, type OnProgress } from '../pace';

export interface Catalog {
  version: string;
  index: CatalogIndex;
}

const isCard = (card: Partial<CatalogCard>) =>
  typeof card.name === 'string' &&
  typeof card.game === 'string' &&
  typeof card.setName === 'string';

function parse(text: string): { version: string; cards: CatalogCard[] } {
  try {
    const { version, cards } = JSON.parse(text);
    if (typeof version === 'string' && cards.every(isCard)) return { version, cards };
  } catch {
    // Whatever is not JSON, or has no list of cards, is refused below.
  }
  throw new Refusal('What arrived is not a card database. This Wi-Fi may need you to sign in');
}

/** Turns a download into a catalog, in slices. One malformed card refuses the whole of it. */
export async function buildCatalog(text: string, onProgress: OnProgress): Promise<Catalog> {
  const { version, cards } = parse(text);
  const index = await paced(indexCards(cards), onProgress);
  if (!index.keys) throw new Refusal('The server’s card database is empty');
  return { version, index };
}
