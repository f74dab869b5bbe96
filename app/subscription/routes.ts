import type { Routes } from '@/lib/navigation/routes';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    Subscription: undefined;
  }
}

export const SUBSCRIPTION_ROUTES: Routes = {};
