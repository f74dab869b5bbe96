import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList, Linking } from 'react-native';
import { buildListing, buildTransfer, findLastRequest } from '@/testing/market';
import {
  getCurrentRoute,
  pressButton,
  renderApp,
  typeInto,
} from '@/testing/renderApp';

const PAGE = { listings: [buildListing()], nextCursor: null };
const EMPTY_PAGE = { listings: [], nextCursor: null };
const PRODUCT = {
  id: 'product-1',
  category: 'food',
  name: 'Wheatgerm pellets',
  brand: null,
  description: null,
  price: 3495,
  currency: 'EUR',
  url: 'https://www.shop.example/wheatgerm',
  imageUrl: null,
};

async function openMarket(api = {}, options = {}) {
  const { requests } = await renderApp({
    route: 'Market',
    profile: null,
    api: {
      'GET /listings': PAGE,
      'GET /countries': { names: { NL: 'Netherlands' } },
      ...api,
    },
    ...options,
  });
  return (route = 'GET /listings') => findLastRequest(requests, route).query;
}

test('a guest sees variety, price, length and town', async () => {
  await openMarket();

  expect(
    await screen.findByRole('button', {
      name: 'Kohaku, €890, 52 cm, Utrecht, NL',
    })
  ).toBeOnTheScreen();
});

test('the end of the grid loads the next page', async () => {
  await openMarket({
    'GET /listings': ({ query }) =>
      query.cursor
        ? { ...PAGE, listings: [buildListing({ id: '2', variety: 'showa' })] }
        : { ...PAGE, nextCursor: 'next' },
  });
  await screen.findByText('Kohaku');

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  expect(await screen.findByText('Showa')).toBeOnTheScreen();
});

test('typed text searches the market', async () => {
  const getQuery = await openMarket();

  await pressButton('Search');
  await typeInto('Variety, town or breeder', ' showa ');

  await waitFor(() => expect(getQuery().search).toBe('showa'));
});

test('the filter sheet applies its draft', async () => {
  const getQuery = await openMarket();

  await pressButton('Filter');
  await pressButton('Female', 'checkbox');
  await typeInto('Length from', '40,5');
  await typeInto('Price to', '1.250');
  await pressButton('Apply');

  expect(getQuery()).toMatchObject({
    sex: 'f',
    minLengthCm: '40.5',
    maxPrice: '125000',
  });
});

test('closing the filter sheet drops its draft', async () => {
  const getQuery = await openMarket();

  await pressButton('Filter');
  await pressButton('Female', 'checkbox');
  await pressButton('Close');

  expect(getQuery()).toEqual({ search: '', sort: 'newest' });
});

test.each([
  ['cheap', 'Enter a price, such as 450 or 1,250.'],
  ['100', 'This is below the lower limit.'],
])('the upper price "%s" is refused', async (text, message) => {
  await openMarket();

  await pressButton('Price');
  await typeInto('Price from', '500');
  await typeInto('Price to', text);
  await pressButton('Apply');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('sorting by price names a currency', async () => {
  const getQuery = await openMarket();

  await pressButton('Newest');
  await pressButton(/Lowest price/, 'radio');

  expect(getQuery()).toMatchObject({
    sort: 'lowestPrice',
    currency: expect.any(String),
  });
});

test('a filter without matches offers to show all koi', async () => {
  await openMarket({
    'GET /listings': ({ query }) => (query.minLengthCm ? EMPTY_PAGE : PAGE),
  });
  await pressButton('Size');
  await typeInto('Length from', '90');
  await pressButton('Apply');

  await pressButton('Show all koi');

  expect(await screen.findByText('Kohaku')).toBeOnTheScreen();
});

test('an empty market leads a guest who wants to sell to Sign-in', async () => {
  await openMarket({ 'GET /listings': EMPTY_PAGE });

  await pressButton('Sell a koi');

  expect(getCurrentRoute().name).toBe('SignIn');
});

test('the market needs a connection', async () => {
  await openMarket({}, { isOffline: true });

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

test('the inbox badge counts unread messages and incoming transfers', async () => {
  await openMarket(
    {
      'GET /inbox/unread': { unreadCount: 2 },
      'GET /transfers': {
        transfers: [
          buildTransfer(),
          buildTransfer({ id: '2', isIncoming: false }),
        ],
      },
    },
    { profile: {} }
  );

  expect(
    await screen.findByRole('button', { name: 'Inbox (3)' })
  ).toBeOnTheScreen();
});

describe('shop', () => {
  async function openShop(products) {
    const getQuery = await openMarket({
      'GET /products': { products, nextCursor: null },
    });
    await pressButton('Shop', 'radio');
    return getQuery;
  }

  test('a product opens the page where it is sold', async () => {
    await openShop([PRODUCT]);

    await pressButton(/Wheatgerm pellets/, 'link');

    expect(Linking.openURL).toHaveBeenCalledWith(PRODUCT.url);
  });

  test('a category narrows the catalogue', async () => {
    const getQuery = await openShop([PRODUCT]);

    await pressButton('Test kits', 'checkbox');

    expect(getQuery('GET /products').category).toBe('testKits');
  });

  test('an empty catalogue says so', async () => {
    await openShop([]);

    expect(
      await screen.findByText('Nothing on the shelves yet')
    ).toBeOnTheScreen();
  });
});
