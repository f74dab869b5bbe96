import type { Routes } from '@/lib/navigation/routes';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    KoiDetail: { koiId: string };
    KoiForm:
      | {
          koiId?: string;
          pondId?: string;
          motherId?: string;
          fatherId?: string;
        }
      | undefined;
  }
}

export const KOI_ROUTES: Routes = {};
