import { buildGrowthRows, getLengthDomain, listAxisTicks } from './growthAxes';

const getTime = (day) => new Date(`${day}T00:00`).getTime();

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

test('a tick between two measurements is a row on their line', () => {
  const points = [
    { date: '2024-12-22', lengthCm: 40 },
    { date: '2025-01-31', lengthCm: 44 },
  ];

  expect(buildGrowthRows(points, [getTime('2025-01-01')])).toMatchObject([
    { lengthCm: 40, isMeasured: true },
    { lengthCm: 41, isMeasured: false, point: points[0] },
    { lengthCm: 44, isMeasured: true },
  ]);
});

test.each([
  [
    [21.5, 58],
    [20, 60],
  ],
  [[40], [39, 41]],
  [
    [0.5, 3],
    [0, 4],
  ],
])('getLengthDomain of %j is %j', (values, expectedDomain) => {
  expect(getLengthDomain(values)).toEqual(expectedDomain);
});
