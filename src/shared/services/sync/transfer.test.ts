import { phone } from '../../../../test/fakes/phoneFiles';
import { sheets } from '../../../../test/fakes/phoneTransfer';
import { transfer } from './transfer';

const cached = () => [...phone.files.keys()].filter(path => path.startsWith(phone.caches));

describe.each(['ios', 'android'] as const)('on %s', platform => {
  beforeEach(() => {
    phone.reset(platform);
    sheets.reset();
  });

  test.each(['share', 'device'] as const)('text and bytes leave whole by %s', async to => {
    expect(await transfer.send('my cards.csv', append => append('Flabébé 🔥'), to)).toBe(true);
    await transfer.send('a.zip', (_, appendBytes) => appendBytes('\0\xff'), to);
    expect(sheets.sent).toEqual([
      { name: 'my cards.csv', type: 'text/csv', bytes: Buffer.from('Flabébé 🔥'), to },
      { name: 'a.zip', type: 'application/zip', bytes: Buffer.from([0, 255]), to },
    ]);
  });

  test('a file that did not leave says so, and can be offered again', async () => {
    const offer = await transfer.make('a.json', append => append('{}'));
    sheets.dismissed = true;
    expect([await offer('share'), await offer('device')]).toEqual([false, false]);
    Object.assign(sheets, { dismissed: false, saveFails: true });
    await expect(offer('device')).rejects.toThrow('could not be saved there');
    sheets.saveFails = false;
    expect(await offer('device')).toBe(true);
    expect([sheets.sent.length, cached()]).toEqual([1, []]);
  });

  test('the copy of a file that was open at a kill is swept, and nothing else', async () => {
    phone.put(`${phone.caches}/images/a.jpg`, 'another library’s');
    sheets.chosen = '{}';
    await transfer.pick();
    await transfer.sweep();
    expect(cached()).toEqual([`${phone.caches}/images/a.jpg`]);
  });
});
