import { roundTo } from '@/lib/format/numbers';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export const MIN_REFERENCE_PX = 40;
/** Below this length, one pixel of error changes the result by more than 1 %. */
const PRECISE_REFERENCE_PX = 100;

/** The long edge in centimetres of ISO/IEC 7810 ID-1, ISO 216 A4 and US Letter. */
export const REFERENCE_PRESETS_CM = {
  bankCard: 8.56,
  a4Sheet: 29.7,
  letterSheet: 27.94,
};
export const REFERENCE_RANGE_CM = { min: 1, max: 500 };

export type ReferencePreset = keyof typeof REFERENCE_PRESETS_CM;

export interface MarkedLengths {
  fishPx: number;
  refPx: number;
  refCm: number;
}

/** Returns the length in centimetres to 0.1, or null if `refPx` is too short to measure with. */
export function calculateFishLength({
  fishPx,
  refPx,
  refCm,
}: MarkedLengths): number | null {
  if (classifyReference(refPx) === 'tooShort') return null;
  return roundTo((fishPx / refPx) * refCm, 1);
}

export function classifyReference(
  refPx: number
): 'tooShort' | 'imprecise' | 'precise' {
  if (refPx < MIN_REFERENCE_PX) return 'tooShort';
  return refPx < PRECISE_REFERENCE_PX ? 'imprecise' : 'precise';
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}
