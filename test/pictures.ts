/** Pictures for tests, as bytes. They have each format's structure, and pixels only where stated. */

export const PLACE = 'GPS 48.8584N 2.2945E';

const bytes = (text: string) => Buffer.from(text, 'latin1');
const hex = (text: string) => Buffer.from(text.replaceAll(' ', ''), 'hex');

function segment(marker: number, body: string | Buffer) {
  const content = typeof body === 'string' ? bytes(body) : body;
  const head = Buffer.from([0xff, marker, 0, 0]);
  head.writeUInt16BE(content.length + 2, 2);
  return Buffer.concat([head, content]);
}

/** A JPEG whose image data is `data`, which may hold any byte but 0xFF. */
export const jpegOf = (data: string | Buffer) =>
  Buffer.concat([
    hex('ffd8'),
    segment(0xe0, 'JFIF\0\x01\x01\0\0\x01\0\x01\0\0'),
    segment(0xda, '\x01\x01\0\0\x3f\0'),
    typeof data === 'string' ? bytes(data) : data,
    hex('ff00 ffd0 ffd9'),
  ]);

/** The JPEG as a phone's camera saves it: turned a quarter, and with its place told five ways. */
export function withLocation(jpeg: Buffer) {
  const tiff = hex(
    '49492a00 08000000 0200 1201 0300 01000000 06000000 2588 0400 01000000 26000000 00000000',
  );
  return Buffer.concat([
    jpeg.subarray(0, 2),
    segment(0xe1, Buffer.concat([bytes('Exif\0\0'), tiff, bytes(`${PLACE} \xff\xd9`)])),
    segment(0xe1, `http://ns.adobe.com/xap/1.0/\0${PLACE}`),
    segment(0xed, `Photoshop 3.0\0${PLACE}`),
    segment(0xfe, PLACE),
    jpeg.subarray(2),
    bytes(`ftypmp42 ${PLACE}`),
  ]);
}
