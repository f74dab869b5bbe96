import { screen } from '@testing-library/react-native';
import { respondWithError } from '@/testing/fakeApi';
import {
  buildListing,
  buildStorefront,
  buildThread,
  findLastRequest,
} from '@/testing/market';
import { buildKoi, buildProfile, buildRecord } from '@/testing/records';
import {
  getCurrentRoute,
  pressButton,
  renderApp,
  typeInto,
} from '@/testing/renderApp';

const EMPTY_PAGE = { listings: [], nextCursor: null };

describe('listing', () => {
  function openListing(listing, { api = {}, profile = {} } = {}) {
    return renderApp({
      route: 'Listing',
      params: { listingId: 'listing-1' },
      profile,
      api: { 'GET /listings/listing-1': listing, ...api },
    });
  }

  test('shows growth and parents', async () => {
    const measurements = [
      { date: '2025-06-01', lengthCm: 40, weightG: null, method: 'manual' },
      { date: '2026-06-01', lengthCm: 52, weightG: null, method: 'manual' },
    ];

    await openListing(
      buildListing({ measurements, mother: { name: 'Beni', variety: null } })
    );

    expect(await screen.findByText('Beni')).toBeOnTheScreen();
    expect(screen.getByText(/\+12 cm/)).toBeOnTheScreen();
  });

  test('shares its public page', async () => {
    const { services } = await openListing(buildListing());

    await pressButton('Share');

    expect(services.shareLink).toHaveBeenCalledWith(
      'https://ikemori.test/l/listing-1'
    );
  });

  test('says when the koi is no longer for sale', async () => {
    await openListing(respondWithError(404, 'notFound'));

    expect(await screen.findByText('No longer for sale')).toBeOnTheScreen();
  });

  test('Message seller opens the thread', async () => {
    await openListing(buildListing(), {
      api: { 'POST /listings/listing-1/thread': buildThread() },
    });

    await pressButton('Message seller');

    expect(getCurrentRoute().params).toEqual({ threadId: 'thread-1' });
  });

  test('Message seller leads a guest to Sign-in', async () => {
    await openListing(buildListing(), { profile: null });

    await pressButton('Message seller');

    expect(getCurrentRoute().name).toBe('SignIn');
  });

  test('can be reported', async () => {
    const route = 'POST /listings/listing-1/report';
    const { requests } = await openListing(buildListing(), {
      api: { [route]: null },
    });

    await pressButton('Report this listing');
    await pressButton('Scam or false listing', 'radio');
    await pressButton('Send report');

    expect(findLastRequest(requests, route).body).toEqual({
      reason: 'scam',
      text: '',
    });
  });

  test.each([
    ['Mark as sold', 'sold'],
    ['Withdraw listing', 'withdrawn'],
  ])('its seller confirms "%s"', async (label, status) => {
    const route = 'POST /listings/listing-1/close';
    const { requests } = await openListing(buildListing(), {
      profile: { storefrontSlug: 'canal-koi' },
      api: { [route]: null },
    });

    await pressButton(label);
    await pressButton(label);

    expect(findLastRequest(requests, route).body).toEqual({ status });
  });
});

