import fc from 'fast-check';
import { buildDatedTests, NOW } from '@/testing/waterTests';
import { calculateFreeAmmonia } from './ammonia';
import type { Stocking } from './stocking';
import { assessWaterTest } from './waterFindings';

const GOOD = {
  tempC: 18,
  pH: 7.6,
  ammoniaMgL: 0,
  nitriteMgL: 0,
  nitrateMgL: 20,
  khDh: 6,
  ghDh: 8,
};

function getFindings(
  tests: Parameters<typeof buildDatedTests>[0],
  stocking: Stocking | null = null
) {
  const [test, ...earlierTests] = buildDatedTests(tests);
  return assessWaterTest({
    test,
    earlierTests,
    volumeL: 12000,
    stocking,
    now: NOW,
  }).findings;
}

function getSteps(...parameters: Parameters<typeof getFindings>) {
  return getFindings(...parameters).flatMap((finding) => finding.steps);
}

function getStepTypes(...parameters: Parameters<typeof getFindings>) {
  return getSteps(...parameters).map((step) => step.type);
}

test('good water has no finding', () => {
  expect(getFindings([GOOD])).toEqual([]);
});

test.each([
  [{ ammoniaMgL: 0.25 }, 'ammoniaHigh', 'amber'],
  [{ ammoniaMgL: 1 }, 'ammoniaHigh', 'red'],
  [{ ammoniaMgL: 0.5, pH: 8.5, tempC: 25 }, 'freeAmmoniaHigh', 'red'],
  [{ nitriteMgL: 0.2 }, 'nitriteHigh', 'amber'],
  [{ nitriteMgL: 0.2, tempC: 22 }, 'nitriteWarm', 'red'],
  [{ nitriteMgL: 0.8 }, 'nitriteTooHigh', 'red'],
  [{ nitrateMgL: 80 }, 'nitrateHigh', 'amber'],
  [{ khDh: 3 }, 'khLow', 'amber'],
  [{ khDh: 1 }, 'khTooLow', 'red'],
  [{ pH: 6.2 }, 'phLow', 'red'],
  [{ pH: 8.8 }, 'phHigh', 'amber'],
  [{ ghDh: 3 }, 'ghLow', 'amber'],
  [{ tempC: 1 }, 'tempFreezing', 'red'],
  [{ tempC: 6 }, 'tempCold', 'amber'],
  [{ tempC: 31 }, 'tempHigh', 'red'],
])('%j is the finding %s, %s', (values, type, severity) => {
  expect(getFindings([{ ...GOOD, ...values }])).toMatchObject([
    { type, severity },
  ]);
});

test('low KH with a falling pH is one red finding', () => {
  const findings = getFindings([
    { ...GOOD, khDh: 3, pH: 7.2 },
    { ...GOOD, ageDays: 7 },
  ]);

  expect(findings).toMatchObject([{ type: 'phFalling', severity: 'red' }]);
});

test('red findings come before amber ones', () => {
  const findings = getFindings([{ ...GOOD, ammoniaMgL: 0.1, nitrateMgL: 150 }]);

  expect(findings.map(({ type }) => type)).toEqual([
    'nitrateHigh',
    'ammoniaHigh',
  ]);
});

test('a blank value keeps the finding of the earlier test', () => {
  const findings = getFindings([
    { tempC: 18 },
    { ageDays: 2, nitriteMgL: 0.8 },
  ]);

  expect(findings).toMatchObject([{ type: 'nitriteTooHigh' }]);
});

test('red nitrite has amounts for the pond', () => {
  expect(getSteps([{ ...GOOD, nitriteMgL: 0.8 }])).toEqual([
    { type: 'stopFeeding' },
    { type: 'aerate' },
    { type: 'changeWater', changePct: 30, volumeL: 3600 },
    { type: 'addSalt', grams: 12000, saltPct: 0.1 },
    { type: 'checkFilter' },
    { type: 'retestTomorrow' },
  ]);
});

test('low KH without ammonia gets a dose of baking soda', () => {
  expect(getSteps([{ ...GOOD, khDh: 2 }])).toContainEqual({
    type: 'addBakingSoda',
    gramsPerDay: 360,
    dayCount: 3,
    targetKhDh: 5,
  });
});

test.each([
  ['no', [{ khDh: 1 }]],
  ['a week-old', [{ khDh: 1 }, { ageDays: 7, ammoniaMgL: 0 }]],
])(
  'low KH with %s ammonia value asks for one before a dose',
  (_name, tests) => {
    expect(getStepTypes(tests)).toEqual([
      'measureAmmoniaFirst',
      'retestTomorrow',
    ]);
  }
);

test('a crashed pond is warned off baking soda and changes water gradually', () => {
  const [firstFinding] = getFindings([
    { ...GOOD, khDh: 0, pH: 6.2, ammoniaMgL: 2 },
  ]);

  expect(firstFinding.steps.slice(0, 2)).toEqual([
    { type: 'noBakingSoda' },
    { type: 'changeWaterGradually', changePct: 10, volumeL: 1200 },
  ]);
});

test('heavy stocking is named as a cause of nitrite', () => {
  const stocking = { kgPer1000L: 3, level: 'heavy' } as const;

  expect(getStepTypes([{ ...GOOD, nitriteMgL: 0.2 }], stocking)).toContain(
    'reduceStock'
  );
});

describe('for any test', () => {
  const between = (min: number, max: number) =>
    fc.integer({ min: min * 20, max: max * 20 }).map((value) => value / 20);
  const anyValues = fc.record({
    tempC: between(0, 34),
    pH: between(5, 10),
    ammoniaMgL: between(0, 2),
    nitriteMgL: between(0, 1),
    nitrateMgL: between(0, 150),
    khDh: between(0, 8),
  });
  const options = { seed: 1, numRuns: 1000 };

  test('baking soda is never dosed into ammonia that it would make toxic', () => {
    const property = fc.property(anyValues, (values) => {
      fc.pre(calculateFreeAmmonia({ ...values, pH: 8.3 }) > 0.05);
      expect(getStepTypes([values])).not.toContain('addBakingSoda');
    });
    fc.assert(property, options);
  });

  test('at most one water change is advised', () => {
    const property = fc.property(anyValues, (values) => {
      const changes = getSteps([values]).filter((step) => 'changePct' in step);
      expect(changes.length).toBeLessThanOrEqual(1);
    });
    fc.assert(property, options);
  });
});
