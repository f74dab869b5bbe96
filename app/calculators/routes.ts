import type { Routes } from '@/lib/navigation/routes';
import type { Calculator } from '@/lib/rules/calculators';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    Calculators: { pondId?: string } | undefined;
    Calculator: { calculator: Calculator; pondId?: string };
  }
}

export const CALCULATOR_ROUTES: Routes = {};
