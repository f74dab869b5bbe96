import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Documents } from '@/lib/services/types';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export const nativeDocuments: Documents = {
  async pickDocument() {
    // Android file providers report CSV under many types, so a type filter would hide some files.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? { name: asset.name, content: new File(asset.uri) } : null;
  },

  createExportFile(name) {
    const file = new File(getExportDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open();
    return {
      write: (bytes) => handle.writeBytes(bytes),
      close: () => handle.close(),
      getUri: () => file.uri,
    };
  },

  removeExportFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },

  shareFile: ({ uri, name, mimeType }) =>
    shareAsync(uri, { mimeType, dialogTitle: name }),
};
