import type { Routes } from '@/lib/navigation/routes';
import { SignInScreen } from './SignInScreen';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    SignIn: undefined;
  }
}

export const ACCOUNT_ROUTES: Routes = {
  SignIn: { component: SignInScreen, path: 'sign-in', isForm: true },
};
