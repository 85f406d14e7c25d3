import { Directory, File, Paths } from 'expo-file-system';
import { v4 as createUuid } from 'uuid';

const getFile = (path) => new File(Paths.document, path);

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

/** Files under the document directory, by relative path. expo-file-system has no browser implementation. */
export const deviceFileSystem = {
  getDirectoryUri: (path) => new Directory(Paths.document, path).uri.replace(/\/$/, ''),

  async getFileUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },

  async getFileSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  /** `File.write` is not atomic, so the content goes to a temporary file that is then moved. */
  async writeFile(path, bytes) {
    const targetFile = getFile(path);
    targetFile.parentDirectory.create({ intermediates: true, idempotent: true });
    const temporaryFile = new File(Paths.cache, `${createUuid()}.tmp`);
    temporaryFile.create();
    temporaryFile.write(bytes);
    await temporaryFile.move(targetFile, { overwrite: true });
  },

  deleteFile: async (path) => deleteIfPresent(getFile(path)),

  deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),

  getFreeBytes: async () => Paths.availableDiskSpace,

  readPickedFile: (asset) => new File(asset.uri).bytes(),
};
