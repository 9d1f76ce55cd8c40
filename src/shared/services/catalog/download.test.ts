import { downloadCatalog } from './download';

// React Native's own XMLHttpRequest, over a network that the test plays.
const mockListeners = new Map();
const mockNetwork = {
  addListener(event, listener) {
    mockListeners.set(event, listener);
    return { remove: () => mockListeners.delete(event) };
  },
  sendRequest: jest.fn((...args) => args[8](1)),
  abortRequest: jest.fn(),
};
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  get default() {
    return mockNetwork;
  },
}));

const emit = (event, ...args) => mockListeners.get(event)?.([1, ...args]);
const respond = (status, headers = {}) => emit('didReceiveNetworkResponse', status, headers);
/** As on Android, the event's own counts say nothing. */
const send = text => emit('didReceiveNetworkIncrementalData', text, 0, -1);
const end = (error = '') => emit('didCompleteNetworkResponse', error, false);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  globalThis.XMLHttpRequest = jest.requireActual(
    'react-native/Libraries/Network/XMLHttpRequest',
  ).default;
});
afterEach(() => jest.useRealTimers());

test('a slow download reports progress and finishes, having sent nothing about the user', async () => {
  const progress = jest.fn();
  const download = downloadCatalog(progress);
  respond(200, { 'x-catalog-bytes': '8' });
  for (const part of ['ab', 'cd', 'efgh']) {
    jest.advanceTimersByTime(50_000);
    send(part);
  }
  end();
  expect(await download).toBe('abcdefgh');
  expect(progress.mock.calls.flat()).toEqual([0, 0.25, 0.5, 1]);
  const [method, , url, headers, body, , , , , withCookies] = mockNetwork.sendRequest.mock.calls[0];
  expect([method, url, headers, body, withCookies]).toEqual([
    'GET',
    'http://127.0.0.1:4545/catalog',
    {},
    undefined,
    false,
  ]);
});

test.each([
  ['could not be reached', () => end('offline')],
  ['error 503', () => respond(503)],
  ['cut off', () => [respond(200), send('{"ver'), end('reset')]],
  ['stalled', () => jest.advanceTimersByTime(60_000)],
  ['stalled', () => [respond(200), send('{"ver'), jest.advanceTimersByTime(60_000)]],
  ['64 MB', () => respond(200, { 'X-Catalog-Bytes': String(2 ** 26 + 1) })],
  ['64 MB', () => [respond(200), send('x'.repeat(2 ** 26 + 1))]],
])('a download stops and says "%s"', async (cause, network) => {
  const download = downloadCatalog(() => undefined);
  network();
  await expect(download).rejects.toThrow(cause);
  expect(mockListeners.size).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});
