const stored = new Map();
globalThis.localStorage = {
  getItem: key => stored.get(key) ?? null,
  setItem: (key, value) => stored.set(key, value),
  removeItem: key => stored.delete(key),
};

function openPage() {
  jest.resetModules();
  return require('./billing.web').billing;
}

beforeEach(() => stored.clear());

test('a demo purchase is restored after a reload, until it is ended', async () => {
  expect(await openPage().subscribe()).toBe('active');

  const billing = openPage();
  expect(await billing.restore()).toBe('active');
  const listener = jest.fn();
  billing.onChange(listener);
  billing.demo.endSubscription();
  expect(listener).toHaveBeenCalledWith('inactive');
  expect(await openPage().restore()).toBe('inactive');
});

test('a failed or cancelled demo purchase buys nothing', async () => {
  const billing = openPage();
  billing.demo.setOutcome('cancels');
  expect(await billing.subscribe()).toBe('cancelled');
  billing.demo.setOutcome('fails');
  await expect(billing.subscribe()).rejects.toThrow();
  expect(await billing.restore()).toBe('unknown');
  expect(await billing.isActive()).toBe('inactive');
});
