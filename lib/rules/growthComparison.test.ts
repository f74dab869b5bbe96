import { buildComparisonRows, findBadgePositions } from './growthComparison';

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
  [40, 5],
  [54, 3],
])(
  'a line that ends at %d cm beside one at 55 cm has its badge at x = %d',
  (lengthCm, expectedX) => {
    const rows = [
      { x: 3, lengthsCm: { hana: 45, riku: 38 } },
      { x: 5, lengthsCm: { hana: 55, riku: lengthCm } },
    ];

    expect(findBadgePositions(rows, ['hana', 'riku'], 40).get('riku')).toBe(
      expectedX
    );
  }
);
