import type { Routes } from '@/lib/navigation/routes';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    WaterTestForm: { pondId: string; testId?: string };
    WaterTestDetail: { testId: string };
    WaterTestHistory: { pondId: string };
    WaterCharts: { pondId: string };
  }
}

export const WATER_ROUTES: Routes = {};
