import type { Routes } from '@/lib/navigation/routes';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    PhotoMeasure: { koiId: string };
    KoiCompare: { pondId?: string } | undefined;
  }
}

export const GROWTH_ROUTES: Routes = {};
