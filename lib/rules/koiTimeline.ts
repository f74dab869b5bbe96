import type { Schemas } from '@/lib/api/types';
import { formatIsoDay, parseDate } from '@/lib/format/dates';

type Measurement = Schemas['MeasurementRecord'];
type HistoryEvent = Schemas['HistoryEventRecord'];
type PondEvent = Schemas['PondEventRecord'];
type Photo = Schemas['PhotoRecord'];
type TransferredWaterTest = Schemas['TransferredWaterTestRecord'];

export type TimelineEntry = { id: string; date: string } & (
  | { kind: 'measurement'; record: Measurement }
  | { kind: HistoryEvent['type']; record: HistoryEvent }
  | { kind: 'treatment'; record: PondEvent }
  | { kind: 'photo'; record: Photo }
  | { kind: 'waterTest'; record: TransferredWaterTest }
  | { kind: 'acquisition' | 'death'; record?: undefined }
);
export type TimelineKind = TimelineEntry['kind'];

export const FILTERABLE_KINDS = [
  'measurement',
  'photo',
  'note',
  'treatment',
  'move',
  'waterTest',
] as const;

interface TimelineSources {
  koi: Pick<Schemas['KoiRecord'], 'acquiredOn' | 'diedOn'>;
  measurements: readonly Measurement[];
  events: readonly HistoryEvent[];
  photos: readonly Photo[];
  waterTests: readonly TransferredWaterTest[];
  pondTreatments?: readonly PondEvent[];
}

/** Within a day the acquisition is earliest and a death latest. */
function getTimeWithinDay({ kind, record }: TimelineEntry): number {
  if (record)
    return Date.parse('takenAt' in record ? record.takenAt : record.createdAt);
  return kind === 'death' ? Number.MAX_SAFE_INTEGER : 0;
}

/** Merges everything known about a koi, newest first. */
export function buildTimeline({
  koi,
  measurements,
  events,
  photos,
  waterTests,
  pondTreatments = [],
}: TimelineSources): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  for (const record of measurements)
    entries.push({
      kind: 'measurement',
      id: record.id,
      date: record.date,
      record,
    });
  for (const record of events)
    entries.push({
      kind: record.type,
      id: record.id,
      date: record.date,
      record,
    });
  for (const record of photos)
    entries.push({
      kind: 'photo',
      id: record.id,
      date: getDayTaken(record),
      record,
    });
  for (const record of waterTests)
    entries.push({
      kind: 'waterTest',
      id: record.id,
      date: getDayTaken(record),
      record,
    });
  for (const record of pondTreatments)
    entries.push({
      kind: 'treatment',
      id: record.id,
      date: getDayTaken({ takenAt: record.at }),
      record,
    });

  // A transfer event of the same day already describes the acquisition.
  const wasTransferred = events.some(
    ({ type, date }) => type === 'transfer' && date === koi.acquiredOn
  );
  if (koi.acquiredOn && !wasTransferred)
    entries.push({
      kind: 'acquisition',
      id: 'acquisition',
      date: koi.acquiredOn,
    });
  if (koi.diedOn)
    entries.push({ kind: 'death', id: 'death', date: koi.diedOn });

  return entries.sort(
    (first, second) =>
      second.date.localeCompare(first.date) ||
      getTimeWithinDay(second) - getTimeWithinDay(first)
  );
}

function getDayTaken({ takenAt }: { takenAt: string }): string {
  return formatIsoDay(parseDate(takenAt));
}
