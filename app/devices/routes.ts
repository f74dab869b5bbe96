import type { Routes } from '@/lib/navigation/routes';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    Devices: { pondId: string };
  }
}

export const DEVICE_ROUTES: Routes = {};
