import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { buildKoi } from '@/testing/records';
import {
  getCurrentRoute,
  listRecords,
  pressButton,
  renderApp,
  typeInto,
} from '@/testing/renderApp';

const koi = buildKoi();

function openScreen(options = {}) {
  return renderApp({
    route: 'PhotoMeasure',
    params: { koiId: koi.id },
    records: { koi: [koi] },
    isOffline: true,
    ...options,
  });
}

/** Shows the 1600 x 1200 photo at half size. The reference starts 480 px long, and the fish 960. */
async function openEditor(options = {}) {
  await openScreen(options);
  await pressButton('Take a photo');
  fireEvent(screen.getByTestId('measure-canvas'), 'layout', {
    nativeEvent: { layout: { width: 800, height: 600 } },
  });
}

async function dragHandle(handle, distancePx) {
  const start = { absoluteX: 0, absoluteY: 0 };
  const end = { absoluteX: distancePx / 2, absoluteY: 0 };
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`drag-${handle}`), [
      start,
      start,
      end,
      end,
    ])
  );
}

async function markFish() {
  await dragHandle('referenceEnd', -380);
  await typeInto('Real length', '10');
  await pressButton('Next');
  await dragHandle('tail', -540);
}

test('saving adds a photo measurement, also offline', async () => {
  await openEditor();
  await markFish();

  await pressButton('Save');

  expect(listRecords('measurement')).toMatchObject([
    { koiId: koi.id, lengthCm: 42, method: 'photo' },
  ]);
});

test.each([
  [0, 1],
  [1, 0],
])(
  'after %d taps on "Keep the photo", %d photos are saved',
  async (tapCount, expectedCount) => {
    await openEditor();
    await markFish();
    if (tapCount) await pressButton('Keep the photo', 'switch');

    await pressButton('Save');

    expect(listRecords('photo')).toHaveLength(expectedCount);
  }
);

test('a nudge moves the handle by one pixel and updates the result', async () => {
  await openEditor();
  await markFish();

  await pressButton('Move Tail right');

  expect(screen.getByText('42.1 cm')).toBeOnTheScreen();
});

test('a preset measures with its exact length', async () => {
  await openEditor();
  await markFish();
  await pressButton('Reference', 'radio');

  await pressButton('Object: Other');
  await pressButton(/Bank card/, 'radio');

  expect(screen.getByText('36.0 cm')).toBeOnTheScreen();
});

test('a keeper who uses inches types inches, and centimetres are stored', async () => {
  await openEditor({ profile: { lengthUnit: 'inch' } });
  await markFish();

  await pressButton('Save');

  expect(listRecords('measurement')[0].lengthCm).toBe(106.7);
});

test('a reference under 40 px is refused with a reason', async () => {
  await openEditor();
  await dragHandle('referenceEnd', -442);
  await typeInto('Real length', '10');
  await pressButton('Next');
  await dragHandle('tail', -540);

  expect(
    screen.getByText(/only 38 pixels long and needs 40/)
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a reference under 100 px suggests a closer photo', async () => {
  await openEditor();
  await markFish();
  await pressButton('Reference', 'radio');

  await dragHandle('referenceEnd', -20);

  expect(
    screen.getByText(/A closer one measures more exactly/)
  ).toBeOnTheScreen();
});

test('leaving with marked handles asks first', async () => {
  await openEditor();
  await dragHandle('referenceEnd', -380);

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a denied camera leaves manual entry', async () => {
  await openScreen({
    services: {
      photoPicker: { takePhoto: async () => ({ status: 'denied' }) },
    },
  });

  await pressButton('Take a photo');
  await pressButton('Not now');
  await pressButton('Enter the length by hand');

  expect(getCurrentRoute().name).toBe('MeasurementForm');
});

test('a transferred koi cannot be measured', async () => {
  await openScreen({ records: { koi: [{ ...koi, status: 'transferred' }] } });

  expect(screen.getByText('With its new owner')).toBeOnTheScreen();
});
