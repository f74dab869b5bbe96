import type { Routes } from '@/lib/navigation/routes';

export const REMINDER_ROUTES: Routes = {};
