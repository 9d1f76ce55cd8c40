import { phone } from './phoneFiles';

/**
 * The system's file picker and share sheet, over the files of `phone`. `picker` stands in for
 * @react-native-documents/picker and `share` for react-native-share.
 */
const fresh = () => ({
  /** What the seller picks next. With null they back out. */
  chosen: null as string | Buffer | null,
  /** The size that the picker reports, where it is not the true one. */
  reportedSize: undefined as number | null | undefined,
  copies: 0,
  /** The paths that reached the share sheet. */
  shared: [] as string[],
  /** The seller closes the share sheet, or the save dialog, without choosing. */
  dismissed: false,
  /** On Android, the app that takes the file answers RESULT_OK. Most leave it at cancelled. */
  readerAnswers: false,
  /** The files that left, by either way, as they were then. */
  sent: [] as { name: string; type?: string; bytes: Buffer; to: 'share' | 'device' }[],
  /** The place chosen in the save dialog takes nothing. */
  saveFails: false,
});

export const sheets = { ...fresh(), reset: () => Object.assign(sheets, fresh()) };

const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };

const cancelled = () =>
  Object.assign(new Error('Cancelled'), { code: errorCodes.OPERATION_CANCELED });
const pathOf = (uri: string) => decodeURI(uri.slice('file://'.length));

function deliver(path: string, type: string | undefined, to: 'share' | 'device') {
  const content = phone.files.get(path);
  if (content === undefined) throw new Error(`No file at ${path}`);
  const name = path.slice(path.lastIndexOf('/') + 1);
  sheets.sent.push({ name, type, bytes: Buffer.from(content, 'latin1'), to });
}

export const picker = {
  errorCodes,
  isErrorWithCode: (error: object) => 'code' in error,
  async pick() {
    if (sheets.chosen === null) throw cancelled();
    const { reportedSize: size = Buffer.byteLength(sheets.chosen) } = sheets;
    return [{ uri: 'content://documents/17', name: '../my sales (1).json.txt', size }];
  },
  async keepLocalCopy({ files: [{ fileName }] }: { files: [{ fileName: string }] }) {
    const content = sheets.chosen ?? '';
    const empty = phone.platform === 'android' && content.length === 0;
    if (empty || content.length > phone.freeBytes) return [{ status: 'error' }];
    sheets.copies += 1;
    const path = `${phone.caches}/copy ${sheets.copies}/${fileName}`;
    phone.put(path, content);
    return [{ status: 'success', localUri: `file://${encodeURI(path)}` }];
  },
  /** Android reports a failed copy in its answer. iOS moves the file unless told to copy it. */
  async saveDocuments(options: { sourceUris: [string]; mimeType?: string; copy?: boolean }) {
    const android = phone.platform === 'android';
    if (android && !options.mimeType) throw new Error('MIME type could not be determined');
    if (sheets.dismissed) throw cancelled();
    if (sheets.saveFails) return [{ error: 'No output stream found for destination file' }];
    const path = pathOf(options.sourceUris[0]);
    deliver(path, options.mimeType, 'device');
    if (!android && !options.copy) phone.files.delete(path);
    return [{ error: null }];
  },
};

export const share = {
  async open(options: { url: string; type?: string; failOnCancel?: boolean }) {
    const { url, type, failOnCancel = true } = options;
    if (!url.startsWith(`file://${phone.caches}/`)) throw new Error('Not a file in the cache');
    sheets.shared.push(pathOf(url));
    if (!sheets.dismissed) deliver(pathOf(url), type, 'share');
    // RNShareImpl.java passes on the result code of the app that was chosen.
    const success = !sheets.dismissed && (phone.platform === 'ios' || sheets.readerAnswers);
    if (!success && failOnCancel) throw new Error('User did not share');
    return { success };
  },
};
