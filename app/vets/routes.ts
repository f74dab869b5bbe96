import type { Routes } from '@/lib/navigation/routes';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    VetFinder: undefined;
  }
}

export const VET_ROUTES: Routes = {};
