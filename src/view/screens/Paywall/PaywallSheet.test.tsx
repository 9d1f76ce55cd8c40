import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { Provider } from 'react-redux';
import { showToast } from '../../../shared/redux/session/toastSlice';
import { createAppStore } from '../../../shared/redux/store';
import { billing } from '../../../shared/services/billing/billing';
import { PaywallSheet } from './PaywallSheet';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('../../../shared/services/billing/billing', () => ({
  billing: { getPrice: jest.fn(), subscribe: jest.fn(), demo: null },
}));

const shop = jest.mocked(billing);
const goBack = jest.fn();
const press = (name: string, role = 'button') =>
  act(async () => {
    fireEvent.press(screen.getByRole(role, { name }));
  });

async function openPaywall(params = {}, store = createAppStore()) {
  render(
    <Provider store={store}>
      <PaywallSheet navigation={{ goBack, isFocused: () => true }} route={{ params }} />
    </Provider>,
  );
  await act(async () => undefined);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  shop.getPrice.mockResolvedValue('4,99 €');
});
afterEach(() => jest.useRealTimers());

test('on a phone, nothing is for sale until the store gives its price', async () => {
  shop.getPrice.mockRejectedValueOnce(new Error('offline'));
  await openPaywall();
  expect(screen.getByText('Store unavailable, try again later')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();

  await press('Retry');
  expect(screen.getByText('4,99 € a month')).toBeVisible();
  expect(screen.queryByText(/unavailable|demo/i)).toBeNull();
});

test('a double tap buys once, and a pending payment is neither a failure nor Premium', async () => {
  let answer;
  shop.subscribe.mockReturnValue(new Promise(resolve => (answer = resolve)));
  await openPaywall();
  await press('Subscribe');
  await press('Subscribe');
  await act(async () => answer('pending'));
  expect(shop.subscribe).toHaveBeenCalledTimes(1);
  expect(screen.getByText(/has yet to approve/)).toBeVisible();
  expect(screen.queryByText(/unavailable/)).toBeNull();
  expect(goBack).not.toHaveBeenCalled();
});

test('links to this phone’s own store, and says when a page does not open', async () => {
  await openPaywall();
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No browser'));
  await press('Privacy policy', 'link');
  expect(screen.getByText('“Privacy policy” could not be opened')).toBeVisible();

  await press('Manage subscription', 'link');
  const store = Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com/store';
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    expect.stringContaining(`https://${store}/account/subscriptions`),
  );
});

test.each([
  [{ reason: 'sale' }, null],
  [{ reason: 'item', saved: 'Mew saved' }, 'Mew saved'],
])('opened for %j, it confirms only what that tap stored', async (params, confirmed) => {
  const store = createAppStore();
  store.dispatch(showToast('Sale saved: $45.00, Cash'));
  await openPaywall(params, store);
  expect(screen.queryAllByText(/saved/).map(text => text.props.children)[0] ?? null).toBe(
    confirmed,
  );
});
