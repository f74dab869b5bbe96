import { listChartMarkers } from './chartMarkers';

const june = (day: number, hour = 9) => Date.UTC(2026, 5, day, hour);
const range = { start: june(2, 0), end: june(32, 0) };
const buildEvent = (type, time: number) => ({
  type,
  at: new Date(time).toISOString(),
});

test('only care and treatments within the range are marked', () => {
  const events = [
    buildEvent('feeding', june(20)),
    buildEvent('waterChange', june(10)),
    buildEvent('salt', june(1)),
  ];

  expect(listChartMarkers(events, range)).toEqual([
    { time: june(10), kind: 'waterChange' },
  ]);
});

test('a treatment is not hidden by a water change on the same day', () => {
  const events = [
    buildEvent('waterChange', june(10, 12)),
    buildEvent('treatment', june(10)),
  ];

  expect(listChartMarkers(events, range)).toEqual([
    { time: june(10), kind: 'treatment' },
  ]);
});
