import { createSearchMatcher } from '@/lib/format/searchText';
import { VARIETIES } from '@/lib/generated/varieties';
import { getVariety, getVarietySearchText } from './varieties';

function searchIds(query) {
  const isMatch = createSearchMatcher(query);
  return VARIETIES.map(({ id }) => id).filter((id) =>
    isMatch(getVarietySearchText(id))
  );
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
])('a variety search matches across %s', (_difference, query, expectedId) => {
  expect(searchIds(query)).toContain(expectedId);
});

test('a variety search requires every word', () => {
  expect(searchIds('tancho showa')).toEqual(['tanchoShowa']);
});

test('a variety search returns every variety for a blank query', () => {
  expect(searchIds(' ')).toHaveLength(41);
});
