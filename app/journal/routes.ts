import type { Routes } from '@/lib/navigation/routes';
import { JournalEntryFormScreen } from './JournalEntryFormScreen';
import { JournalScreen } from './JournalScreen';
import { PondSummaryScreen } from './PondSummaryScreen';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    Journal: { pondId: string };
    JournalEntryForm: { pondId: string; eventId?: string };
    PondSummary: { pondId: string };
  }
}

export const JOURNAL_ROUTES: Routes = {
  Journal: { component: JournalScreen, path: 'ponds/:pondId/journal' },
  JournalEntryForm: {
    component: JournalEntryFormScreen,
    path: 'ponds/:pondId/journal/entry',
    isForm: true,
  },
  PondSummary: { component: PondSummaryScreen, path: 'ponds/:pondId/summary' },
};
