import type { Routes } from '@/lib/navigation/routes';
import { DataExportScreen } from './DataExportScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { WaterTestImportScreen } from './WaterTestImportScreen';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    WaterTestImport: { pondId?: string } | undefined;
    DataExport: undefined;
    DeleteAccount: undefined;
  }
}

export const DATA_ROUTES: Routes = {
  WaterTestImport: { component: WaterTestImportScreen, path: 'import' },
  DataExport: { component: DataExportScreen, path: 'export' },
  DeleteAccount: { component: DeleteAccountScreen, path: 'delete-account' },
};
