import { storedValue } from './keyValue';

test('a value is stored as it was when it was given, however long the write waits', async () => {
  const stored = storedValue('form');
  const values = { back: ['1'] };
  const writing = stored.write(values);
  values.back[0] = '0';
  await writing;
  expect(await stored.read()).toEqual({ back: ['1'] });
});
