import { phone } from '../../../../test/fakes/phoneFiles';
import { downloadCatalog } from '../../services/catalog/download';
import { openFolder } from '../../services/storage/folder';
import { lineOf } from '../../services/storage/lines';
import { launch } from '../launch/launch';
import { createAppStore } from '../store';
import { installCatalog, loadCatalog } from './catalogThunks';

jest.mock('../../services/catalog/download');

const bodyOf = (version: string, ...names: string[]) =>
  JSON.stringify({ version, cards: names.map(name => ({ name, game: 'Pokémon', setName: '' })) });
const catalogFiles = () => [...phone.files.keys()].filter(path => path.includes('/catalog/'));

async function openApp() {
  phone.relaunch();
  const store = createAppStore();
  await store.dispatch(launch());
  await store.dispatch(loadCatalog());
  return {
    store,
    async install(body: string) {
      jest.mocked(downloadCatalog).mockResolvedValue(body);
      await store.dispatch(installCatalog());
      return store.getState().catalog.download;
    },
    get installed() {
      const { catalog, settings } = store.getState();
      return [settings.catalogVersion, ...(catalog.search?.names('fla') ?? [])];
    },
  };
}

async function appWithCatalog() {
  const app = await openApp();
  await app.install(bodyOf('old', 'Flabébé'));
  return app;
}

test('a download replaces the catalog, outside backups, and survives a relaunch', async () => {
  const app = await appWithCatalog();
  expect(await app.install(bodyOf('new', 'Flareon'))).toEqual({ phase: 'installed' });
  expect(app.installed).toEqual(['new', 'Flareon']);
  expect((await openApp()).installed).toEqual(['new', 'Flareon']);
  expect(catalogFiles()).toHaveLength(1);
  expect(phone.notBackedUp).toContain(`${phone.documents}/catalog`);
});

test('launch does not read the catalog', async () => {
  await appWithCatalog();
  const read: string[] = [];
  phone.after = (_, path) => read.push(path);
  await createAppStore().dispatch(launch());
  expect(read.length).toBeGreaterThan(0);
  expect(read.filter(path => path.includes('/catalog'))).toEqual([]);
});

test.each([
  ['a sign-in page', '<html>Welcome to Expo Wi-Fi</html>', /not a card database/],
  ['half a catalog', bodyOf('new', 'Flareon').slice(0, -5), /not a card database/],
  ['nothing', '', /not a card database/],
  ['null', 'null', /not a card database/],
  ['no version', '{"cards":[]}', /not a card database/],
  ['no list', '{"version":"new","cards":{}}', /not a card database/],
  ['a null card', '{"version":"new","cards":[null]}', /not a card database/],
  ['a nameless card', '{"version":"new","cards":[{"game":"","setName":""}]}', /not a card/],
  ['no cards', bodyOf('new'), /is empty/],
])('%s is refused, and the installed catalog stays', async (_, body, cause) => {
  const app = await appWithCatalog();
  expect(await app.install(body)).toEqual({ phase: 'failed', cause: expect.stringMatching(cause) });
  expect(app.installed).toEqual(['old', 'Flabébé']);
  expect((await openApp()).installed).toEqual(['old', 'Flabébé']);
});

test('a full disk keeps the installed catalog and leaves nothing behind', async () => {
  const app = await appWithCatalog();
  phone.freeBytes = 40;
  expect(await app.install(bodyOf('new', 'Flareon'))).toMatchObject({
    cause: expect.stringMatching(/Free some space/),
  });
  expect(app.installed).toEqual(['old', 'Flabébé']);
  expect(catalogFiles()).toHaveLength(1);
});

test('a kill at any byte leaves the old catalog or the new, and a retry finishes', async () => {
  const seen = new Set<string>();
  for (let steps = 0, killed = true; killed; steps += 1) {
    phone.reset();
    const app = await appWithCatalog();
    phone.stepsUntilKill = steps;
    await app.install(bodyOf('new', 'Flareon'));
    killed = phone.killed;
    const after = await openApp();
    seen.add(after.installed.join());
    await after.install(bodyOf('newer', 'Flaaffy'));
    expect(after.installed).toEqual(['newer', 'Flaaffy']);
    expect(catalogFiles()).toHaveLength(1);
  }
  expect([...seen]).toEqual(['old,Flabébé', 'new,Flareon']);
});

test('a phone restored without the catalog says so, and takes the same version again', async () => {
  await appWithCatalog();
  catalogFiles().forEach(path => phone.files.delete(path));
  const app = await openApp();
  expect(app.installed).toEqual([null]);
  await app.install(bodyOf('old', 'Flabébé'));
  expect(app.installed).toEqual(['old', 'Flabébé']);
});

test('a file that cannot be read is not taken for a missing one, and is tried again', async () => {
  await appWithCatalog();
  phone.unreadable = new Set(catalogFiles());
  const app = await openApp();
  expect(app.installed).toEqual(['old']);
  phone.unreadable.clear();
  await app.store.dispatch(loadCatalog());
  expect(app.installed).toEqual(['old', 'Flabébé']);
});

test('two taps start one download', async () => {
  const app = await openApp();
  jest.mocked(downloadCatalog).mockClear();
  await Promise.all([1, 2].map(() => app.install(bodyOf('new', 'Flareon'))));
  expect(downloadCatalog).toHaveBeenCalledTimes(1);
});

test.each([
  [1, 'with room', Infinity, '2.json'],
  [2, 'with room', Infinity, '2.json'],
  [2, 'on a full disk', 0, '1.json'],
])('a catalog stored in format %i still suggests offline, %s', async (format, _, free, kept) => {
  await appWithCatalog();
  const index = {
    keys: `flabebe\nflareon\n${format === 1 ? 'mr. mime' : 'mrmime .'}`,
    names: 'Flabébé\nFlareon\nMr. Mime',
    setIds: '0\n0,1\n1',
    sets: ['Flashfire', 'Jungle'],
    games: ['Pokémon'],
  };
  const folder = openFolder('catalog', { backedUp: false });
  await folder.remove('1.json');
  await folder.append('1.json', lineOf({ format, version: 'old', index }));
  phone.freeBytes = free;
  for (const app of [await openApp(), await openApp()]) {
    const { search } = app.store.getState().catalog;
    expect(app.installed).toEqual(['old', 'Flareon', 'Flabébé']);
    expect(search?.names('rmi')).toEqual([]);
    expect([search?.names('mr mime'), search?.sets('Mr. Mime', ''), search?.games]).toEqual([
      ['Mr. Mime'],
      ['Jungle'],
      ['Pokémon'],
    ]);
  }
  expect(catalogFiles()).toEqual([`${phone.documents}/catalog/${kept}`]);
});
