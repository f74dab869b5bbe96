import { captureRef } from 'react-native-view-shot';
import type { Snapshots } from '@/lib/services/types';
import { browserDocuments } from './documents';

/** Saving to the photo library downloads the image. */
export const browserSnapshots: Snapshots = {
  captureView: (view) => captureRef(view, { result: 'data-uri' }),

  async saveToPhotos(uri) {
    const file = { uri, name: 'photo.png', mimeType: 'image/png' };
    await browserDocuments.shareFile(file);
    return 'saved';
  },
};
