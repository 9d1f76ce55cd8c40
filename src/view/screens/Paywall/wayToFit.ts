import { freeLimits, type Limited } from '../../../shared/ledger/changes/limits';
import { figureOf, many } from '../../elements/records/countText';

const nouns: Record<Limited, string> = {
  sale: 'order',
  item: 'inventory card',
  buyin: 'buy-in',
  tradein: 'trade-in',
};

/** How many records must go before the free plan takes `wanted` more. */
export function wayToFit(what: Limited, used: number, wanted = 1): string {
  const over = used + wanted - freeLimits[what];
  const room = freeLimits[what] - used;
  if (wanted > freeLimits[what]) {
    return room > 0
      ? `There is room for ${room} of these ${figureOf(wanted)}. Leave out ${figureOf(over)}, or subscribe`
      : `There is room for none of these ${figureOf(wanted)}. To add even one, delete ${many(1 - room, nouns[what])}, or subscribe`;
  }
  const adding = wanted > 1 ? `these ${wanted}` : 'another';
  return `To add ${adding}, delete ${many(over, nouns[what])}, or subscribe`;
}
