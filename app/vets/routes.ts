import type { Routes } from '@/lib/navigation/routes';
import { VetFinderScreen } from './VetFinderScreen';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    VetFinder: undefined;
  }
}

export const VET_ROUTES: Routes = {
  VetFinder: { component: VetFinderScreen, path: 'vets' },
};
