import type { Routes } from '@/lib/navigation/routes';

export const INBOX_ROUTES: Routes = {};
