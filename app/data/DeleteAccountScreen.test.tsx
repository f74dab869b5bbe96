import { screen, waitFor } from '@testing-library/react-native';
import { respondWithError } from '@/testing/fakeApi';
import { buildKoi } from '@/testing/records';
import { listRecords, pressButton, renderApp } from '@/testing/renderApp';

function openScreen(handler, options = {}) {
  return renderApp({
    route: 'DeleteAccount',
    records: { koi: [buildKoi()] },
    api: { 'DELETE /account': handler },
    ...options,
  });
}

test.each([
  ['succeeds', null],
  ['had already succeeded', respondWithError(401, 'accountDeleted')],
])(
  'when the deletion %s, the phone keeps no file and no token',
  async (_case, handler) => {
    const { services } = await openScreen(handler);

    await pressButton('Delete my account');
    await pressButton('Delete for good');

    await waitFor(async () =>
      expect(await services.tokenStorage.read()).toBeNull()
    );
    expect([...services.files.contents.keys()]).toEqual([]);
  }
);

test('cancelling the confirmation sends nothing', async () => {
  const { requests } = await openScreen(null);

  await pressButton('Delete my account');
  await pressButton('Cancel');

  expect(requests.map(({ route }) => route)).not.toContain('DELETE /account');
});

test('a failed deletion keeps the records', async () => {
  await openScreen(respondWithError(503, 'serviceUnavailable'));

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  expect(await screen.findByText(/Ikemori is busy/)).toBeOnTheScreen();
  expect(listRecords('koi')).toHaveLength(1);
});

test('a Premium keeper is told to cancel the subscription', async () => {
  await openScreen(null, { profile: { plan: 'premium' } });

  expect(screen.getByText('Cancel Premium first')).toBeOnTheScreen();
});

test('offline, deletion is disabled', async () => {
  await openScreen(null, { isOffline: true });

  await waitFor(() =>
    expect(
      screen.getByRole('button', { name: 'Delete my account' })
    ).toBeDisabled()
  );
});
