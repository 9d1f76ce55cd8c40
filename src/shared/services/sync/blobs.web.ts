import { byteArrayOf } from '../../utils/bytes';

/** A blob's bytes, one character each. */
export function bytesOfBlob(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsBinaryString(blob);
  });
}

export const blobOfBytes = (bytes: string) => new Blob([byteArrayOf(bytes)]);
