import { screen, waitFor } from '@testing-library/react-native';
import { respondWithError } from '@/testing/fakeApi';
import {
  listRecords,
  pressButton,
  renderApp,
  typeInto,
} from '@/testing/renderApp';

const FISH = {
  species: 'Koi',
  isKoi: true,
  variety: 'showa',
  traits: ['ginrin'],
  lengthCm: 48,
  confidence: 0.87,
  reasoning: 'Black wraps the body.',
};

async function scanPhoto(handler) {
  await renderApp({
    route: 'Scan',
    api: handler ? { 'POST /scan': handler } : {},
  });
  await pressButton('Take a photo');
}

async function renderForm() {
  await renderApp({ route: 'KoiForm', api: { 'POST /scan': { fish: FISH } } });
  await typeInto('Name', 'Sumi');
}

async function acceptScanAndSave() {
  await pressButton('Scan with AI');
  await pressButton('Choose from gallery');
  await pressButton('Use this result');
  await pressButton('Save koi');
  await waitFor(() => expect(listRecords('koi')).toHaveLength(1));
}

test('shows the variety, size and confidence', async () => {
  await scanPhoto({ fish: FISH });

  expect(await screen.findByText('Showa · Ginrin')).toBeOnTheScreen();
  expect(screen.getByText('≈ 48 cm')).toBeOnTheScreen();
  expect(screen.getByText('87 % sure')).toBeOnTheScreen();
});

test.each([
  ['Best guess', { fish: { ...FISH, confidence: 0.4 } }],
  ['Probably not a koi', { fish: { ...FISH, isKoi: false, variety: 'other' } }],
  ['No fish found', { fish: null }],
  ['The scan is not available', respondWithError(503, 'modelUnavailable')],
  [/Needs connection/, undefined],
])('says %s', async (expectedText, response) => {
  await scanPhoto(response);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('retries with the same photo after a timeout', async () => {
  await scanPhoto(
    jest
      .fn()
      .mockReturnValueOnce(respondWithError(504, 'modelTimeout'))
      .mockReturnValue({ fish: FISH })
  );

  await pressButton('Retry');

  expect(await screen.findByText('Showa · Ginrin')).toBeOnTheScreen();
});

test('fills the koi form, with the length marked as an estimate', async () => {
  await renderForm();

  await acceptScanAndSave();

  expect(listRecords('koi')).toMatchObject([
    { variety: 'showa', traits: ['ginrin'] },
  ]);
  expect(listRecords('measurement')).toMatchObject([
    { lengthCm: 48, method: 'ai' },
  ]);
  expect(listRecords('photo')).toHaveLength(1);
});

test('keeps a length that the keeper typed', async () => {
  await renderForm();
  await typeInto('Length', '52');

  await acceptScanAndSave();

  expect(listRecords('measurement')).toMatchObject([
    { lengthCm: 52, method: 'manual' },
  ]);
});
