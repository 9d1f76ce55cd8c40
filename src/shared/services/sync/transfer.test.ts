import { Platform } from 'react-native';
import { phone } from '../../../../test/fakes/phoneFiles';
import { sheets } from '../../../../test/fakes/phoneTransfer';
import { transfer } from './transfer';

const cached = () => [...phone.files.keys()].filter(path => path.startsWith(phone.caches));
const send = async (name, write, to) => (await transfer.make(name, write))(to);

describe.each(['ios', 'android'] as const)('on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    phone.reset(platform);
    sheets.reset();
  });

  test.each(['share', 'device'] as const)('text and bytes leave whole by %s', async to => {
    sheets.readerAnswers = true;
    expect(await send('my cards.csv', append => append('Flabébé 🔥'), to)).toBe(true);
    await send('a.zip', (_, appendBytes) => appendBytes('\0\xff'), to);
    expect(sheets.sent).toEqual([
      { name: 'my cards.csv', type: 'text/csv', bytes: Buffer.from('Flabébé 🔥'), to },
      { name: 'a.zip', type: 'application/zip', bytes: Buffer.from([0, 255]), to },
    ]);
  });

  test('a file that did not leave says so, and can be offered again', async () => {
    const offer = await transfer.make('a.json', append => append('{}'));
    sheets.dismissed = true;
    expect(await offer('device')).toBe(false);
    Object.assign(sheets, { dismissed: false, saveFails: true });
    await expect(offer('device')).rejects.toThrow('could not be saved there');
    sheets.saveFails = false;
    expect(await offer('device')).toBe(true);
    expect([sheets.sent.length, cached()]).toEqual([1, []]);
  });

  test('a shared file stays for its reader, and only iOS knows that it has one', async () => {
    const offer = await transfer.make('a.zip', append => append('PK'));
    expect(await offer('share')).toBe(platform === 'ios' ? true : null);
    if (platform === 'android') await offer('device');
    sheets.dismissed = true;
    expect(await send('b.zip', append => append('PK'), 'share')).toBe(
      platform === 'ios' ? false : null,
    );
    await transfer.make('c.zip', append => append('PK'));
    const names = cached().map(path => path.slice(-5));
    expect(names).toEqual(platform === 'ios' ? ['a.zip', 'c.zip'] : ['a.zip', 'b.zip', 'c.zip']);
  });

  test('the copy of a file that was open at a kill is swept, and nothing else', async () => {
    phone.put(`${phone.caches}/images/a.jpg`, 'another library’s');
    sheets.chosen = '{}';
    await transfer.pick();
    await transfer.sweep();
    expect(cached()).toEqual([`${phone.caches}/images/a.jpg`]);
  });
});
