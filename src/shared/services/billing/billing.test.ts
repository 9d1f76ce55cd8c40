import { Platform } from 'react-native';
import native from '../../../../modules/billing/src/NativeBilling';
import { PLAY_BASE_PLAN_ID, PREMIUM_PRODUCT_ID } from '../../../config/product';
import { billing } from './billing';

jest.mock('../../../../modules/billing/src/NativeBilling', () => ({
  __esModule: true,
  default: {
    getPrice: jest.fn(),
    subscribe: jest.fn(),
    getEntitlement: jest.fn(),
    syncPurchases: jest.fn(),
    startObserving: jest.fn(),
    onPurchasesChanged: jest.fn(),
  },
}));

const owned = { reference: '2000000123', reliable: true };
const none = { reference: null, reliable: true };
const noneWhileOffline = { reference: null, reliable: false };

const answers =
  (body, status = 200) =>
  async () =>
    new Response(JSON.stringify(body), { status });
const unreachable = () => Promise.reject(new TypeError('Network request failed'));

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  jest.spyOn(globalThis, 'fetch').mockImplementation(unreachable);
});
afterEach(() => jest.useRealTimers());

describe('isActive', () => {
  test.each([
    ['says active', answers({ status: 'active' }), 'active'],
    ['says inactive', answers({ status: 'inactive' }), 'inactive'],
    ['says unknown', answers({ status: 'unknown' }), 'active'],
    ['is unreachable', unreachable, 'active'],
    ['fails', answers({ status: 'inactive' }, 500), 'active'],
    ['answers null', answers(null), 'active'],
    ['is a Wi-Fi sign-in page', async () => new Response('<html>'), 'active'],
  ])('with a purchase on the device and a backend that %s', async (_, backend, expected) => {
    native.getEntitlement.mockResolvedValue(owned);
    fetch.mockImplementation(backend);
    expect(await billing.isActive()).toBe(expected);
  });

  test('a backend that never answers is given up on', async () => {
    jest.useFakeTimers();
    native.getEntitlement.mockResolvedValue(owned);
    fetch.mockImplementation(
      (_, { signal }) => new Promise((__, reject) => signal.addEventListener('abort', reject)),
    );
    const status = billing.isActive();
    await jest.runAllTimersAsync();
    expect(await status).toBe('active');
  });

  test.each([
    ['ios', 'apple'],
    ['android', 'google'],
  ])('%s sends the store and the reference, and nothing else', async (os, store) => {
    jest.replaceProperty(Platform, 'OS', os);
    native.getEntitlement.mockResolvedValue(owned);
    await billing.isActive();
    const [url, { method, body }] = fetch.mock.calls[0];
    expect([method, new URL(url).pathname]).toEqual(['POST', '/subscription']);
    expect(JSON.parse(body)).toEqual({ store, reference: owned.reference });
  });

  test('no purchase ends Premium only when the device is online', async () => {
    native.getEntitlement.mockResolvedValueOnce(none).mockResolvedValueOnce(noneWhileOffline);
    expect(await billing.isActive()).toBe('inactive');
    expect(await billing.isActive()).toBe('unknown');
    expect(fetch).not.toHaveBeenCalled();
  });

  test('a store that fails leaves the status unknown', async () => {
    native.getEntitlement.mockRejectedValue(new Error('disconnected'));
    expect(await billing.isActive()).toBe('unknown');
  });

  test('a check that began before a purchase does not undo it', async () => {
    let answer;
    native.getEntitlement.mockReturnValueOnce(new Promise(resolve => (answer = resolve)));
    native.getEntitlement.mockResolvedValue(owned);
    native.subscribe.mockResolvedValue('active');
    const status = billing.isActive();
    await billing.subscribe();
    answer(none);
    expect(await status).toBe('active');
  });

  test('a release never calls the development address', async () => {
    jest.replaceProperty(globalThis, '__DEV__', false);
    native.getEntitlement.mockResolvedValue(owned);
    expect(await billing.isActive()).toBe('active');
    expect(fetch.mock.calls.filter(([url]) => !url.startsWith('https://'))).toEqual([]);
  });
});

describe('restore', () => {
  test('reads the purchases after they are synced', async () => {
    native.getEntitlement.mockResolvedValue(none);
    expect(await billing.restore()).toBe('inactive');
    native.syncPurchases.mockImplementation(async () =>
      native.getEntitlement.mockResolvedValue(owned),
    );
    expect(await billing.restore()).toBe('active');
  });

  test('a dismissed sign-in can confirm Premium but not end it', async () => {
    native.syncPurchases.mockRejectedValue(new Error('userCancelled'));
    native.getEntitlement.mockResolvedValueOnce(owned).mockResolvedValueOnce(none);
    expect(await billing.restore()).toBe('active');
    expect(await billing.restore()).toBe('unknown');
  });
});

test.each(['active', 'pending', 'cancelled'])('a purchase can end %s', async result => {
  native.subscribe.mockResolvedValue(result);
  expect(await billing.subscribe()).toBe(result);
  expect(native.subscribe).toHaveBeenCalledWith(PREMIUM_PRODUCT_ID, PLAY_BASE_PLAN_ID);
});

test('an unavailable store rejects, and no demo store stands in', async () => {
  native.getPrice.mockRejectedValue(new Error('unavailable'));
  native.subscribe.mockRejectedValue(new Error('unavailable'));
  await expect(billing.getPrice()).rejects.toThrow('unavailable');
  await expect(billing.subscribe()).rejects.toThrow('unavailable');
  expect(billing.demo).toBeNull();
});

test('a purchase left over from the last run reaches the first listener', async () => {
  const nativeListeners = new Set();
  native.onPurchasesChanged.mockImplementation(listener => {
    nativeListeners.add(listener);
    return { remove: () => nativeListeners.delete(listener) };
  });
  native.startObserving.mockImplementation(() => nativeListeners.forEach(listener => listener()));
  native.getEntitlement.mockResolvedValue(owned);

  let stop;
  expect(await new Promise(resolve => (stop = billing.onChange(resolve)))).toBe('active');
  stop();
  expect(nativeListeners.size).toBe(0);
});
