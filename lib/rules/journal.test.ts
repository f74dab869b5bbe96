import { listJournalDays, listTreatmentsDuring } from './journal';

const june = (day: number, hour = 9) =>
  new Date(2026, 5, day, hour).toISOString();
const waterTest = { takenAt: june(14, 12) };
const feed = { type: 'feeding', at: june(15) };
const change = { type: 'waterChange', at: june(14, 18) };
const treatment = { type: 'treatment', at: june(10) };
const journal = {
  tests: [waterTest],
  events: [feed, change, treatment],
  filter: 'all',
  maxEntryCount: 10,
};

test('tests and events form one timeline of days', () => {
  expect(listJournalDays(journal)).toEqual([
    { id: '2026-06-15', entries: [feed] },
    { id: '2026-06-14', entries: [change, waterTest] },
    { id: '2026-06-10', entries: [treatment] },
  ]);
});

test.each([
  [{ filter: 'tests' }, [waterTest]],
  [{ filter: 'care' }, [change]],
  [{ maxEntryCount: 2 }, [feed, change]],
])('%j narrows the timeline', (options, expected) => {
  const days = listJournalDays({ ...journal, ...options });

  expect(days.flatMap(({ entries }) => entries)).toEqual(expected);
});

test.each([
  [null, null, [treatment]],
  ['2026-06-10', '2026-06-10', [treatment]],
  ['2026-06-11', null, []],
  [null, '2026-06-09', []],
])(
  'a stay from %s to %s has its own treatments',
  (startedOn, endedOn, expected) => {
    expect(
      listTreatmentsDuring({ startedOn, endedOn }, journal.events)
    ).toEqual(expected);
  }
);
