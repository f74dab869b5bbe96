import {
  calculateGrowth,
  calculateRecentGrowth,
  getGrowthPoints,
} from './growth';

function createMeasurement(
  date,
  lengthCm,
  method = 'manual',
  createdAt = '2026-12-01T10:00:00Z'
) {
  return { date, lengthCm, method, createdAt };
}

function getLengths(measurements) {
  return getGrowthPoints(measurements).map(({ lengthCm }) => lengthCm);
}

test('getGrowthPoints orders a backdated measurement by its date', () => {
  expect(
    getLengths([
      createMeasurement('2026-06-01', 50),
      createMeasurement('2025-06-01', 40),
    ])
  ).toEqual([40, 50]);
});

test.each(['manual', 'photo'])(
  'a %s measurement outranks a later AI estimate of the same day',
  (method) => {
    const estimate = createMeasurement(
      '2026-06-01',
      55,
      'ai',
      '2026-12-02T10:00:00Z'
    );

    expect(
      getLengths([createMeasurement('2026-06-01', 50, method), estimate])
    ).toEqual([50]);
  }
);

test('an AI estimate of a later day is kept', () => {
  expect(
    getLengths([
      createMeasurement('2026-06-01', 50),
      createMeasurement('2026-06-02', 55, 'ai'),
    ])
  ).toEqual([50, 55]);
});

test('the measurement entered last represents its day', () => {
  const correction = createMeasurement(
    '2026-06-01',
    51,
    'photo',
    '2026-12-01T10:00:00.5Z'
  );

  expect(getLengths([correction, createMeasurement('2026-06-01', 50)])).toEqual(
    [51]
  );
});

test('calculateGrowth divides the change by the months elapsed', () => {
  const growth = calculateGrowth([
    createMeasurement('2025-01-01', 30),
    createMeasurement('2026-01-01', 42),
  ]);

  expect(growth.cmPerMonth).toBeCloseTo(1, 2);
});

test.each([
  ['no point', []],
  ['one point', [createMeasurement('2026-01-01', 30)]],
  [
    'points 13 days apart',
    [createMeasurement('2026-01-01', 30), createMeasurement('2026-01-14', 31)],
  ],
])('growth is null for %s', (_description, points) => {
  expect([calculateGrowth(points), calculateRecentGrowth(points)]).toEqual([
    null,
    null,
  ]);
});

test('calculateRecentGrowth starts at the point nearest to a year before the last', () => {
  const growth = calculateRecentGrowth([
    createMeasurement('2023-06-01', 30),
    createMeasurement('2025-05-20', 55),
    createMeasurement('2025-10-01', 57),
    createMeasurement('2026-06-01', 58),
  ]);

  expect(growth.changeCm).toBe(3);
});
