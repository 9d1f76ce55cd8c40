import { camera } from '../../fakes/phoneCamera';
import { phone } from '../../fakes/phoneFiles';
import { sheets } from '../../fakes/phoneTransfer';
import { jpegOf } from '../../pictures';
import { expect, test } from '../fixture';
import { openSync, ringSale } from '../steps';

test('a file counts as sent only once it is known to be, and stays for its reader', async ({
  launch,
  platform,
}) => {
  const app = await launch();
  await ringSale(app, '45');
  await openSync(app);
  sheets.dismissed = true;
  await app.tap('Export');
  expect(app.text()).toContain('No export yet');
  sheets.dismissed = false;
  await app.tap('Save to device');
  expect(app.text()).toContain('Exported 1 record');
  expect(app.text()).toMatch(/^Last export: /m);

  await app.tap('Back up with photos', 'Share');
  const shared = sheets.shared.at(-1);
  if (platform === 'android') {
    expect(app.text()).toContain('Did the file reach the other app?');
    await app.tap('Yes, it was sent');
  }
  expect(app.text()).toContain('Backed up every record');
  await app.tap('Export');
  expect(phone.files.has(shared)).toBe(true);
});

test('a backup goes on while the screen is locked, and is offered on return', async ({
  launch,
}) => {
  const app = await launch();
  camera.shots = ['front', 'back'].map(name => ({ name, bytes: jpegOf(name) }));
  await app.tap('Complete Sale', '4', 'Library', 'Done');
  await openSync(app);
  await app.tap('Back up with photos');
  app.device.answerMs = 40;
  const lift = await app.land(app.pointOn('Save to device'));
  await lift();
  await app.wait(100);
  await app.leave();

  const [zip] = [...phone.files].flatMap(([path, bytes]) => (path.endsWith('.zip') ? bytes : []));
  // A zip's last record has this signature, and 18 bytes more.
  expect([zip?.slice(-22, -18), sheets.sent]).toEqual(['PK\x05\x06', []]);
  await app.comeBack();
  expect(app.text()).toContain('Backed up every record and 2 photos');
});
