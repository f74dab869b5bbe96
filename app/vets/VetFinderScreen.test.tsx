import { screen } from '@testing-library/react-native';
import { Linking, Text } from 'react-native';
import { respondWithError } from '@/testing/fakeApi';
import { pressButton, renderApp, typeInto } from '@/testing/renderApp';

const VET = {
  id: 'node/1',
  name: 'Lily Pond Vets',
  address: '8 Heron Walk',
  phone: '+44 20 7946 0001',
  website: null,
  lat: 51.5,
  lng: -0.1,
  distanceKm: 2.74,
};
const FAR_VET = {
  ...VET,
  id: 'node/2',
  name: 'Millpond Hospital',
  phone: null,
  distanceKm: 31.2,
};
const TOKYO = {
  id: 1,
  name: 'Tokyo',
  region: 'Japan',
  lat: 35.6895,
  lng: 139.69171,
};
const DENIED_LOCATION = { getPosition: async () => ({ status: 'denied' }) };

function buildResult(values = {}) {
  return {
    vets: [VET, FAR_VET],
    hasMore: false,
    nearestDistanceKm: 2.74,
    dataDate: '2026-11-03',
    ...values,
  };
}

function renderVetFinder({ api = {}, ...options } = {}) {
  return renderApp({
    route: 'VetFinder',
    profile: null,
    api: {
      'GET /vets': buildResult(),
      'GET /cities': { cities: [TOKYO] },
      ...api,
    },
    ...options,
  });
}

function getLatestSearch(requests) {
  return requests.findLast(({ route }) => route === 'GET /vets').query;
}

beforeEach(() =>
  jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(true)
);

test('lists vets with their distance', async () => {
  await renderVetFinder();

  expect(await screen.findByText('2 vets within 50 km')).toBeOnTheScreen();
  expect(screen.getByText('2.7 km')).toBeOnTheScreen();
  expect(screen.getByText('31 km')).toBeOnTheScreen();
});

test('credits the data and gives its date', async () => {
  await renderVetFinder();

  expect(
    await screen.findByText(/OpenStreetMap.*Data from 3 Nov 2026/s)
  ).toBeOnTheScreen();
});

test('calls a vet', async () => {
  await renderVetFinder();

  await pressButton('Call: Lily Pond Vets');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+442079460001');
});

test('opens directions to a vet', async () => {
  await renderVetFinder();

  await pressButton('Directions: Lily Pond Vets');

  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining('51.5,-0.1')
  );
});

test('widens the search far enough to reach the nearest vet', async () => {
  const api = {
    'GET /vets': buildResult({ vets: [], nearestDistanceKm: 130 }),
  };
  const { requests } = await renderVetFinder({ api });
  await screen.findByText('No vet within 50 km');

  await pressButton('Search within 200 km');

  expect(getLatestSearch(requests).km).toBe('200');
});

test('says so when the area has no data', async () => {
  const api = {
    'GET /vets': buildResult({ vets: [], nearestDistanceKm: null }),
  };
  await renderVetFinder({ api });

  expect(
    await screen.findByText('No vet data for this area')
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Search within/ })).toBeNull();
});

test('searches around a chosen city when location is denied', async () => {
  const { requests } = await renderVetFinder({ services: DENIED_LOCATION });

  await typeInto('Search for a city', '東京');
  await pressButton(/Tokyo/);

  expect(await screen.findByText('Near Tokyo')).toBeOnTheScreen();
  expect(getLatestSearch(requests)).toEqual({
    lat: '35.69',
    lng: '139.692',
    km: '50',
  });
});

test('says so when no city matches', async () => {
  await renderVetFinder({
    services: DENIED_LOCATION,
    api: { 'GET /cities': { cities: [] } },
  });

  await typeInto('Search for a city', 'zzz');

  expect(await screen.findByText('No city by that name')).toBeOnTheScreen();
});

test('offers the settings when location is still denied', async () => {
  const { services } = await renderVetFinder({ services: DENIED_LOCATION });

  await pressButton('Use my location');
  await pressButton('Open settings');

  expect(services.openSettings).toHaveBeenCalled();
});

test('offers the maps app when offline', async () => {
  await renderVetFinder({ isOffline: true });
  await screen.findByText('Needs connection');

  await pressButton('Search in your maps app');

  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining('q=fish%20vet')
  );
});

test('retries a failed search', async () => {
  const handler = jest
    .fn()
    .mockReturnValueOnce(respondWithError(503, 'serviceUnavailable'))
    .mockReturnValue(buildResult());
  await renderVetFinder({ api: { 'GET /vets': handler } });

  await pressButton('Retry');

  expect(await screen.findByText('Lily Pond Vets')).toBeOnTheScreen();
});

test('has no map switch on a phone without a map', async () => {
  await renderVetFinder();
  await screen.findByText('Lily Pond Vets');

  expect(screen.queryByRole('radio', { name: 'Map' })).toBeNull();
});

test('shows the card of the marker that was tapped', async () => {
  const MapView = ({ markers, onSelect }) =>
    markers.map(({ id }) => (
      <Text key={id} role="button" onPress={() => onSelect(id)}>
        {id}
      </Text>
    ));
  await renderVetFinder({ services: { MapView } });

  await pressButton('Map', 'radio');
  await pressButton('node/2');

  expect(screen.getByText('Millpond Hospital')).toBeOnTheScreen();
  expect(screen.queryByText('Lily Pond Vets')).toBeNull();
});
