import { create } from 'zustand';
import type { ScannedFish } from '@/lib/api/services/advisor';
import type { PickedPhoto } from '@/lib/services/types';

export type ScanHandler = (fish: ScannedFish, photo: PickedPhoto) => void;

/** The form that opened the Scan screen and takes its result. Route params cannot hold a function. */
export const useScanStore = create<{ onAccept: ScanHandler | null }>(() => ({
  onAccept: null,
}));
