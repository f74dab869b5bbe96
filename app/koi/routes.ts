import type { Routes } from '@/lib/navigation/routes';
import type { TimelineKind } from '@/lib/rules/koiTimeline';
import { KoiDeathFormScreen } from './KoiDeathFormScreen';
import { KoiDetailScreen } from './KoiDetailScreen';
import { KoiFormScreen } from './KoiFormScreen';
import { KoiHistoryScreen } from './KoiHistoryScreen';
import { KoiMoveFormScreen } from './KoiMoveFormScreen';
import { KoiNoteFormScreen } from './KoiNoteFormScreen';
import { KoiPhotosScreen } from './KoiPhotosScreen';
import { MeasurementFormScreen } from './MeasurementFormScreen';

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
    KoiHistory: { koiId: string; kind?: TimelineKind };
    KoiPhotos: { koiId: string; photoId?: string };
    MeasurementForm: { koiId: string; measurementId?: string };
    KoiNoteForm: {
      koiId: string;
      type: 'note' | 'treatment';
      eventId?: string;
    };
    KoiMoveForm: { koiId: string; eventId?: string };
    KoiDeathForm: { koiId: string };
  }
}

export const KOI_ROUTES: Routes = {
  KoiDetail: { component: KoiDetailScreen, path: 'koi/:koiId' },
  KoiForm: { component: KoiFormScreen, path: 'koi-form', isForm: true },
  KoiHistory: { component: KoiHistoryScreen, path: 'koi/:koiId/history' },
  KoiPhotos: {
    component: KoiPhotosScreen,
    path: 'koi/:koiId/photos',
    isForm: true,
  },
  MeasurementForm: {
    component: MeasurementFormScreen,
    path: 'koi/:koiId/measurement',
    isForm: true,
  },
  KoiNoteForm: {
    component: KoiNoteFormScreen,
    path: 'koi/:koiId/entry/:type',
    isForm: true,
  },
  KoiMoveForm: {
    component: KoiMoveFormScreen,
    path: 'koi/:koiId/move',
    isForm: true,
  },
  KoiDeathForm: {
    component: KoiDeathFormScreen,
    path: 'koi/:koiId/death',
    isForm: true,
  },
};
