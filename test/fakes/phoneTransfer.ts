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
  /** The seller closes the share sheet without choosing an app. */
  dismissed: false,
});

export const sheets = { ...fresh(), reset: () => Object.assign(sheets, fresh()) };

const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };

export const picker = {
  errorCodes,
  isErrorWithCode: (error: object) => 'code' in error,
  async pick() {
    if (sheets.chosen === null) {
      throw Object.assign(new Error('Cancelled'), { code: errorCodes.OPERATION_CANCELED });
    }
    const { reportedSize: size = Buffer.byteLength(sheets.chosen) } = sheets;
    return [{ uri: 'content://documents/17', name: '../my sales (1).json.txt', size }];
  },
  async keepLocalCopy({ files: [{ fileName }] }: { files: { fileName: string }[] }) {
    const content = sheets.chosen ?? '';
    const empty = phone.platform === 'android' && content.length === 0;
    if (empty || content.length > phone.freeBytes) return [{ status: 'error' }];
    sheets.copies += 1;
    const path = `${phone.caches}/copy ${sheets.copies}/${fileName}`;
    phone.put(path, content);
    return [{ status: 'success', localUri: `file://${encodeURI(path)}` }];
  },
};

export const share = {
  async open({ url, failOnCancel = true }: { url: string; failOnCancel?: boolean }) {
    if (!url.startsWith(`file://${phone.caches}/`)) throw new Error('Not a file in the cache');
    sheets.shared.push(url.slice('file://'.length));
    if (sheets.dismissed && failOnCancel) throw new Error('User did not share');
    return { success: !sheets.dismissed };
  },
};
