import { expect, test } from '@playwright/test';
import { dealStories } from '../test/stories/deals';
import { saleStories } from '../test/stories/sales';
import { recordsFor, STORY_TIME } from '../test/stories/story';
import { control, openApp } from './support/app';

const DAY_MS = 86_400_000;

/** Runs in the page. The texts and the names in front, one a line. */
function wordsInFront() {
  return [...document.querySelectorAll('[aria-label], [dir=auto]')]
    .filter(element => !element.closest('[inert], [aria-hidden=true]'))
    .map(element => element.ariaLabel ?? element.textContent)
    .join('\n');
}

for (const story of [...saleStories, ...dealStories]) {
  test(story.name, async ({ page }) => {
    await page.clock.install({ time: STORY_TIME });
    await openApp(page, { entries: recordsFor(story) });
    await story.play({
      async tap(...names) {
        for (const name of names) await control(page, name).tap();
      },
      async fill(name, text) {
        await page.getByRole('textbox', { name, exact: true }).last().fill(text);
      },
      async sees(...texts) {
        for (const text of texts) {
          await expect.poll(() => page.evaluate(wordsInFront)).toMatch(text);
        }
      },
      seesToday: (...figures) =>
        expect(page.getByTestId(/^today-(revenue|cards|profit)$/)).toHaveText(figures),
      waitADay: () => page.clock.fastForward(DAY_MS),
    });
  });
}
