/** The text in UTF-8 bytes, given one character each. Throws a `URIError` on any other bytes. */
export function textOfUtf8(bytes: string): string {
  // Hermes has no TextDecoder.
  return bytes.replace(/[\x80-\xff]+/g, run => decodeURIComponent(escape(run)));
}
