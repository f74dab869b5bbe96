import { getDocumentAsync } from 'expo-document-picker';
import type { Documents } from '@/lib/services/types';

/** Export files are blobs, and sharing one downloads it. */
export const browserDocuments: Documents = {
  async pickDocument() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    return file ? { name: file.name, content: file } : null;
  },

  createExportFile() {
    const chunks: BlobPart[] = [];
    return {
      write: (bytes) => void chunks.push(bytes.slice()),
      close: () => undefined,
      getUri: () => URL.createObjectURL(new Blob(chunks)),
    };
  },

  removeExportFiles: () => undefined,

  async shareFile({ uri, name }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = name;
    link.click();
  },
};
