import {
  EMPTY_KOI_FILTER,
  filterKoi,
  NO_POND,
  searchKoi,
  sortKoi,
} from './koiFilter';

const KOI_LIST = [
  {
    name: 'Zoë',
    variety: 'kohaku',
    sex: 'f',
    pondId: 'garden',
    birthYear: null,
    breeder: null,
    traits: [],
  },
  {
    name: 'Koi 10',
    variety: 'taishoSanke',
    sex: 'm',
    pondId: 'garden',
    birthYear: 2024,
    breeder: 'Red Maple',
    traits: [],
  },
  {
    name: 'Koi 9',
    variety: 'kujaku',
    sex: 'f',
    pondId: null,
    birthYear: 2019,
    breeder: null,
    traits: ['ginrin'],
  },
];

function getNames(koiList) {
  return koiList.map(({ name }) => name);
}

test.each([
  ['ZOE', 'Zoë'],
  ['peacock', 'Koi 9'],
  ['紅白', 'Zoë'],
  ['maple sanke', 'Koi 10'],
  ['ginrin', 'Koi 9'],
])('searchKoi finds %s', (query, expectedName) => {
  expect(getNames(searchKoi(KOI_LIST, query))).toEqual([expectedName]);
});

test.each([
  [{ pondId: 'garden', sex: 'f' }, 'Zoë'],
  [{ pondId: NO_POND }, 'Koi 9'],
  [{ variety: 'taishoSanke' }, 'Koi 10'],
])('filterKoi applies %j', (filter, expectedName) => {
  expect(
    getNames(filterKoi(KOI_LIST, { ...EMPTY_KOI_FILTER, ...filter }))
  ).toEqual([expectedName]);
});

test.each([
  ['newest', ['Koi 9', 'Koi 10', 'Zoë']],
  ['name', ['Koi 9', 'Koi 10', 'Zoë']],
  ['longest', ['Koi 10', 'Koi 9', 'Zoë']],
  ['oldest', ['Koi 9', 'Koi 10', 'Zoë']],
])('sortKoi orders by %s', (order, expectedNames) => {
  const getLengthCm = ({ name }) => ({ 'Koi 10': 60, 'Koi 9': 40 })[name];

  expect(
    getNames(sortKoi(KOI_LIST, order, { language: 'en', getLengthCm }))
  ).toEqual(expectedNames);
});
