import type { Routes } from '@/lib/navigation/routes';
import { WaterChartsScreen } from './WaterChartsScreen';
import { WaterTestDetailScreen } from './WaterTestDetailScreen';
import { WaterTestFormScreen } from './WaterTestFormScreen';
import { WaterTestHistoryScreen } from './WaterTestHistoryScreen';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    WaterTestForm: { pondId: string; testId?: string };
    WaterTestDetail: { testId: string };
    WaterTestHistory: { pondId: string };
    WaterCharts: { pondId: string };
  }
}

export const WATER_ROUTES: Routes = {
  WaterTestForm: {
    component: WaterTestFormScreen,
    path: 'ponds/:pondId/log-test',
    isForm: true,
  },
  WaterTestDetail: { component: WaterTestDetailScreen, path: 'tests/:testId' },
  WaterTestHistory: {
    component: WaterTestHistoryScreen,
    path: 'ponds/:pondId/tests',
  },
  WaterCharts: { component: WaterChartsScreen, path: 'ponds/:pondId/charts' },
};
