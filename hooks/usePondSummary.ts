import { subDays } from 'date-fns/subDays';
import { useTranslation } from 'react-i18next';
import { joinParts } from '@/lib/format/text';
import { formatEventTitle, formatInterval } from '@/lib/journal/texts';
import { EVENT_TYPES } from '@/lib/rules/journal';
import { calculateStocking } from '@/lib/rules/stocking';
import { listWaterFindings } from '@/lib/rules/waterFindings';
import { getReadingValues, getWorstStatus } from '@/lib/rules/waterStatus';
import type { Pond } from '@/lib/sync/recordTypes';
import { formatWaterValues } from '@/lib/water/texts';
import { useFeedingToday } from './useFeedingToday';
import { useFormatter } from './useFormatter';
import { useNow } from './useNow';
import { usePondReadings, usePondTemperature } from './usePondReadings';
import { usePondStock } from './usePondStock';
import { useRecordsBy } from './useRecords';
import { useReminders } from './useReminders';
import { useVarietyName } from './useVarietyName';

const TEST_COUNT = 5;
const TREATMENT_DAYS = 90;

export interface SummarySection {
  title: string;
  /** A null label marks a line that stands alone. */
  lines: { label: string | null; text: string }[];
}

function useOverviewSections(pond: Pond): SummarySection[] {
  const { t } = useTranslation(['summary', 'findings', 'ponds', 'common']);
  const { formatQuantity } = useFormatter();
  const getVarietyName = useVarietyName();
  const readings = usePondReadings(pond.id);
  const { koi, totalWeightG } = usePondStock(pond.id);
  const status = getWorstStatus(getReadingValues(readings));
  const { level } = calculateStocking({ totalWeightG, volumeL: pond.volumeL });
  const stock = joinParts([
    t('koiCount', { count: koi.length }),
    totalWeightG > 0 &&
      t('stockWeight', { weight: formatQuantity('weight', totalWeightG) }),
    totalWeightG > 0 && t(`ponds:stocking.${level}`),
  ]);
  const water = joinParts([
    status === 'grey' ? t('noRecentTest') : t(`common:status.${status}`),
    ...listWaterFindings(readings).map(({ type }) =>
      t(`findings:headline.${type}`)
    ),
  ]);

  return [
    {
      title: t('sections.pond'),
      lines: [
        { label: t('volume'), text: formatQuantity('volume', pond.volumeL) },
        { label: t('stock'), text: stock },
        { label: t('water'), text: water },
      ],
    },
    {
      title: t('sections.koi'),
      lines: koi.map(({ name, variety, latestSize }) => ({
        label: name,
        text: joinParts([
          getVarietyName(variety),
          latestSize && formatQuantity('length', latestSize.lengthCm),
        ]),
      })),
    },
  ];
}

function useHistorySections(pondId: string): SummarySection[] {
  const { t } = useTranslation('summary');
  const formatter = useFormatter();
  const tests = useRecordsBy('waterTest', 'pondId', pondId);
  const events = useRecordsBy('pondEvent', 'pondId', pondId);
  const earliestMs = subDays(useNow(), TREATMENT_DAYS).getTime();
  const treatments = events.filter(
    ({ type, at }) =>
      EVENT_TYPES[type].filter === 'treatments' && Date.parse(at) >= earliestMs
  );

  // Dates are absolute, because the reader may open the text days later.
  return [
    {
      title: t('sections.tests'),
      lines: tests.slice(0, TEST_COUNT).map((test) => ({
        label: formatter.formatDate(test.takenAt),
        text: formatWaterValues(test, formatter),
      })),
    },
    {
      title: t('sections.treatments', { count: TREATMENT_DAYS }),
      lines: treatments.map((event) => ({
        label: formatter.formatDate(event.at),
        text: joinParts([formatEventTitle(event, formatter), event.text]),
      })),
    },
  ];
}

function useFeedingLines(pondId: string): SummarySection['lines'] {
  const { t } = useTranslation(['summary', 'feeding']);
  const { formatDate, formatQuantity } = useFormatter();
  const feeding = useFeedingToday(pondId);
  const temperature = usePondTemperature(pondId);
  const [plan] = useRecordsBy('feedingPlan', 'pondId', pondId);
  if (feeding.state === 'noPlan') return [];
  if (feeding.state === 'suspended')
    return [{ label: null, text: t('feeding:suspended') }];
  if (feeding.state !== 'active')
    return [
      {
        label: t('feeding:today.noFood'),
        text: t(`feeding:today.${feeding.state}`),
      },
    ];

  const { gramsPerDay, feedsPerDay } = feeding;
  const ration = joinParts([
    formatQuantity('weight', gramsPerDay),
    t('feeding:result.feeds', { count: feedsPerDay }),
    t('feeding:result.perFeed', {
      weight: formatQuantity('weight', gramsPerDay / feedsPerDay),
    }),
  ]);
  return [
    { label: t('dailyAmount'), text: ration },
    ...(plan
      ? [
          {
            label: t('feeding:foodType'),
            text: t(`feeding:foodTypes.${plan.foodType}`),
          },
        ]
      : []),
    ...(temperature
      ? [
          {
            label: t('feeding:temperature'),
            text: joinParts([
              formatQuantity('temperature', temperature.value),
              formatDate(temperature.takenAt),
            ]),
          },
        ]
      : []),
  ];
}

/** The summary for a vet or a sitter, as sections to show and as plain text to share. */
export function usePondSummary(pond: Pond): {
  sections: SummarySection[];
  text: string;
} {
  const { t } = useTranslation('summary');
  const { formatDate } = useFormatter();
  const routineLines = useReminders(pond.id).map(
    ({ title, dueAt, intervalDays }) => ({
      label: title,
      text: joinParts([
        formatInterval(intervalDays),
        t('next', { date: formatDate(dueAt) }),
      ]),
    })
  );
  const sections = [
    ...useOverviewSections(pond),
    ...useHistorySections(pond.id),
    { title: t('sections.feeding'), lines: useFeedingLines(pond.id) },
    { title: t('sections.routine'), lines: routineLines },
  ].map(({ title, lines }) => ({
    title,
    lines: lines.length > 0 ? lines : [{ label: null, text: t('none') }],
  }));

  const heading = t('heading', {
    pond: pond.name,
    date: formatDate(useNow(), 'dayWithYear'),
  });
  const paragraphs = sections.map(({ title, lines }) =>
    [
      title,
      ...lines.map(({ label, text }) =>
        label === null ? `• ${text}` : `• ${label}: ${text}`
      ),
    ].join('\n')
  );
  return { sections, text: [heading, ...paragraphs].join('\n\n') };
}
