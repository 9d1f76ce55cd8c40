/** Bytes that can be read in any order. */
export interface ByteSource {
  size: number;
  /** Up to `length` bytes, one character each, from a position before the end. */
  read(position: number, length: number): Promise<string>;
}

/** A file that the seller chose. */
export interface PickedFile extends ByteSource {
  /** Never rejects. */
  close(): Promise<void>;
}

/** Adds text to the end of a file, as UTF-8. */
export type Append = (text: string) => Promise<void>;

/** Adds bytes, one character each. */
export type AppendBytes = (bytes: string) => Promise<void>;

export type Write = (append: Append, appendBytes: AppendBytes) => Promise<void>;

/** The share sheet, or "Save to device". A browser has one way out: a download. */
export type Destination = 'share' | 'device';

/** Whether a file has left the device. It is null where the platform cannot tell. */
export type Sent = boolean | null;

/** Offers a written file. Unless it has left, it can be offered again. */
export type Offer = (to: Destination) => Promise<Sent>;

/** How files leave and enter the device. */
export interface Transfer {
  /** Whether the two destinations differ here. */
  hasShareSheet: boolean;
  /** Null when the seller backs out. */
  pick(): Promise<PickedFile | null>;
  /** Makes a file of what `write` appends, or nothing if any of it could not be written. */
  make(name: string, write: Write): Promise<Offer>;
  /** Removes the files of earlier launches. Never rejects. */
  sweep(): Promise<void>;
}
