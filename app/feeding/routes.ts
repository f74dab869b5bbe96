import type { Routes } from '@/lib/navigation/routes';
import { FeedingCalculatorScreen } from './FeedingCalculatorScreen';
import { FeedingPlanScreen } from './FeedingPlanScreen';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    FeedingCalculator: undefined;
    FeedingPlan: { pondId: string };
  }
}

export const FEEDING_ROUTES: Routes = {
  FeedingCalculator: {
    component: FeedingCalculatorScreen,
    path: 'feeding-calculator',
  },
  FeedingPlan: { component: FeedingPlanScreen, path: 'ponds/:pondId/feeding' },
};
