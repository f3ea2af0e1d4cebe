// Stands in for react-native-blob-util. Where its Android and iOS sources differ, this follows the
// stricter one.

export const files = new Map();
const directories = new Set();

const getParent = path => path.slice(0, path.lastIndexOf('/'));
const listUnder = path =>
  [...files.keys(), ...directories].filter(entry => `${entry}/`.startsWith(`${path}/`));

function failIf(condition, message) {
  if (condition) {
    throw new Error(message);
  }
}

async function copyFile(source, destination) {
  failIf(!files.has(source), `no file at ${source}`);
  failIf(!directories.has(getParent(destination)), `no directory for ${destination}`);
  failIf(files.has(destination), `${destination} exists`);
  files.set(destination, files.get(source));
}

/** The transfers that were started. A test ends one with `respond` or `fail`. */
export const transfers = [];

function startTransfer(config, method, url, headers, parts) {
  const transfer = { method, url, headers, parts, isCancelled: false };
  const writeBody = body => {
    if (config.path) {
      directories.add(getParent(config.path));
      files.set(config.path, body);
    }
  };
  const task = new Promise((resolve, reject) => {
    transfer.respond = (status, responseHeaders, body) => {
      writeBody(body);
      resolve({
        info: () => ({ status, headers: responseHeaders }),
        text: async () => (config.path ? files.get(config.path) : body),
      });
    };
    transfer.fail = partialBody => {
      writeBody(partialBody);
      reject(new Error('Download interrupted.'));
    };
  });
  transfers.push(transfer);
  return Object.assign(task, {
    progress: listener => (transfer.reportDownloadProgress = listener),
    uploadProgress: listener => (transfer.reportUploadProgress = listener),
    cancel() {
      transfer.isCancelled = true;
      transfer.fail('partial body');
    },
  });
}

export function resetFakeBlobUtil() {
  files.clear();
  directories.clear();
  transfers.length = 0;
}

export default {
  wrap: path => `wrapped:${path}`,
  config: config => ({ fetch: (...args) => startTransfer(config, ...args) }),
  fs: {
    dirs: { DocumentDir: '/App Data/Documents', CacheDir: '/App Data/Caches' },
    exists: async path => listUnder(path).length > 0,
    stat: async path => ({ size: files.get(path).length }),
    cp: copyFile,
    mv: (source, destination) => copyFile(source, destination).then(() => files.delete(source)),
    async mkdir(path) {
      failIf(directories.has(path), `${path} exists`);
      directories.add(path);
    },
    async unlink(path) {
      failIf(listUnder(path).length === 0, `nothing at ${path}`);
      listUnder(path).forEach(entry => files.delete(entry) || directories.delete(entry));
    },
  },
};
