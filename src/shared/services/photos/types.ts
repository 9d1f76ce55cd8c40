import type { Addition } from '../../ledger/photos/photoChanges';
import type { PhotoSize } from '../../ledger/photos/photos';

/** The most pixels on a stored photo's long side. */
export const LONG_SIDE = 2048;
export const JPEG_QUALITY = 0.8;

export type PhotoFault = 'unreadable' | 'notImage' | 'tooLarge' | 'noSpace' | 'lost';

export class PhotoError extends Error {
  readonly fault: PhotoFault;

  constructor(fault: PhotoFault) {
    super(`The photo was not stored: ${fault}`);
    this.fault = fault;
  }
}

/** A chosen photo, waiting in temporary storage. */
type Picked = Pick<Addition, 'label' | 'source' | 'size'>;

/** Why the camera or the library gave nothing. */
export type Obstacle = 'denied' | 'restricted' | 'noCamera' | 'cameraFailed' | 'libraryFailed';

/** A camera that the app shows itself, as in a browser. */
export interface CameraFeed {
  /** Plays the picture inside a mounted view. */
  showIn(view: unknown): void;
  snap: Chooser;
  stop(): void;
}

/** What came of opening the camera or the library. Cancelling gives an empty one. */
export interface Choice {
  picked?: Picked[];
  failed?: { label: string; fault: PhotoFault }[];
  /** How many were chosen beyond the room that there was. */
  extra?: number;
  obstacle?: Obstacle;
  /** A browser's camera. Its question can go unanswered for good, so nothing else waits on it. */
  opening?: Promise<{ feed?: CameraFeed; obstacle?: Obstacle }>;
}

/** The app may be killed once it is out of sight, so it leaves only when `mayLeave` resolves. */
export type Chooser = (request: { room: number; mayLeave: Promise<void> }) => Promise<Choice>;

export interface PhotoSources {
  camera: Chooser;
  library: Chooser;
  /** Opens the app's settings. Where it cannot, it resolves with the way there, in words. */
  openSettings(): Promise<string | null>;
  /** Calls back when a denied camera has been allowed. Returns the way to stop watching. */
  onCameraAllowed(listener: () => void): () => void;
}

export type Rendition = 'thumbnail' | 'full';

/** The app's photo folder, and the temporary storage that photos pass through. */
export interface PhotoFiles {
  /** Turns an original into a stored photo, or rejects with a `PhotoError`. Safe to repeat. */
  takeIn(picked: Picked, fileName: string): Promise<PhotoSize>;
  has(fileName: string): Promise<boolean>;
  /** In bytes. */
  sizeOf(fileName: string): Promise<number>;
  /** A picture's bytes, one character each. */
  read(fileName: string): Promise<string>;
  /** Stores a picture from a backup, whole or not at all. */
  restore(fileName: string, bytes: string): Promise<void>;
  list(): Promise<string[]>;
  remove(fileName: string): Promise<void>;
  listSources(): Promise<string[]>;
  removeSource(source: string): Promise<void>;
}
