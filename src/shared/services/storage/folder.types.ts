/** One folder of the app's own text files, which hold only ASCII. */
export interface Folder {
  /** The file's text, or null when there is no such file. Rejects when it cannot be read. */
  read(name: string): Promise<string | null>;
  /** The same text a piece at a time, so that a file of any size can be read. */
  readInPieces(name: string, onPiece: (text: string) => Promise<void>): Promise<void>;
  /** Creates the file if need be. After a rejection none, some or all of the text may be there. */
  append(name: string, text: string): Promise<void>;
  /** Resolves only when the file is gone. */
  remove(name: string): Promise<void>;
  /** File names, in no order. */
  list(): Promise<string[]>;
  /** Resolves once what has been written can be expected to outlast a loss of power. */
  flushed(): Promise<void>;
}

/** `backedUp: false` keeps what can be downloaded again out of the phone's backups. */
export type OpenFolder = (name: string, options?: { backedUp: boolean }) => Folder;
