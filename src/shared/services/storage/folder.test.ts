import 'fake-indexeddb/auto';
import { phone } from '../../../../test/fakes/phoneFiles';
import { openFolder } from './folder';
import { openFolder as openBrowserFolder } from './folder.web';

describe.each(['browser', 'ios', 'android'] as const)('a folder on %s', platform => {
  const open = platform === 'browser' ? openBrowserFolder : openFolder;
  beforeEach(() => {
    if (platform === 'browser') globalThis.indexedDB = new IDBFactory();
    else phone.reset(platform);
  });

  test('starts empty', async () => {
    expect(await open('ledger').list()).toEqual([]);
    expect(await open('ledger').read('a')).toBeNull();
  });

  test('keeps appends in order, and has them when opened again', async () => {
    const folder = open('ledger');
    const parts = Array.from({ length: 12 }, (_, at) => `\n${'x'.repeat(at * at)}${at}`);
    for (const part of parts) await folder.append('a', part);
    expect(await open('ledger').read('a')).toBe(parts.join(''));
  });

  test('carries every ASCII character', async () => {
    const ascii = String.fromCharCode(...Array(128).keys());
    await open('ledger').append('a', ascii);
    expect(await open('ledger').read('a')).toBe(ascii);
  });

  test('tells an empty file from none', async () => {
    const folder = open('ledger');
    await folder.append('a', '');
    expect(await folder.read('a')).toBe('');
    await folder.append('a', 'one');
    await folder.append('a', '');
    expect(await folder.read('a')).toBe('one');
  });

  test('keeps files and folders apart', async () => {
    const [ledger, catalog] = [open('ledger'), open('catalog')];
    await ledger.append('a', '1');
    await ledger.append('ab', '2');
    await catalog.append('a', '3');
    expect((await ledger.list()).sort()).toEqual(['a', 'ab']);
    await ledger.remove('a');
    expect(await ledger.list()).toEqual(['ab']);
    expect([await ledger.read('ab'), await catalog.read('a')]).toEqual(['2', '3']);
  });

  test('removes a file, there or not, and can start it afresh', async () => {
    const folder = open('ledger');
    await folder.remove('a');
    await folder.append('a', 'first');
    await folder.append('a', 'second');
    await folder.remove('a');
    expect(await folder.read('a')).toBeNull();
    await folder.append('a', 'new');
    expect(await folder.read('a')).toBe('new');
  });
});

describe.each(['ios', 'android'] as const)('trouble on %s', platform => {
  const path = () => `${phone.documents}/ledger/a`;
  beforeEach(async () => {
    phone.reset(platform);
    await openFolder('ledger').append('a', 'kept');
  });

  test('an append to a file that cannot be opened rejects', async () => {
    phone.unwritable.add(path());
    await expect(openFolder('ledger').append('a', 'more')).rejects.toThrow();
  });

  test('an append on a full disk rejects, and harms nothing before it', async () => {
    phone.freeBytes = 2;
    await expect(openFolder('ledger').append('a', 'more')).rejects.toThrow();
    expect(await openFolder('ledger').read('a')).toBe('keptmo');
  });

  test('a file that cannot be read is not a missing file', async () => {
    phone.unreadable.add(path());
    await expect(openFolder('ledger').read('a')).rejects.toThrow();
  });

  test('a removal that leaves the file rejects', async () => {
    phone.undeletable.add(path());
    await expect(openFolder('ledger').remove('a')).rejects.toThrow();
  });

  test('files are found after the Documents folder moves', async () => {
    phone.moveDocuments('/updated/Documents');
    expect(await openFolder('ledger').read('a')).toBe('kept');
  });

  test('only a folder that asks is left out of backups', async () => {
    await openFolder('catalog', { backedUp: false }).append('a', 'names');
    expect([...phone.notBackedUp]).toEqual([`${phone.documents}/catalog`]);
  });
});
