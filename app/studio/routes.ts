import type { Routes } from '@/lib/navigation/routes';

export const STUDIO_ROUTES: Routes = {};
