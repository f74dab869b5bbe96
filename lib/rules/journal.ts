import { formatIsoDay } from '@/lib/format/dates';
import type { Records, WaterTest } from '@/lib/sync/recordTypes';

export type PondEvent = Records['pondEvent'];
export type PondEventType = PondEvent['type'];
export type JournalEntry = PondEvent | WaterTest;

export interface JournalDay {
  /** The local calendar day. */
  id: string;
  entries: JournalEntry[];
}

/** Each type's filter and the quantity of its `amount`, in the order of the form. */
export const EVENT_TYPES = {
  waterChange: { filter: 'care', quantity: 'volume' },
  filterCleaning: { filter: 'care', quantity: null },
  feeding: { filter: 'feeding', quantity: 'weight' },
  treatment: { filter: 'treatments', quantity: null },
  salt: { filter: 'treatments', quantity: 'weight' },
  bakingSoda: { filter: 'treatments', quantity: 'weight' },
  uvLamp: { filter: 'care', quantity: null },
  note: { filter: 'notes', quantity: null },
} as const satisfies Record<PondEventType, unknown>;

export const JOURNAL_FILTERS = [
  'all',
  'tests',
  'care',
  'treatments',
  'feeding',
  'notes',
] as const;
export type JournalFilter = (typeof JOURNAL_FILTERS)[number];

/** An entry of these types says nothing without its text. */
export function isTextRequired(type: PondEventType): boolean {
  return type === 'note' || type === 'treatment';
}

export function isWaterTest(entry: JournalEntry): entry is WaterTest {
  return 'takenAt' in entry;
}

export function getEntryDate(entry: JournalEntry): Date {
  return new Date(isWaterTest(entry) ? entry.takenAt : entry.at);
}

/**
 * Returns the newest `maxEntryCount` entries of `filter`, grouped by day. `tests` and `events` are
 * sorted newest first.
 */
export function listJournalDays({
  tests,
  events,
  filter,
  maxEntryCount,
}: {
  tests: readonly WaterTest[];
  events: readonly PondEvent[];
  filter: JournalFilter;
  maxEntryCount: number;
}): JournalDay[] {
  const shownTests = filter === 'all' || filter === 'tests' ? tests : [];
  const shownEvents =
    filter === 'all'
      ? events
      : events.filter(({ type }) => EVENT_TYPES[type].filter === filter);
  const datedEntries = [
    ...shownTests.slice(0, maxEntryCount),
    ...shownEvents.slice(0, maxEntryCount),
  ]
    .map((entry) => ({ entry, date: getEntryDate(entry) }))
    .sort((first, second) => +second.date - +first.date)
    .slice(0, maxEntryCount);

  const days: JournalDay[] = [];
  for (const { entry, date } of datedEntries) {
    const id = formatIsoDay(date);
    const lastDay = days.at(-1);
    if (lastDay?.id === id) lastDay.entries.push(entry);
    else days.push({ id, entries: [entry] });
  }
  return days;
}

/** Returns the treatments among a pond's `events` from the days of `stay`, both ends included. */
export function listTreatmentsDuring(
  { startedOn, endedOn }: { startedOn: string | null; endedOn: string | null },
  events: readonly PondEvent[]
): PondEvent[] {
  return events.filter(({ type, at }) => {
    if (type !== 'treatment') return false;
    const day = formatIsoDay(new Date(at));
    return day >= (startedOn ?? day) && day <= (endedOn ?? day);
  });
}
