// The native libraries, with the habits that their source shows on each system.
import { posix } from 'node:path';
import { Platform } from 'react-native';
import { createFakeStorage } from './fakeStorage';

const FOLDER = Symbol('folder');

/** `resetDevice` gives it the rest of its fields. */
export const device = {
  files: (pattern = /./) =>
    [...device.disk]
      .filter(([path, content]) => content !== FOLDER && pattern.test(path))
      .map(([path]) => path),
};

export function resetDevice(storedValues = {}) {
  Object.assign(device, {
    storage: createFakeStorage(storedValues),
    appleLocale: 'en_US',
    disk: new Map(
      ['/cache', '/tmp', '/documents', '/library'].map(path => [path, FOLDER]),
    ),
    undeletable: new Set(),
    /** Files of an earlier install, which Android neither shows nor lets us replace. */
    foreign: new Set(),
    outOfBackup: [],
    sheets: [],
    isFull: false,
    /** How the next share sheet ends: 'pick', 'cancel', 'fail' or 'never'. */
    sheetOutcome: 'pick',
    /** The text of the file that the user picks, or null for a cancel. */
    picked: null,
    isPickedFileDownloaded: true,
  });
}

const isIos = () => Platform.OS === 'ios';
const isAtOrUnder = (path, folder) => `${path}/`.startsWith(`${folder}/`);

function mustExist(path) {
  if (!device.disk.has(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
}

function contentAt(path) {
  if (path.includes('://') && device.isPickedFileDownloaded) {
    return device.picked;
  }
  mustExist(path);
  return device.disk.get(path);
}

export const fileLibrary = {
  __esModule: true,
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  ExternalStorageDirectoryPath: '/sdcard',
  get TemporaryDirectoryPath() {
    return isIos() ? '/tmp/' : '/cache';
  },
  get LibraryDirectoryPath() {
    return isIos() ? '/library' : undefined;
  },
  exists: async path => device.disk.has(path),
  async mkdir(path, options = {}) {
    for (let folder = path; folder.length > 1; folder = posix.dirname(folder)) {
      device.disk.set(folder, FOLDER);
    }
    if (isIos() && options.NSURLIsExcludedFromBackupKey) {
      device.outOfBackup.push(path);
    }
  },
  async copyFile(from, to) {
    const content = contentAt(from);
    mustExist(posix.dirname(to));
    if (device.isFull && !isIos()) {
      device.disk.set(to, '');
    }
    if (
      device.isFull ||
      device.foreign.has(to) ||
      (isIos() && device.disk.has(to)) ||
      Buffer.byteLength(posix.basename(to)) > 255
    ) {
      throw new Error(`Cannot write ${to}`);
    }
    device.disk.set(to, content);
  },
  async moveFile(from, to) {
    await fileLibrary.copyFile(from, to);
    device.disk.delete(from);
  },
  async appendFile(path, text, encoding = 'utf8') {
    mustExist(posix.dirname(path));
    const before = device.disk.get(path) ?? '';
    const bytes = Buffer.from(text, encoding).toString('latin1');
    device.disk.set(
      path,
      before + (device.isFull ? bytes.slice(0, 20) : bytes),
    );
    if (device.isFull) {
      throw new Error('ENOSPC');
    }
  },
  async read(path, length, position, encoding = 'utf8') {
    // Android gives what one read of its stream does, which can be less.
    const end = position + (isIos() ? length : Math.min(length, 100));
    return Buffer.from(contentAt(path).slice(position, end), 'latin1').toString(
      encoding,
    );
  },
  async stat(path) {
    if (path.startsWith('content://')) {
      throw new Error(`ENOENT: ${path}`);
    }
    return { size: contentAt(path).length };
  },
  async pickFile() {
    const address = isIos() ? 'bookmark://Ym9vaw==' : 'content://documents/7';
    return device.picked === null ? [] : [address];
  },
  async unlink(target) {
    mustExist(target);
    const isStuck = [...device.undeletable].some(path =>
      isAtOrUnder(path, target),
    );
    if (isStuck && isIos()) {
      throw new Error(`Cannot remove ${target}`);
    }
    if (!isStuck) {
      [...device.disk.keys()]
        .filter(path => isAtOrUnder(path, target))
        .forEach(path => device.disk.delete(path));
    }
  },
  async readDir(folder) {
    mustExist(posix.resolve(folder));
    return [...device.disk]
      .filter(([path]) => posix.dirname(path) === posix.resolve(folder))
      .map(([path, content]) => ({
        path,
        name: posix.basename(path),
        isDirectory: () => content === FOLDER,
      }));
  },
};

export const pdfLibrary = {
  generatePDF: jest.fn(async ({ html, fileName }) => {
    if (device.isFull && !isIos()) {
      throw new Error('PDF_WRITE_FAILED');
    }
    const filePath = isIos()
      ? `/tmp/${fileName}.pdf`
      : `/cache/${fileName}4711.pdf`;
    // iOS does not look at whether its write worked.
    if (!device.isFull) {
      device.disk.set(filePath, html);
    }
    return { filePath };
  }),
};

async function open({ url, failOnCancel = true, ...options }) {
  const path = decodeURIComponent(
    url.replace(/^file:\/\//, '').replace(/[?#].*/, ''),
  );
  mustExist(path);
  if (
    device.sheetOutcome === 'fail' ||
    (!isIos() && !isAtOrUnder(path, '/cache'))
  ) {
    throw new Error('not_available');
  }
  device.sheets.push({
    ...options,
    name: posix.basename(path),
    content: device.disk.get(path),
  });

  if (device.sheetOutcome === 'never') {
    return new Promise(() => {});
  }
  const isCancelled = device.sheetOutcome === 'cancel';
  if (isCancelled && isIos() && options.saveToFiles) {
    throw Object.assign(new Error('CANCELLED'), { code: 'CANCELLED' });
  }
  if (isCancelled && failOnCancel) {
    throw new Error('User did not share');
  }
  return { success: !isCancelled };
}

export const shareLibrary = { open };

export const storageLibrary = {
  createAsyncStorage: name => ({ dueleaf: device.storage })[name],
};

export const settingsModule = {
  default: { get: key => ({ AppleLocale: device.appleLocale })[key] },
};
