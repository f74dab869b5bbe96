import { act, screen } from '@testing-library/react-native';
import { useSessionStore } from '@/lib/store/session';
import { openUpgradeSheet } from '@/lib/store/upgrade';
import { respondWithError } from '@/testing/fakeApi';
import { pressButton, renderApp } from '@/testing/renderApp';
import { PREMIUM_PROFILE } from '@/testing/studio';

const RECEIPT = { store: 'appStore', receipt: 'signed-transaction' };
const BUY_LABEL = 'Upgrade for €4.99 a month';

function grantPremium() {
  return {
    profile: { ...useSessionStore.getState().profile, ...PREMIUM_PROFILE },
    subscription: null,
  };
}

function renderWithStore({
  billing = {},
  verify = grantPremium,
  ...options
} = {}) {
  const defaults = {
    getMonthlyPrice: async () => '€4.99',
    purchase: async () => RECEIPT,
    findPurchase: async () => null,
  };
  return renderApp({
    route: 'Subscription',
    services: { billing: { ...defaults, ...billing } },
    api: { 'POST /subscription/verify': verify },
    ...options,
  });
}

test('shows credits and their reset date offline', async () => {
  await renderApp({
    route: 'Subscription',
    profile: PREMIUM_PROFILE,
    isOffline: true,
  });

  expect(screen.getByText('19 of 20 left')).toBeOnTheScreen();
  expect(screen.getByText('Back to 20 on 1 Jul 2031')).toBeOnTheScreen();
});

test('says that a build without billing cannot sell Premium', async () => {
  await renderApp({ route: 'Subscription' });

  expect(
    screen.getByText(/cannot be bought in this version/)
  ).toBeOnTheScreen();
});

test('a verified purchase gives Premium', async () => {
  await renderWithStore();

  await pressButton(BUY_LABEL);

  expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
});

test('a cancelled purchase sends nothing', async () => {
  const verify = jest.fn();
  await renderWithStore({ billing: { purchase: async () => null }, verify });

  await pressButton(BUY_LABEL);

  expect(verify).not.toHaveBeenCalled();
});

test.each([
  [409, 'purchaseOfOtherAccount', /belongs to another Ikemori account/],
  [503, 'storeUnavailable', /could not confirm the purchase yet/],
])('explains a %i %s', async (status, code, expectedText) => {
  await renderWithStore({ verify: respondWithError(status, code) });

  await pressButton(BUY_LABEL);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  await renderWithStore();

  await pressButton('Restore purchase');

  expect(
    await screen.findByText(/has no Premium subscription/)
  ).toBeOnTheScreen();
});

test('an interrupted purchase is completed at the next start', async () => {
  await renderWithStore({ billing: { findPurchase: async () => RECEIPT } });

  expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
});

test('the Upgrade sheet closes after a purchase', async () => {
  await renderWithStore({ route: 'More' });
  act(() => openUpgradeSheet('pondCount'));

  await pressButton(BUY_LABEL);

  await screen.findByText('Welcome to Premium');
  expect(screen.queryByText('Room for every pond')).toBeNull();
});

test('the Upgrade sheet sells nothing to a Premium keeper without credits', async () => {
  await renderWithStore({
    route: 'More',
    profile: { ...PREMIUM_PROFILE, studioCredits: 0 },
  });

  act(() => openUpgradeSheet('studioCredits'));

  expect(screen.getByText(/You already have Premium/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Upgrade/ })).toBeNull();
});
