import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { createFormatter } from '@/lib/format/formatter';
import { METRIC_UNITS } from '@/lib/format/units';
import { i18n } from '@/lib/i18n';
import { formatUpcomingTime } from './format';

const formatter = createFormatter({ ...METRIC_UNITS, language: 'en' }, i18n.t);

test.each([
  [0, '08:30'],
  [1, 'tomorrow, 08:30'],
])('a time in %d days reads "%s" inside a sentence', (dayCount, expected) => {
  const instant = set(addDays(new Date(), dayCount), { hours: 8, minutes: 30 });

  expect(formatUpcomingTime(formatter, instant.toISOString())).toBe(expected);
});
