import { getEditablePondIds } from '@/lib/rules/planLimits';
import { useSessionStore } from '@/lib/store/session';
import { openUpgradeSheet } from '@/lib/store/upgrade';
import { getRecordView } from './recordStore';

/** Returns false, and opens the Upgrade sheet, if the plan makes `pondId` read-only. */
export function checkPondEditable(pondId: string): boolean {
  const plan = useSessionStore.getState().profile?.plan ?? 'free';
  const isEditable = getEditablePondIds(
    plan,
    getRecordView().listRecords('pond')
  ).has(pondId);
  if (!isEditable) openUpgradeSheet('readOnly');
  return isEditable;
}
