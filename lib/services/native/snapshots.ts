import { captureRef } from 'react-native-view-shot';
import type { Snapshots } from '@/lib/services/types';

export const nativeSnapshots: Snapshots = {
  async captureView(view) {
    const location = await captureRef(view, { format: 'png' });
    // iOS returns a path, and Android a URI.
    return location.startsWith('/') ? `file://${location}` : location;
  },

  async saveToPhotos(uri) {
    // The module throws on import where its native half is absent.
    const { Asset, requestPermissionsAsync } =
      await import('expo-media-library');
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly, []);
    if (!granted) return 'denied';
    await Asset.create(uri);
    return 'saved';
  },
};
