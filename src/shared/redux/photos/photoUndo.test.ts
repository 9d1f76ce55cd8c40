import { Platform } from 'react-native';
import { ledgerOf, openDevice } from '../../../../test/device';
import { camera } from '../../../../test/fakes/phoneCamera';
import { phone } from '../../../../test/fakes/phoneFiles';
import { Shop } from '../../../../test/shop';
import { storedVersion } from '../../ledger/model/lookup';
import { revised } from '../../ledger/model/stamps';
import { photosByDay, photosOf } from '../../ledger/photos/photos';
import { photoFiles } from '../../services/photos/files';
import { photoSources } from '../../services/photos/sources';
import { commit } from '../ledger/commit';
import { undo } from '../work/undo';
import { formSaved, undoFormRemoval } from './photoForms';
import { selectAttached } from './photoSlice';
import { choosePhotos, removePhoto } from './photoThunks';
import { recoverAndCleanPhotos } from './photoUpkeep';

/** The fakes answer at once, so one turn of the event loop finishes whatever can finish. */
const idle = () => new Promise(setImmediate);

describe.each([
  ['a sale', 'order', shop => ['orders', shop.sell(4500)]],
  ['a buy-in', 'deal', shop => ['deals', shop.buyIn(4500)]],
  ['a trade-in', 'deal', shop => ['deals', shop.trade(4500)]],
  ['a card', 'inventory', shop => ['inventory', shop.addItem()]],
])('the photos of %s', (_, ownerType, make) => {
  let app;
  let stored;
  let page;
  let form;

  async function add(place, ...names) {
    camera.shots = names.map(name => ({ name }));
    await app.dispatch(choosePhotos(place, photoSources.library));
    await idle();
  }

  const attached = () => selectAttached(app.getState(), page.ownerId);
  const remove = (place, at) => app.dispatch(removePhoto(place, attached()[at].id));
  const notes = () => storedVersion(ledgerOf(app), stored)?.[1].notes;

  /** Done in its form, which has changed these fields. */
  async function done(fields = {}) {
    const change = await app.dispatch(
      commit((ledger, moment) => {
        const [list, record] = storedVersion(ledger, stored) ?? stored;
        return [[list, revised(record, fields, moment)]];
      }),
    );
    app.dispatch(formSaved(page.ownerId, { message: 'Saved', change }));
  }

  function tapUndo() {
    const { change, undone, photos } = app.getState().toasts.toast;
    return app.dispatch(undo(change, undone, photos));
  }

  /** The stored photos' names, as their files have them after a clean-up. */
  async function pictures() {
    await app.dispatch(recoverAndCleanPhotos());
    return photosOf(ledgerOf(app), page.ownerId).map(
      ({ fileName }) => phone.text(`${phone.documents}/photos/${fileName}`)?.split(' ')[0],
    );
  }

  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    phone.reset('android');
    camera.reset();
    stored = make(new Shop());
    page = { ownerType, ownerId: stored[1].id };
    form = { ...page, keepForm: async () => {} };
    app = await openDevice();
    await add(form, 'a', 'b');
    await done();
    await idle();
  });
  afterEach(() => jest.restoreAllMocks());

  test('come back with it, when its first save is undone and redone', async () => {
    await tapUndo();
    expect(photosByDay(ledgerOf(app))).toEqual([]);
    await tapUndo();
    expect(await pictures()).toEqual(['a', 'b']);
  });

  test.each(['', 'Edited'])('go back with an edit, and on with Redo: notes %j', async edited => {
    await remove(form, 0);
    await add(form, 'c');
    await done({ notes: edited });
    await tapUndo();
    expect([notes(), await pictures()]).toEqual(['', ['a', 'b']]);
    await tapUndo();
    expect([notes(), await pictures()]).toEqual([edited, ['b', 'c']]);
  });

  test('go back though the picker was still resizing at Done and at Undo', async () => {
    let undoing;
    await remove(form, 1);
    camera.whileOpen = async () => {
      await done();
      undoing = tapUndo();
      await idle();
    };
    await add(form, 'c', 'd');
    await undoing;
    expect(await pictures()).toEqual(['a', 'b']);
    await tapUndo();
    expect(await pictures()).toEqual(['a', 'c', 'd']);
  });

  test('keep one that was added on its page after the edit that is undone', async () => {
    await remove(form, 0);
    await done();
    await add(page, 'c');
    await tapUndo();
    expect(await pictures()).toEqual(['a', 'b', 'c']);
  });

  test('come back in their form, the last removed first', async () => {
    await add(form, 'c');
    for (const at of [1, 0, 0]) await remove(form, at);
    await app.dispatch(undoFormRemoval(page.ownerId));
    await app.dispatch(undoFormRemoval(page.ownerId));
    await done();
    await idle();
    expect(await pictures()).toEqual(['a', 'c']);
  });

  test('come back on its page, even one that was removed as it arrived', async () => {
    const takeIn = photoFiles.takeIn;
    let removing;
    jest.spyOn(photoFiles, 'takeIn').mockImplementation((...args) => {
      removing = remove(page, 2);
      return takeIn(...args);
    });
    await add(page, 'c');
    await removing;
    expect(await pictures()).toEqual(['a', 'b']);
    await tapUndo();
    expect(await pictures()).toEqual(['a', 'b', 'c']);
  });

  test('stay at 50 when one is removed, another is added, and Undo is tapped', async () => {
    await add(page, ...Array(48).keys());
    await remove(page, 0);
    await add(page, 'new');
    await tapUndo();
    expect(await pictures()).toHaveLength(50);
    expect(app.getState().toasts.problems).toEqual([expect.stringContaining('no room')]);

    await remove(form, 0);
    await add(form, 'newer');
    await app.dispatch(undoFormRemoval(page.ownerId));
    expect(attached()).toHaveLength(50);
    expect(app.getState().photos.notes[page.ownerId]).toEqual([expect.stringContaining('no room')]);
    await done();
    await tapUndo();
    const left = await pictures();
    expect([left.length, left[0], left.at(-1)]).toEqual([50, 'b', 'new']);
  });
});
