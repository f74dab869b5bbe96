import { screen, waitFor } from '@testing-library/react-native';
import { PICKED_PHOTO } from '@/testing/fakeServices';
import { hana, renderDetail } from '@/testing/koi';
import {
  getCurrentRoute,
  listRecords,
  pressButton,
  renderApp,
} from '@/testing/renderApp';

const PICKED = { status: 'picked', photos: [PICKED_PHOTO] };

/** The camera never answers, as when Android ends the app behind it. */
function createInterruptedServices(recoveredResult) {
  return {
    photoPicker: {
      takePhoto: () => new Promise(() => undefined),
      recoverPhotos: async () => recoveredResult,
    },
  };
}

async function interruptKoiPhoto(recoveredResult) {
  const services = createInterruptedServices(recoveredResult);
  const app = await renderDetail({}, { route: 'Koi', services });
  await pressButton(new RegExp(`^${hana.name}`));
  await pressButton('Photos', 'tab');
  await pressButton('Add photo');
  await pressButton('Take a photo');
  await app.restartApp();
  return app;
}

test('a photo taken while the app was ended reaches its koi', async () => {
  await interruptKoiPhoto(PICKED);

  await waitFor(() =>
    expect(listRecords('photo')).toMatchObject([{ koiId: hana.id }])
  );
});

test('a recovered photo is added only once', async () => {
  const { restartApp } = await interruptKoiPhoto(PICKED);
  await waitFor(() => expect(listRecords('photo')).toHaveLength(1));

  await restartApp();

  expect(listRecords('photo')).toHaveLength(1);
});

test('the app starts as usual if no photo was taken', async () => {
  await interruptKoiPhoto({ status: 'cancelled' });

  expect(getCurrentRoute().name).toBe('Koi');
});

test('the scan of a recovered photo fills the koi form', async () => {
  const fish = {
    species: 'Koi',
    isKoi: true,
    variety: 'showa',
    traits: [],
    lengthCm: 48,
    confidence: 0.9,
    reasoning: 'Black wraps the body.',
  };
  const { restartApp } = await renderApp({
    route: 'KoiForm',
    api: { 'POST /scan': { fish } },
    services: createInterruptedServices(PICKED),
  });
  await pressButton('Scan with AI');
  await pressButton('Take a photo');
  await restartApp();

  await pressButton('Use this result');

  expect(
    screen.getByRole('button', { name: 'Variety: Showa' })
  ).toBeOnTheScreen();
});
