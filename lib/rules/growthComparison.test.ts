import { buildComparisonRows, listAxisTicks } from './growthComparison';

const getTime = (day) => new Date(`${day}T00:00`).getTime();
const hana = {
  koiId: 'hana',
  birthYear: 2021,
  points: [
    { date: '2023-06-01', lengthCm: 40 },
    { date: '2025-06-01', lengthCm: 55 },
  ],
};
const riku = {
  koiId: 'riku',
  birthYear: 2024,
  points: [{ date: '2025-06-01', lengthCm: 24 }],
};

test('measurements of the same day share a row', () => {
  expect(buildComparisonRows([riku, hana], 'date')).toEqual([
    { x: getTime('2023-06-01'), lengthsCm: { hana: 40 } },
    { x: getTime('2025-06-01'), lengthsCm: { hana: 55, riku: 24 } },
  ]);
});

test('by age, each koi counts from June of its birth year', () => {
  expect(buildComparisonRows([hana, riku], 'age')).toEqual([
    { x: expect.closeTo(1, 1), lengthsCm: { riku: 24 } },
    { x: expect.closeTo(2, 1), lengthsCm: { hana: 40 } },
    { x: expect.closeTo(4, 1), lengthsCm: { hana: 55 } },
  ]);
});

test('by age, a koi without a birth year is left out', () => {
  expect(buildComparisonRows([{ ...hana, birthYear: null }], 'age')).toEqual(
    []
  );
});

test.each([
  ['2022-05-01', '2024-09-01', 'year', ['2023-01-01', '2024-01-01']],
  ['2024-05-10', '2024-07-20', 'month', ['2024-06-01', '2024-07-01']],
  ['2024-05-10', '2024-05-20', 'day', ['2024-05-10', '2024-05-20']],
])(
  'dates from %s to %s are labelled by %s',
  (first, last, unit, expectedDays) => {
    expect(listAxisTicks(getTime(first), getTime(last), 'date')).toEqual({
      unit,
      values: expectedDays.map(getTime),
    });
  }
);

test('ages are labelled at round values', () => {
  expect(listAxisTicks(0.4, 6.3, 'age').values).toEqual([0, 2, 4, 6]);
});
