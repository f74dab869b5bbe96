import { screen } from '@testing-library/react-native';
import { createFakeQrCamera } from '@/testing/fakeServices';
import { renderApp } from '@/testing/renderApp';
import { returnToForeground } from '@/testing/system';

async function renderVetFinderWithoutLocation() {
  const { services } = await renderApp({
    route: 'VetFinder',
    services: {
      getPosition: jest.fn(async () => ({ status: 'denied' })),
      hasLocationPermission: jest.fn(async () => false),
    },
  });
  await screen.findByText('Location is off');
  return services;
}

test('the vet finder uses a location that was allowed in the settings', async () => {
  const services = await renderVetFinderWithoutLocation();
  services.hasLocationPermission.mockResolvedValue(true);
  services.getPosition.mockResolvedValue({ status: 'found', lat: 52, lng: 13 });

  await returnToForeground();

  expect(screen.queryByText('Location is off')).toBeNull();
});

test('the vet finder does not ask again for a location that is still denied', async () => {
  const services = await renderVetFinderWithoutLocation();

  await returnToForeground();

  expect(services.getPosition).toHaveBeenCalledTimes(1);
});

test('the scanner starts once the camera was allowed in the settings', async () => {
  const qrCamera = {
    ...createFakeQrCamera(true),
    requestPermission: async () => false,
  };
  await renderApp({ route: 'ScanCard', services: { qrCamera } });
  await screen.findByRole('button', { name: 'Open settings' });

  await returnToForeground();

  expect(screen.getByTestId('qr-camera')).toBeOnTheScreen();
});
