import { screen } from '@testing-library/react-native';
import { useUpgradeStore } from '@/lib/store/upgrade';
import { buildKoi, buildPond, buildRecord } from '@/testing/records';
import {
  getCurrentRoute,
  pressButton,
  renderApp,
  typeInto,
} from '@/testing/renderApp';

const garden = buildPond();
const quarantine = buildPond({ name: 'Quarantine' });
const hana = buildKoi({ name: 'Hana', sex: 'f', pondId: garden.id });
const rene = buildKoi({
  name: 'René',
  variety: 'kujaku',
  sex: 'm',
  pondId: quarantine.id,
});
const beni = buildKoi({
  name: 'Beni',
  status: 'deceased',
  diedOn: '2024-05-01',
});

function renderList(records = {}) {
  return renderApp({
    route: 'Koi',
    records: {
      pond: [garden, quarantine],
      koi: [hana, rene, beni],
      ...records,
    },
  });
}

function getListedNames() {
  return screen
    .queryAllByText(/^(Hana|René|Beni)$/)
    .map((text) => text.props.children);
}

function buildKoiList(count) {
  return Array.from({ length: count }, (_item, index) =>
    buildKoi({ name: `Koi ${index}` })
  );
}

test('a guest is invited to sign in', async () => {
  await renderApp({ route: 'Koi', profile: null });

  expect(screen.getByText('Every koi has a story')).toBeOnTheScreen();
});

test('the empty list leads to the form', async () => {
  await renderList({ koi: [] });

  await pressButton('Add koi');

  expect(getCurrentRoute().name).toBe('KoiForm');
});

test('the list shows the living koi, last added first', async () => {
  await renderList();

  expect(getListedNames()).toEqual(['René', 'Hana']);
});

test('past koi are listed apart', async () => {
  await renderList();

  await pressButton('Past koi 1', 'checkbox');

  expect(getListedNames()).toEqual(['Beni']);
});

test.each(['RENE', 'peacock'])('the search %s finds René', async (query) => {
  await renderList();

  await typeInto('Search name or variety', query);

  expect(getListedNames()).toEqual(['René']);
});

test('a search without matches can be cleared', async () => {
  await renderList();
  await typeInto('Search name or variety', 'goldfish');

  await pressButton('Show all koi');

  expect(getListedNames()).toEqual(['René', 'Hana']);
});

test('a search that matches only a past koi offers the past koi', async () => {
  await renderList();
  await typeInto('Search name or variety', 'beni');

  await pressButton('Look among past koi');

  expect(getListedNames()).toEqual(['Beni']);
});

test('a pond chip filters by that pond', async () => {
  await renderList();

  await pressButton('Garden 1', 'checkbox');

  expect(getListedNames()).toEqual(['Hana']);
});

test('many ponds share one chip, whose list filters by a pond', async () => {
  const tanks = [1, 2, 3].map((number) =>
    buildPond({ name: `Tank ${number}` })
  );
  const fry = tanks.map(({ id }) => buildKoi({ name: 'Fry', pondId: id }));
  await renderList({
    pond: [garden, quarantine, ...tanks],
    koi: [hana, rene, ...fry],
  });

  await pressButton('Pond');
  await pressButton(/Quarantine/, 'radio');

  expect(getListedNames()).toEqual(['René']);
});

test('the stock row of a pond opens the list filtered by that pond', async () => {
  const records = { pond: [garden, quarantine], koi: [hana, rene] };
  await renderApp({
    route: 'PondOverview',
    params: { pondId: garden.id },
    records,
  });

  await pressButton(/1 koi/);

  expect(getListedNames()).toEqual(['Hana']);
});

test.each([
  ['Show 1 koi', ['Hana']],
  ['Close', ['René', 'Hana']],
])(
  'leaving the filter sheet by %s lists %j',
  async (buttonName, expectedNames) => {
    await renderList();
    await pressButton('Filter and sort');
    await pressButton('Female', 'checkbox');

    await pressButton(buttonName);

    expect(getListedNames()).toEqual(expectedNames);
  }
);

test('the list sorts by the latest length', async () => {
  await renderList({
    measurement: [
      buildRecord('measurement', {
        koiId: hana.id,
        date: '2026-01-01',
        lengthCm: 58,
      }),
    ],
  });
  await pressButton('Filter and sort');
  await pressButton('Longest', 'checkbox');

  await pressButton('Show 2 koi');

  expect(getListedNames()).toEqual(['Hana', 'René']);
});

test('the eleventh koi on the free plan opens the Upgrade sheet instead of the form', async () => {
  await renderList({ koi: buildKoiList(10) });

  await pressButton('Add koi');

  expect([useUpgradeStore.getState().reason, getCurrentRoute().name]).toEqual([
    'koiCount',
    'Koi',
  ]);
});

test('a list of 1,000 koi mounts only its first rows', async () => {
  await renderList({ koi: buildKoiList(1000) });

  expect(screen.getAllByText(/^Koi \d+$/).length).toBeLessThan(20);
});
