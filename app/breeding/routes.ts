import type { Routes } from '@/lib/navigation/routes';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    Pairing: { koiId?: string } | undefined;
  }
}

export const BREEDING_ROUTES: Routes = {};
