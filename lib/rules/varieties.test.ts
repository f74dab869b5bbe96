import { getVariety, searchVarieties } from './varieties';

function searchIds(query) {
  return searchVarieties(query).map(({ id }) => id);
}

test('getVariety returns the row of a known id', () => {
  expect(getVariety('showa').name).toBe('Showa');
});

test('getVariety returns other for an unknown id', () => {
  expect(getVariety('goldfish').id).toBe('other');
});

test.each([
  ['case', 'KOHAKU', 'kohaku'],
  ['accents', 'Shōwa', 'showa'],
  ['full-width letters', 'ａｓａｇｉ', 'asagi'],
  ['half-width katakana', 'ﾌﾟﾗﾁﾅ', 'platinumOgon'],
  ['an alias', 'peacock', 'kujaku'],
  ['a Japanese name', '大正', 'taishoSanke'],
  ['a reading in katakana', 'チャゴイ', 'chagoi'],
  ['word order', ' utsuri  shiro ', 'shiroUtsuri'],
])('searchVarieties matches across %s', (_difference, query, expectedId) => {
  expect(searchIds(query)).toContain(expectedId);
});

test('searchVarieties requires every word', () => {
  expect(searchIds('tancho showa')).toEqual(['tanchoShowa']);
});

test('searchVarieties returns every variety for a blank query', () => {
  expect(searchIds(' ')).toHaveLength(41);
});
