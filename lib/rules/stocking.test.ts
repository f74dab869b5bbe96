import vectors from '@/server/tests/vectors/stocking.json';
import { calculateStocking, sumFishWeight } from './stocking';

test.each(vectors)(
  '$totalWeightG g in $volumeL L is $level',
  ({ kgPer1000L, level, ...pond }) => {
    expect(calculateStocking(pond)).toEqual({ kgPer1000L, level });
  }
);

test('a weighed fish counts by weight and another by length', () => {
  const { totalWeightG } = sumFishWeight([
    { name: 'Momiji', latestSize: { lengthCm: 60, weightG: 3000 } },
    { name: 'Maru', latestSize: { lengthCm: 40, weightG: null } },
  ]);

  expect(totalWeightG).toBeCloseTo(3960);
});

test('an unmeasured fish is named', () => {
  expect(sumFishWeight([{ name: 'Yuki' }]).unmeasuredNames).toEqual(['Yuki']);
});
