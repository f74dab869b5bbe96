import { create } from 'zustand';
import type { Operation } from './operations';
import { RecordView } from './recordView';

interface RecordState {
  /** Changed in place; every change also replaces the state object. */
  view: RecordView;
  operations: readonly Operation[];
  /** False from sign-in until the first pull has brought the account's records. */
  hasPulled: boolean;
}

export const EMPTY_RECORD_STATE: RecordState = {
  view: new RecordView(),
  operations: [],
  hasPulled: true,
};

export const useRecordStore = create<RecordState>(() => EMPTY_RECORD_STATE);

export function getRecordView(): RecordView {
  return useRecordStore.getState().view;
}
