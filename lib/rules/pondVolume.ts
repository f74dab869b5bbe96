export const POND_SHAPES = ['rectangle', 'round', 'oval', 'irregular'] as const;
export type PondShape = (typeof POND_SHAPES)[number];

const CUBIC_CM_PER_L = 1000;

/** The share of its bounding rectangle that each shape covers. */
const AREA_FACTORS: Record<PondShape, number> = {
  rectangle: 1,
  round: Math.PI / 4,
  oval: Math.PI / 4,
  // Errs low, because too large a volume means an overdose.
  irregular: 0.7,
};

/** For a round pond, `lengthCm` and `widthCm` are both the diameter. */
export function calculatePondVolumeL({
  shape,
  lengthCm,
  widthCm,
  depthCm,
}: {
  shape: PondShape;
  lengthCm: number;
  widthCm: number;
  depthCm: number;
}): number {
  return (AREA_FACTORS[shape] * lengthCm * widthCm * depthCm) / CUBIC_CM_PER_L;
}
