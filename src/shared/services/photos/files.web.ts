import { createQueue } from '../queue';
import { blobOfBytes, bytesOfBlob } from '../sync/blobs.web';
import { photoDatabase } from './database.web';
import { JPEG_QUALITY, LONG_SIDE, PhotoError, type PhotoFiles } from './types';

/** A thumbnail's long side. Cropped square, it stays sharp in a tile on a dense screen. */
const THUMBNAIL_SIDE = 400;

function shrunk(image: ImageBitmap | OffscreenCanvas, longSide: number): OffscreenCanvas {
  const scale = Math.min(1, longSide / Math.max(image.width, image.height));
  const side = (pixels: number) => Math.max(1, Math.round(pixels * scale));
  const canvas = new OffscreenCanvas(side(image.width), side(image.height));
  const context = canvas.getContext('2d');
  if (!context) throw new PhotoError('unreadable');
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}

const jpegOf = (canvas: OffscreenCanvas) =>
  canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });

async function renditionsOf(original: Blob) {
  // Decoding applies the EXIF rotation, and encoding leaves all metadata behind.
  const image = await createImageBitmap(original).catch(() => {
    throw new PhotoError('notImage');
  });
  try {
    const canvas = shrunk(image, LONG_SIDE);
    const [full, thumbnail] = await Promise.all([
      jpegOf(canvas),
      jpegOf(shrunk(canvas, THUMBNAIL_SIDE)),
    ]);
    return { full, thumbnail, size: { width: canvas.width, height: canvas.height } };
  } finally {
    image.close();
  }
}

/** One at a time, since each decodes a whole picture. */
const thumbnailQueue = createQueue();

async function addThumbnail(fileName: string, full: Blob): Promise<Blob> {
  const image = await createImageBitmap(full);
  const thumbnail = await jpegOf(shrunk(image, THUMBNAIL_SIDE)).finally(() => image.close());
  // It is made again next time if there is no room for it.
  await (await photoDatabase()).put('photos', { full, thumbnail }, fileName).catch(() => undefined);
  return thumbnail;
}

async function fullOf(fileName: string): Promise<Blob> {
  const photo = await (await photoDatabase()).get('photos', fileName);
  if (!photo) throw new PhotoError('lost');
  return photo.full;
}

export const photoFiles: PhotoFiles = {
  async takeIn({ source }, fileName) {
    const db = await photoDatabase();
    const stored = await db.get('photos', fileName);
    if (stored?.size) return stored.size;
    const original = await db.get('sources', source);
    if (!original) throw new PhotoError('lost');
    const photo = await renditionsOf(original);
    const tx = db.transaction(['photos', 'sources'], 'readwrite', { durability: 'strict' });
    try {
      await Promise.all([
        tx.done,
        tx.objectStore('sources').delete(source),
        tx.objectStore('photos').put(photo, fileName),
      ]);
    } catch {
      throw new PhotoError('noSpace');
    }
    return photo.size;
  },
  async open(fileName, rendition) {
    const photo = await (await photoDatabase()).get('photos', fileName);
    if (!photo) return null;
    const blob =
      photo[rendition] ?? (await thumbnailQueue(() => addThumbnail(fileName, photo.full)));
    const uri = URL.createObjectURL(blob);
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
  has: async fileName => (await (await photoDatabase()).count('photos', fileName)) > 0,
  sizeOf: async fileName => (await fullOf(fileName)).size,
  async read(fileName) {
    const stored = await fullOf(fileName);
    return { bytes: await bytesOfBlob(stored), stored };
  },
  async restore(fileName, bytes) {
    const full = blobOfBytes(bytes, 'image/jpeg');
    await (await photoDatabase()).put('photos', { full }, fileName);
  },
  list: async () => (await photoDatabase()).getAllKeys('photos'),
  remove: async fileName => (await photoDatabase()).delete('photos', fileName),
  listSources: async () => (await photoDatabase()).getAllKeys('sources'),
  removeSource: async source => (await photoDatabase()).delete('sources', source),
};
