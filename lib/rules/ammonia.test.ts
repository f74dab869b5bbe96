import vectors from '@/server/tests/vectors/free_ammonia.json';
import {
  calculateFreeAmmonia,
  classifyFreeAmmonia,
  findFreeAmmonia,
} from './ammonia';

test.each(vectors)(
  '$ammoniaMgL mg/L at pH $pH and $tempC °C has $expected mg/L free',
  ({ expected, ...values }) => {
    expect(Math.abs(calculateFreeAmmonia(values) - expected)).toBeLessThan(
      0.0001
    );
  }
);

test.each([
  [0.019, 'safe'],
  [0.02, 'caution'],
  [0.05, 'caution'],
  [0.051, 'highRisk'],
])('%d mg/L free ammonia is %s', (value, expected) => {
  expect(classifyFreeAmmonia(value)).toBe(expected);
});

test('free ammonia is unknown without a temperature', () => {
  expect(findFreeAmmonia({ ammoniaMgL: 1, pH: 8, tempC: null })).toBeNull();
});
