import { camera } from '../../fakes/phoneCamera';
import { sheets } from '../../fakes/phoneTransfer';
import { jpegOf, PLACE, withLocation } from '../../pictures';
import { expect, test } from '../fixture';
import { openSync, RECORD, tab } from '../steps';

const SHOTS = ['table', 'front', 'back'].map(name => ({ name, bytes: jpegOf(name) }));
const SHOWN = SHOTS.map(shot => shot.bytes.toString('latin1'));

test('photos reach the wall and the viewer, and another phone through a backup', async ({
  launch,
}) => {
  const app = await launch();
  camera.shots = SHOTS.slice(0, 1);
  await app.tap('Complete Sale', '4', '5', 'Camera');
  camera.shots = SHOTS.slice(1);
  await app.tap('Library', 'Done', tab('More'), /^Photo wall/);
  const wall = app.pictures();
  expect([...wall].sort()).toEqual([...SHOWN].sort());
  await app.tap(/^Photo/);
  const middle = { x: 200, y: 400 };
  expect(app.pictureAt(middle)).toBe(wall[0]);
  await app.swipe({ x: 330, y: 400 }, { x: -280, y: 0 });
  expect([app.pictureAt(middle), app.text()]).toEqual([wall[1], expect.stringContaining('2 of 3')]);
  await app.tap(
    'Zoom in',
    'Zoom out',
    'Close',
    'Back',
    /^Sync/,
    'Back up with photos',
    'Save to device',
  );
  expect(app.text()).toContain('Backed up every record and 3 photos');
  const [backup] = sheets.sent;

  const other = await launch();
  sheets.chosen = backup.bytes;
  await openSync(other);
  await other.tap('Import', 'Apply', 'Back', tab('Sell'), RECORD);
  expect(other.text()).toContain('$45.00');
  expect(other.pictures()).toEqual([SHOWN[0], ...SHOWN]);
});

test('Android remakes the screen behind the camera, and the form gets the shot', async ({
  launch,
  platform,
}) => {
  test.skip(platform === 'ios');
  const app = await launch();
  let shoot;
  camera.shots = [{ name: 'table' }];
  camera.whileOpen = () => new Promise(resolve => (shoot = resolve));
  await app.tap('Complete Sale', '4', '5', 'Camera');
  app.process.closeSurface();
  await app.settle();
  app.process.openSurface();
  await app.settle();
  shoot();
  await app.settle();
  expect(app.text()).not.toContain('was kept');
  await app.tap('Done');
  await app.launch();
  expect(app.names(RECORD)).toEqual([expect.stringMatching(/\$45\.00.*1 photo$/)]);
});

test('a camera that is allowed in Settings works on return, though iOS restarts the app', async ({
  launch,
}) => {
  const app = await launch();
  camera.allows = false;
  await app.tap('Complete Sale', 'Camera', 'Open Settings');
  await app.launch();
  await app.tap('Camera');
  await app.comeBack();
  expect(app.text()).toContain('Camera access is off');
  camera.access = 'granted';
  await app.comeBack();
  expect(app.text()).not.toContain('Camera access is off');
});

test('the viewer shares a shot without its location', async ({ launch }) => {
  const app = await launch();
  camera.shots = [{ name: 'table', bytes: withLocation(jpegOf('table')) }];
  await app.tap(
    'Complete Sale',
    '4',
    '5',
    'Camera',
    'Done',
    RECORD,
    'Open the first photo',
    'Share',
  );
  expect(sheets.sent).toMatchObject([{ type: 'image/jpeg', to: 'share' }]);
  const [{ bytes }] = sheets.sent;
  expect([bytes.includes('table'), bytes.includes(PLACE)]).toEqual([true, false]);
});
