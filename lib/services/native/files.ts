import { Directory, File, Paths } from 'expo-file-system';
import type { FileStorage } from '@/lib/services/types';

function findFile(path: string): File | null {
  const file = new File(Paths.document, path);
  return file.exists ? file : null;
}

function prepareFile(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const nativeFiles: FileStorage = {
  readText: async (path) => findFile(path)?.text() ?? null,
  readBlob: async (path) => findFile(path),
  getUri: async (path) => findFile(path)?.uri ?? null,
  removeFile: async (path) => findFile(path)?.delete(),

  async writeText(path, text) {
    const temporaryFile = prepareFile(`${path}.tmp`);
    temporaryFile.create({ overwrite: true });
    temporaryFile.write(text);
    await temporaryFile.move(prepareFile(path), { overwrite: true });
  },

  async copyFrom(sourceUri, path) {
    await new File(sourceUri).copy(prepareFile(path), { overwrite: true });
  },

  async removeDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
};
