import { getPriceTicks } from './priceAxis';

test.each([
  [
    [0.16, 0.36],
    [0, 0.2, 0.4],
  ],
  [
    [-0.04, 0.2],
    [-0.1, 0, 0.1, 0.2],
  ],
  [
    [18, 41],
    [0, 20, 40, 60],
  ],
  [[0], [0, 0.01]],
])('prices %j get the ticks %j', (prices, expected) => {
  expect(getPriceTicks(prices)).toEqual(expected);
});
