import type { Routes } from '@/lib/navigation/routes';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    FeedingCalculator: undefined;
    FeedingPlan: { pondId: string };
  }
}

export const FEEDING_ROUTES: Routes = {};
