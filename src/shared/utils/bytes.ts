/** The most arguments that are passed in one call. */
const RUN = 8192;

/** Bytes that are held one to a character, as an array. */
export function byteArrayOf(bytes: string): Uint8Array<ArrayBuffer> {
  const { length } = bytes;
  const array = new Uint8Array(length);
  for (let at = 0; at < length; at += 1) array[at] = bytes.charCodeAt(at);
  return array;
}

export function byteStringOf(array: Uint8Array): string {
  const runs: string[] = [];
  for (let at = 0; at < array.length; at += RUN) {
    runs.push(Reflect.apply(String.fromCharCode, null, array.subarray(at, at + RUN)));
  }
  return runs.join('');
}

const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** A text's UTF-8 bytes, one character each. Half an emoji becomes the replacement character. */
export function utf8Of(text: string): string {
  return text.replace(/[\u0080-\uffff]+/g, run =>
    unescape(encodeURIComponent(run.replace(SURROGATES, pair => (pair[1] ? pair : '\ufffd')))),
  );
}

/** The whole number in `count` bytes, highest first. A byte past the end counts as zero. */
export function bigEndian(bytes: string, from: number, count: number): number {
  let value = 0;
  for (let at = from; at < from + count; at += 1) value = value * 256 + (bytes.charCodeAt(at) || 0);
  return value;
}

/** The same, lowest first. */
export function littleEndian(bytes: string, from: number, count: number): number {
  let value = 0;
  for (let at = from + count - 1; at >= from; at -= 1) {
    value = value * 256 + (bytes.charCodeAt(at) || 0);
  }
  return value;
}
