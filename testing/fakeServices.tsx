import { Pressable } from 'react-native';
import { createFakeDocuments } from './fakeDocuments';
import { createFakeNotifications } from './fakeNotifications';
import { createMemoryFiles } from './memoryStorage';

export const PICKED_PHOTO = {
  uri: 'file:///picked.jpg',
  width: 1600,
  height: 1200,
};

/** Choose a date with `fireEvent(screen.getByTestId('date-picker'), 'pick', date)`. */
function FakeDatePicker({ onChange }) {
  return <Pressable testID="date-picker" onPick={onChange} />;
}

/** Scan with `fireEvent(await screen.findByTestId('qr-camera'), 'scan', text)`. */
function FakeQrPreview({ onScan }) {
  return <Pressable testID="qr-camera" onScan={onScan} />;
}

export function createFakeQrCamera(isGranted) {
  return {
    Preview: FakeQrPreview,
    hasPermission: async () => isGranted,
    requestPermission: async () => isGranted,
  };
}

export function createFakeServices() {
  let token = null;
  const pickPhoto = async () => ({ status: 'picked', photos: [PICKED_PHOTO] });
  return {
    apiUrl: 'http://api.test',
    tokenStorage: {
      read: async () => token,
      write: async (value) => void (token = value),
      remove: async () => void (token = null),
    },
    files: createMemoryFiles(),
    documents: createFakeDocuments(),
    photoPicker: {
      takePhoto: jest.fn(pickPhoto),
      choosePhotos: jest.fn(pickPhoto),
      recoverPhotos: async () => ({ status: 'cancelled' }),
    },
    DatePicker: FakeDatePicker,
    qrCamera: createFakeQrCamera(true),
    snapshots: {
      captureView: jest.fn(async () => 'file:///snapshot.png'),
      saveToPhotos: jest.fn(async () => 'saved'),
    },
    notifications: createFakeNotifications(),
    MapView: null,
    getPosition: jest.fn(async () => ({
      status: 'found',
      lat: 52.52,
      lng: 13.405,
    })),
    hasLocationPermission: async () => true,
    openSettings: jest.fn(async () => undefined),
    shareText: jest.fn(async () => undefined),
    shareLink: jest.fn(async () => undefined),
    prefetchImage: jest.fn(),
    subscribeToNetwork: () => () => undefined,
    reportError: jest.fn(),
  };
}
