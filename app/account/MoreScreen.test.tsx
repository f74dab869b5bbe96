import { screen } from '@testing-library/react-native';
import { installFakeApi, respondWithError } from '@/testing/fakeApi';
import { buildPond, buildProfile } from '@/testing/records';
import {
  getCurrentRoute,
  listRecords,
  pressButton,
  renderApp,
  typeInto,
} from '@/testing/renderApp';

const refuseOperations = ({ body }) => ({
  results: body.operations.map(({ id }) => ({
    id,
    status: 422,
    record: null,
    error: { code: 'invalidInput', message: '', details: {} },
  })),
});

async function addPond() {
  await pressButton('Ponds', 'tab');
  await pressButton('Add pond');
  await typeInto('Name', 'Garden');
  await typeInto('Volume', '2000');
  await pressButton('Save pond');
  await pressButton('More', 'tab');
}

async function signOutAndIn() {
  await pressButton('Sign out');
  await pressButton('Sign out');
  await pressButton('More', 'tab');
  await pressButton(/Sign in or join free/);
  await typeInto('Email', 'keeper@example.test');
  await pressButton('Send code');
  await typeInto('Six-digit code', '123456');
}

test('a language chosen offline outlasts a restart', async () => {
  const { restartApp } = await renderApp({ route: 'More', isOffline: true });
  await pressButton(/Language/);
  await pressButton('日本語', 'radio');

  await restartApp();

  expect(screen.getByText('設定')).toBeOnTheScreen();
});

test('a changed unit is sent to the profile', async () => {
  const { requests } = await renderApp({ route: 'Units' });

  await pressButton('°F', 'radio');

  expect(requests).toContainEqual(
    expect.objectContaining({
      route: 'PATCH /profile',
      body: { temperatureUnit: 'fahrenheit' },
    })
  );
});

test('a saved display name shows on More', async () => {
  const profile = buildProfile();
  await renderApp({
    route: 'Profile',
    profile,
    api: { 'PATCH /profile': ({ body }) => ({ ...profile, ...body }) },
  });
  await typeInto('Display name', 'Riverside Koi');

  await pressButton('Save');

  expect(await screen.findByText('Riverside Koi')).toBeOnTheScreen();
});

test.each([
  ['the same account', true, 1],
  ['another account', false, 0],
])(
  'after sign-out, %s sees its own unsent ponds only',
  async (_name, isSameAccount, expectedCount) => {
    const profile = buildProfile();
    const nextSession = {
      token: 'new-token',
      profile: isSameAccount ? profile : buildProfile(),
    };
    await renderApp({
      profile,
      api: {
        'POST /sync': respondWithError(503, 'serviceUnavailable'),
        'POST /auth/code': null,
        'POST /auth/verify': nextSession,
      },
    });
    await addPond();

    await signOutAndIn();

    expect(listRecords('pond')).toHaveLength(expectedCount);
  }
);

test('an account deleted elsewhere is erased from the phone', async () => {
  const { services } = await renderApp({
    records: { pond: [buildPond()] },
    api: { 'GET /sync': respondWithError(401, 'accountDeleted') },
  });

  expect(await screen.findByText('Sign in or join free')).toBeOnTheScreen();
  expect(services.files.contents.size).toBe(0);
});

describe('a refused change', () => {
  async function openFailedList() {
    await renderApp({ api: { 'POST /sync': refuseOperations } });
    await addPond();
    await pressButton(/1 change needs your attention/);
  }

  test('is listed with its values and reason', async () => {
    await openFailedList();

    expect(screen.getByText('Garden · 2,000 L')).toBeOnTheScreen();
    expect(screen.getByText(/A value was not accepted/)).toBeOnTheScreen();
  });

  test('can be corrected in its form', async () => {
    await openFailedList();

    await pressButton('Correct');

    expect(getCurrentRoute().name).toBe('PondForm');
  });

  test('can be discarded', async () => {
    await openFailedList();

    await pressButton('Discard');
    await pressButton('Discard');

    expect(listRecords('pond')).toEqual([]);
  });
});

test('all refused changes can be retried at once', async () => {
  await renderApp({
    profile: { plan: 'premium' },
    api: { 'POST /sync': refuseOperations },
  });
  await addPond();
  await addPond();
  await pressButton(/2 changes need your attention/);
  installFakeApi({});

  await pressButton('Retry all');

  expect(
    await screen.findByRole('heading', {
      name: '2 changes are waiting to sync.',
    })
  ).toBeOnTheScreen();
});
