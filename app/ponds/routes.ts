import type { Routes } from '@/lib/navigation/routes';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    PondOverview: { pondId: string };
    PondForm: { pondId?: string } | undefined;
  }
}

export const POND_ROUTES: Routes = {};
