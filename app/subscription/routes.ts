import type { Routes } from '@/lib/navigation/routes';
import { SubscriptionScreen } from './SubscriptionScreen';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    Subscription: undefined;
  }
}

export const SUBSCRIPTION_ROUTES: Routes = {
  Subscription: { component: SubscriptionScreen, path: 'subscription' },
};
