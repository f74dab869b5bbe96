import type { Routes } from '@/lib/navigation/routes';
import type { Calculator } from '@/lib/rules/calculators';
import { CalculatorListScreen } from './CalculatorListScreen';
import { CalculatorScreen } from './CalculatorScreen';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    Calculators: { pondId?: string } | undefined;
    Calculator: { calculator: Calculator; pondId?: string };
  }
}

export const CALCULATOR_ROUTES: Routes = {
  Calculators: { component: CalculatorListScreen, path: 'calculators' },
  Calculator: { component: CalculatorScreen, path: 'calculators/:calculator' },
};
