/** The four handles of a photo measurement. Their positions are image pixels. */
import { clampValue } from '@/lib/format/numbers';
import { INPUT_RANGES } from '@/lib/generated/inputRanges';
import {
  calculateFishLength,
  getDistance,
  classifyReference,
  type Point,
  type Size,
} from './photoMeasure';

export const LINE_HANDLES = {
  reference: ['referenceStart', 'referenceEnd'],
  fish: ['nose', 'tail'],
} as const;

export type LineName = keyof typeof LINE_HANDLES;
export type HandleName = (typeof LINE_HANDLES)[LineName][number];

export interface Marks {
  image: Size;
  positions: Record<HandleName, Point>;
  selectedHandle: HandleName;
  /** A line that was never moved is where it started, not on anything in the photo. */
  isMoved: Record<LineName, boolean>;
  /** Where the selected handle and the finger were when the current drag began. */
  drag: { position: Point; pointer: Point } | null;
}

export type MarksAction =
  | { type: 'select'; handle: HandleName }
  | { type: 'startDrag'; handle: HandleName; pointer: Point }
  | { type: 'drag'; pointer: Point; scale: number }
  | { type: 'endDrag' }
  | { type: 'nudge'; offset: Point };

export type MeasureProblem =
  | 'referenceNotMarked'
  | 'referenceTooShort'
  | 'referenceLengthMissing'
  | 'fishNotMarked'
  | 'implausibleLength';

export function getLineName(handle: HandleName): LineName {
  return handle === 'nose' || handle === 'tail' ? 'fish' : 'reference';
}

export function createMarks(image: Size): Marks {
  const getPixel = (x: number, y: number) => ({
    x: Math.round(image.width * x),
    y: Math.round(image.height * y),
  });
  return {
    image,
    positions: {
      referenceStart: getPixel(0.35, 0.65),
      referenceEnd: getPixel(0.65, 0.65),
      nose: getPixel(0.2, 0.4),
      tail: getPixel(0.8, 0.4),
    },
    selectedHandle: 'referenceStart',
    isMoved: { reference: false, fish: false },
    drag: null,
  };
}

function moveSelectedHandle(marks: Marks, origin: Point, offset: Point): Marks {
  const position = {
    x: clampValue(Math.round(origin.x + offset.x), 0, marks.image.width),
    y: clampValue(Math.round(origin.y + offset.y), 0, marks.image.height),
  };
  return {
    ...marks,
    positions: { ...marks.positions, [marks.selectedHandle]: position },
    isMoved: { ...marks.isMoved, [getLineName(marks.selectedHandle)]: true },
  };
}

export function reduceMarks(marks: Marks, action: MarksAction): Marks {
  switch (action.type) {
    case 'select':
      return { ...marks, selectedHandle: action.handle };
    case 'startDrag': {
      const { handle, pointer } = action;
      const drag = { position: marks.positions[handle], pointer };
      return { ...marks, selectedHandle: handle, drag };
    }
    case 'drag':
      if (!marks.drag) return marks;
      return moveSelectedHandle(marks, marks.drag.position, {
        x: (action.pointer.x - marks.drag.pointer.x) / action.scale,
        y: (action.pointer.y - marks.drag.pointer.y) / action.scale,
      });
    case 'endDrag':
      return { ...marks, drag: null };
    case 'nudge': {
      const origin = marks.positions[marks.selectedHandle];
      return moveSelectedHandle(marks, origin, action.offset);
    }
  }
}

export function getLineLengthPx({ positions }: Marks, line: LineName): number {
  const [start, end] = LINE_HANDLES[line];
  return getDistance(positions[start], positions[end]);
}

/** Returns the fish's length, or the first thing that the keeper must correct. */
export function evaluateMarks(
  marks: Marks,
  refCm: number | null
): { lengthCm: number; problem?: never } | { problem: MeasureProblem } {
  const refPx = getLineLengthPx(marks, 'reference');
  if (!marks.isMoved.reference) return { problem: 'referenceNotMarked' };
  if (classifyReference(refPx) === 'tooShort')
    return { problem: 'referenceTooShort' };
  if (refCm === null) return { problem: 'referenceLengthMissing' };
  if (!marks.isMoved.fish) return { problem: 'fishNotMarked' };
  const fishPx = getLineLengthPx(marks, 'fish');
  const lengthCm = calculateFishLength({ fishPx, refPx, refCm });
  const { min, max } = INPUT_RANGES.lengthCm;
  return lengthCm !== null && lengthCm >= min && lengthCm <= max
    ? { lengthCm }
    : { problem: 'implausibleLength' };
}
