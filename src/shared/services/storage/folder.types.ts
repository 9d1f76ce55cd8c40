/** One folder of the app's own text files, which hold only ASCII. */
export interface Folder {
  /** The file's text, or null when there is no such file. Rejects when it cannot be read. */
  read(name: string): Promise<string | null>;
  /** Creates the file if need be. After a rejection none, some or all of the text may be there. */
  append(name: string, text: string): Promise<void>;
  /** Resolves only when the file is gone. */
  remove(name: string): Promise<void>;
  /** File names, in no order. */
  list(): Promise<string[]>;
}

/** `backedUp: false` keeps what can be downloaded again out of the phone's backups. */
export type OpenFolder = (name: string, options?: { backedUp: boolean }) => Folder;
