import { expect, type Locator, type Page } from '@playwright/test';
import type { StoredRecord, Photo } from '../../src/shared/ledger/model/records';
import { button, fillEntry, sheet } from './app';
import { launchOptions } from './browser';

type Point = { x: number; y: number };
export type ImageFile = { name: string; mimeType: string; buffer: Buffer };

/** Chromium with its own test camera. */
export const withCamera = {
  ...launchOptions,
  args: [...launchOptions.args, '--use-fake-device-for-media-stream'],
};

/** Encodes a picture whose top left quarter is red, and whose rest is blue, or clear in a PNG. */
export async function imageFile(page: Page, name: string, width = 800, height = 600) {
  const mimeType = name.endsWith('.png') ? 'image/png' : 'image/jpeg';
  const url = await page.evaluate(
    ([type, w, h]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: w, height: h });
      const pen = canvas.getContext('2d');
      pen.fillStyle = type === 'image/png' ? 'transparent' : 'blue';
      pen.fillRect(0, 0, w, h);
      pen.fillStyle = 'red';
      pen.fillRect(0, 0, w / 2, h / 2);
      return canvas.toDataURL(type);
    },
    [mimeType, width, height] as const,
  );
  return { name, mimeType, buffer: Buffer.from(url.split(',')[1], 'base64') };
}

/** The JPEG as a phone held upright saves it: with EXIF orientation 6, a quarter turn clockwise. */
export function heldUpright(file: ImageFile): ImageFile {
  const exif = 'ffe1 0022 457869660000 4d4d002a00000008 0001 0112 0003 00000001 00060000 00000000';
  const parts = [
    file.buffer.subarray(0, 2),
    Buffer.from(exif.replaceAll(' ', ''), 'hex'),
    file.buffer.subarray(2),
  ];
  return { ...file, buffer: Buffer.concat(parts) };
}

/** The thumbnails of a form or a record that have finished copying. */
export const thumbnails = (within: Page | Locator) => button(within, /^Photo \d+ of \d+$/);
export const wallTiles = (page: Page) => button(page, /^Photo of /);
export const viewer = (page: Page) => page.getByRole('dialog', { name: 'Photo viewer' });

export async function chooseFiles(page: Page, within: Locator, files: ImageFile[]) {
  const opening = page.waitForEvent('filechooser');
  await button(within, 'Library').click();
  await (await opening).setFiles(files);
}

/** The size of the picture shown in an element, and the colours of its top corners. */
export async function pictureIn(element: Locator) {
  const image = element.locator('img');
  await expect(image).toHaveJSProperty('complete', true);
  return image.evaluate((img: HTMLImageElement) => {
    const { naturalWidth: width, naturalHeight: height } = img;
    const pen = new OffscreenCanvas(width, height).getContext('2d');
    pen.drawImage(img, 0, 0, width, height);
    const colourAt = (x: number) => {
      const [red, green] = pen.getImageData(x, 5, 1, 1).data;
      return green > 200 ? 'white' : red > 200 ? 'red' : 'blue';
    };
    return { width, height, top: [colourAt(5), colourAt(width - 5)] };
  });
}

/** The names in one of the photo database's stores, after giving each of `add` a picture as 2.0.0 did. */
export function storedFiles(page: Page, store: 'photos' | 'sources', add: string[] = []) {
  return page.evaluate(
    async ([storeName, names]) => {
      const drawn = (width: number, height: number) => {
        const canvas = new OffscreenCanvas(width, height);
        const pen = canvas.getContext('2d');
        pen.fillStyle = 'teal';
        pen.fillRect(0, 0, width, height);
        return canvas.convertToBlob({ type: 'image/jpeg' });
      };
      const photo = names.length > 0 && {
        full: await drawn(1536, 2048),
        thumbnail: await drawn(300, 400),
        size: { width: 1536, height: 2048 },
      };
      return new Promise<string[]>((resolve, reject) => {
        const opening = indexedDB.open('card-shop-point/photos');
        opening.onupgradeneeded = () => {
          for (const name of ['photos', 'sources']) opening.result.createObjectStore(name);
        };
        opening.onsuccess = () => {
          const tx = opening.result.transaction(storeName, 'readwrite');
          for (const name of names) tx.objectStore(storeName).put(photo, name);
          const keys = tx.objectStore(storeName).getAllKeys();
          tx.oncomplete = () => resolve(keys.result as string[]);
          tx.onabort = () => reject(tx.error);
          opening.result.close();
        };
      });
    },
    [store, add] as const,
  );
}

export const photoRows = (entries: StoredRecord[]) =>
  entries.flatMap(([list, record]) => (list === 'photos' ? [record as Photo] : []));

/** Moves two real fingers apart, or together, about a point. */
export async function pinch(page: Page, about: Point, fromGap: number, toGap: number) {
  const cdp = await page.context().newCDPSession(page);
  const fingers = (gap: number) =>
    [-1, 1].map((side, id) => ({ id, x: about.x + (side * gap) / 2, y: about.y }));
  await cdp.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(fromGap) });
  for (let step = 1; step <= 20; step += 1) {
    const touchPoints = fingers(fromGap + ((toGap - fromGap) * step) / 20);
    await cdp.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await cdp.detach();
}

/** Puts text in AsyncStorage, as an earlier run would have left it. */
export function storeValue(page: Page, key: string, text: string) {
  return page.evaluate(
    entry =>
      new Promise(resolve => {
        const opening = indexedDB.open('card-shop-point');
        opening.onsuccess = () => {
          const tx = opening.result.transaction('entries', 'readwrite');
          tx.objectStore('entries').put(entry.text, entry.key);
          tx.oncomplete = resolve;
          opening.result.close();
        };
      }),
    { key, text },
  );
}

/** Opens a sale of $45, and chooses a picture for each of these file names. */
export async function startSale(page: Page, names: string[] = []) {
  await button(page, 'Complete Sale').click();
  await fillEntry(page, { amount: '45' });
  if (names.length === 0) return;
  const files = await Promise.all(names.map(name => imageFile(page, name)));
  await chooseFiles(page, sheet(page), files);
}
