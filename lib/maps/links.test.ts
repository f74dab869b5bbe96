import { Platform } from 'react-native';
import { buildCallUrl, buildDirectionsUrl, buildMapSearchUrl } from './links';

const BERLIN = { lat: 52.5, lng: 13.4 };

test.each([
  ['+49 30 2312-5001', 'tel:+493023125001'],
  ['+44 (0)20 7946 0001', 'tel:+442079460001'],
  ['(030) 231 25 001', 'tel:03023125001'],
])('dials %s as %s', (phone, expectedUrl) => {
  expect(buildCallUrl(phone)).toBe(expectedUrl);
});

test('directions use the maps app of the platform', () => {
  expect(buildDirectionsUrl(BERLIN)).toBe(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=52.5,13.4',
      android: 'geo:52.5,13.4?q=52.5,13.4',
    })
  );
});

test('a search encodes its text and names its centre', () => {
  expect(buildMapSearchUrl('fish & vet', BERLIN)).toBe(
    Platform.select({
      ios: 'https://maps.apple.com/?q=fish%20%26%20vet&sll=52.5,13.4',
      android: 'geo:52.5,13.4?q=fish%20%26%20vet',
    })
  );
});
