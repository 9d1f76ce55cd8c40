import { billing } from '../../services/billing/billing';
import { loadSettings } from '../../services/settings';
import { createAppStore } from '../store';
import { launch } from '../launch/launch';
import { buyPremium, checkPremium, restorePremium, watchPremium } from './premiumThunks';
import { changeSettings } from './settingsSlice';

jest.mock('../../services/billing/billing', () => ({
  billing: { subscribe: jest.fn(), restore: jest.fn(), isActive: jest.fn(), onChange: jest.fn() },
}));

const shop = jest.mocked(billing);
const LONG_AGO = '2020-01-01T00:00:00.000Z';

async function openApp(premiumActive: boolean) {
  const store = createAppStore();
  await store.dispatch(launch());
  await store.dispatch(changeSettings({ premiumActive, premiumCheckedAt: LONG_AGO }));
  return store;
}

test.each([
  [true, 'unknown', true, 'unavailable'],
  [false, 'unknown', false, 'unavailable'],
  [true, 'inactive', false, 'none'],
  [false, 'active', true, 'active'],
  [true, 'active', true, 'active'],
] as const)('Premium %s, told %s, becomes %s', async (before, answer, after, outcome) => {
  shop.isActive.mockResolvedValue(answer);
  shop.restore.mockResolvedValue(answer);

  await (await openApp(before)).dispatch(checkPremium());
  const checked = await loadSettings();
  expect(checked.premiumActive).toBe(after);
  expect(checked.premiumCheckedAt === LONG_AGO).toBe(answer === 'unknown');

  expect(await (await openApp(before)).dispatch(restorePremium())).toBe(outcome);
  expect((await loadSettings()).premiumActive).toBe(after);
});

test('a pending purchase starts Premium only once the store approves it', async () => {
  const store = await openApp(false);
  store.dispatch(watchPremium());
  shop.subscribe.mockResolvedValue('pending');
  expect(await store.dispatch(buyPremium())).toBe('pending');
  expect((await loadSettings()).premiumActive).toBe(false);

  shop.onChange.mock.calls[0][0]('active');
  expect((await loadSettings()).premiumActive).toBe(true);
});
