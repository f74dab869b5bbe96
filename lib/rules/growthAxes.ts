/** Axis labels and bounds for a chart of length over time. */
const MAX_LABEL_COUNT = 5;
const STEPS = [1, 2, 5, 10, 20, 50];

/**
 * Returns a label for each of the ascending `times`. It is empty where it would repeat or crowd
 * the previous one.
 */
export function buildTimeLabels(
  times: readonly number[],
  formatTime: (time: number) => string
): string[] {
  const minGap =
    ((times.at(-1) ?? 0) - (times[0] ?? 0)) / (MAX_LABEL_COUNT + 0.5);
  let previous = { time: -Infinity, label: '' };
  return times.map((time) => {
    const label = formatTime(time);
    if (time - previous.time < minGap || label === previous.label) return '';
    previous = { time, label };
    return label;
  });
}

/** Returns round bounds that contain `values` with a margin. */
export function getLengthDomain(values: readonly number[]): [number, number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const step = STEPS.find((candidate) => candidate * 4 >= max - min) ?? 50;
  return [
    (Math.ceil(min / step) - 1) * step,
    (Math.floor(max / step) + 1) * step,
  ];
}
