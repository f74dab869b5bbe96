import { create } from 'zustand';
import type { ApiError } from '@/lib/api/errors';

const UPGRADE_REASONS = [
  'pondCount',
  'koiCount',
  'studioCredits',
  'panels',
  'readOnly',
  'general',
] as const;
export type UpgradeReason = (typeof UPGRADE_REASONS)[number];

export const useUpgradeStore = create<{ reason: UpgradeReason | null }>(() => ({
  reason: null,
}));

export function openUpgradeSheet(reason: UpgradeReason): void {
  useUpgradeStore.setState({ reason });
}

export function closeUpgradeSheet(): void {
  useUpgradeStore.setState({ reason: null });
}

/** Opens the sheet for a 402, whose `details.limit` names the limit that was reached. */
export function openUpgradeSheetForError({
  code,
  details,
}: Pick<ApiError, 'code' | 'details'>): void {
  if (code === 'planReadOnly') return openUpgradeSheet('readOnly');
  openUpgradeSheet(
    UPGRADE_REASONS.find((reason) => reason === details.limit) ?? 'general'
  );
}
