// The server's twin is server/ikemori/koi/parent_check.py.
import type { Schemas } from '@/lib/api/types';

export type ParentProblem = 'parentCycle' | 'parentSex' | 'parentTooYoung';
export type FamilyMember = Pick<
  Schemas['KoiRecord'],
  'id' | 'sex' | 'birthYear' | 'motherId' | 'fatherId'
>;

function isOwnAncestor(
  koi: FamilyMember,
  koiById: ReadonlyMap<string, FamilyMember>
): boolean {
  // Iterating a Set also visits the ids that the loop adds.
  const ancestorIds = new Set([koi.motherId, koi.fatherId]);
  for (const ancestorId of ancestorIds) {
    if (ancestorId === koi.id) return true;
    const ancestor = ancestorId ? koiById.get(ancestorId) : undefined;
    if (ancestor) ancestorIds.add(ancestor.motherId).add(ancestor.fatherId);
  }
  return false;
}

function findLinkProblem(
  parent: FamilyMember,
  child: FamilyMember
): ParentProblem | null {
  const isMother = child.motherId === parent.id;
  const isFather = child.fatherId === parent.id;
  if (!isMother && !isFather) return null;
  if (isMother && (isFather || parent.sex === 'm')) return 'parentSex';
  if (isFather && parent.sex === 'f') return 'parentSex';
  if (parent.birthYear && child.birthYear && parent.birthYear > child.birthYear)
    return 'parentTooYoung';
  return null;
}

/**
 * Checks `koi`, with its proposed values, against its parents and its offspring
 * in `allKoi`. An earlier version of `koi` in `allKoi` is ignored.
 */
export function findParentProblem(
  koi: FamilyMember,
  allKoi: readonly FamilyMember[]
): ParentProblem | null {
  const others = allKoi.filter((other) => other.id !== koi.id);
  const koiById = new Map(others.map((other) => [other.id, other]));
  if (isOwnAncestor(koi, koiById)) return 'parentCycle';
  const problems = others.map(
    (other) => findLinkProblem(other, koi) ?? findLinkProblem(koi, other)
  );
  if (problems.includes('parentSex')) return 'parentSex';
  return problems.includes('parentTooYoung') ? 'parentTooYoung' : null;
}
