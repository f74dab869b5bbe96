import type { Routes } from '@/lib/navigation/routes';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    WaterTestImport: { pondId: string };
  }
}

export const DATA_ROUTES: Routes = {};
