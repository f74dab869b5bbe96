import type { Routes } from '@/lib/navigation/routes';
import { KoiCompareScreen } from './KoiCompareScreen';
import { PhotoMeasureScreen } from './PhotoMeasureScreen';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    PhotoMeasure: { koiId: string };
    KoiCompare: { pondId?: string } | undefined;
  }
}

export const GROWTH_ROUTES: Routes = {
  PhotoMeasure: {
    component: PhotoMeasureScreen,
    path: 'koi/:koiId/measure',
    isForm: true,
  },
  KoiCompare: { component: KoiCompareScreen, path: 'compare' },
};
