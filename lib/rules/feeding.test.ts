import vectors from '@/server/tests/vectors/pond_water.json';
import { buildReadings } from '@/testing/waterTests';
import { calculateFeedingPlan, isFeedingSuspended } from './feeding';

const pond = { tempC: 20, totalWeightG: 5000, foodType: 'staple' } as const;

test.each([
  [7.9, 0, 0],
  [8, 25, 1],
  [11.9, 25, 1],
  [12, 50, 2],
  [15, 50, 2],
  [18, 100, 3],
  [22, 100, 4],
  [26, 100, 4],
  [26.1, 75, 3],
  [28, 75, 3],
  [28.1, 50, 2],
])(
  '5,000 g at %d °C get %d g in %d feeds',
  (tempC, gramsPerDay, feedsPerDay) => {
    expect(calculateFeedingPlan({ ...pond, tempC })).toMatchObject({
      gramsPerDay,
      feedsPerDay,
    });
  }
);

test('an unsuitable food changes the advice and not the amount', () => {
  expect(
    calculateFeedingPlan({ ...pond, tempC: 10, foodType: 'growth' })
  ).toEqual({
    gramsPerDay: 25,
    feedsPerDay: 1,
    recommendedFoodType: 'wheatgerm',
    isFoodTypeSuitable: false,
  });
});

test('feedingPct lowers the amount', () => {
  expect(calculateFeedingPlan({ ...pond, feedingPct: 60 }).gramsPerDay).toBe(
    60
  );
});

test.each(vectors)('suspension with $name is $isFeedingSuspended', (vector) => {
  expect(isFeedingSuspended(buildReadings(vector.tests))).toBe(
    vector.isFeedingSuspended
  );
});
