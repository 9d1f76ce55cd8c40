/**
 * @dr.pogodin/react-native-fs in memory, with each platform's own habits. `library` stands in for
 * the package; tests set the scene through `phone`, which is reset before each test.
 */
type Encoding = 'utf8' | 'ascii' | 'base64';
type Operation = 'write' | 'read' | 'list' | 'unlink';

const fresh = () => ({
  platform: 'ios' as 'ios' | 'android',
  documents: '/app/Documents',
  caches: '/app/Caches',
  temporary: '/app/tmp',
  /** Bytes by path, one character each. */
  files: new Map<string, string>(),
  /** Beside the three above, which always exist. */
  folders: new Set<string>(),
  notBackedUp: new Set<string>(),
  /** A write that needs more than this lands in part and rejects. Deleting gives nothing back. */
  freeBytes: Infinity,
  /** Files that cannot be opened for reading, and folders that cannot be listed. */
  unreadable: new Set<string>(),
  /** Files that cannot be opened for writing. An iOS append to one resolves all the same. */
  unwritable: new Set<string>(),
  /** Files that cannot be deleted. An Android unlink of one resolves all the same. */
  undeletable: new Set<string>(),
  /** Runs once an operation has taken effect. If it throws, the operation rejects. */
  after: (_operation: Operation, _path: string): void => {},
  /** The app dies after this many more steps. A byte written is one, and so is a deletion. */
  stepsUntilKill: Infinity,
  /** While true, every call rejects and changes nothing. */
  killed: false,
  bytesRead: 0,
  bytesWritten: 0,
});

export const phone = {
  ...fresh(),
  reset(platform: 'ios' | 'android' = 'ios') {
    Object.assign(phone, fresh(), { platform });
  },
  /** Puts a file in place, and its folders. Text is stored as UTF-8. */
  put(path: string, content: string | Buffer) {
    makeFolders(parentOf(path));
    phone.files.set(path, Buffer.from(content).toString('latin1'));
  },
  /** A file as UTF-8 text, if it exists. */
  text(path: string) {
    const bytes = phone.files.get(path);
    return bytes === undefined ? undefined : decode(bytes, 'utf8');
  },
  /** Starts the app again after a kill, on the files as they were left. */
  relaunch() {
    Object.assign(phone, { killed: false, stepsUntilKill: Infinity });
  },
  /** Moves the Documents folder with all that it holds, as an iOS update may. */
  moveDocuments(to: string) {
    const from = phone.documents;
    const moved = (path: string) => (isWithin(path, from) ? to + path.slice(from.length) : path);
    phone.files = new Map([...phone.files].map(([path, bytes]) => [moved(path), bytes]));
    phone.folders = new Set([...phone.folders].map(moved));
    phone.documents = to;
  },
};

const onIos = () => phone.platform === 'ios';
const parentOf = (path: string) => path.slice(0, path.lastIndexOf('/'));
const isWithin = (path: string, folder: string) => `${path}/`.startsWith(`${folder}/`);
const isFolder = (path: string) =>
  phone.folders.has(path) || [phone.documents, phone.caches, phone.temporary].includes(path);
const isThere = (path: string) => phone.files.has(path) || isFolder(path);
const everyPath = () => [...phone.files.keys(), ...phone.folders];

const nodeName = (encoding: Encoding) => (encoding === 'ascii' ? 'latin1' : encoding);
const encode = (text: string, encoding: Encoding) =>
  Buffer.from(text, nodeName(encoding)).toString('latin1');
const decode = (bytes: string, encoding: Encoding) =>
  Buffer.from(bytes, 'latin1').toString(nodeName(encoding));

function fail(code: string, path: string): never {
  throw Object.assign(new Error(`${code}: ${path}`), { code });
}

