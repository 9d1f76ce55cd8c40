import { dealStories } from '../../stories/deals';
import { saleStories } from '../../stories/sales';
import { recordsFor, STORY_TIME } from '../../stories/story';
import { expect, test } from '../fixture';
import { screens } from '../native/device';
import { today } from '../sight';
import { DAY_MS } from '../steps';

for (const story of [...saleStories, ...dealStories]) {
  test(story.name, async ({ launch }) => {
    const entries = recordsFor(story);
    const app = await launch({ screen: screens.small, startedAt: STORY_TIME, entries });
    await story.play({
      tap: (...names) => app.tap(...names),
      fill: (name, text) => app.fill(name, text),
      async sees(...texts) {
        for (const text of texts) expect(app.text()).toMatch(text);
      },
      async seesToday(...figures) {
        expect(Object.values(today(app))).toEqual(figures);
      },
      async waitADay() {
        app.device.startedAt += DAY_MS;
        await app.comeBack();
      },
    });
  });
}
