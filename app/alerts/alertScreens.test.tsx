import { act, screen, waitFor } from '@testing-library/react-native';
import { setOnline } from '@/lib/store/connection';
import { POND, receiveEvent, renderWithEquipment } from '@/testing/equipment';
import { listRecords, pressButton, typeInto } from '@/testing/renderApp';

const ALERT = {
  id: 'alert',
  pondId: POND.id,
  type: 'tempHigh',
  cause: 'tempHigh',
  sourceName: 'Garden',
  value: 29.5,
  at: new Date().toISOString(),
  ackAt: null,
  resolvedAt: null,
};

function renderRoute(route, alerts = [], api = {}) {
  return renderWithEquipment(null, {
    route,
    api: { 'GET /alerts': { alerts }, ...api },
  });
}

test('without alerts the list says so', async () => {
  await renderRoute('Alerts');

  expect(await screen.findByText('No alerts')).toBeVisible();
});

test('a cached empty list does not pass for current while offline', async () => {
  await renderRoute('Alerts');
  await screen.findByText('No alerts');

  act(() => setOnline(false));

  expect(screen.getByText(/^New alerts cannot be loaded/)).toBeVisible();
  expect(screen.queryByText('No alerts')).toBeNull();
});

test('an alert from the socket raises the badge', async () => {
  await renderRoute('Ponds');

  await receiveEvent('alertChanged', { alert: ALERT });

  expect(
    await screen.findByRole('button', { name: 'Alerts (1)' })
  ).toBeVisible();
});

test('an acknowledged alert stays listed without its button', async () => {
  await renderRoute('Alerts', [ALERT], {
    'POST /alerts/alert/acknowledge': { ...ALERT, ackAt: ALERT.at },
  });

  await pressButton('Acknowledge');

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Acknowledge' })).toBeNull()
  );
  expect(screen.getByText('Water too warm')).toBeVisible();
});

test('a push message is shown as a notification', async () => {
  const { services } = await renderRoute('Ponds');
  const message = { title: 'Title', body: 'Body', link: 'alerts/alert' };

  await receiveEvent('pushMessage', message);

  expect(services.notifications.showNow).toHaveBeenCalledWith(message);
});

test('tapping the notification opens the alert', async () => {
  const { services } = await renderRoute('Ponds', [ALERT]);

  act(() => services.notifications.tap('alerts/alert'));

  expect(
    await screen.findByRole('button', { name: 'Open devices' })
  ).toBeVisible();
});

test('a threshold is saved on the pond', async () => {
  await renderRoute('AlertThresholds');
  await typeInto('Warmer than', '26,5');

  await pressButton('Save');

  expect(listRecords('pond')[0].alertTempHighC).toBe(26.5);
});

test('the cold limit must be below the warm limit', async () => {
  await renderRoute('AlertThresholds');
  await typeInto('Colder than', '30');

  await pressButton('Save');

  expect(
    await screen.findByText('Enter a value below the upper limit.')
  ).toBeVisible();
});
