// Stored ids depend on every number here, so none ever changes.

/* eslint-disable no-bitwise */
const { imul } = Math;

const BYTES = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

function hexOf(lane: number): string {
  const mixed = imul(lane ^ (lane >>> 16), 0x2c1b3c6d);
  const bits = mixed ^ (mixed >>> 15);
  return `${BYTES[bits >>> 24]}${BYTES[(bits >>> 16) & 255]}${BYTES[(bits >>> 8) & 255]}${BYTES[bits & 255]}`;
}

/**
 * The same id on every device for the same parts. It has the form of a UUIDv4, as all ids do.
 * Four multiply-and-shift hashes stand in for UUIDv5, whose SHA-1 took a third of a stock list's
 * import on Hermes. They keep ids from meeting by chance, which is all that is asked of them.
 */
export function derivedId(...parts: (string | number)[]): string {
  const text = JSON.stringify(parts);
  let a = 0x6f1b0c52;
  let b = 0x0e474d0a;
  let c = 0x37c32a95;
  let d = 0x541e7f68;
  for (let at = 0; at < text.length; at += 2) {
    const pair = text.charCodeAt(at) | (text.charCodeAt(at + 1) << 16);
    a = imul(a ^ pair, 0x1e3779b1);
    b = imul(b ^ pair, 0x05ebca77);
    c = imul(c ^ pair, 0x42b2ae3d);
    d = imul(d ^ pair, 0x27d4eb2f);
    a ^= a >>> 13;
    b ^= b >>> 15;
    c ^= c >>> 17;
    d ^= d >>> 19;
  }
  const hex = hexOf(a) + hexOf(b) + hexOf(c) + hexOf(d);
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20)}`;
}
