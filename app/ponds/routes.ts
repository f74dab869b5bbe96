import type { Routes } from '@/lib/navigation/routes';
import { PondFormScreen } from './PondFormScreen';
import { PondOverviewScreen } from './PondOverviewScreen';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    PondOverview: { pondId: string };
    PondForm: { pondId?: string } | undefined;
  }
}

export const POND_ROUTES: Routes = {
  PondOverview: { component: PondOverviewScreen, path: 'ponds/:pondId' },
  PondForm: { component: PondFormScreen, path: 'pond-form', isForm: true },
};
