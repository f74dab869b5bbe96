import type { Routes } from '@/lib/navigation/routes';
import { FamilyTreeScreen } from './FamilyTreeScreen';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    FamilyTree: { koiId: string };
  }
}

export const FAMILY_ROUTES: Routes = {
  FamilyTree: { component: FamilyTreeScreen, path: 'koi/:koiId/family' },
};
