import type { Routes } from '@/lib/navigation/routes';

export const TRANSFER_ROUTES: Routes = {};
