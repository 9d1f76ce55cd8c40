import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** Sets the browser's own font size setting. It applies from the next page load. */
export async function enlargeText(page: Page, factor: number) {
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('Page.enable');
  await cdp.send('Page.setFontSizes', { fontSizes: { standard: 16 * factor } });
}

/** Waits until nothing on the page has moved for a few frames. */
export async function settle(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let [still, last] = [0, '']; still < 6; ) {
      await new Promise(requestAnimationFrame);
      const now = document.body.innerHTML;
      [still, last] = [now === last ? still + 1 : 0, now];
    }
  });
}

export async function axeProblems(page: Page): Promise<string[]> {
  if (!(await page.evaluate('"axe" in window'))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 160)} ${node.any[0]?.message ?? ''}`),
  );
}

/** Targets under 44 dp, and text that runs off the screen or out of its box. */
export function layoutProblems(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const problems: string[] = [];
    const inFront = (selector: string) =>
      [...document.querySelectorAll<HTMLElement>(selector)].filter(
        element => !element.closest('[inert], [aria-hidden="true"]') && element.offsetWidth > 0,
      );
    const roles = ['button', 'tab', 'radio', 'switch', 'option', 'link'];
    for (const target of inFront(`input, textarea, ${roles.map(role => `[role=${role}]`)}`)) {
      const { offsetWidth: width, offsetHeight: height, ariaLabel } = target;
      if (width < 44 || height < 44) problems.push(`${ariaLabel} is ${width}×${height}`);
    }
    for (const text of inFront('[dir=auto]:not(input, textarea)')) {
      const { left, right } = text.getBoundingClientRect();
      const spills = text.scrollWidth > text.clientWidth + 1 && getComputedStyle(text).overflowX === 'visible';
      if (left < -1 || right > innerWidth + 1 || spills) problems.push(`“${text.innerText}” does not fit`);
    }
    return problems;
  });
}
