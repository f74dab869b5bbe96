import type { Routes } from '@/lib/navigation/routes';
import { AdvisorChatScreen } from './AdvisorChatScreen';
import { ScanScreen } from './ScanScreen';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    /** `createThreadId()` gives the id of a new thread. */
    AdvisorChat: { threadId: string };
    Scan: undefined;
  }
}

export const ADVISOR_ROUTES: Routes = {
  AdvisorChat: { component: AdvisorChatScreen, path: 'advisor/:threadId' },
  Scan: { component: ScanScreen, path: 'scan', isForm: true },
};
