import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { camera } from '../../../../test/fakes/phoneCamera';
import { library, phone } from '../../../../test/fakes/phoneFiles';
import { Shop } from '../../../../test/shop';
import { findOwner, photosOf } from '../../ledger/photos/photos';
import { storedDraft } from '../../services/drafts';
import { pictureUri } from '../../services/photos/files';
import { photoSources } from '../../services/photos/sources';
import { dayKeyAt } from '../../utils/dates/days';
import { launch } from '../launch/launch';
import { commit } from '../ledger/commit';
import { removeRecord, storeTransaction } from '../ledger/recordThunks';
import { createAppStore } from '../store';
import { discardFormPhotos, formSaved } from './photoForms';
import { selectAttached, selectFailures } from './photoSlice';
import { choosePhotos, removePhoto } from './photoThunks';
import { recoverAndCleanPhotos } from './photoUpkeep';

const DAY_MS = 86_400_000;
const shots = (...names) => names.map(name => ({ name }));
/** The fakes answer at once, so one turn of the event loop finishes whatever can finish. */
const idle = () => new Promise(setImmediate);
const filesIn = folder => [...phone.files.keys()].filter(path => path.startsWith(`${folder}/`));
const photoPaths = () => filesIn(`${phone.documents}/photos`);
const temporaryPaths = () => [...filesIn(phone.temporary), ...filesIn(phone.caches)];

let app;
let sale;

async function start() {
  await idle();
  phone.relaunch();
  app = createAppStore();
  await app.dispatch(launch());
  await app.dispatch(recoverAndCleanPhotos());
  await idle();
}

const owner = () => ({ ownerType: 'order', ownerId: sale.id });
const ledger = () => app.getState().records.ledger;
const problems = () => app.getState().toasts.problems;
const failed = ownerId => selectFailures(app.getState(), ownerId).map(each => each.label);

/** The sale's sheet, which keeps its draft as the real one does. */
function sheet() {
  const target = { ...sale, updatedAt: findOwner(ledger(), owner())?.updatedAt ?? null };
  const keepForm = () =>
    storedDraft.write({ route: { name: 'Entry' }, values: {}, target }).catch(() => undefined);
  return { ...owner(), keepForm };
}

async function choose(source, chosen, place = sheet()) {
  camera.shots = chosen;
  const choice = await app.dispatch(choosePhotos(place, photoSources[source]));
  await idle();
  return choice;
}

async function done() {
  await app.dispatch(storeTransaction(sale));
  await Promise.all([app.dispatch(formSaved(sale.id)), storedDraft.remove()]);
  await idle();
}

/** What the sale's photos hold, read through the address that an `Image` would get. */
async function pictures(photos = photosOf(ledger(), sale.id)) {
  const uris = photos.map(photo => pictureUri(photo.fileName));
  return uris.map(uri => phone.text(decodeURI(uri).replace('file://', '')));
}

