import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** Sets the browser's own font size setting. It applies from the next page load. */
export async function enlargeText(page: Page, factor: number) {
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('Page.enable');
  await cdp.send('Page.setFontSizes', { fontSizes: { standard: 16 * factor } });
}

/** Waits until nothing on the page has moved, or been read or stored, for a few frames. */
export async function settle(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let [still, last] = [0, '']; still < 6;) {
      await new Promise(requestAnimationFrame);
      const now = document.body.innerHTML;
      [still, last] = [now === last && !window.disk?.open ? still + 1 : 0, now];
    }
  });
}

export async function axeProblems(page: Page): Promise<string[]> {
  if (!(await page.evaluate('"axe" in window'))) {
    // Left to itself, axe writes out the markup of every element that passes too.
    await page.evaluate(`${axe.source}; axe.configure({ noHtml: true })`);
  }
  return page.evaluate(async () => {
    const options = { elementRef: true, selectors: false, resultTypes: ['violations'] };
    const { violations } = await window.axe.run(options);
    const cutOff = (element: Element) =>
      new Promise(resolve => {
        new IntersectionObserver(([seen]) => resolve(seen.intersectionRatio < 1)).observe(element);
      });
    const problems: string[] = [];
    for (const { id, nodes } of violations) {
      for (const { element, any } of nodes) {
        // This rule matches a name against the text in sight, which a list's edge can cut in two.
        if (id === 'label-content-name-mismatch' && (await cutOff(element))) continue;
        problems.push(`${id}: ${element.outerHTML.slice(0, 160)} ${any[0]?.message ?? ''}`);
      }
    }
    return problems;
  });
}

/** Targets under 44 dp, and text that runs off the screen or out of its box, or breaks in a word. */
export function layoutProblems(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const problems: string[] = [];
    const inFront = (selector: string) =>
      [...document.querySelectorAll<HTMLElement>(selector)].filter(
        element => !element.closest('[inert], [aria-hidden="true"]') && element.offsetWidth > 0,
      );
    const breaksInAWord = (text: HTMLElement) =>
      [...text.childNodes].some(
        node =>
          node instanceof Text &&
          [...node.data.matchAll(/\p{L}+/gu)].some(({ index, 0: word }) => {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
          }),
      );
    const roles = ['button', 'tab', 'radio', 'switch', 'option', 'link'];
    for (const target of inFront(`input, textarea, ${roles.map(role => `[role=${role}]`)}`)) {
      const { offsetWidth: width, offsetHeight: height, ariaLabel } = target;
      if (width < 44 || height < 44) problems.push(`${ariaLabel} is ${width}×${height}`);
    }
    for (const text of inFront('[dir=auto]:not(input, textarea)')) {
      const { left, right, width } = text.getBoundingClientRect();
      let strip = text.parentElement;
      while (strip && getComputedStyle(strip).overflowX !== 'auto') strip = strip.parentElement;
      // What scrolls sideways may be off the screen, so long as all of it can be brought on.
      const outside = strip ? width > strip.clientWidth + 1 : left < -1 || right > innerWidth + 1;
      const spills =
        text.scrollWidth > text.clientWidth + 1 && getComputedStyle(text).overflowX === 'visible';
      if (outside || spills || breaksInAWord(text)) {
        problems.push(`“${text.innerText}” does not fit`);
      }
    }
    return problems;
  });
}
