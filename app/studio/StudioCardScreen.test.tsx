import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { respondWithError } from '@/testing/fakeApi';
import { createFakeQrCamera } from '@/testing/fakeServices';
import { buildKoi, buildRecord } from '@/testing/records';
import {
  flushUpdates,
  getCurrentRoute,
  pressButton,
  renderApp,
  typeInto,
} from '@/testing/renderApp';
import { buildStudioCard, PREMIUM_PROFILE } from '@/testing/studio';

const koi = buildKoi({ name: 'Sumi', variety: 'showa', sex: 'm' });
const card = buildStudioCard(koi);
const CREATE_LABEL = 'Create card for 1 credit';

function renderStudio({ cards = [], api = {}, records = {}, ...options } = {}) {
  return renderApp({
    route: 'StudioCard',
    params: { koiId: koi.id },
    profile: PREMIUM_PROFILE,
    records: { koi: [koi], ...records },
    api: { 'GET /studio-cards': { cards }, ...api },
    ...options,
  });
}

function listCardRequests(requests) {
  return requests
    .filter(({ route }) => route === 'POST /studio-card')
    .map(({ body }) => body);
}

async function renderLoadedCard(options = {}) {
  const app = await renderStudio({ cards: [card], ...options });
  fireEvent(await screen.findByLabelText('Studio picture of Sumi'), 'load', {
    nativeEvent: {},
  });
  return app;
}

describe('making a card', () => {
  test('shows the new card', async () => {
    await renderStudio({ api: { 'POST /studio-card': card } });

    await pressButton(CREATE_LABEL);

    expect(await screen.findByText('No. K7F2-9QHM')).toBeOnTheScreen();
  });

  test('offers the upgrade in place of a photo for a koi beyond the free limit', async () => {
    const olderKoi = Array.from({ length: 10 }, () =>
      buildKoi({ createdAt: '2019-01-01T00:00:00Z' })
    );
    await renderStudio({
      profile: { plan: 'free' },
      records: { koi: [...olderKoi, koi] },
    });

    await pressButton('Add photo');

    expect(screen.getByText('Ikemori Premium')).toBeOnTheScreen();
  });

  test('sends the chosen photo', async () => {
    const photos = ['2026-02-01', '2026-01-01'].map((day) =>
      buildRecord('photo', {
        koiId: koi.id,
        takenAt: `${day}T12:00:00Z`,
        url: '/media/1',
        thumbnailUrl: '/media/1',
      })
    );
    const { requests } = await renderStudio({
      records: { photo: photos },
      api: { 'POST /studio-card': card },
    });

    await pressButton('Use photo 2');
    await pressButton(CREATE_LABEL);

    expect(listCardRequests(requests)).toMatchObject([
      { photoId: photos[1].id },
    ]);
  });

  test('opens the Upgrade sheet without a credit', async () => {
    await renderStudio({ profile: {} });

    await pressButton(CREATE_LABEL);

    expect(screen.getByText('No studio credits left')).toBeOnTheScreen();
  });

  test.each([
    [504, 'modelTimeout', 'That took too long'],
    [502, 'modelFailed', 'The image could not be made'],
    [503, 'modelUnavailable', 'Studio images are not available'],
  ])('explains a %i %s', async (status, code, expectedTitle) => {
    await renderStudio({
      api: { 'POST /studio-card': respondWithError(status, code) },
    });

    await pressButton(CREATE_LABEL);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('retries with the same idempotency key', async () => {
    const { requests } = await renderStudio();
    await pressButton(CREATE_LABEL);
    await screen.findByText(/You never pay twice/);

    await pressButton(CREATE_LABEL);

    const [firstRequest, secondRequest] = listCardRequests(requests);
    expect(secondRequest).toEqual(firstRequest);
  });

  test('needs a connection', async () => {
    await renderStudio({ isOffline: true });

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });
});

describe('a finished card', () => {
  test('cannot be shared before its picture has loaded', async () => {
    await renderStudio({ cards: [card] });

    expect(await screen.findByRole('button', { name: 'Share' })).toBeDisabled();
  });

  test('is shared as an image', async () => {
    const { services } = await renderLoadedCard();

    await pressButton('Share');

    expect(services.documents.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({
        uri: 'file:///snapshot.png',
        mimeType: 'image/png',
      })
    );
  });

  test('offers the settings when saving is denied', async () => {
    const { services } = await renderLoadedCard();
    services.snapshots.saveToPhotos.mockResolvedValue('denied');

    await pressButton('Save image');
    await pressButton('Open settings');

    expect(services.openSettings).toHaveBeenCalled();
  });

  test('has a page that can be switched off', async () => {
    await renderLoadedCard({
      api: {
        [`PATCH /studio-cards/${card.id}`]: ({ body }) => ({
          ...card,
          ...body,
        }),
      },
    });

    await pressButton('Public page', 'switch');

    expect(await screen.findByText(/^Off\./)).toBeOnTheScreen();
  });

  test('leads to past cards', async () => {
    await renderStudio({
      cards: [card, buildStudioCard(koi, { code: 'AAAA-1111' })],
    });

    await pressButton(/AAAA-1111/);

    expect(screen.getByText('No. AAAA-1111')).toBeOnTheScreen();
  });

  test('leaves the list when it is deleted', async () => {
    await renderStudio({
      route: 'StudioCards',
      params: undefined,
      cards: [card],
      api: { [`DELETE /studio-cards/${card.id}`]: null },
    });
    await pressButton(/Sumi/);

    await pressButton('Delete card');
    await pressButton('Delete');

    expect(
      await screen.findByText('Give a koi its own card')
    ).toBeOnTheScreen();
  });
});

describe('scanning', () => {
  const LOOKUP_ROUTE = `GET /studio-cards/by-code/${card.code}`;
  const lookup = {
    koiId: koi.id,
    name: 'Sumi',
    variety: 'showa',
    pageUrl: card.qrPayload,
  };

  async function scanText(text, lookupResponse) {
    await renderStudio({
      route: 'ScanCard',
      params: undefined,
      api: { [LOOKUP_ROUTE]: lookupResponse },
    });
    fireEvent(await screen.findByTestId('qr-camera'), 'scan', text);
    await flushUpdates();
  }

  test("opens the keeper's own koi", async () => {
    await scanText(card.qrPayload, lookup);

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({
        name: 'KoiDetail',
        params: { koiId: koi.id },
      })
    );
  });

  test("offers the page of another keeper's koi", async () => {
    await scanText(card.qrPayload, { ...lookup, koiId: null });

    expect(
      await screen.findByRole('button', { name: 'Open the page' })
    ).toBeOnTheScreen();
  });

  test('explains an unknown card', async () => {
    await scanText(card.qrPayload, respondWithError(404, 'notFound'));

    expect(await screen.findByText('No card found')).toBeOnTheScreen();
  });

  test('refuses any other QR code', async () => {
    await scanText('https://example.test/menu', lookup);

    expect(
      await screen.findByText('That QR code is not from a studio card.')
    ).toBeOnTheScreen();
  });

  test('takes a typed number when the camera is denied', async () => {
    await renderStudio({
      route: 'ScanCard',
      params: undefined,
      api: { [LOOKUP_ROUTE]: lookup },
      services: { qrCamera: createFakeQrCamera(false) },
    });
    await screen.findByText('The camera is off for Ikemori');

    await typeInto('Card number', 'k7f2 9qhm');
    await pressButton('Find koi');

    await waitFor(() => expect(getCurrentRoute().name).toBe('KoiDetail'));
  });
});
