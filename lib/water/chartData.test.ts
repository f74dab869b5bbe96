import { getChartDomain, listChartPoints } from './chartData';

const tests = Array.from({ length: 365 }, (_item, index) => ({
  takenAt: new Date(Date.UTC(2027, 0, 365 - index)).toISOString(),
  nitriteMgL: index === 100 ? 0.9 : 0.05,
}));

test('thinning a long series keeps a one-day spike', () => {
  const points = listChartPoints(tests, 'nitriteMgL');

  expect(points.length).toBeLessThan(70);
  expect(points.map(({ value }) => value)).toContain(0.9);
});

test('a blank value is no point', () => {
  expect(listChartPoints(tests, 'pH')).toEqual([]);
});

test('the domain shows both edges of the green band', () => {
  const [min, max] = getChartDomain('pH', [{ time: 0, value: 7.5 }]);

  expect([min < 7, max > 8.5]).toEqual([true, true]);
});
