import { byteArrayOf, byteStringOf } from '../../utils/bytes';
import { createQueue } from '../queue';
import { photoDatabase, type Stored, type StoredPhoto } from './database.web';
import { JPEG_QUALITY, LONG_SIDE, PhotoError, type PhotoFiles, type Rendition } from './types';

type Picture = Omit<StoredPhoto, 'full'> & { full: ArrayBuffer };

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
  canvas
    .convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY })
    .then(blob => blob.arrayBuffer());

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

const bufferOf = (stored: Stored) => (stored instanceof Blob ? stored.arrayBuffer() : stored);

const bytesOf = (buffer: ArrayBuffer) => byteStringOf(new Uint8Array(buffer));

async function storedPhoto(fileName: string): Promise<StoredPhoto> {
  const photo = await (await photoDatabase()).get('photos', fileName);
  if (!photo) throw new PhotoError('lost');
  return photo;
}

async function fullOf(fileName: string, { full }: StoredPhoto): Promise<ArrayBuffer> {
  const stored =
    typeof full === 'number' ? await (await photoDatabase()).get('pictures', fileName) : full;
  if (!stored) throw new PhotoError('lost');
  return bufferOf(stored);
}

/** One at a time, since each decodes a whole picture. */
const thumbnailQueue = createQueue();

async function addThumbnail(fileName: string, photo: StoredPhoto): Promise<ArrayBuffer> {
  const image = await createImageBitmap(new Blob([await fullOf(fileName, photo)]));
  const thumbnail = await jpegOf(shrunk(image, THUMBNAIL_SIDE)).finally(() => image.close());
  // It is made again next time if there is no room for it.
  const db = await photoDatabase();
  await db.put('photos', { ...photo, thumbnail }, fileName).catch(() => undefined);
  return thumbnail;
}

/** Stores a picture whole or not at all, in place of the original that it was made from. */
async function store(fileName: string, picture: Picture, source?: string) {
  const { full, ...rest } = picture;
  const db = await photoDatabase();
  const tx = db.transaction(['photos', 'pictures', 'sources'], 'readwrite', {
    durability: source ? 'strict' : 'default',
  });
  const write = async () => {
    await tx.objectStore('pictures').put(full, fileName);
    await tx.objectStore('photos').put({ ...rest, full: full.byteLength }, fileName);
    if (source) await tx.objectStore('sources').delete(source);
  };
  await Promise.all([tx.done, write()]);
}

/** An address for an `Image` that holds the picture itself, or null if it is not stored. */
export async function pictureUri(fileName: string, rendition: Rendition): Promise<string | null> {
  const photo = await (await photoDatabase()).get('photos', fileName);
  if (!photo) return null;
  const picture =
    rendition === 'full'
      ? fullOf(fileName, photo)
      : photo.thumbnail
        ? bufferOf(photo.thumbnail)
        : thumbnailQueue(() => addThumbnail(fileName, photo));
  return `data:image/jpeg;base64,${btoa(bytesOf(await picture))}`;
}

export const photoFiles: PhotoFiles = {
  async takeIn({ source }, fileName) {
    const db = await photoDatabase();
    const stored = await db.get('photos', fileName);
    if (stored?.size) return stored.size;
    const original = await db.get('sources', source);
    if (!original) throw new PhotoError('lost');
    const picture = await renditionsOf(new Blob([original]));
    await store(fileName, picture, source).catch(() => {
      throw new PhotoError('noSpace');
    });
    return picture.size;
  },
  has: async fileName => (await (await photoDatabase()).count('photos', fileName)) > 0,
  async sizeOf(fileName) {
    const { full } = await storedPhoto(fileName);
    return typeof full === 'number' ? full : full.size;
  },
  read: async fileName => bytesOf(await fullOf(fileName, await storedPhoto(fileName))),
  restore: (fileName, bytes) => store(fileName, { full: byteArrayOf(bytes).buffer }),
  list: async () => (await photoDatabase()).getAllKeys('photos'),
  async remove(fileName) {
    const tx = (await photoDatabase()).transaction(['photos', 'pictures'], 'readwrite');
    await Promise.all([
      tx.done,
      tx.objectStore('photos').delete(fileName),
      tx.objectStore('pictures').delete(fileName),
    ]);
  },
  listSources: async () => (await photoDatabase()).getAllKeys('sources'),
  removeSource: async source => (await photoDatabase()).delete('sources', source),
};
