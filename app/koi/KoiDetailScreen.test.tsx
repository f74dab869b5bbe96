import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { respondWithError } from '@/testing/fakeApi';
import {
  buildKoi,
  buildPond,
  buildRecord,
  getInstantDaysAgo,
} from '@/testing/records';
import {
  flushUpdates,
  getCurrentRoute,
  listRecords,
  pressButton,
  renderApp,
  typeInto,
} from '@/testing/renderApp';

const garden = buildPond();
const quarantine = buildPond({ name: 'Quarantine' });
const hana = buildKoi({ pondId: garden.id, acquiredOn: '2024-04-01' });

function buildMeasurement(date, lengthCm, fields = {}) {
  return buildRecord('measurement', {
    koiId: hana.id,
    date,
    lengthCm,
    ...fields,
  });
}

function buildPhoto(ageDays) {
  return buildRecord('photo', {
    koiId: hana.id,
    takenAt: getInstantDaysAgo(ageDays),
    url: '/media/1',
    thumbnailUrl: '/media/1/thumbnail',
  });
}

function renderDetail(records = {}, options = {}) {
  return renderApp({
    route: 'KoiDetail',
    params: { koiId: hana.id },
    isOffline: true,
    records: { pond: [garden, quarantine], koi: [hana], ...records },
    ...options,
  });
}

async function pickDate(date) {
  fireEvent(screen.getByTestId('date-picker'), 'pick', date);
  await flushUpdates();
  // The iOS picker is inside a sheet with its own button.
  if (screen.queryByRole('button', { name: 'Done' })) await pressButton('Done');
}

async function chooseFromMenu(name) {
  await pressButton('More actions');
  await pressButton(name);
}

describe('size and growth', () => {
  test('a weight derived from the length is marked as estimated', async () => {
    await renderDetail({ measurement: [buildMeasurement('2026-06-01', 50)] });

    expect(screen.getByText('Est. weight')).toBeOnTheScreen();
  });

  test('an AI length is marked as estimated', async () => {
    await renderDetail({
      measurement: [buildMeasurement('2026-06-01', 50, { method: 'ai' })],
    });

    expect(screen.getByText('Est. length')).toBeOnTheScreen();
  });

  test('growth per month follows from the measurements', async () => {
    await renderDetail({
      measurement: [
        buildMeasurement('2025-06-01', 44),
        buildMeasurement('2026-06-01', 50),
      ],
    });

    expect(screen.getByText('0.5 cm')).toBeOnTheScreen();
  });

  test('a measurement can be backdated', async () => {
    await renderDetail();
    await pressButton('Add measurement');
    await typeInto('Length', '38');
    await pressButton('Date: Today');
    await pickDate(new Date(2025, 2, 9));

    await pressButton('Save');

    expect(listRecords('measurement')).toMatchObject([
      { date: '2025-03-09', lengthCm: 38 },
    ]);
  });

  test('editing the weight in pounds leaves the length unrounded', async () => {
    const measurement = buildMeasurement('2026-06-01', 50, { method: 'photo' });
    await renderDetail(
      { measurement: [measurement] },
      {
        route: 'MeasurementForm',
        params: { koiId: hana.id, measurementId: measurement.id },
        profile: { lengthUnit: 'inch', weightUnit: 'pound' },
      }
    );
    await typeInto('Weight', '4');

    await pressButton('Save');

    expect(listRecords('measurement')).toMatchObject([
      { lengthCm: 50, weightG: 1814, method: 'photo' },
    ]);
  });
});