/** Every call starts here. `file://` is stripped, and percent escapes are left as they are. */
function enter(uri: string) {
  if (phone.killed) fail('KILLED', uri);
  return uri.replace(/^file:\/\//, '').replace(/\/$/, '');
}

function makeFolders(path: string) {
  for (let at = path; at.includes('/') && !isFolder(at); at = parentOf(at)) phone.folders.add(at);
}

function takeSteps(wanted: number) {
  const allowed = Math.min(wanted, phone.stepsUntilKill);
  phone.stepsUntilKill -= allowed;
  phone.killed = allowed < wanted;
  return allowed;
}

function write(path: string, kept: string, bytes: string) {
  if (!isFolder(parentOf(path)) || phone.unwritable.has(path)) fail('ENOENT', path);
  const landed = takeSteps(Math.min(bytes.length, phone.freeBytes));
  phone.files.set(path, kept + bytes.slice(0, landed));
  phone.freeBytes -= landed;
  phone.bytesWritten += landed;
  // Neither platform has a code for a full disk.
  if (landed < bytes.length) fail(onIos() ? 'ENOENT' : 'RNFS', path);
  phone.after('write', path);
}

function contentOf(path: string) {
  if (phone.unreadable.has(path)) fail(onIos() ? 'ENSCOCOAERRORDOMAIN257' : 'ENOENT', path);
  return phone.files.get(path) ?? fail('ENOENT', path);
}

function deliver(path: string, bytes: string, encoding: Encoding) {
  phone.bytesRead += bytes.length;
  phone.after('read', path);
  return decode(bytes, encoding);
}

function describePath(path: string) {
  const file = phone.files.get(path);
  return {
    path,
    name: path.slice(path.lastIndexOf('/') + 1),
    size: file?.length ?? 0,
    isFile: () => file !== undefined,
    isDirectory: () => file === undefined,
  };
}

/** iOS will not copy or move onto a file that exists. Android replaces it. */
function destination(uri: string) {
  const path = enter(uri);
  if (onIos() && isThere(path)) fail('ENSCOCOAERRORDOMAIN516', path);
  return isFolder(parentOf(path)) ? path : fail('ENOENT', path);
}

async function readDir(uri: string) {
  const folder = enter(uri);
  if (!isFolder(folder) || phone.unreadable.has(folder)) fail('ENOENT', folder);
  const paths = everyPath().filter(path => parentOf(path) === folder);
  phone.after('list', folder);
  // Neither by name nor by age.
  return [0, 1].flatMap(odd => paths.filter((_, at) => at % 2 !== odd)).map(describePath);
}

export const library = {
  __esModule: true,
  get DocumentDirectoryPath() {
    return phone.documents;
  },
  get CachesDirectoryPath() {
    return phone.caches;
  },
  get TemporaryDirectoryPath() {
    return phone.temporary;
  },
  readDir,
  readdir: async (uri: string) => (await readDir(uri)).map(entry => entry.name),
  async exists(uri: string) {
    return isThere(enter(uri)) && !uri.startsWith('content://');
  },
  async stat(uri: string) {
    const path = enter(uri);
    return isThere(path) ? describePath(path) : fail('ENOENT', path);
  },
  async mkdir(uri: string, options: { NSURLIsExcludedFromBackupKey?: boolean } = {}) {
    const path = enter(uri);
    makeFolders(path);
    if (options.NSURLIsExcludedFromBackupKey) phone.notBackedUp.add(path);
  },
  async writeFile(uri: string, text: string, encoding: Encoding = 'utf8') {
    write(enter(uri), '', encode(text, encoding));
  },
  async appendFile(uri: string, text: string, encoding: Encoding = 'utf8') {
    const path = enter(uri);
    if (onIos() && phone.files.has(path) && phone.unwritable.has(path)) return;
    write(path, phone.files.get(path) ?? '', encode(text, encoding));
  },
  async readFile(uri: string, encoding: Encoding = 'utf8') {
    const path = enter(uri);
    return deliver(path, contentOf(path), encoding);
  },
  async read(uri: string, length = 0, position = 0, encoding: Encoding = 'utf8') {
    const path = enter(uri);
    const bytes = contentOf(path);
    if (!onIos() && length > 0 && position >= bytes.length) fail('RNFS', path);
    const end = length === 0 && onIos() ? undefined : position + length;
    return deliver(path, bytes.slice(position, end), encoding);
  },
  async unlink(uri: string) {
    const target = enter(uri);
    if (!isThere(target)) fail(onIos() ? 'ENOENT' : 'RNFS', target);
    if (phone.undeletable.has(target)) {
      if (onIos()) fail('ENSCOCOAERRORDOMAIN513', target);
      return;
    }
    if (takeSteps(1) === 0) fail('KILLED', target);
    for (const path of everyPath().filter(other => isWithin(other, target))) {
      phone.files.delete(path);
      phone.folders.delete(path);
    }
    phone.after('unlink', target);
  },
  async copyFile(from: string, to: string) {
    write(destination(to), '', contentOf(enter(from)));
  },
  async moveFile(from: string, to: string) {
    const [source, target] = [enter(from), destination(to)];
    const bytes = contentOf(source);
    phone.files.delete(source);
    phone.files.set(target, bytes);
    phone.after('write', target);
  },
};
