import type { Metric, ReadingHistory } from './types';

/** Returns one row per interval of the range, so that an outage shows as a gap. */
export function buildHistoryRows(history: ReadingHistory, metric: Metric) {
  const intervalMs = history.intervalSeconds * 1000;
  const values = new Map(
    history.points.map((point) => [Date.parse(point.at), point[metric]])
  );
  // The server aligns its intervals with the Unix epoch.
  const firstIndex = Math.floor(Date.parse(history.start) / intervalMs);
  const lastIndex = Math.floor(Date.parse(history.end) / intervalMs);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_item, offset) => {
    const time = (firstIndex + offset) * intervalMs;
    return { date: new Date(time), value: values.get(time) ?? null };
  });
}

export function getHistoryDomain(
  values: readonly number[],
  metric: Metric
): [number, number] {
  const max = Math.max(...values);
  if (metric === 'powerW') return [0, Math.ceil((max + 1) / 100) * 100];
  return [Math.floor(Math.min(...values) - 0.5), Math.ceil(max + 0.5)];
}
