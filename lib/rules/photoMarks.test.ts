import { createMarks, evaluateMarks, reduceMarks } from './photoMarks';

const initial = createMarks({ width: 1000, height: 1000 });

function dragHandle(marks, handle, distance, scale = 1) {
  return [
    { type: 'startDrag', handle, pointer: { x: 5, y: 5 } },
    { type: 'drag', pointer: { x: 5 + distance, y: 5 }, scale },
    { type: 'endDrag' },
  ].reduce(reduceMarks, marks);
}

const withReference = dragHandle(initial, 'referenceEnd', -200);
const withBoth = dragHandle(withReference, 'tail', -180);

test.each([
  [0.5, 300],
  [2, 225],
])('at scale %d a drag of 50 points ends at pixel %d', (scale, expected) => {
  expect(dragHandle(initial, 'nose', 50, scale).positions.nose.x).toBe(
    expected
  );
});

test('a handle stays inside the image', () => {
  expect(dragHandle(initial, 'tail', 5000).positions.tail.x).toBe(1000);
});

test('a nudge moves only the selected handle', () => {
  const nudged = reduceMarks(initial, {
    type: 'nudge',
    offset: { x: 0, y: -2 },
  });

  expect(nudged.positions).toEqual({
    ...initial.positions,
    referenceStart: { x: 350, y: 648 },
  });
});

test('both lines and the real length give the length of the fish', () => {
  expect(evaluateMarks(withBoth, 10)).toEqual({ lengthCm: 42 });
});

test.each([
  ['referenceNotMarked', initial, 10],
  ['referenceTooShort', dragHandle(withBoth, 'referenceEnd', -61), 10],
  ['referenceLengthMissing', withBoth, null],
  ['fishNotMarked', withReference, 10],
  ['implausibleLength', withBoth, 100],
])('the problem %s is reported', (problem, marks, refCm) => {
  expect(evaluateMarks(marks, refCm)).toEqual({ problem });
});