describe('history', () => {
  const note = buildRecord('historyEvent', {
    koiId: hana.id,
    type: 'note',
    date: '2025-05-01',
    text: 'Eats well',
  });
  const move = buildRecord('historyEvent', {
    koiId: hana.id,
    type: 'move',
    date: '2025-05-01',
    fromPondId: quarantine.id,
    pondId: garden.id,
  });

  test('a new treatment appears in the timeline', async () => {
    await renderDetail();
    await pressButton('History', 'tab');
    await pressButton('Add to history');
    await pressButton(/Treatment/);
    await typeInto('What was treated, and how?', 'Salt bath');

    await pressButton('Save');

    expect(screen.getByText('Salt bath')).toBeOnTheScreen();
  });

  test('a note can be edited', async () => {
    await renderDetail({ historyEvent: [note] });
    await pressButton('History', 'tab');
    await pressButton(/Eats well/);
    await typeInto('What did you notice?', 'Eats from the hand');

    await pressButton('Save');

    expect(listRecords('historyEvent')).toMatchObject([
      { text: 'Eats from the hand', date: '2025-05-01' },
    ]);
  });

  test('a move changes the pond of the koi', async () => {
    await renderDetail();
    await chooseFromMenu(/Move to another pond/);
    await pressButton(/Quarantine/, 'radio');

    await pressButton('Save');

    expect(listRecords('koi')[0].pondId).toBe(quarantine.id);
  });

  test('a move to the same pond is refused', async () => {
    await renderDetail();
    await chooseFromMenu(/Move to another pond/);

    await pressButton('Save');

    expect(screen.getByText(/already there on that day/)).toBeOnTheScreen();
  });

  test('deleting the latest move returns the koi to its previous pond', async () => {
    await renderDetail({ historyEvent: [move] });
    await pressButton('History', 'tab');
    await pressButton(/Moved to Garden/);
    await pressButton('Delete entry');

    await pressButton('Delete');

    expect(listRecords('koi')[0].pondId).toBe(quarantine.id);
  });

  test('the water tests of an earlier owner are shown', async () => {
    const test = buildRecord('transferredWaterTest', {
      koiId: hana.id,
      pondName: 'Mud pond',
      takenAt: getInstantDaysAgo(9),
      pH: 7.4,
    });
    await renderDetail(
      { transferredWaterTest: [test] },
      { route: 'KoiHistory' }
    );

    expect(screen.getByText('pH 7.4')).toBeOnTheScreen();
  });

  test('a death keeps the record', async () => {
    await renderDetail();
    await chooseFromMenu(/Record a death/);

    await pressButton('Save');

    expect(screen.getByText('Deceased')).toBeOnTheScreen();
  });

  test('a death before the acquisition is refused', async () => {
    await renderDetail({}, { route: 'KoiDeathForm' });
    await pressButton('Date: Today');
    await pickDate(new Date(2023, 0, 1));

    await pressButton('Save');

    expect(
      screen.getByText(/You acquired this koi on 1 Apr 2024/)
    ).toBeOnTheScreen();
  });

  test('a death can be undone', async () => {
    await renderDetail(
      { koi: [{ ...hana, status: 'deceased', diedOn: '2025-01-01' }] },
      { route: 'KoiDeathForm' }
    );

    await pressButton('Undo: this koi is alive');

    expect(listRecords('koi')[0].status).toBe('active');
  });
});

describe('photos', () => {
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
});

test('a relative opens from the family tab', async () => {
  const child = buildKoi({ name: 'Momiji', motherId: hana.id });
  await renderDetail({ koi: [hana, child] });
  await pressButton('Family', 'tab');

  await pressButton(/Momiji/);

  expect(getCurrentRoute().params).toEqual({ koiId: child.id });
});

test('a koi is deleted after a confirmation', async () => {
  await renderDetail();
  await chooseFromMenu(/Delete koi/);

  await pressButton('Delete');

  expect(listRecords('koi')).toEqual([]);
});

describe('read-only koi', () => {
  const olderKoi = Array.from({ length: 10 }, () =>
    buildKoi({ createdAt: '2019-01-01T00:00:00Z' })
  );

  test.each([
    ['transferred', [{ ...hana, status: 'transferred' }]],
    ['beyond the free limit', [...olderKoi, hana]],
  ])('a koi that is %s offers no edit', async (_state, koi) => {
    await renderDetail({ koi });

    expect(
      screen.queryAllByRole('button', {
        name: /^(Edit|Add measurement|Measure)$/,
      })
    ).toEqual([]);
  });

  test('a death can be recorded beyond the free limit', async () => {
    await renderDetail({ koi: [...olderKoi, hana] });
    await chooseFromMenu(/Record a death/);

    await pressButton('Save');

    expect(listRecords('koi').at(-1).status).toBe('deceased');
  });
});
