import { expect, test } from '../fixture';
import { toast, today } from '../sight';
import { RECORD } from '../steps';
import { snapshot } from './steps';

/** Rings $45 with no pause before Done, and gives each different state that a kill could then leave. */
async function momentsAfterDone(app, pauseAfterFour) {
  await app.tap('Complete Sale');
  for (const name of ['4', '5', 'Done']) {
    const lift = await app.land(app.pointOn(name));
    await lift();
    if (name === '4') await app.wait(pauseAfterFour);
  }
  const moments = new Map();
  for (let ms = 0; ms < 300; ms += 1) {
    const [scene, confirmed] = [snapshot(app), toast(app).includes('Sale saved')];
    moments.set(JSON.stringify([scene.files, [...scene.values], confirmed]), { scene, confirmed });
    await app.wait(1);
  }
  return [...moments.values()];
}

for (const [draft, pauseAfterFour] of Object.entries({ 'not yet stored': 0, 'out of date': 400 })) {
  test(`killed at any moment after a rushed Done, with its draft ${draft}, a sale is kept once`, async ({
    launch,
  }) => {
    const moments = await momentsAfterDone(await launch(), pauseAfterFour);
    expect([moments[0].confirmed, moments.at(-1).confirmed]).toEqual([false, true]);
    for (const [nth, { scene, confirmed }] of moments.entries()) {
      const app = await launch(scene);
      const restored = app.names().includes('Done');
      expect(confirmed && restored, 'A confirmed sale came back as a draft').toBe(false);
      if (restored) await app.tap('4', '5', 'Done');
      const allowed = confirmed || restored ? ['1 for $45.00'] : ['0 for $0.00', '1 for $45.00'];
      expect(allowed, `At moment ${nth}`).toContain(
        `${app.names(RECORD).length} for ${today(app).revenue}`,
      );
    }
  });
}
