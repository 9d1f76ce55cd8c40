import sumBy from 'lodash-es/sumBy';

/** What these units of stock are priced at. */
export function priceOfUnits(cards: readonly { sellCents: number; units: number }[]): number {
  return sumBy(cards, card => card.sellCents * card.units);
}
