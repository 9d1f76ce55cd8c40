// Renders every app icon from web/public/icon.svg: npx tsx scripts/icons.mjs
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { launchOptions } from '../e2e/support/browser.ts';
import { root } from './run.mjs';

// iOS rounds the corners itself, and refuses an icon with an alpha channel.
const square = '#backdrop { rx: 0 }';
// Android shows the middle 72 of a layer's 108 dp, and only a 66 dp circle is sure to stay.
const layer = '#backdrop { display: none } #cards { transform-origin: center; scale: 0.62 }';
// A themed icon is read by its alpha alone, so dark parts become holes.
const monochrome = `${layer} .face { fill: white } .mark { fill: black }
  #cards { stroke: black; filter: url(#alpha) }`;
const alphaFilter = `<svg width="0" height="0"><filter id="alpha">
  <feColorMatrix type="luminanceToAlpha" result="light" />
  <feComposite in="light" in2="SourceAlpha" operator="in" /></filter></svg>`;

const densities = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const icons = [
  { file: 'web/public/icon-192.png', size: 192 },
  { file: 'web/public/icon-512.png', size: 512 },
  {
    file: 'ios/CardShopPoint/Images.xcassets/AppIcon.appiconset/icon-1024.png',
    size: 1024,
    style: square,
    opaque: true,
  },
  ...Object.entries(densities).flatMap(([density, scale]) => {
    const launcher = `android/app/src/main/res/mipmap-${density}/ic_launcher`;
    return [
      { file: `${launcher}.png`, size: 48 * scale },
      { file: `${launcher}_foreground.png`, size: 108 * scale, style: layer },
      { file: `${launcher}_monochrome.png`, size: 108 * scale, style: monochrome },
    ];
  }),
];

const drawing = readFileSync(join(root, 'web/public/icon.svg'), 'utf8');
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage();
for (const { file, size, style = '', opaque = false } of icons) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } ${style}</style>${drawing}${alphaFilter}`,
  );
  await page.screenshot({ path: join(root, file), omitBackground: !opaque });
  console.log(file);
}
await browser.close();
