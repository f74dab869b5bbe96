import type { Schemas } from '@/lib/api/types';

type Koi = Schemas['KoiRecord'];
type Ancestor = Schemas['Ancestor'];

export const PARENT_ROLES = ['mother', 'father'] as const;
export type ParentRole = (typeof PARENT_ROLES)[number];

export const PARENT_FIELDS = {
  mother: {
    id: 'motherId',
    external: 'externalMother',
    lineageId: 'motherLineageId',
    sex: 'f',
  },
  father: {
    id: 'fatherId',
    external: 'externalFather',
    lineageId: 'fatherLineageId',
    sex: 'm',
  },
} as const;

export interface Relative {
  name: string;
  variety: string | null;
  /** The keeper's own record of this fish, if there is one. */
  koi?: Koi;
  /** Its entry in the snapshot that a transferred koi arrived with. */
  ancestor?: Ancestor;
}

/** A position in the tree: the `role` parent of a fish, known or not. */
export interface ParentSlot {
  role: ParentRole;
  relative: Relative | null;
  childName?: string;
  /** The record that holds this link. Absent when the child is not one of the keeper's koi. */
  child?: Koi;
}

export interface FamilyBranch {
  parent: ParentSlot;
  grandparents: ParentSlot[];
}

export interface FamilyTree {
  branches: FamilyBranch[];
  offspring: Koi[];
  /** The koi's own generation and those above it in which a fish is known. */
  generationCount: number;
}

/** A fish that was transferred away and came back has two records; the later one is current. */
function findByLineage(
  allKoi: readonly Koi[],
  lineageId: string | null | undefined
) {
  return allKoi
    .filter((koi) => lineageId && koi.lineageId === lineageId)
    .at(-1);
}

function findRecordedParent(
  child: Koi,
  role: ParentRole,
  allKoi: readonly Koi[]
): Relative | null {
  const fields = PARENT_FIELDS[role];
  const external = child[fields.external];
  const koi =
    allKoi.find(({ id }) => id === child[fields.id]) ??
    findByLineage(allKoi, external?.lineageId);
  if (koi) return { name: koi.name, variety: koi.variety, koi };
  if (!external) return null;
  const ancestor = child.ancestors.find(
    ({ lineageId }) => lineageId === external.lineageId
  );
  return { name: external.name, variety: external.variety ?? null, ancestor };
}

function findGrandparent(
  root: Koi,
  parent: Relative | null,
  role: ParentRole,
  allKoi: readonly Koi[]
): ParentSlot {
  if (parent?.koi) {
    const relative = findRecordedParent(parent.koi, role, allKoi);
    return { role, relative, child: parent.koi };
  }
  const lineageId = parent?.ancestor?.[PARENT_FIELDS[role].lineageId];
  const ancestor = root.ancestors.find(
    (entry) => entry.lineageId === lineageId
  );
  if (!ancestor) return { role, relative: null };
  const koi = findByLineage(allKoi, lineageId);
  const { name, variety } = koi ?? ancestor;
  return { role, relative: { name, variety, koi, ancestor } };
}

function isOffspring(candidate: Koi, parent: Koi): boolean {
  return Object.values(PARENT_FIELDS).some(
    ({ id, external }) =>
      candidate[id] === parent.id ||
      candidate[external]?.lineageId === parent.lineageId
  );
}

export function buildFamilyTree(root: Koi, allKoi: readonly Koi[]): FamilyTree {
  const branches = PARENT_ROLES.map((role) => {
    const relative = findRecordedParent(root, role, allKoi);
    return {
      parent: { role, relative, child: root, childName: root.name },
      grandparents: PARENT_ROLES.map((grandparentRole) => ({
        ...findGrandparent(root, relative, grandparentRole, allKoi),
        childName: relative?.name,
      })),
    };
  });
  const hasParent = branches.some(({ parent }) => parent.relative);
  const hasGrandparent = branches.some(({ grandparents }) =>
    grandparents.some(({ relative }) => relative)
  );
  return {
    branches,
    offspring: allKoi.filter((koi) => isOffspring(koi, root)),
    generationCount: 1 + Number(hasParent) + Number(hasGrandparent),
  };
}

/** Returns the koi whose sex allows them to be the `role` parent of `child`. */
export function listParentCandidates(
  child: Koi,
  role: ParentRole,
  allKoi: readonly Koi[]
): Koi[] {
  const { sex } = PARENT_FIELDS[role];
  return allKoi.filter(
    (koi) => koi.id !== child.id && (koi.sex === sex || koi.sex === 'unknown')
  );
}
