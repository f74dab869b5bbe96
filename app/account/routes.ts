import type { Routes } from '@/lib/navigation/routes';
import { ProfileScreen } from './ProfileScreen';
import { SignInScreen } from './SignInScreen';
import { SyncStatusScreen } from './SyncStatusScreen';
import { UnitsScreen } from './UnitsScreen';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    SignIn: undefined;
    Profile: undefined;
    Units: undefined;
    SyncStatus: undefined;
  }
}

export const ACCOUNT_ROUTES: Routes = {
  SignIn: { component: SignInScreen, path: 'sign-in', isForm: true },
  Profile: { component: ProfileScreen, path: 'profile', isForm: true },
  Units: { component: UnitsScreen, path: 'units' },
  SyncStatus: { component: SyncStatusScreen, path: 'sync' },
};
