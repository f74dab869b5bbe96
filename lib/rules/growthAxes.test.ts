import { buildTimeLabels, getLengthDomain } from './growthAxes';

test('buildTimeLabels omits a repeated label', () => {
  expect(
    buildTimeLabels([2024, 2024.5, 2025], (time) => String(Math.floor(time)))
  ).toEqual(['2024', '', '2025']);
});

test('buildTimeLabels omits a label too close to the previous one', () => {
  expect(buildTimeLabels([0, 1, 100], String)).toEqual(['0', '', '100']);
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
