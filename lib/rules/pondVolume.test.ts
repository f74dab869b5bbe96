import { calculatePondVolumeL } from './pondVolume';

test.each([
  ['rectangle', 400, 200, 12000],
  ['round', 300, 300, 10603],
  ['oval', 400, 200, 9425],
  ['irregular', 400, 200, 8400],
] as const)(
  'a %s pond of %d by %d cm, 150 cm deep, holds %d L',
  (shape, lengthCm, widthCm, expected) => {
    expect(
      calculatePondVolumeL({ shape, lengthCm, widthCm, depthCm: 150 })
    ).toBeCloseTo(expected, 0);
  }
);
