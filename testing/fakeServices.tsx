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
    },
    DatePicker: FakeDatePicker,
    notifications: createFakeNotifications(),
    MapView: null,
    getPosition: jest.fn(async () => ({
      status: 'found',
      lat: 52.52,
      lng: 13.405,
    })),
    openSettings: jest.fn(async () => undefined),
    shareLink: jest.fn(async () => undefined),
    prefetchImage: jest.fn(),
    subscribeToNetwork: () => () => undefined,
    reportError: jest.fn(),
  };
}
