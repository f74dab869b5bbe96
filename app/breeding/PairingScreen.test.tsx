import { screen } from '@testing-library/react-native';
import { respondWithError } from '@/testing/fakeApi';
import { buildKoi } from '@/testing/records';
import { pressButton, renderApp } from '@/testing/renderApp';
import { buildPairing, PREMIUM_PROFILE } from '@/testing/studio';

const female = buildKoi({ name: 'Hana', sex: 'f' });
const male = buildKoi({ name: 'Taro', sex: 'm' });
const pairing = buildPairing(female, male);
const REASONING_ROUTE = `POST /pairings/${pairing.id}/reasoning`;

function renderPairing({ api = {}, ...options } = {}) {
  return renderApp({
    route: 'Pairing',
    profile: PREMIUM_PROFILE,
    records: { koi: [female, male] },
    api: {
      'GET /pairings': { pairings: [] },
      'GET /best-pairs': { pairs: [] },
      'POST /pairing': pairing,
      ...api,
    },
    ...options,
  });
}

function renderResult(values, api = {}, options = {}) {
  return renderPairing({
    route: 'PairingResult',
    params: { pairingId: pairing.id },
    api: { 'GET /pairings': { pairings: [{ ...pairing, ...values }] }, ...api },
    ...options,
  });
}

describe('planning', () => {
  test('analyses the koi that it was opened for with a chosen partner', async () => {
    const { requests } = await renderPairing({ params: { koiId: female.id } });

    await pressButton('Choose a male');
    await pressButton(/Taro/, 'radio');
    await pressButton('Analyse pairing');

    expect(await screen.findByText('45 %')).toBeOnTheScreen();
    expect(
      requests.find(({ route }) => route === 'POST /pairing').body
    ).toMatchObject({ femaleId: female.id, maleId: male.id });
  });

  test('offers only males as the male', async () => {
    await renderPairing();

    await pressButton('Choose a male');

    expect(screen.queryByRole('radio', { name: /Hana/ })).toBeNull();
  });

  test('says why a best pair ranks', async () => {
    await renderPairing({ api: { 'GET /best-pairs': { pairs: [pairing] } } });

    expect(
      await screen.findByRole('button', { name: 'Hana × Taro' })
    ).toHaveTextContent(/Same variety/);
  });

  test('keeps an analysed best pair among the saved ones', async () => {
    await renderPairing({ api: { 'GET /best-pairs': { pairs: [pairing] } } });
    await pressButton(/Hana × Taro/);
    await screen.findByText('Likely offspring');

    await pressButton('Back');
    await pressButton('Saved pairings');

    expect(
      await screen.findByRole('button', { name: 'Hana × Taro' })
    ).toHaveTextContent(/^1 Jun/);
  });

  test('asks for both sexes', async () => {
    await renderPairing({ records: { koi: [female] } });

    expect(screen.getByText('It takes a female and a male')).toBeOnTheScreen();
  });

  test('needs a connection', async () => {
    await renderPairing({ isOffline: true });

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });
});

describe('a result', () => {
  test('requests missing reasoning', async () => {
    await renderResult({ reasoning: null }, { [REASONING_ROUTE]: pairing });

    expect(await screen.findByText('A classic cross.')).toBeOnTheScreen();
  });

  test('keeps its figures when the model fails', async () => {
    await renderResult(
      { reasoning: null },
      { [REASONING_ROUTE]: respondWithError(504, 'modelTimeout') }
    );

    await screen.findByText(/The explanation did not arrive/);

    expect(screen.getByText('45 %')).toBeOnTheScreen();
  });

  test('advises against siblings above the figures and among the notes', async () => {
    await renderResult({
      inbreedingCoefficient: 0.25,
      notes: [{ code: 'tooCloselyRelated', level: 'danger', parent: null }],
    });

    expect(
      await screen.findAllByText('We advise against this pair')
    ).toHaveLength(2);
  });

  test('labels the offspring image as an illustration', async () => {
    await renderResult(
      {},
      { 'POST /offspring-image': { ...pairing, imageUrl: '/media/1' } }
    );

    await pressButton('Generate image for 1 credit');

    expect(await screen.findByText('Illustration')).toBeOnTheScreen();
  });

  test('opens the Upgrade sheet for an image without a credit', async () => {
    await renderResult({}, {}, { profile: {} });

    await pressButton('Generate image for 1 credit');

    expect(screen.getByText('No studio credits left')).toBeOnTheScreen();
  });
});
