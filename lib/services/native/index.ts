import { Image } from 'expo-image';
import { Linking, Share } from 'react-native';
import type { Services } from '@/lib/services/types';
import { startCrashReports } from './crashReports';
import { NativeDatePicker } from './DatePicker';
import { nativeDocuments } from './documents';
import { nativeFiles } from './files';
import { getPosition, hasLocationPermission } from './location';
import { findNativeMapView } from './map';
import { subscribeToNetwork } from './network';
import { createNativeNotifications } from './notifications';
import { nativePhotoPicker } from './photoPicker';
import { nativeQrCamera } from './qrCamera';
import { nativeSnapshots } from './snapshots';
import { secureTokenStorage } from './tokenStorage';

async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    tokenStorage: secureTokenStorage,
    files: nativeFiles,
    documents: nativeDocuments,
    photoPicker: nativePhotoPicker,
    qrCamera: nativeQrCamera,
    snapshots: nativeSnapshots,
    notifications: createNativeNotifications(),
    DatePicker: NativeDatePicker,
    MapView: findNativeMapView(),
    getPosition,
    hasLocationPermission,
    openSettings: () => Linking.openSettings(),
    shareLink: shareText,
    shareText,
    subscribeToNetwork,
    prefetchImage: ({ uri = '', headers }) =>
      void Image.prefetch(uri, { headers, cachePolicy: 'disk' }),
    reportError: startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN),
  };
}
