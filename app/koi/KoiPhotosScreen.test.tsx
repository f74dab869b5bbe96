import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { respondWithError } from '@/testing/fakeApi';
import { hana, renderDetail } from '@/testing/koi';
import { buildRecord, getInstantDaysAgo } from '@/testing/records';
import {
  getCurrentRoute,
  listRecords,
  pickDate,
  pressButton,
} from '@/testing/renderApp';

function buildPhoto(ageDays) {
  return buildRecord('photo', {
    koiId: hana.id,
    takenAt: getInstantDaysAgo(ageDays),
    url: '/media/1',
    thumbnailUrl: '/media/1/thumbnail',
  });
}

const photos = [buildPhoto(1), buildPhoto(30)];

test('the photo swiped to in the viewer can become the cover', async () => {
  await renderDetail({ photo: photos }, { route: 'KoiPhotos' });
  const { width } = Dimensions.get('window');
  fireEvent.scroll(screen.getByTestId('photo-pager'), {
    nativeEvent: {
      contentOffset: { x: width, y: 0 },
      contentSize: { width: 2 * width, height: 1 },
      layoutMeasurement: { width, height: 1 },
    },
  });

  await pressButton('Use as cover');

  expect(listRecords('koi')[0].coverPhotoId).toBe(photos[1].id);
});

test('a photo can be backdated', async () => {
  await renderDetail({ photo: [photos[0]] }, { route: 'KoiPhotos' });
  await pressButton('Change date');

  await pickDate(new Date('2025-03-09T12:00:00Z'));

  expect(listRecords('photo')[0].takenAt).toBe('2025-03-09T12:00:00.000Z');
});

test('deleting the last photo closes the viewer', async () => {
  await renderDetail({ photo: [photos[0]] });
  await pressButton('Open photo 1 of 1');
  await pressButton('Delete photo');

  await pressButton('Delete');

  expect(getCurrentRoute().name).toBe('KoiDetail');
});

test('a refused upload shows its reason', async () => {
  await renderDetail(
    {},
    {
      isOffline: false,
      api: { 'POST /media': respondWithError(413, 'imageTooLarge') },
    }
  );
  await pressButton('Photos', 'tab');
  await pressButton('Add photo');

  await pressButton(/Take a photo/);

  expect(await screen.findByText(/The photo is too large/)).toBeOnTheScreen();
});
