import { calculateFishLength, classifyReference } from './photoMeasure';

test.each([
  [{ fishPx: 420, refPx: 100, refCm: 10 }, 42],
  [{ fishPx: 1234, refPx: 211, refCm: 8.56 }, 50.1],
  [{ fishPx: 200, refPx: 40, refCm: 10 }, 50],
])('%j measures %d cm', (lengths, expected) => {
  expect(calculateFishLength(lengths)).toBe(expected);
});

test.each([39.9, 0])('a reference of %d px gives no length', (refPx) => {
  expect(calculateFishLength({ fishPx: 420, refPx, refCm: 10 })).toBeNull();
});

test.each([
  [99, 'imprecise'],
  [100, 'precise'],
])('a reference of %d px is %s', (refPx, expected) => {
  expect(classifyReference(refPx)).toBe(expected);
});
