import type { Routes } from '@/lib/navigation/routes';

export const MARKET_ROUTES: Routes = {};
