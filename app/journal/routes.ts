import type { Routes } from '@/lib/navigation/routes';

export const JOURNAL_ROUTES: Routes = {};
