/** A file that the seller chose. */
export interface PickedFile {
  size: number;
  /** Up to `length` bytes, one character each, from a position before the end. */
  read(position: number, length: number): Promise<string>;
  /** Never rejects. */
  close(): Promise<void>;
}

/** Adds ASCII text to the end of a file. */
export type Append = (text: string) => Promise<void>;

/** How files leave and enter the device. */
export interface Transfer {
  /** Null when the seller backs out. */
  pick(): Promise<PickedFile | null>;
  /** Makes a file of what `write` appends and offers it, unless any of it could not be written. */
  send(name: string, write: (append: Append) => Promise<void>): Promise<void>;
  /** Removes the files of earlier launches. Never rejects. */
  sweep(): Promise<void>;
}
