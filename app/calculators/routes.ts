import type { Routes } from '@/lib/navigation/routes';

export const CALCULATOR_ROUTES: Routes = {};
