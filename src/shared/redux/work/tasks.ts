import { lastImport } from '../../services/storage/lastImport';
import { Refusal } from '../../utils/refusal';

interface Described {
  /** Beside its progress bar. */
  doing: string;
  /** Starts a sentence about how it ended. */
  name: string;
  /** What holds when it did not finish. */
  undone: string;
  /** What it does to the device. Work that only reads leaves no receipt. */
  makes: 'records' | 'file' | 'nothing';
  /** What else is stored with its records. A launch does it again, if it may have been cut off. */
  onStored?: () => Promise<void>;
}

const NO_CHANGE = 'nothing was changed';
const NO_FILE = 'no file was made';

const described = {
  check: { doing: 'Checking the file', name: 'The import', undone: NO_CHANGE, makes: 'nothing' },
  import: { doing: 'Importing', name: 'The import', undone: NO_CHANGE, makes: 'records' },
  pictures: {
    doing: 'Restoring pictures',
    name: 'Restoring pictures',
    undone: 'some are missing. The records are in. Import the same file again for the rest',
    makes: 'file',
  },
  readList: { doing: 'Reading the list', name: 'The import', undone: NO_CHANGE, makes: 'nothing' },
  importList: {
    doing: 'Importing cards',
    name: 'The import of cards',
    undone: NO_CHANGE,
    makes: 'records',
    onStored: lastImport.confirm,
  },
  undoList: {
    doing: 'Undoing',
    name: 'Undo import',
    undone: 'the import stands',
    makes: 'records',
    onStored: lastImport.forget,
  },
  reprice: {
    doing: 'Changing prices',
    name: 'Reprice',
    undone: 'no price was changed',
    makes: 'records',
  },
  estimate: { doing: 'Giving costs', name: 'Cost as %', undone: NO_CHANGE, makes: 'records' },
  undo: { doing: 'Undoing', name: 'Undo', undone: 'the change stands', makes: 'records' },
  export: { doing: 'Writing the file', name: 'The export', undone: NO_FILE, makes: 'file' },
  backup: { doing: 'Writing the backup', name: 'The backup', undone: NO_FILE, makes: 'file' },
  report: { doing: 'Writing the report', name: 'The report', undone: NO_FILE, makes: 'file' },
  shareList: { doing: 'Writing the list', name: 'Share list', undone: NO_FILE, makes: 'file' },
} satisfies Record<string, Described>;

export type Task = keyof typeof described;

/** Every kind of long work. */
export const tasks: Record<Task, Described> = described;

/** The seller stopped the work. */
export class Cancelled extends Refusal {
  constructor(task: Task) {
    super(`${tasks[task].name} was cancelled, and ${tasks[task].undone}`);
  }
}

/** What to say when the device itself failed. */
export function deviceFailure(task: Task): string {
  const { name, undone, makes } = tasks[task];
  if (makes === 'nothing') return `The file could not be read, and ${undone}. Choose it again`;
  return `${name} could not be stored, and ${undone}. Free some space and try again`;
}

/** What to say, at the next launch, of work during which the app was closed. */
export function cutOffMessage(task: Task, finished: boolean): string {
  const { name, undone } = tasks[task];
  return finished
    ? `${name} was cut off, and has now been finished. Do not repeat it`
    : `${name} was cut off, and ${undone}`;
}

/** The work that reads or changes many cards. */
export const stockTasks: readonly Task[] = [
  'importList',
  'undoList',
  'reprice',
  'shareList',
  'undo',
];
