import { getFeedingToday } from './feedingToday';

const now = new Date(2026, 5, 15, 18);
const pond = {
  isSuspended: false,
  tempC: 15,
  koiWeightG: 5000,
  events: [],
  now,
};
const savedPlan = {
  foodType: 'growth',
  gramsPerDay: 300,
  feedsPerDay: 3,
  totalWeightG: 15000,
} as const;

function buildFeed(amount: number | null, day = 15) {
  return {
    type: 'feeding',
    amount,
    at: new Date(2026, 5, day, 8).toISOString(),
  } as const;
}

test.each([
  [{ isSuspended: true }, 'suspended'],
  [{ tempC: 7, savedPlan }, 'tooCold'],
  [{ koiWeightG: 0 }, 'noPlan'],
  [{ tempC: null }, 'noPlan'],
  [{ feedingPct: 0 }, 'paused'],
])('%j gives the state %s', (inputs, state) => {
  expect(getFeedingToday({ ...pond, ...inputs })).toEqual({ state });
});

test.each([
  ['the measured koi', {}, 50],
  ['the typed weight when no koi is measured', { koiWeightG: 0 }, 150],
  ['the saved figures without a temperature', { tempC: null }, 300],
])('the ration follows %s', (_name, inputs, gramsPerDay) => {
  expect(getFeedingToday({ ...pond, savedPlan, ...inputs })).toMatchObject({
    gramsPerDay,
  });
});

test.each([
  ['yesterday’s feed', [buildFeed(25, 14)], 0, 25],
  ['a feed without an amount', [buildFeed(null)], 25, 25],
  ['a large feed', [buildFeed(40)], 40, 10],
  ['the whole ration', [buildFeed(25), buildFeed(24)], 49, 0],
])(
  'after %s, the fed and next amounts are right',
  (_name, events, fedG, nextFeedG) => {
    expect(getFeedingToday({ ...pond, events })).toMatchObject({
      fedG,
      nextFeedG,
    });
  }
);
