import { expect, test } from '@playwright/test';
import { axeProblems, enlargeText, layoutProblems, settle } from '../support/audit';
import { tour } from '../support/tour';

// Each layout is tried in both schemes, and at both sizes of text.
const setups = [
  { name: 'a light phone, 320 wide', width: 320, height: 568, colorScheme: 'light', text: 1 },
  { name: 'a dark phone with 200% text', width: 360, height: 740, colorScheme: 'dark', text: 2 },
  { name: 'a dark tablet', width: 1024, height: 768, colorScheme: 'dark', text: 1 },
  {
    name: 'a light tablet with 200% text',
    width: 744,
    height: 1133,
    colorScheme: 'light',
    text: 2,
  },
] as const;

for (const { name, width, height, colorScheme, text } of setups) {
  test(`every screen passes axe, fits and can be tapped on ${name}`, async ({ page, baseURL }) => {
    test.setTimeout(400_000);
    const elsewhere = [];
    page.context().on('request', request => {
      if (new URL(request.url()).origin !== baseURL) elsewhere.push(request.url());
    });
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await enlargeText(page, text);
    const problems = [];
    await tour(page, async screen => {
      await settle(page);
      const found = [...(await axeProblems(page)), ...(await layoutProblems(page))];
      problems.push(...found.map(problem => `${screen}: ${problem}`));
    });
    expect(problems).toEqual([]);
    expect(elsewhere).toEqual([]);
  });
}
