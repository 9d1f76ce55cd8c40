import { bigEndian, littleEndian } from '../../utils/bytes';

// Each format keeps what drawing needs and nothing else, since a location can be in EXIF, XMP,
// IPTC, a comment, a second picture or the video of a motion photo. No pixel is touched.

const EXIF = 'Exif\0\0';
const ORIENTATION_TAG = 0x0112;
const [END_OF_IMAGE, COMMENT] = [0xd9, 0xfe];
/** The application segments that say how to read the colours. */
const COLOUR_SEGMENTS = ['JFIF\0', 'ICC_PROFILE\0', 'Adobe'];

/** An EXIF segment that holds only this one's orientation, or nothing for an upright picture. */
function orientationOnly(tiff: string): string {
  const read = tiff.startsWith('II') ? littleEndian : bigEndian;
  const directory = read(tiff, 4, 4);
  for (let at = directory + 2, left = read(tiff, directory, 2); left > 0; left -= 1, at += 12) {
    const turn = read(tiff, at + 8, 2);
    if (read(tiff, at, 2) !== ORIENTATION_TAG || turn < 2 || turn > 8) continue;
    const field = `\x01\x12\0\x03\0\0\0\x01\0${String.fromCharCode(turn)}\0\0`;
    return `\xff\xe1\0\x22${EXIF}MM\0*\0\0\0\x08\0\x01${field}\0\0\0\0`;
  }
  return '';
}

/** The next marker, past image data: its stuffed zeros, restart marks and padding. */
function nextMarker(bytes: string, from: number): number {
  for (let at = bytes.indexOf('\xff', from); at >= 0; at = bytes.indexOf('\xff', at + 1)) {
    const code = bytes.charCodeAt(at + 1);
    if (code > 1 && code !== 0xff && (code < 0xd0 || code > 0xd8)) return at;
  }
  return -1;
}

function jpeg(bytes: string): string {
  let kept = '';
  let from = 0;
  for (let at = nextMarker(bytes, 2); at >= 0;) {
    const code = bytes.charCodeAt(at + 1);
    if (code === END_OF_IMAGE) return kept + bytes.slice(from, at + 2);
    const end = at + 2 + Math.max(2, bigEndian(bytes, at + 2, 2));
    const holds = (label: string) => bytes.startsWith(label, at + 4);
    if (code === COMMENT || (code >= 0xe0 && code <= 0xef && !COLOUR_SEGMENTS.some(holds))) {
      kept += bytes.slice(from, at);
      if (holds(EXIF)) kept += orientationOnly(bytes.slice(at + 4 + EXIF.length, end));
      from = end;
    }
    at = nextMarker(bytes, end);
  }
  return kept + bytes.slice(from);
}

const PNG_CHUNKS = /^(IHDR|PLTE|IDAT|IEND|tRNS|gAMA|cHRM|sRGB|iCCP|cICP|sBIT|acTL|fcTL|fdAT|CgBI)$/;

function png(bytes: string): string {
  let kept = bytes.slice(0, 8);
  for (let at = 8, type = ''; at < bytes.length && type !== 'IEND';) {
    const end = at + 12 + bigEndian(bytes, at, 4);
    type = bytes.slice(at + 4, at + 8);
    if (PNG_CHUNKS.test(type)) kept += bytes.slice(at, end);
    at = end;
  }
  return kept;
}

const WEBP_CHUNKS = /^(VP8[ LX]|ALPH|ANIM|ANMF|ICCP)$/;

/* eslint-disable no-bitwise -- these formats pack flags into bytes */
function webp(bytes: string): string {
  let kept = 'WEBP';
  for (let at = 12; at < bytes.length;) {
    const size = littleEndian(bytes, at + 4, 4);
    const chunk = bytes.slice(at, (at += 8 + size + (size % 2)));
    if (chunk.startsWith('VP8X')) {
      // Two of its flags announce EXIF and XMP.
      kept += chunk.slice(0, 8) + String.fromCharCode(chunk.charCodeAt(8) & ~0x0c) + chunk.slice(9);
    } else if (WEBP_CHUNKS.test(chunk.slice(0, 4))) kept += chunk;
  }
  const length = [0, 8, 16, 24].map(shift => (kept.length >>> shift) & 0xff);
  return `RIFF${String.fromCharCode(...length)}${kept}`;
}

function gif(bytes: string): string {
  const paletteSize = (flags: number) => (flags & 0x80 ? 3 << ((flags & 7) + 1) : 0);
  let at = 13 + paletteSize(bytes.charCodeAt(10));
  let kept = bytes.slice(0, at);
  while (bytes[at] === ',' || bytes[at] === '!') {
    const start = at;
    const isFrame = bytes[at] === ',';
    at += isFrame ? 11 + paletteSize(bytes.charCodeAt(at + 9)) : 2;
    while (bytes.charCodeAt(at) > 0) at += 1 + bytes.charCodeAt(at);
    at += 1;
    const isTiming = ['!\xf9', '!\xff\x0bNETSCAPE2.0'].some(head => bytes.startsWith(head, start));
    if (isFrame || isTiming) kept += bytes.slice(start, at);
  }
  return `${kept};`;
}
/* eslint-enable no-bitwise */

/** A picture's real format, as a file's extension. A stored photo is named .jpg whatever it is. */
export function formatOfPicture(bytes: string) {
  if (bytes.startsWith('\xff\xd8\xff')) return 'jpg';
  if (bytes.startsWith('\x89PNG\r\n\x1a\n')) return 'png';
  if (bytes.startsWith('RIFF') && bytes.startsWith('WEBP', 8)) return 'webp';
  return bytes.startsWith('GIF8') ? 'gif' : null;
}

/** A picture without its metadata. Null for any other kind of file, whose location is unknown. */
export function withoutLocation(bytes: string): string | null {
  const format = formatOfPicture(bytes);
  return format && { jpg: jpeg, png, webp, gif }[format](bytes);
}
