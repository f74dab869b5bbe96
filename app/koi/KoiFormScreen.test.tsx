import { screen } from '@testing-library/react-native';
import { useUpgradeStore } from '@/lib/store/upgrade';
import { buildKoi, buildPond } from '@/testing/records';
import {
  getCurrentRoute,
  listRecords,
  pressButton,
  renderApp,
  typeInto,
} from '@/testing/renderApp';

const garden = buildPond();

async function fillNewKoi(options = {}) {
  const app = await renderApp({
    route: 'KoiForm',
    isOffline: true,
    records: { pond: [garden] },
    ...options,
  });
  await typeInto('Name', 'Momiji');
  await pressButton('Variety');
  await pressButton(/^Taisho Sanke/, 'radio');
  return app;
}

function editKoi(koi, records = {}, options = {}) {
  return renderApp({
    route: 'KoiForm',
    params: { koiId: koi.id },
    records: { koi: [koi], ...records },
    ...options,
  });
}

describe('a new koi', () => {
  test('is saved offline into the only pond', async () => {
    await fillNewKoi();

    await pressButton('Save koi');

    expect(listRecords('koi')).toMatchObject([
      { name: 'Momiji', variety: 'taishoSanke', pondId: garden.id },
    ]);
  });

  test('opens its detail after saving', async () => {
    await fillNewKoi();

    await pressButton('Save koi');

    expect(getCurrentRoute().name).toBe('KoiDetail');
  });

  test('gets its first measurement from a decimal comma', async () => {
    await fillNewKoi();
    await typeInto('Length', '42,5');

    await pressButton('Save koi');

    expect(listRecords('measurement')).toMatchObject([
      { lengthCm: 42.5, weightG: null, method: 'manual' },
    ]);
  });

  test('takes its first photo as the cover', async () => {
    await fillNewKoi();
    await pressButton('Add photo');
    await pressButton(/Choose from gallery/);

    await pressButton('Save koi');

    expect(listRecords('koi')[0].coverPhotoId).toBe(listRecords('photo')[0].id);
  });

  test('can be saved after the camera is denied', async () => {
    await fillNewKoi({
      services: {
        photoPicker: { takePhoto: async () => ({ status: 'denied' }) },
      },
    });
    await pressButton('Add photo');
    await pressButton(/Take a photo/);
    await pressButton('Not now');

    await pressButton('Save koi');

    expect(listRecords('koi')).toHaveLength(1);
  });

  test('needs a variety', async () => {
    await renderApp({ route: 'KoiForm' });
    await typeInto('Name', 'Momiji');

    await pressButton('Save koi');

    expect(screen.getByText(/Choose a variety/)).toBeOnTheScreen();
  });

  test.each([
    ['Weight', '900', 'Enter the length too.'],
    ['Length', '420', /Enter a value from 0.5/],
    ['Birth year', '2199', /Enter a year from 1900/],
  ])('refuses %s %s', async (label, text, expectedMessage) => {
    await fillNewKoi();
    await typeInto(label, text);

    await pressButton('Save koi');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('cannot be older than its mother', async () => {
    const mother = buildKoi({ sex: 'f', birthYear: 2021 });
    await fillNewKoi({
      params: { motherId: mother.id },
      records: { koi: [mother] },
    });
    await typeInto('Birth year', '2019');

    await pressButton('Save koi');

    expect(
      screen.getByText('A parent cannot be born after its offspring.')
    ).toBeOnTheScreen();
  });

  test('beyond the free limit opens the Upgrade sheet and is not saved', async () => {
    await fillNewKoi({
      records: { koi: Array.from({ length: 10 }, () => buildKoi()) },
    });

    await pressButton('Save koi');

    expect([
      useUpgradeStore.getState().reason,
      listRecords('koi').length,
    ]).toEqual(['koiCount', 10]);
  });

  test('is not discarded without a question', async () => {
    await fillNewKoi();

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('an edit', () => {
  test('sends only the changed field', async () => {
    const { requests } = await editKoi(
      buildKoi({ birthYear: 2021, breeder: 'Red Maple', traits: ['ginrin'] })
    );
    await typeInto('Name', 'Hanako');

    await pressButton('Save koi');

    const { operations } = requests.find(
      ({ route }) => route === 'POST /sync'
    ).body;
    expect(operations.map(({ fields }) => fields)).toEqual([
      { name: 'Hanako' },
    ]);
  });

  test('can remove the last trait', async () => {
    await editKoi(buildKoi({ traits: ['ginrin'] }));
    await pressButton('Ginrin', 'checkbox');

    await pressButton('Save koi');

    expect(listRecords('koi')[0].traits).toEqual([]);
  });

  test('records a change of pond as a move', async () => {
    const quarantine = buildPond({ name: 'Quarantine' });
    await editKoi(buildKoi({ pondId: garden.id }), {
      pond: [garden, quarantine],
    });
    await pressButton('Pond: Garden');
    await pressButton(/Quarantine/, 'radio');

    await pressButton('Save koi');

    expect(listRecords('historyEvent')).toMatchObject([
      {
        type: 'move',
        fromPondId: garden.id,
        pondId: quarantine.id,
        text: 'Quarantine',
      },
    ]);
  });

  test('refuses to make a mother male', async () => {
    const mother = buildKoi({ sex: 'f' });
    await editKoi(mother, { koi: [mother, buildKoi({ motherId: mother.id })] });
    await pressButton('Male', 'radio');

    await pressButton('Save koi');

    expect(screen.getByText(/does not fit the family tree/)).toBeOnTheScreen();
  });

  test('of a transferred koi is unavailable', async () => {
    await editKoi(buildKoi({ status: 'transferred' }));

    expect(screen.queryByRole('button', { name: 'Save koi' })).toBeNull();
  });
});
