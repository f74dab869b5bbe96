import type { Routes } from '@/lib/navigation/routes';
import { AlertsScreen } from './AlertsScreen';
import { AlertThresholdsScreen } from './AlertThresholdsScreen';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    Alerts: { alertId?: string } | undefined;
    AlertThresholds: { pondId: string };
  }
}

export const ALERT_ROUTES: Routes = {
  Alerts: { component: AlertsScreen, path: 'alerts/:alertId?' },
  AlertThresholds: {
    component: AlertThresholdsScreen,
    path: 'ponds/:pondId/alert-limits',
    isForm: true,
  },
};
