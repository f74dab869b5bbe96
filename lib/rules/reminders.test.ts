import {
  findCompletedReminders,
  getNextDueAt,
  listOccurrences,
} from './reminders';

const june = (day: number, hour = 9) => new Date(2026, 5, day, hour);

function buildReminder(
  dueAt: Date,
  intervalDays: number | null,
  type = 'waterTest'
) {
  return { dueAt: dueAt.toISOString(), intervalDays, type };
}

test.each([
  ['on time', june(15, 18), june(22)],
  ['late', june(18, 7), june(25)],
  ['early', june(13, 20), june(20)],
])(
  'a weekly reminder done %s is next due a week later, at its own time',
  (_name, doneAt, expected) => {
    expect(getNextDueAt(buildReminder(june(15), 7), doneAt)).toEqual(expected);
  }
);

test('a one-off reminder has no next time', () => {
  expect(getNextDueAt(buildReminder(june(15), null), june(15))).toBeNull();
});

test.each([
  [
    'a one-off reminder due later that day',
    buildReminder(june(15, 20), null),
    true,
  ],
  ['an overdue reminder', buildReminder(june(1), null), true],
  ['a one-off reminder due tomorrow', buildReminder(june(16), null), false],
  ['a weekly reminder due in two days', buildReminder(june(17), 7), true],
  [
    'a weekly reminder already completed since',
    buildReminder(june(25), 7),
    false,
  ],
  [
    'a reminder of another type',
    buildReminder(june(15), 7, 'waterChange'),
    false,
  ],
])('a test completes %s: %#', (_name, reminder, isCompleted) => {
  const completed = findCompletedReminders([reminder], 'waterTest', june(15));

  expect(completed).toEqual(isCompleted ? [reminder] : []);
});

test('one feed completes only the first of the day’s feeding reminders', () => {
  const feeds = [8, 17].map((hour) =>
    buildReminder(june(15, hour), 1, 'feeding')
  );

  expect(findCompletedReminders(feeds, 'feeding', june(15))).toEqual([
    feeds[0],
  ]);
});

test('an overdue repeating reminder keeps its rhythm', () => {
  const occurrences = listOccurrences(
    [buildReminder(june(1), 7)],
    june(15, 12),
    2
  );

  expect(occurrences.map(({ at }) => at)).toEqual([june(22), june(29)]);
});

test('an overdue daily reminder still occurs later today', () => {
  const [occurrence] = listOccurrences(
    [buildReminder(june(1, 18), 1)],
    june(15),
    1
  );

  expect(occurrence.at).toEqual(june(15, 18));
});

test('a past one-off reminder does not occur', () => {
  expect(listOccurrences([buildReminder(june(1), null)], june(15), 5)).toEqual(
    []
  );
});

test('a daily reminder does not displace a distant one', () => {
  const reminders = [
    buildReminder(june(16), 1),
    buildReminder(june(300), null),
  ];

  const occurrences = listOccurrences(reminders, june(15), 3);

  expect(occurrences.map(({ at }) => at)).toEqual([
    june(16),
    june(300),
    june(17),
  ]);
});
