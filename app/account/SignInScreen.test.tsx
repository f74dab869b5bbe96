import { screen } from '@testing-library/react-native';
import { respondWithError } from '@/testing/fakeApi';
import { buildProfile } from '@/testing/records';
import {
  getCurrentRoute,
  pressButton,
  renderApp,
  typeInto,
} from '@/testing/renderApp';

const profile = buildProfile();

async function submitCode(verifyHandler) {
  const app = await renderApp({
    route: 'SignIn',
    profile: null,
    api: { 'POST /auth/code': null, 'POST /auth/verify': verifyHandler },
  });
  await typeInto('Email', profile.email);
  await pressButton('Send code');
  await typeInto('Six-digit code', '123 456');
  return app;
}

test('a correct code stores the token', async () => {
  const { services } = await submitCode({ token: 'new-token', profile });

  expect(await services.tokenStorage.read()).toBe('new-token');
});

test('a correct code returns to the previous screen', async () => {
  await submitCode({ token: 'new-token', profile });

  expect(getCurrentRoute().name).toBe('More');
});

test('a wrong code is explained beside its field', async () => {
  await submitCode(respondWithError(422, 'wrongCode'));

  expect(await screen.findByText(/That code is not right/)).toBeOnTheScreen();
});

test('a malformed address sends no request', async () => {
  const { requests } = await renderApp({ route: 'SignIn', profile: null });

  await typeInto('Email', 'keeper');
  await pressButton('Send code');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('offline, the address stays in its field', async () => {
  await renderApp({ route: 'SignIn', profile: null, isOffline: true });

  await typeInto('Email', profile.email);
  await pressButton('Send code');

  expect(await screen.findByText(/Needs connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(profile.email);
});

test('a refused token leads to Sign-in', async () => {
  await renderApp({
    api: { 'GET /sync': respondWithError(401, 'invalidToken') },
  });

  expect(await screen.findByText('Sign in again')).toBeOnTheScreen();
});

test('an unreachable server leaves the keeper signed in', async () => {
  await renderApp({ isOffline: true });

  expect(await screen.findByText(/Offline since/)).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Ponds');
});
