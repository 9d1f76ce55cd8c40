import mapKeys from 'lodash-es/mapKeys';
import { ledgerFiles } from '../../ledgerFiles';
import { dealStories } from '../../stories/deals';
import { saleStories } from '../../stories/sales';
import { recordsFor, STORY_TIME } from '../../stories/story';
import { expect, test } from '../fixture';
import { screens } from '../native/device';
import { DAY_MS } from '../steps';

for (const story of [...saleStories, ...dealStories]) {
  test(story.name, async ({ launch }) => {
    const files = mapKeys(ledgerFiles(recordsFor(story)), (_, name) => `ledger/${name}`);
    const app = await launch({ screen: screens.small, startedAt: STORY_TIME, files });
    await story.play({
      tap: (...names) => app.tap(...names),
      fill: (name, text) => app.fill(name, text),
      async sees(...texts) {
        for (const text of texts) expect(app.text()).toMatch(text);
      },
      async seesToday(...figures) {
        const shown = ['revenue', 'cards', 'profit'].map(name => app.textOf(`today-${name}`));
        expect(shown).toEqual(figures);
      },
      async waitADay() {
        app.device.startedAt += DAY_MS;
        await app.comeBack();
      },
    });
  });
}