describe.each(['ios', 'android'])('photos on %s', platform => {
  const storage = createAsyncStorage('card-shop-point');

  async function install() {
    phone.reset(platform);
    camera.reset();
    await storage.clear();
    await start();
  }

  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', platform);
    // A dead app writes no stored value either.
    for (const method of ['setItem', 'removeItem']) {
      const write = storage[method];
      jest.spyOn(storage, method).mockImplementation(async (...args) => {
        if (phone.stepsUntilKill-- <= 0) phone.killed = true;
        if (phone.killed) throw new Error('killed');
        return write(...args);
      });
    }
    sale = new Shop().input('sale', 4500, { dayKey: dayKeyAt(Date.now()) });
    await install();
  });
  afterEach(() => jest.restoreAllMocks());

  test('are resized, renamed, kept in order, and leave nothing in temporary storage', async () => {
    phone.put(`${phone.caches}/export.json`, 'not the picker’s');
    await choose('library', [{ name: 'a' }, { name: 'b', width: 300, height: 400 }]);
    await choose('camera', shots('c'));
    expect(photosOf(ledger(), sale.id)).toEqual([]);
    await done();
    expect(await pictures()).toEqual(['a 2048x1536', 'b 300x400', 'c 2048x1536']);
    const [photo] = photosOf(ledger(), sale.id);
    expect(photo).toMatchObject({ fileName: `${photo.id}.jpg`, width: 2048, dayKey: sale.dayKey });
    expect(temporaryPaths()).toEqual([`${phone.caches}/export.json`]);
  });

  test('a refused camera is never opened, and the sale saves', async () => {
    camera.allows = false;
    expect(await choose('camera', shots('a'))).toEqual({ obstacle: 'denied' });
    expect(await choose('camera', shots('a'))).toEqual({ obstacle: 'denied' });
    expect(camera).toMatchObject({ opened: 0, blackScreens: 0 });
    await done();
    expect(ledger().liveCounts.sale).toBe(1);
  });

  test('a cancel is silent, and a missing or restricted camera is told apart', async () => {
    expect((await choose('camera', [])).obstacle).toBeUndefined();
    expect(failed(sale.id)).toEqual([]);
    camera.present = false;
    expect(await choose('camera', [])).toEqual({ obstacle: 'noCamera' });
    camera.access = 'restricted';
    const obstacle = platform === 'ios' ? 'restricted' : 'denied';
    expect(await choose('camera', [])).toEqual({ obstacle });
  });

  test('a double tap opens one picker', async () => {
    await Promise.all([choose('library', shots('a')), choose('library', shots('a'))]);
    await done();
    expect(await pictures()).toEqual(['a 2048x1536']);
  });

  test('the ones that fail are named, and the rest are kept', async () => {
    await choose('library', [
      { name: 'a.jpg', flaw: 'damaged' },
      { name: 'b.jpg' },
      { name: 'c.jpg', flaw: 'unwritten' },
    ]);
    const names = platform === 'ios' ? ['Photo 1 of 3', 'Photo 3 of 3'] : ['a.jpg', 'c.jpg'];
    expect([failed(sale.id), failed()]).toEqual([names, []]);
    await done();
    expect(await pictures()).toEqual(['b.jpg 2048x1536']);
    expect([failed(sale.id), failed()]).toEqual([[], names]);
    expect(temporaryPaths()).toEqual([]);
  });

  test('a record takes 50, even from a picker that ignores the limit', async () => {
    await choose('library', shots(...Array(53).keys()));
    // iOS decodes them all at once.
    expect(photoPaths()).toHaveLength(platform === 'ios' ? 10 : 50);
    while (photoPaths().length < 50) await choose('library', shots(...Array(7).keys()));
    await done();
    expect(photoPaths()).toHaveLength(50);
    expect(problems()).toEqual(platform === 'ios' ? [] : [expect.stringMatching(/^3 photos left/)]);
  });

  test('the camera opens full screen, and a finished pick is not reported at the next launch', async () => {
    await choose('camera', shots('a'));
    expect(camera.options.presentationStyle).toBe('fullScreen');
    await start();
    expect(problems()).toEqual([]);
  });

  test('Done while the picker is still resizing loses nothing, and hides no failure', async () => {
    camera.whileOpen = done;
    await choose('library', [{ name: 'a' }, { name: 'b', flaw: 'damaged' }]);
    expect(await pictures()).toEqual(['a 2048x1536']);
    expect(failed()).toHaveLength(1);
  });

  test('Discard leaves nothing, even while the picker is still resizing', async () => {
    await choose('library', shots('a'));
    camera.whileOpen = () => app.dispatch(discardFormPhotos(sale.id));
    await choose('library', shots('b'));
    expect([...photoPaths(), ...temporaryPaths()]).toEqual([]);
  });

  test('a kill during capture brings back the form with its earlier photos', async () => {
    await choose('library', shots('a'));
    await storedDraft.remove();
    camera.whileOpen = async () => (phone.killed = true);
    choose('camera', shots('b'));
    await start();
    expect(app.getState().session.draft.target.id).toBe(sale.id);
    expect(problems()).toEqual([expect.stringContaining('no photo from it was kept')]);
    expect(await pictures(selectAttached(app.getState(), sale.id))).toEqual(['a 2048x1536']);
    expect(temporaryPaths()).toEqual([]);
    await done();
    expect(await pictures()).toEqual(['a 2048x1536']);
  });

  test('a kill at any step after photos are picked loses none, and doubles none', async () => {
    let survived = false;
    // The journal's bytes are steps too, so the later ones are taken in strides.
    for (let steps = 0; !survived; steps += steps < 20 ? 1 : 29) {
      await install();
      camera.whileOpen = async () => (phone.stepsUntilKill = 2 + steps);
      await choose('library', shots('a', 'b'));
      await done().catch(() => undefined);
      survived = !phone.killed;
      await start();
      if (app.getState().session.draft) await done();
      expect(await pictures()).toEqual(['a 2048x1536', 'b 2048x1536']);
      expect(photoPaths()).toHaveLength(2);
      expect(app.getState().photos.changes).toEqual([]);
    }
  });

  test.each([
    ['an abandoned draft', () => storedDraft.remove()],
    ['a torn draft', () => storage.setItem('draft', '{"route":{"na')],
    ['a lost ledger', () => done().then(() => library.unlink(`${phone.documents}/ledger`))],
  ])('the picture of %s waits 30 days from when it is found so', async (_, lose) => {
    await choose('library', shots('a'));
    await lose();
    const found = Date.now() + 100 * DAY_MS;
    for (const [days, left] of [
      [0, 1],
      [0, 1],
      [29.99, 1],
      [30.01, 0],
    ]) {
      jest.spyOn(Date, 'now').mockReturnValue(found + days * DAY_MS);
      await start();
      expect(photoPaths()).toHaveLength(left);
    }
  });

  test.each([
    ['saved', ['b 2048x1536']],
    ['not saved', ['a 2048x1536', 'b 2048x1536']],
  ])('a removal in an edit that was %s before a kill', async (outcome, left) => {
    await choose('library', shots('a', 'b'));
    await done();
    await app.dispatch(removePhoto(sheet(), photosOf(ledger(), sale.id)[0].id));
    if (outcome === 'saved') await app.dispatch(storeTransaction({ ...sale, notes: 'Edited' }));
    else await storedDraft.remove();
    await start();
    expect(await pictures()).toEqual(left);
  });

  test('on a full disk they wait, and join the record once there is space', async () => {
    await done();
    phone.freeBytes = 0;
    await choose('camera', shots('a'), owner());
    expect(app.getState().toasts.problems).toEqual([expect.stringContaining('are kept')]);
    phone.freeBytes = Infinity;
    await start();
    expect(await pictures()).toEqual(['a 2048x1536']);
  });

  test('are found after the documents folder moves', async () => {
    await choose('camera', shots('a'));
    await done();
    phone.moveDocuments('/new container/Documents');
    await start();
    expect(await pictures()).toEqual(['a 2048x1536']);
  });

  test('go 30 days after their sale, but never while part of the ledger is missing', async () => {
    await choose('camera', shots('a'));
    await done();
    await app.dispatch(removeRecord(['orders', sale]));
    const deleted = Date.now();
    const filesAfter = async days => {
      jest.spyOn(Date, 'now').mockReturnValue(deleted + days * DAY_MS);
      await start();
      return photoPaths().length;
    };
    expect(await filesAfter(29.99)).toBe(1);
    const other = `${phone.documents}/ledger/2020-01-01.jsonl`;
    phone.put(other, '\n{damaged');
    expect(await filesAfter(31)).toBe(1);
    phone.put(other, '\n');
    phone.unreadable.add(other);
    expect(await filesAfter(31)).toBe(1);
    phone.unreadable.clear();
    expect(await filesAfter(30.01)).toBe(0);
  });

  test('an imported row reaches no other folder, and takes no file from a live row', async () => {
    await choose('camera', shots('a'));
    await done();
    const [photo] = photosOf(ledger(), sale.id);
    const outside = '../ledger/header.jsonl';
    const deletedAt = '2020-01-01T00:00:00.000Z';
    const rows = [photo.fileName, 'header.jsonl'].map((fileName, id) => [
      'photos',
      { ...photo, id: `imported-${id}`, fileName, deletedAt },
    ]);
    await app.dispatch(commit(() => rows));
    await start();
    expect(await pictures()).toEqual(['a 2048x1536']);
    expect(phone.text(`${phone.documents}/ledger/header.jsonl`)).toBeDefined();
    expect(pictureUri(outside)).toBeNull();
  });
});
