import { startOfDay } from 'date-fns/startOfDay';
import type { Schemas } from '@/lib/api/types';
import { roundTo } from '@/lib/format/numbers';
import { calculateFeedingPlan, MIN_FEEDING_TEMP_C } from './feeding';

type SavedPlan = Pick<
  Schemas['FeedingPlanRecord'],
  'foodType' | 'gramsPerDay' | 'feedsPerDay' | 'totalWeightG'
>;
type PondEvent = Pick<Schemas['PondEventRecord'], 'type' | 'at' | 'amount'>;

export type FeedingToday =
  | { state: 'suspended' | 'tooCold' | 'noPlan' | 'paused' }
  | {
      state: 'active';
      gramsPerDay: number;
      feedsPerDay: number;
      fedG: number;
      fedCount: number;
      /** Zero once the day's ration is given. */
      nextFeedG: number;
    };

interface FeedingInputs {
  isSuspended: boolean;
  tempC: number | null;
  /** Zero when the pond has no measured koi. */
  koiWeightG: number;
  feedingPct?: number;
  savedPlan?: SavedPlan;
  /** Sorted newest first. */
  events: readonly PondEvent[];
  now: Date;
}

/** A remainder below this share of one feed is rounding, not another feed. */
const MIN_FEED_SHARE = 0.1;

function findRation({
  tempC,
  koiWeightG,
  feedingPct,
  savedPlan,
}: FeedingInputs) {
  const totalWeightG = koiWeightG || savedPlan?.totalWeightG;
  if (tempC === null || !totalWeightG) return savedPlan;
  const foodType = savedPlan?.foodType ?? 'staple';
  return calculateFeedingPlan({ tempC, totalWeightG, foodType, feedingPct });
}

function listFeedsToday({ events, now }: FeedingInputs): PondEvent[] {
  const dayStartMs = startOfDay(now).getTime();
  const endIndex = events.findIndex(({ at }) => Date.parse(at) < dayStartMs);
  return events
    .slice(0, endIndex < 0 ? undefined : endIndex)
    .filter(({ type }) => type === 'feeding');
}

/** The saved plan's own figures apply only while the temperature or the weight is unknown. */
export function getFeedingToday(inputs: FeedingInputs): FeedingToday {
  if (inputs.isSuspended) return { state: 'suspended' };
  if ((inputs.tempC ?? Infinity) < MIN_FEEDING_TEMP_C)
    return { state: 'tooCold' };
  const ration = findRation(inputs);
  if (!ration) return { state: 'noPlan' };
  const { gramsPerDay, feedsPerDay } = ration;
  if (feedsPerDay === 0) return { state: 'paused' };

  const feedG = gramsPerDay / feedsPerDay;
  const feeds = listFeedsToday(inputs);
  const fedG = feeds.reduce((sum, { amount }) => sum + (amount ?? feedG), 0);
  const remainingG = gramsPerDay - fedG;
  const nextFeedG =
    remainingG < feedG * MIN_FEED_SHARE
      ? 0
      : roundTo(Math.min(feedG, remainingG), 2);
  return {
    state: 'active',
    gramsPerDay,
    feedsPerDay,
    fedG,
    fedCount: feeds.length,
    nextFeedG,
  };
}
