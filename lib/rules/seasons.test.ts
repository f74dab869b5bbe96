import { buildDatedTests, NOW } from '@/testing/waterTests';
import { getSeason, getTemperatureTrend } from './seasons';

test.each([
  [[{ ageDays: 7, tempC: 10 }], 'rising'],
  [
    [
      { ageDays: 7, tempC: 14 },
      { ageDays: 14, tempC: 16 },
    ],
    'falling',
  ],
  [[{ ageDays: 7, tempC: 12.5 }], 'steady'],
  [[{ ageDays: 1, tempC: 9 }], 'unknown'],
  [
    [
      { ageDays: 7, pH: 7 },
      { ageDays: 40, tempC: 5 },
    ],
    'unknown',
  ],
])('12 °C after %j is %s', (tests, expected) => {
  const current = { value: 12, takenAt: NOW.toISOString() };

  expect(getTemperatureTrend(current, buildDatedTests(tests))).toBe(expected);
});

test.each([
  [7.9, 'rising', 'winter'],
  [12, 'rising', 'spring'],
  [12, 'falling', 'autumn'],
  [12, 'unknown', 'cool'],
  [17, 'falling', 'autumn'],
  [19, 'rising', 'earlySummer'],
  [19, 'steady', 'summer'],
  [23, 'falling', 'summer'],
  [26, 'falling', 'heat'],
] as const)('%d °C and %s is %s', (tempC, trend, expected) => {
  expect(getSeason(tempC, trend)).toBe(expected);
});
