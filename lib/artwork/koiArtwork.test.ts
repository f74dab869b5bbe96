import { PORTRAITS } from '@/assets/artwork/portraits';
import { VARIETIES } from '@/lib/generated/varieties';
import { getKoiArtwork } from './koiArtwork';

test('every variety has a portrait source', () => {
  expect(Object.keys(PORTRAITS)).toEqual(VARIETIES.map(({ id }) => id));
});

test('getKoiArtwork returns the portrait of other for an unknown id', () => {
  expect(getKoiArtwork('goldfish')).toBe(getKoiArtwork('other'));
});
