import vectors from '@/server/tests/vectors/pond_water.json';
import { buildReadings } from '@/testing/waterTests';
import { getRiskFlags } from './riskFlags';

test.each(vectors)('$name raises $flags', ({ tests, flags }) => {
  expect(getRiskFlags(buildReadings(tests))).toEqual(flags);
});
