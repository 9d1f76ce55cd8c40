import { link, Shop } from './shop';

/** A show from Friday 1 to Sunday 3 January, after one sale in November. */
export function threeDayShow() {
  const shop = new Shop();
  const at = (dayKey: string, time: string) => {
    shop.now = Date.parse(`${dayKey}T${time}-05:00`);
    return { dayKey };
  };
  const card = shop.addItem({ buyCents: 12_000 });
  shop.sell(500, at('2026-11-14', '10:00'));
  shop.sell(2000, { ...at('2027-01-01', '17:00'), cardNames: ['Eevee'] });
  shop.trade(3000, { ...at('2027-01-02', '16:45'), cardNames: ['Lugia'], otherCostCents: 5000 });
  shop.sell(30_000, { ...at('2027-01-02', '09:05'), links: [link(card)] });
  shop.buyIn(14_000, { ...at('2027-01-02', '11:30'), cardCount: 40 });
  shop.sell(20_000, { ...at('2027-01-02', '13:00'), cardCount: 5 });
  shop.sell(4500, { ...at('2027-01-02', '14:00'), method: 'venmo', cardNames: ['Mew'] });
  shop.addCost(7500, 'Table', '2027-01-02');
  shop.buyIn(2500, { ...at('2027-01-03', '10:00'), method: 'zelle' });
  return shop.entries;
}
