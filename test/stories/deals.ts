import { keys } from '../keys';
import type { Story } from './story';

const PRICE = 'Price the cards';

const costing = (name: string, cost: string) => new RegExp(`^${name}, .*cost \\$${cost}$`, 'm');

export const dealStories: Story[] = [
  {
    name: '54: a forgotten card joins 50 that have no values',
    async play({ tap, sees }) {
      await tap('Buy-in', ...keys('100'), 'Card count', ...keys('50'));
      await tap('Add cards to inventory', 'Done', /^Buy-in, /, 'Add a forgotten card', '5', 'Add');
      await sees('every copy takes an equal share', 'I pay them $100 for 51 cards');
      await tap('Done');
      await sees(costing('Card 2', '1.96'), costing('50 cards', '98.04'), 'Cards in: 51');
    },
  },
  {
    name: '55: the rest of the cards are worth one amount together',
    async play({ tap, sees }) {
      await tap('Buy-in', 'Card count', ...keys('40'), PRICE, ...keys('150+100+50+30+36'));
      await sees('35 with no value');
      await tap('$36 for the rest', '70%', 'Done', /^Buy-in, /);
      await sees('Amount paid\n$256.20', costing('36 cards', '25.20'));
    },
  },
  {
    name: '56: my unlisted card has a value and a cost, and the trade’s money is on Sell',
    async play({ tap, fill, sees }) {
      await tap('Trade-in', PRICE, ...keys('50'), '80%', 'My cards', ...keys('50+'));
      await tap(/^Change Unlisted card/);
      await fill('Cost', '20');
      await sees('They pay me $10: my $50 for their $50 at 80%');
      await tap('Done');
      await sees('Trades: +$10.00');
      await tap(/^Trade-in, /);
      await sees(costing('Card 1', '10.00'), 'Cards given: 1 unlisted');
    },
  },
  {
    name: '75: a buy-in is five taps, three priced cards are thirteen, and names come later',
    async play({ tap, fill, sees }) {
      await tap('Buy-in', '1', '4', '0', 'Done');
      await sees('Buy-in saved: $140.00');
      await tap('Buy-in', PRICE, ...keys('100+60+40'), '70%', 'Done', /^Buy-in, 3 cards/);
      await sees(costing('Card 1', '70.00'), costing('Card 2', '42.00'), 'Amount paid\n$140.00');
      await tap('Name the cards');
      await fill('Card 2, buy-in Jan 6, $60.00', 'Ho-Oh');
      await tap('Done');
      await sees(costing('Ho-Oh', '42.00'), 'Card names: Ho-Oh');
      await tap('Back', 'Complete Sale', ...keys('100'));
      await sees('Card 1, buy-in Jan 6, $100.00');
    },
  },
];
