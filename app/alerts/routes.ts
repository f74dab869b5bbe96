import type { Routes } from '@/lib/navigation/routes';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    Alerts: { alertId?: string } | undefined;
  }
}

export const ALERT_ROUTES: Routes = {};
