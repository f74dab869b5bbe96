import { useMemo, useState } from 'react';
import type { Schemas } from '@/lib/api/types';
import {
  buildFamilyTree,
  PARENT_FIELDS,
  type FamilyTree,
  type ParentRole,
  type ParentSlot,
} from '@/lib/rules/familyTree';
import { findParentProblem, type ParentProblem } from '@/lib/rules/parentCheck';
import { getEditableKoiIds } from '@/lib/rules/planLimits';
import { openUpgradeSheet } from '@/lib/store/upgrade';
import { getRecordView } from '@/lib/sync/recordStore';
import type { Koi } from '@/lib/sync/recordTypes';
import { updateRecord } from '@/lib/sync/writes';
import { useRecords } from './useRecords';
import { useProfile } from './useSession';

export function useFamilyTree(koi: Koi): FamilyTree {
  const allKoi = useRecords('koi');
  return useMemo(() => buildFamilyTree(koi, allKoi), [koi, allKoi]);
}

/** Which parent link is being edited, and which ones can be. */
export function useParentLinks() {
  const plan = useProfile()?.plan ?? 'free';
  const [editedLink, setEditedLink] = useState<{
    child: Koi;
    role: ParentRole;
  } | null>(null);

  function startEditing(child: Koi, role: ParentRole) {
    const editableIds = getEditableKoiIds(
      plan,
      getRecordView().listRecords('koi')
    );
    if (editableIds.has(child.id)) setEditedLink({ child, role });
    else openUpgradeSheet('readOnly');
  }

  function getLinkAction({ child, role }: ParentSlot) {
    return child && child.status !== 'transferred'
      ? () => startEditing(child, role)
      : undefined;
  }

  return { editedLink, getLinkAction, stopEditing: () => setEditedLink(null) };
}

/** Saves the link and returns null, or returns why `parentId` cannot be that parent. */
export async function linkOwnParent(
  child: Koi,
  role: ParentRole,
  parentId: string
): Promise<ParentProblem | null> {
  const { id, external } = PARENT_FIELDS[role];
  const problem = findParentProblem(
    { ...child, [id]: parentId },
    getRecordView().listRecords('koi')
  );
  if (!problem)
    await updateRecord('koi', child.id, { [id]: parentId, [external]: null });
  return problem;
}

/** A `parent` of null removes the link. */
export function setExternalParent(
  child: Koi,
  role: ParentRole,
  parent: Schemas['ExternalParentFields'] | null
): Promise<void> {
  const { id, external } = PARENT_FIELDS[role];
  return updateRecord('koi', child.id, { [id]: null, [external]: parent });
}
