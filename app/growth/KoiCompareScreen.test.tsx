import { screen } from '@testing-library/react-native';
import { buildKoi, buildPond, buildRecord } from '@/testing/records';
import { pressButton, renderApp } from '@/testing/renderApp';

const pond = buildPond();
const koiList = ['Hana', 'Riku', 'Sumi', 'Aoi', 'Yuki', 'Taro', 'Beni'].map(
  (name) =>
    buildKoi({
      name,
      pondId: pond.id,
      birthYear: name === 'Riku' ? null : 2020,
    })
);
// The koi at index n grows n + 1 cm a month.
const measurements = koiList.flatMap(({ id }, index) => [
  buildRecord('measurement', { koiId: id, date: '2024-01-01', lengthCm: 20 }),
  buildRecord('measurement', {
    koiId: id,
    date: '2025-01-01',
    lengthCm: 20 + 12 * (index + 1),
  }),
]);

function openScreen(records = {}) {
  return renderApp({
    route: 'KoiCompare',
    records: {
      pond: [pond],
      koi: koiList,
      measurement: measurements,
      ...records,
    },
    isOffline: true,
  });
}

test('the table ranks the koi by growth per month', async () => {
  await openScreen({ koi: koiList.slice(0, 2) });

  const rows = screen.getAllByRole('button', { name: /Past year/ });

  expect(
    rows.map((row) => row.props['aria-label'] ?? row.props.accessibilityLabel)
  ).toEqual([
    'Riku, 44\u00a0cm, Past year +2.00, Overall +2.00',
    'Hana, 32\u00a0cm, Past year +1.00, Overall +1.00',
  ]);
});

test('a seventh koi is refused', async () => {
  await openScreen();

  for (const name of ['Yuki', 'Taro', 'Beni'])
    await pressButton(name, 'checkbox');

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(6);
  expect(screen.getByText(/The chart holds 6 koi/)).toBeOnTheScreen();
});

test('with one koi selected, the screen asks for another', async () => {
  await openScreen({ koi: koiList.slice(0, 2) });

  await pressButton('Hana', 'checkbox');

  expect(screen.getByText('Choose at least two koi')).toBeOnTheScreen();
});

test('by age, a koi without a birth year is named', async () => {
  await openScreen();

  await pressButton('By age', 'radio');

  expect(
    screen.getByText('Add a birth year to compare by age: Riku.')
  ).toBeOnTheScreen();
});

test('a selected koi without measurements is named', async () => {
  await openScreen({ measurement: measurements.slice(0, 2) });

  await pressButton('Riku', 'checkbox');

  expect(
    screen.getByText('Not in the chart until measured: Riku.')
  ).toBeOnTheScreen();
});

test('choosing another pond shows only its koi', async () => {
  const quarantine = buildPond({ name: 'Quarantine' });
  await openScreen({ pond: [quarantine, pond] });

  await pressButton('Choose a pond');
  await pressButton(/Quarantine/, 'radio');

  expect(screen.getByText('It takes two koi')).toBeOnTheScreen();
});
