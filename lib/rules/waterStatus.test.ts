import pondVectors from '@/server/tests/vectors/pond_water.json';
import bandVectors from '@/server/tests/vectors/water_bands.json';
import { buildDatedTests, buildReadings, NOW } from '@/testing/waterTests';
import {
  classifyWaterValue,
  findLatestValue,
  getChartBands,
  getPondWaterStatus,
  getRecentReadings,
  getWaterLevel,
  type WaterParameter,
} from './waterStatus';

test.each(bandVectors)(
  '$parameter $value is $expected',
  ({ parameter, value, expected }) => {
    expect(classifyWaterValue(parameter as WaterParameter, value)).toBe(
      expected
    );
  }
);

test.each([
  ['pH', 6.2, 'tooLow'],
  ['pH', 6.8, 'low'],
  ['pH', 7.5, 'good'],
  ['pH', 8.8, 'high'],
  ['pH', 9.5, 'tooHigh'],
  ['tempC', 6, 'cold'],
  ['tempC', 1, 'tooLow'],
] as const)('the word for %s %d is %s', (parameter, value, expected) => {
  expect(getWaterLevel(parameter, value)).toBe(expected);
});

test.each(pondVectors)('the status with $name is $status', (vector) => {
  const { status } = getPondWaterStatus(buildDatedTests(vector.tests), NOW);

  expect(status).toBe(vector.status);
});

test('a reading has its own date and the previous value', () => {
  const readings = buildReadings([
    { tempC: 18 },
    { ageDays: 2, pH: 7.4 },
    { ageDays: 9, pH: 7.8 },
  ]);

  expect(readings.pH).toEqual({
    value: 7.4,
    takenAt: '2026-06-13T09:00:00.000Z',
    previous: { value: 7.8, takenAt: '2026-06-06T09:00:00.000Z' },
  });
});

test('tests behind the first one older than 28 days are not read', () => {
  const getTakenAt = jest.fn();
  const oldTest = Object.defineProperty({ takenAt: '' }, 'takenAt', {
    get: getTakenAt,
  });

  getRecentReadings([...buildDatedTests([{ ageDays: 29 }]), oldTest], NOW);

  expect(getTakenAt).not.toHaveBeenCalled();
});

test('the latest value is found at any age', () => {
  const tests = buildDatedTests([{ pH: 7 }, { ageDays: 200, tempC: 0 }]);

  expect(findLatestValue(tests, 'tempC')?.value).toBe(0);
});

test('chart bands are clipped to the axis', () => {
  expect(getChartBands('pH', 6, 8.8)).toEqual([
    { from: 6, to: 6.5, color: 'red' },
    { from: 6.5, to: 7, color: 'amber' },
    { from: 7, to: 8.5, color: 'green' },
    { from: 8.5, to: 8.8, color: 'amber' },
  ]);
});
