/** The libraries' native modules, each after its spec, on the fakes that unit tests also use. */
import { check, launchCamera, launchImageLibrary, request } from '../../fakes/phoneCamera';
import { library as files, phone } from '../../fakes/phoneFiles';
import { picker, share } from '../../fakes/phoneTransfer';
import type { Modules } from './coreModules';
import type { Screen } from './device';
import type { Host } from './host';

type Methods = Record<string, (...args: never[]) => unknown>;

/** Gives each method the promise of a native module. */
function answering(host: Host, methods: Methods) {
  const entries = Object.entries(methods).map(([name, method]) => [
    name,
    (...args: never[]) => host.promise(() => method(...args)),
  ]);
  return Object.fromEntries(entries);
}

function fileSystem(host: Host) {
  const describe = ({ path, name, size, isFile }: Awaited<ReturnType<typeof files.stat>>) => ({
    path,
    name,
    size,
    type: isFile() ? 'file' : 'folder',
  });
  return {
    getConstants: () => ({
      DocumentDirectoryPath: phone.documents,
      CachesDirectoryPath: phone.caches,
      TemporaryDirectoryPath: phone.temporary,
      FileTypeRegular: 'file',
      FileTypeDirectory: 'folder',
    }),
    ...answering(host, {
      exists: files.exists,
      mkdir: files.mkdir,
      unlink: files.unlink,
      copyFile: files.copyFile,
      moveFile: files.moveFile,
      stat: async (path: string) => describe(await files.stat(path)),
      readDir: async (path: string) => (await files.readDir(path)).map(describe),
      readFile: (path: string) => files.readFile(path, 'base64'),
      read: (path: string, length: number, at: number) => files.read(path, length, at, 'base64'),
      writeFile: (path: string, bytes: string) => files.writeFile(path, bytes, 'base64'),
      appendFile: (path: string, bytes: string) => files.appendFile(path, bytes, 'base64'),
    }),
  };
}

function asyncStorage(host: Host) {
  const { values } = host.device;
  return answering(host, {
    getValues: (_: string, keys: string[]) =>
      keys.map(key => ({ key, value: values.get(key) ?? null })),
    setValues: (_: string, entries: { key: string; value: string }[]) =>
      entries.forEach(({ key, value }) => values.set(key, value)),
    removeValues: (_: string, keys: string[]) => keys.forEach(key => values.delete(key)),
  });
}

/** Android asks where to save in one call, and writes in another. */
function documentPicker(host: Host) {
  type Options = Parameters<typeof picker.saveDocuments>[0];
  let saved: unknown;
  const saving: Methods =
    host.device.platform === 'ios'
      ? { writeDocuments: picker.saveDocuments }
      : {
          async saveDocument(options: Options) {
            saved = await picker.saveDocuments(options);
            return { uri: 'content://documents/18' };
          },
          writeDocuments: () => saved,
        };
  return answering(host, { pick: picker.pick, keepLocalCopy: picker.keepLocalCopy, ...saving });
}

function imagePicker(host: Host) {
  const callingBack =
    (launch: typeof launchCamera) => (options: never, report: (answer: unknown) => void) => {
      host.promise(() => launch(options)).then(report);
    };
  return {
    launchCamera: callingBack(launchCamera),
    launchImageLibrary: callingBack(launchImageLibrary),
  };
}

function billing(host: Host) {
  const { device } = host;
  return {
    startObserving() {},
    onPurchasesChanged: () => ({ remove() {} }),
    ...answering(host, {
      getPrice: () => '$4.99',
      getEntitlement: () => ({ reference: device.subscribed ? '1' : null, reliable: true }),
      syncPurchases() {},
      subscribe() {
        device.subscribed = true;
        return 'active';
      },
    }),
  };
}

function localize(host: Host) {
  const { device } = host;
  return {
    getCurrencies: () => host.copy(['USD']),
    getTimeZone: () => device.timeZone,
    getLocales() {
      const [languageCode, countryCode] = device.locale.split('-');
      return host.copy([{ languageTag: device.locale, languageCode, countryCode, isRTL: false }]);
    },
  };
}

export const safeArea = ({ width, height, top, bottom }: Screen) => ({
  insets: { top, bottom, left: 0, right: 0 },
  frame: { x: 0, y: 0, width, height },
});

const randomByte = () => String.fromCharCode(Math.floor(Math.random() * 256));

export function libraryModules(host: Host): Modules {
  const initialWindowMetrics = safeArea(host.device.screen);
  // The library hands iOS a list of files.
  const open = ({ url, urls: [first] = [url], ...rest }: { url: string; urls?: [string] }) =>
    share.open({ ...rest, url: first, failOnCancel: false });
  return {
    ImagePicker: imagePicker(host),
    ReactNativeFs: fileSystem(host),
    RNAsyncStorage: asyncStorage(host),
    RNCSafeAreaContext: { getConstants: () => host.copy({ initialWindowMetrics }) },
    RNDocumentPicker: documentPicker(host),
    RNGetRandomValues: {
      getRandomBase64: (length: number) => btoa(Array.from({ length }, randomByte).join('')),
    },
    RNLocalize: localize(host),
    RNPermissions: answering(host, { check, request }),
    RNShare: { getConstants: () => ({}), ...answering(host, { open, isBase64File: () => false }) },
    RNSModule: {},
    ShopBilling: billing(host),
  };
}