describe('listing form', () => {
  const koi = buildKoi();
  const saveRoute = `PUT /koi/${koi.id}/listing`;
  const defaults = { town: 'Utrecht', country: 'NL', currency: 'EUR' };

  async function openForm({ listing = null, photos = [], api = {} } = {}) {
    const { requests } = await renderApp({
      route: 'ListingForm',
      params: { koiId: koi.id },
      records: { koi: [koi], photo: photos },
      api: {
        [`GET /koi/${koi.id}/listing`]: { listing, defaults },
        'GET /countries': { names: { NL: 'Netherlands' } },
        'GET /listings/listing-1': buildListing(),
        [saveRoute]: { id: 'listing-1' },
        ...api,
      },
    });
    return () => findLastRequest(requests, saveRoute)?.body;
  }

  test.each(['1.250', '1,250'])(
    'publishes the price %s as 1250',
    async (text) => {
      const getSavedFields = await openForm();

      await typeInto('Price', text);
      await pressButton('Publish');

      expect(getSavedFields()).toEqual({
        ...defaults,
        price: 125000,
        description: '',
        photoIds: [],
      });
    }
  );

  test.each([
    ['', 'Fill in this field.'],
    ['offers', 'Enter a price, such as 450 or 1,250.'],
  ])('refuses the price "%s"', async (text, message) => {
    await openForm();

    await typeInto('Price', text);
    await pressButton('Publish');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('publishes only the chosen photos', async () => {
    const photos = ['2026-06-02', '2026-06-01'].map((day) =>
      buildRecord('photo', {
        koiId: koi.id,
        takenAt: `${day}T08:00:00Z`,
        url: '/media/1',
      })
    );
    const getSavedFields = await openForm({ photos });

    await typeInto('Price', '450');
    await pressButton('Photo 1, shown');
    await pressButton('Photo 2, private');
    await pressButton('Publish');

    expect(getSavedFields().photoIds).toEqual([photos[1].id]);
  });

  test('an edit keeps the values that were not touched', async () => {
    const fields = {
      ...defaults,
      price: 1999,
      description: 'Tame',
      photoIds: [],
    };
    const getSavedFields = await openForm({
      listing: { id: 'listing-1', ...fields },
    });

    await typeInto('Town', 'Arnhem');
    await pressButton('Save');

    expect(getSavedFields()).toEqual({ ...fields, town: 'Arnhem' });
  });

  test('a refusal is shown and keeps the typed text', async () => {
    await openForm({
      api: { [saveRoute]: respondWithError(409, 'listingRemoved') },
    });

    await typeInto('Price', '450');
    await pressButton('Publish');

    expect(await screen.findByText(/A moderator removed/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('450');
  });
});

describe('storefront', () => {
  function openOwnStorefront({ api = {}, records = {} } = {}) {
    return renderApp({
      route: 'Storefront',
      params: { slug: 'canal-koi' },
      profile: {
        id: 'seller',
        displayName: 'Canal Koi',
        storefrontSlug: 'canal-koi',
      },
      records,
      api: {
        'GET /storefronts/canal-koi': buildStorefront(),
        'GET /listings': EMPTY_PAGE,
        ...api,
      },
    });
  }

  test('shares its public page', async () => {
    const { services } = await openOwnStorefront();

    await pressButton('Share link');

    expect(services.shareLink).toHaveBeenCalledWith(
      'https://ikemori.test/s/canal-koi'
    );
  });

  test('offers only unlisted, living koi for sale', async () => {
    const koi = ['active', 'listed', 'deceased'].map((status) =>
      buildKoi({ name: status, status })
    );
    await openOwnStorefront({ records: { koi } });

    await pressButton('Sell a koi');

    expect(screen.getByRole('radio')).toHaveTextContent(/active/);
  });

  test('follows a change of its slug', async () => {
    const values = { displayName: 'Hill Koi', storefrontSlug: 'hill-koi' };
    await openOwnStorefront({
      api: {
        'PUT /storefront': buildProfile({ id: 'seller', ...values }),
        'GET /storefronts/hill-koi': buildStorefront({
          ...values,
          slug: 'hill-koi',
        }),
      },
    });

    await pressButton('Edit storefront');
    await typeInto('Link name', 'Hill-Koi');
    await pressButton('Save');

    expect(
      await screen.findByRole('heading', { name: 'Hill Koi' })
    ).toBeOnTheScreen();
  });

  test.each([
    ['hill koi', /Use 3 to 40 characters/],
    ['hill-koi', /Another keeper uses this link name/],
  ])('shows why the slug "%s" is refused', async (slug, message) => {
    await openOwnStorefront({
      api: { 'PUT /storefront': respondWithError(409, 'slugTaken') },
    });

    await pressButton('Edit storefront');
    await typeInto('Link name', slug);
    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
