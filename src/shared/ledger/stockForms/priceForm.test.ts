import { Shop } from '../../../../test/shop';
import { dollars } from '../../../../test/till';
import { changeEach } from '../changes/bulk';
import { asTheyAre, planRepricing, pricer, repriced } from '../changes/stock/prices';
import { noRepricing, priceRuleOf } from './priceForm';

const ruleOf = fields => priceRuleOf({ ...noRepricing, ...fields }, dollars);

test.each([
  [{ percent: '12.25' }, [0, 11, 1128, 4827]],
  [{ percent: ' 70,0 %', direction: 'lower' }, [0, 3, 302, 1290]],
  [{ percent: '99', direction: 'lower' }, [0, 1, 10, 43]],
  [{ stepCents: 25 }, [0, 25, 1000, 4300]],
  [{ percent: '5', stepCents: 100 }, [0, 100, 1100, 4500]],
  [{ stepCents: 500 }, [0, 500, 1000, 4500]],
  [{ minimum: '$0.50' }, [0, 50, 1005, 4300]],
  [{ stepCents: 100, minimum: '1.50' }, [0, 150, 1000, 4300]],
])('%j turns no price, $0.10, $10.05 and $43 into %j', (fields, prices) => {
  expect([0, 10, 1005, 4300].map(pricer(ruleOf(fields).rule))).toEqual(prices);
});

test.each([
  { percent: '100', direction: 'lower' },
  { percent: '-5' },
  { percent: 'ten' },
  { percent: '.' },
])('%j is named, and changes no price', fields =>
  expect(ruleOf(fields)).toMatchObject({
    rule: asTheyAre,
    problems: { percent: expect.any(String) },
  }),
);

test('a plan gives the stock’s price before and after, and applied twice changes it once', () => {
  const shop = new Shop();
  const item = shop.addItem({ sellCents: 1005, left: 3 });
  const plan = planRepricing([shop.stockOf(item)], ruleOf({ percent: '10' }).rule);
  expect([plan.beforeCents, plan.afterCents]).toEqual([3015, 3318]);
  [1, 2].forEach(() => shop.bulk(changeEach(plan.changes, repriced)));
  expect(shop.item(item).sellCents).toBe(1106);
});

test.each([
  [{ percent: '10', direction: 'lower', stepCents: 100 }, [25, 900]],
  [{ percent: '10', direction: 'lower', stepCents: 100, minimum: '0.50' }, [50, 900]],
  [{ percent: '1', stepCents: 500 }, [500, 1005]],
])('rounding takes no sticker against the rate of %j', (fields, prices) => {
  const shop = new Shop();
  const items = [25, 1005].map(sellCents => shop.addItem({ sellCents }));
  const { rule } = ruleOf(fields);
  shop.reprice(rule.rate, rule);
  expect(items.map(item => shop.item(item).sellCents)).toEqual(prices);
});
