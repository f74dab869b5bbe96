import vectors from '@/server/tests/vectors/parent_check.json';
import { findParentProblem, type FamilyMember } from './parentCheck';

test.each(vectors)('$name', ({ koi, allKoi, expected }) => {
  expect(findParentProblem(koi as FamilyMember, allKoi as FamilyMember[])).toBe(
    expected
  );
});
