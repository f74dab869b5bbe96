import type { Routes } from '@/lib/navigation/routes';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    FamilyTree: { koiId: string };
  }
}

export const FAMILY_ROUTES: Routes = {};
