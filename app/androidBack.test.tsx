import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderDetail } from '@/testing/koi';
import {
  getCurrentRoute,
  pressButton,
  renderApp,
  typeInto,
} from '@/testing/renderApp';
import { pressAndroidBack } from '@/testing/system';

const describeOnAndroid = Platform.OS === 'android' ? describe : describe.skip;

describeOnAndroid('the back button', () => {
  test('returns from the sign-in code to the email address', async () => {
    await renderApp({
      route: 'SignIn',
      profile: null,
      api: { 'POST /auth/code': null },
    });
    await typeInto('Email', 'keeper@example.test');
    await pressButton('Send code');

    await pressAndroidBack();

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      'keeper@example.test'
    );
  });

  test('leaves sign-in from its first step', async () => {
    await renderApp({ route: 'SignIn', profile: null });

    await pressAndroidBack();

    expect(getCurrentRoute().name).toBe('More');
  });

  test('returns from the city search to the vets', async () => {
    await renderApp({ route: 'VetFinder', profile: null });
    await pressButton('Search for a city');

    await pressAndroidBack();

    expect(
      await screen.findByRole('button', { name: 'Search for a city' })
    ).toBeOnTheScreen();
  });

  test("closes the market's search", async () => {
    await renderApp({ route: 'Market', profile: null });
    await pressButton('Search');

    await pressAndroidBack();

    expect(screen.getByRole('button', { name: 'Search' })).toBeOnTheScreen();
  });

  test('returns from marking the fish to marking the reference', async () => {
    await renderDetail({}, { route: 'PhotoMeasure' });
    await pressButton('Take a photo');
    await pressButton('Next');

    await pressAndroidBack();

    expect(screen.getByRole('radio', { name: 'Reference' })).toBeChecked();
  });
});
