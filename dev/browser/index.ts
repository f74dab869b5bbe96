import { nativePhotoPicker } from '@/lib/services/native/photoPicker';
import type { Services } from '@/lib/services/types';
import { BrowserDatePicker } from './DatePicker';
import { browserDocuments } from './documents';
import { browserFiles } from './files';
import { browserNotifications } from './notifications';
import { BrowserMapView } from './MapView';
import { isPermissionDenied } from './permissions';
import { getBrowserPosition } from './position';
import { browserQrCamera } from './qrCamera';
import { browserSnapshots } from './snapshots';

/** Stand-ins for what only a phone has. */
export const browserServices: Partial<Services> = {
  files: browserFiles,
  notifications: browserNotifications,
  documents: browserDocuments,
  DatePicker: BrowserDatePicker,
  MapView: BrowserMapView,
  getPosition: getBrowserPosition,
  hasLocationPermission: async () => !isPermissionDenied('location'),
  qrCamera: browserQrCamera,
  snapshots: browserSnapshots,
  tokenStorage: {
    read: async () => localStorage.getItem('sessionToken'),
    write: async (token) => localStorage.setItem('sessionToken', token),
    remove: async () => localStorage.removeItem('sessionToken'),
  },
  photoPicker: {
    ...nativePhotoPicker,
    takePhoto: async () =>
      isPermissionDenied('camera')
        ? { status: 'denied' }
        : nativePhotoPicker.choosePhotos(1),
  },
  openSettings: async () => console.info('A phone opens its settings here.'),
  shareLink: async (url) => void window.open(url),
  shareText: async (text) =>
    void window.open(
      URL.createObjectURL(
        new Blob([text], { type: 'text/plain;charset=utf-8' })
      )
    ),
  prefetchImage: ({ uri = '', headers }) =>
    void fetch(uri, { headers }).catch(() => undefined),
  subscribeToNetwork(listener) {
    const notify = () => listener(navigator.onLine);
    addEventListener('online', notify);
    addEventListener('offline', notify);
    return () => {
      removeEventListener('online', notify);
      removeEventListener('offline', notify);
    };
  },
};
