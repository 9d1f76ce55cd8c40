import { camera } from '../../fakes/phoneCamera';
import { expect, test } from '../fixture';
import { RECORD, ringSale, swipeDelete, tab } from '../steps';

for (const reduceMotion of [false, true]) {
  test(`with reduced motion ${reduceMotion ? 'on, nothing slides' : 'off, things slide'}`, async ({
    launch,
  }) => {
    const app = await launch({ reduceMotion });
    await ringSale(app, '45');
    camera.shots = ['a', 'b', 'c', 'd', 'e'].map(name => ({ name }));
    const moves = {
      'a tab': () => app.tap(tab('History')),
      'a page': () => app.tap(RECORD),
      'new photos': () => app.tap('Camera', 'Library'),
      'the viewer': () => app.tap(/^Photo 5 of/, 'Previous photo', 'Zoom in', 'Close'),
      'a sheet': () => app.tap('Refund', 'Close'),
      'going back': () => app.tap('Back'),
      'a swiped row': () => swipeDelete(app, RECORD),
    };
    for (const [name, move] of Object.entries(moves)) {
      app.device.animations = 0;
      await move();
      expect(app.device.animations > 0, name).toBe(!reduceMotion);
    }
  });
}
