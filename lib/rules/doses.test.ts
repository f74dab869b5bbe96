import fc from 'fast-check';
import {
  calculateBakingSodaDose,
  calculateDilution,
  calculateSaltDose,
} from './doses';

const volumeL = 12000;
const lowKhPond = {
  volumeL,
  currentKhDh: 2,
  targetKhDh: 5,
  ammoniaMgL: 0,
  tempC: 20,
};

test('12,000 L from KH 2 to 5 takes 360 g on each of 3 days', () => {
  expect(calculateBakingSodaDose(lowKhPond)).toEqual({
    outcome: 'dose',
    totalG: 1080,
    gramsPerDay: 360,
    dayCount: 3,
  });
});

test('baking soda never adds more than 1 °dH a day', () => {
  const target = fc.double({ min: 2.01, max: 15, noNaN: true });
  fc.assert(
    fc.property(target, (targetKhDh) => {
      const dose = calculateBakingSodaDose({ ...lowKhPond, targetKhDh });
      return dose.outcome === 'dose' && dose.gramsPerDay <= 360;
    }),
    { seed: 1 }
  );
});

test('a crashed pond gets water changes in place of baking soda', () => {
  expect(calculateBakingSodaDose({ ...lowKhPond, ammoniaMgL: 2 })).toEqual({
    outcome: 'changeWaterFirst',
    freeAmmoniaMgL: expect.closeTo(0.146, 2),
  });
});

test('KH at its target needs no baking soda', () => {
  expect(calculateBakingSodaDose({ ...lowKhPond, currentKhDh: 5 })).toEqual({
    outcome: 'notNeeded',
  });
});

test.each([
  [0.1, 0.3, { gramsPerDay: 12000, dayCount: 2, isHighLevel: false }],
  [0.1, 0.4, { gramsPerDay: 12000, dayCount: 3, isHighLevel: true }],
  [0, 0.15, { gramsPerDay: 9000, dayCount: 2, isHighLevel: false }],
  [0, 0.6, { gramsPerDay: 12000, dayCount: 6, isHighLevel: true }],
  [0, 0.61, { outcome: 'refused' }],
  [0.3, 0.2, { outcome: 'notNeeded' }],
])(
  'salt in 12,000 L from %d to %d percent gives %j',
  (currentPct, targetPct, expected) => {
    expect(calculateSaltDose({ volumeL, currentPct, targetPct })).toMatchObject(
      expected
    );
  }
);

test.each([
  [0.3, 0, 20, 0.24],
  [100, 40, 50, 70],
  [2, 10, 25, 4],
])(
  '%d with tap water of %d and a %d percent change leaves %d',
  (pondValue, tapValue, changePct, expected) => {
    expect(calculateDilution({ pondValue, tapValue, changePct })).toBeCloseTo(
      expected
    );
  }
);
