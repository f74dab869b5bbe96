import type { PondEvent, PondEventType } from '@/lib/rules/journal';
import type { TimeRange } from './chartData';

/** Where markers would overlap, the earlier kind wins. */
export const MARKER_KINDS = ['treatment', 'waterChange', 'equipment'] as const;
export type MarkerKind = (typeof MARKER_KINDS)[number];

export interface ChartMarker {
  time: number;
  kind: MarkerKind;
}

/** Feeds and notes are too frequent to mark, and do not explain a change in the water. */
const EVENT_MARKER_KINDS: Partial<Record<PondEventType, MarkerKind>> = {
  treatment: 'treatment',
  salt: 'treatment',
  bakingSoda: 'treatment',
  waterChange: 'waterChange',
  filterCleaning: 'equipment',
  uvLamp: 'equipment',
};

/** As many markers as fit side by side on a phone. */
const MAX_MARKER_COUNT = 30;

/** Returns the markers for the `events` (newest first) from `start` on. */
export function listChartMarkers(
  events: readonly Pick<PondEvent, 'type' | 'at'>[],
  { start, end }: TimeRange
): ChartMarker[] {
  const markersBySlot = new Map<number, ChartMarker>();
  for (const { type, at } of events) {
    const time = Date.parse(at);
    if (time < start) break;
    const kind = EVENT_MARKER_KINDS[type];
    if (!kind) continue;
    const slot = Math.floor(
      (MAX_MARKER_COUNT * (time - start)) / (end - start)
    );
    const other = markersBySlot.get(slot);
    if (!other || MARKER_KINDS.indexOf(kind) < MARKER_KINDS.indexOf(other.kind))
      markersBySlot.set(slot, { time, kind });
  }
  return [...markersBySlot.values()];
}
