import { getAgeYears, getLatestSize } from './koiSize';

const MEASUREMENT = {
  date: '2026-06-01',
  lengthCm: 40,
  weightG: 1100,
  method: 'manual',
  createdAt: '2026-06-01T10:00:00Z',
};

test('a koi without measurements has no size', () => {
  expect(getLatestSize([])).toBeNull();
});

test('a recorded weight is not marked as estimated', () => {
  expect(getLatestSize([MEASUREMENT])).toMatchObject({
    weightG: 1100,
    isWeightEstimated: false,
  });
});

test('a later length without a weight replaces the older weight by an estimate', () => {
  const later = {
    ...MEASUREMENT,
    date: '2026-09-01',
    lengthCm: 50,
    weightG: null,
  };

  expect(getLatestSize([later, MEASUREMENT])).toMatchObject({
    weightG: 1875,
    isWeightEstimated: true,
  });
});

test('an AI length is marked as estimated', () => {
  expect(
    getLatestSize([{ ...MEASUREMENT, method: 'ai' }]).isLengthEstimated
  ).toBe(true);
});

test('an AI estimate does not replace a measurement of the same day', () => {
  const estimate = {
    ...MEASUREMENT,
    lengthCm: 47,
    method: 'ai',
    createdAt: '2026-06-01T18:00:00Z',
  };

  expect(getLatestSize([MEASUREMENT, estimate]).lengthCm).toBe(40);
});

test.each([
  [{ birthYear: 2021, diedOn: null }, 6],
  [{ birthYear: 2021, diedOn: '2025-03-01' }, 4],
  [{ birthYear: null, diedOn: null }, null],
])('the age of %j in 2027 is %s', (koi, expectedAge) => {
  expect(getAgeYears(koi, new Date(2027, 5, 15))).toBe(expectedAge);
});
