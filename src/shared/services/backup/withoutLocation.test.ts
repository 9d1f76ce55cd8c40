import fc from 'fast-check';
import { jpegOf, PLACE, withLocation } from '../../../../test/pictures';
import { withoutLocation } from './withoutLocation';

const fromBase64 = (text: string) => Buffer.from(text, 'base64').toString('latin1');
const plainJpeg = jpegOf('pixels').toString('latin1');
const located = withLocation(jpegOf('pixels')).toString('latin1');

// Real pictures of one pixel.
const png = fromBase64(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
);
const gif = fromBase64('R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7');
const webp = fromBase64(
  'UklGRkoAAABXRUJQVlA4WAoAAAAQAAAAAAAAAAAAQUxQSAwAAAARBxAR/Q9ERP8DAABWUDggGAAAABQBAJ0BKgEAAQAAAP4AAA3AAP7mtQAAAA==',
);
const size = String.fromCharCode(PLACE.length);
const samples = [
  ['PNG', png, `${png.slice(0, 33)}\0\0\0${size}eXIf${PLACE}CRC!${png.slice(33)}${PLACE}`],
  ['GIF', gif, `${gif.slice(0, -1)}!\xfe${size}${PLACE}\0;${PLACE}`],
  ['WebP', webp, `${webp.slice(0, 20)}\x18${webp.slice(21)}EXIF${size}\0\0\0${PLACE}`],
];

test('a JPEG keeps its pixels and its turn, and nothing else', () => {
  const turn = 'ffe1 0022 457869660000 4d4d002a00000008 0001 0112 0003 00000001 00060000 00000000';
  const exif = Buffer.from(turn.replaceAll(' ', ''), 'hex').toString('latin1');
  expect(withoutLocation(located)).toBe(`\xff\xd8${exif}${plainJpeg.slice(2)}`);
  expect(withoutLocation(plainJpeg)).toBe(plainJpeg);
});

test.each(samples)('a %s loses its location and nothing else', (_, plain, tagged) => {
  expect([withoutLocation(tagged), withoutLocation(plain)]).toEqual([plain, plain]);
});

test('a kind of file that cannot be cleaned gives nothing', () => {
  expect(withoutLocation(`\0\0\0\x18ftypheic${PLACE}`)).toBeNull();
});

test('a picture cut off anywhere has no location, and a second cleaning changes nothing', () => {
  const files = fc.constantFrom(located, ...samples.map(sample => sample[2]));
  const holds = fc.property(files, fc.integer({ min: 0, max: 300 }), (file, end) => {
    const clean = withoutLocation(file.slice(0, end)) ?? '';
    expect(clean).not.toContain('GPS');
    if (end >= file.length) expect(withoutLocation(clean)).toBe(clean);
  });
  fc.assert(holds, { seed: 2, numRuns: 600 });
});
