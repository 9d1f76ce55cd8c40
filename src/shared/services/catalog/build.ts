import { indexCards, type CatalogCard, type CatalogIndex } from '../../ledger/catalogIndex';
import { Refusal } from '../../ledger/records';

const INVALID = 'What arrived is not a card database. This network may want you to sign in first';
/** The longest stretch of work between two frames. */
const SLICE_MS = 24;

export interface Catalog {
  version: string;
  index: CatalogIndex;
}

const nextFrame = () => new Promise<void>(resolve => setTimeout(resolve));

function parse(text: string): { version: string; cards: (Partial<CatalogCard> | null)[] } {
  try {
    const { version, cards } = JSON.parse(text);
    if (typeof version === 'string' && Array.isArray(cards)) return { version, cards };
  } catch {
    // Refused below, as a wrong shape is.
  }
  throw new Refusal(INVALID);
}

/** Turns a download into a catalog, in slices. Anything malformed refuses the whole of it. */
export async function buildCatalog(
  text: string,
  onProgress: (fraction: number) => void,
): Promise<Catalog> {
  await nextFrame();
  const { version, cards } = parse(text);
  let read = 0;
  function* checked(): Generator<CatalogCard> {
    for (const card of cards) {
      const { name, game, setName } = card ?? {};
      if (typeof name !== 'string' || typeof game !== 'string' || typeof setName !== 'string') {
        throw new Refusal(INVALID);
      }
      read += 1;
      yield { name, game, setName };
    }
  }

  const steps = indexCards(checked());
  let step: IteratorResult<void, CatalogIndex>;
  do {
    await nextFrame();
    const until = Date.now() + SLICE_MS;
    do step = steps.next();
    while (!step.done && Date.now() < until);
    onProgress(read / Math.max(1, cards.length));
  } while (!step.done);
  if (!step.value.keys) throw new Refusal('The server’s card database is empty');
  await nextFrame();
  return { version, index: step.value };
}
