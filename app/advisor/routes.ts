import type { Routes } from '@/lib/navigation/routes';

export const ADVISOR_ROUTES: Routes = {};
