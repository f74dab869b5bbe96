import type { Routes } from '@/lib/navigation/routes';
import { CardLookupScreen } from './CardLookupScreen';
import { NewStudioCardScreen } from './NewStudioCardScreen';
import { ScanCardScreen } from './ScanCardScreen';
import { StudioCardListScreen } from './StudioCardListScreen';
import { StudioCardScreen } from './StudioCardScreen';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    StudioCard: { koiId?: string; cardId?: string } | undefined;
    NewStudioCard: { koiId: string };
    StudioCards: undefined;
    ScanCard: undefined;
    CardLookup: { code: string };
  }
}

export const STUDIO_ROUTES: Routes = {
  StudioCard: { component: StudioCardScreen, path: 'studio/card' },
  NewStudioCard: { component: NewStudioCardScreen, path: 'studio/new/:koiId' },
  StudioCards: { component: StudioCardListScreen, path: 'studio' },
  ScanCard: { component: ScanCardScreen, path: 'studio/scan', isForm: true },
  // The public page of a card links here.
  CardLookup: { component: CardLookupScreen, path: 'cards/:code' },
};
